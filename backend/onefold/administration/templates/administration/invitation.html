{% extends "core/base.html" %}
{% load i18n %}
{% block title %}{% translate "You are invited" %}{% endblock %}
{% block content %}
<section class="card centered">
  <h1>{% translate "You are invited" %}</h1>
  <p class="secondary">{% translate "Open Onefold on your phone, and sign in with the address that the invitation came to." %}</p>
  <p><a class="button full" href="{{ app_link }}">{% translate "Open Onefold" %}</a></p>
  <p class="secondary">{% translate "If the app asks for a server, enter:" %}<br><strong>{{ server_url }}</strong></p>
</section>
{% endblock %}
