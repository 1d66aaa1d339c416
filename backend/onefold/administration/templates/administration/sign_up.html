{% extends "core/base.html" %}
{% load i18n static %}
{% block title %}{% translate "Create your organisation" %}{% endblock %}
{% block head %}<script src="{% static 'core/time_zone.js' %}" defer></script>{% endblock %}
{% block content %}
<form class="card" method="post">
  <h1>{% translate "Create your organisation" %}</h1>
  <p class="secondary">{% translate "Your customers and your work, in one app." %}</p>
  {% csrf_token %}
  {% include "core/form_fields.html" %}
  <button class="button full">{% translate "Create organisation" %}</button>
</form>
{% endblock %}
