{% load i18n static %}{% get_current_language as language %}{% get_current_language_bidi as is_rtl %}<!doctype html>
<html lang="{{ language }}" dir="{{ is_rtl|yesno:'rtl,ltr' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{{ title }}{% endblock %} · {{ organization.name|default:"Onefold" }}</title>
  {% block robots %}<meta name="robots" content="noindex">{% endblock %}
  <link rel="icon" href="{% static 'core/icon.svg' %}">
  <link rel="stylesheet" href="{% static 'core/base.css' %}">
  {% if organization %}<link rel="stylesheet" href="/brand/{{ organization.brand_color|slice:'1:' }}.css">{% endif %}
  {% block head %}{% endblock %}
</head>
<body>
  {% block body %}
  <header class="masthead">
    {% if not organization %}<img src="{% static 'core/icon.svg' %}" alt="" width="36" height="36">{% endif %}
    {% if organization.logo_path %}<img class="logo" src="{{ organization.logo_path }}" alt="">{% endif %}
    <span>{{ organization.name|default:"Onefold" }}</span>
  </header>
  <main class="{% block width %}narrow{% endblock %}">{% block content %}{% endblock %}</main>
  {% endblock %}
</body>
</html>
