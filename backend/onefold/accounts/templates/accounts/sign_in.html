{% extends "core/base.html" %}
{% load i18n %}
{% block title %}{% translate "Sign in" %}{% endblock %}
{% block content %}
<section class="card centered">
  <h1>{% translate "Sign in to Onefold" %}</h1>
  {% if error %}<p class="secondary">{{ error }}</p>{% endif %}
  <p><a class="button full" href="{{ app_link }}">{% translate "Open the app" %}</a></p>
  {% if not error %}<p class="secondary">{% translate "Reading this on another device? Type the 6-digit code from the email in the app." %}</p>{% endif %}
</section>
{% endblock %}
