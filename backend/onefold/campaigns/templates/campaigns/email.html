{% load i18n %}{% get_current_language_bidi as is_rtl %}<!doctype html>
<html lang="{{ organization.locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ title }}</title>
  <style>a{color:{{ brand_color }}} img{max-width:100%} h1,h2,h3{line-height:1.25}</style>
</head>
<body style="margin:0;padding:24px 16px;background:#F4F6F9;color:#17202A;font:16px/1.5 Roboto,-apple-system,'Segoe UI',sans-serif">
  <div lang="{{ organization.locale }}" dir="{{ is_rtl|yesno:'rtl,ltr' }}" style="max-width:600px;margin:0 auto">
    {% if organization.logo_url %}<img src="{{ organization.logo_url }}" alt="" height="48" style="display:block;margin:0 0 8px">{% endif %}
    <p style="margin:0 0 16px;font-size:18px;font-weight:600;color:{{ brand_color }}">{{ organization.name }}</p>
    <div dir="auto" style="padding:8px 24px;border-radius:16px;background:#FFFFFF;overflow-wrap:break-word">
{{ body }}
    </div>
    <p style="margin:16px 0 0;font-size:13px;color:#5A6572">
      {{ organization.name }}<br>{% if organization.address %}<bdi>{{ organization.address|linebreaksbr }}</bdi><br>{% endif %}
      <a href="{{ unsubscribe_url }}" style="color:#5A6572">{% translate "Unsubscribe" %}</a>
    </p>
  </div>
</body>
</html>
