{% extends "scheduling/base.html" %}
{% load i18n %}
{% block content %}
<form class="card" method="post">
  {% include "scheduling/page_summary.html" %}
  {% if not booking %}
  {% for field in fields %}
  <div class="field">
    <label for="{{ field.name }}"><bdi>{{ field.label }}</bdi>{% if not field.required %} <span class="secondary">{% translate "(optional)" %}</span>{% endif %}</label>
    {% if field.type %}
    <input id="{{ field.name }}" name="{{ field.name }}" type="{{ field.type }}" autocomplete="{{ field.autocomplete }}" value="{{ field.value }}"{% include "scheduling/field_state.html" %}>
    {% else %}
    <textarea id="{{ field.name }}" name="{{ field.name }}" rows="2" maxlength="{{ max_answer_length }}"{% include "scheduling/field_state.html" %}>{{ field.value }}</textarea>
    {% endif %}
    {% if field.error %}<p class="field-error" id="{{ field.name }}-error" role="alert">{{ field.error }}</p>{% endif %}
  </div>
  {% endfor %}
  <div class="honeypot" aria-hidden="true"><input name="website" tabindex="-1" autocomplete="off"></div>
  {% endif %}
  <div class="actions">
    <button class="button" name="confirm">{% if booking %}{% translate "Move my booking" %}{% else %}{% translate "Confirm booking" %}{% endif %}</button>
    <a class="button outlined" href="?timeZone={{ zone.key|urlencode }}&amp;date={{ day.isoformat }}">{% translate "Pick another time" %}</a>
  </div>
</form>
{% endblock %}
