{% load bidi i18n wrapping %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
</head>
<body style="margin:0;padding:24px 16px;background:#F4F6F9;color:#17202A;font:16px/1.5 Roboto,-apple-system,'Segoe UI',sans-serif">
  {# Webmail discards the attributes of <html> and <body>. #}
  <div lang="{{ language }}" dir="{{ content.subject|get_direction }}" style="max-width:520px;margin:0 auto;overflow-wrap:break-word">
    {% if organization.logo_url %}<img src="{{ organization.logo_url }}" alt="" height="48" style="display:block;margin:0 0 8px;max-width:100%;object-fit:contain">{% endif %}
    <p style="margin:0 0 16px;font-size:18px;font-weight:600;color:{{ brand_color }}">{{ organization.name }}</p>
    <div style="padding:24px 24px 8px;border-radius:16px;background:#FFFFFF">
      <h1 style="margin:0 0 16px;font-size:22px;line-height:1.25;font-weight:600">{{ content.subject|keep_numbers_whole }}</h1>
      {% for paragraph in content.paragraphs %}<p style="margin:0 0 16px">{{ paragraph|linebreaksbr }}</p>{% endfor %}
      {% for heading, detail in content.entries %}<p style="margin:0 0 16px;padding-top:16px;border-top:1px solid #E3E8EE"><strong style="font-weight:600">{{ heading }}</strong>{% if detail %}<br><span style="font-size:14px;color:#5A6572">{{ detail|linebreaksbr }}</span>{% endif %}</p>{% endfor %}
      {% if content.code %}<p style="margin:0 0 16px;font-size:32px;font-weight:600;letter-spacing:6px">{{ content.code }}</p>{% endif %}
      {% if content.action_url %}<p style="margin:0 0 16px"><a href="{{ content.action_url }}" style="display:inline-block;padding:12px 24px;border-radius:24px;background:{{ brand_color }};color:#FFFFFF;font-weight:600;text-decoration:none">{{ content.action_label }}</a></p>{% endif %}
      {% if content.links %}<p style="margin:0 0 16px">{% for label, url in content.links %}{% if not forloop.first %} · {% endif %}<a href="{{ url }}" style="color:{{ brand_color }};font-weight:600">{{ label }}</a>{% endfor %}</p>{% endif %}
    </div>
    <p style="margin:16px 0 0;font-size:13px;color:#5A6572">{{ content.footnote }}{% if content.footnote and organization.address %}<br>{% endif %}<bdi>{{ organization.address|linebreaksbr }}</bdi></p>
  </div>
</body>
</html>
