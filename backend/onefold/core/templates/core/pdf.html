{% load i18n %}{% get_current_language as language %}{% get_current_language_bidi as is_rtl %}<!doctype html>
<html lang="{{ language }}" dir="{{ is_rtl|yesno:'rtl,ltr' }}">
<head>
  <meta charset="utf-8">
  <title>{% block title %}{{ title }}{% endblock %}</title>
  <style>
    :root { --brand: {{ brand_color }}; --text: #17202a; --secondary-text: #5a6572; --divider: #e3e8ee; --background: #f4f6f9; }
    @page {
      size: {% if organization.country in "US CA MX" %}Letter{% else %}A4{% endif %};
      margin: 18mm 18mm 22mm;
      color: #5a6572;
      font: 8pt "Noto Sans", sans-serif;
      @bottom-{{ is_rtl|yesno:'right,left' }} { content: string(document-title); }
      @bottom-{{ is_rtl|yesno:'left,right' }} { content: counter(page) " / " counter(pages); }
    }
    title { string-set: document-title content(); }
    head, title { display: block; height: 0; visibility: hidden; }
    /* Fontconfig supplies the Noto family of each script that Noto Sans lacks. */
    body { margin: 0; color: var(--text); font: 10pt/1.45 "Noto Sans", "Noto Sans Arabic", sans-serif; overflow-wrap: break-word; }
    h1, h2, h3 { margin: 0 0 6pt; line-height: 1.25; break-after: avoid; }
    a { color: var(--brand); }
    .secondary { color: var(--secondary-text); }
    {% block style %}{% endblock %}
  </style>
</head>
<body>{% block content %}{% endblock %}</body>
</html>
