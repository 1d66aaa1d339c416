{% extends "core/base.html" %}
{% load i18n static %}
{% block title %}{% translate "Your account" %}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'administration/account.css' %}">{% endblock %}
{% block content %}
<section class="card">
  <h1>{% translate "Your account" %}</h1>
  <dl class="facts">
    <dt>{% translate "Plan" %}</dt>
    <dd>{% if organization.plan == "standard" %}{% translate "Standard" %}{% else %}{{ organization.plan|capfirst }}{% endif %}</dd>
    <dt>{% translate "Hosting" %}</dt>
    <dd>{% if organization.hosting == "self" %}{% translate "Self-hosted" %}{% else %}{% translate "Cloud" %}{% endif %}</dd>
    <dt>{% translate "Subscription" %}</dt>
    <dd>{% if organization.is_active %}{% translate "Active" context "subscription" %}{% elif organization.subscription_status == "past_due" %}{% translate "Past due" context "subscription" %}{% else %}{% translate "Inactive" context "subscription" %}{% endif %}</dd>
  </dl>
  {% if not organization.is_active %}
  <p class="notice warning">{% translate "Editing and sending are paused. You can still read and export everything, and incoming messages, form submissions and payments are kept." %}</p>
  {% elif organization.hosting == "self" %}
  <p class="notice success">{% translate "This server needs no licence key, never expires and reports to nobody." %}</p>
  {% endif %}
</section>
<section class="card">
  <h2>{% translate "Change your plan or get help" %}</h2>
  {% if operator_email or operator_url %}
  <p class="secondary">{% translate "The operator of this server manages your subscription." %}</p>
  {% if operator_email %}<p><a class="button full" href="mailto:{{ operator_email }}">{{ operator_email }}</a></p>{% endif %}
  {% if operator_url %}<p><a class="button outlined full" href="{{ operator_url }}" rel="noreferrer">{% translate "Open the operator’s website" %}</a></p>{% endif %}
  {% else %}
  <p class="secondary">{% translate "An owner can put you in touch with whoever runs this server." %}</p>
  {% for owner in owners %}<p>{{ owner.user.display_name }}<br><a href="mailto:{{ owner.user.email }}">{{ owner.user.email }}</a></p>{% endfor %}
  {% endif %}
</section>
{% endblock %}
