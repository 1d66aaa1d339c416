{% extends "portal/base.html" %}
{% load i18n local_dates %}
{% block title %}{% translate "Contracts" %}{% endblock %}
{% block page %}
<section class="card">
  <h1>{% translate "Contracts" %}</h1>
  {% for contract in page %}
  <a class="row" href="{{ portal_path }}/contracts/{{ contract.id }}">
    <span>
      <bdi class="row-title">{{ contract.title }}</bdi>
      <small class="secondary">{{ contract.signed_at|default:contract.created_at|format_date }}</small>
    </span>
    {% if contract.signed_at %}<span class="pill notice success">{% translate "Signed" %}</span>{% else %}<span class="pill notice warning">{% translate "To sign" %}</span>{% endif %}
  </a>
  {% empty %}
  <p class="secondary">{% translate "Nothing to sign. You get an email when a contract arrives." %}</p>
  {% endfor %}
</section>
{% endblock %}
