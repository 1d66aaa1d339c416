{% extends "core/base.html" %}
{% load i18n %}
{% block title %}{% translate "Unsubscribe" %}{% endblock %}
{% block content %}
<section class="card centered">
  <h1>{% translate "Unsubscribe from our emails?" %}</h1>
  <p class="secondary">{% translate "You will get no more marketing email from us. Replies, invoices and booking notices will still reach you." %}</p>
  <form method="post"><button class="button full">{% translate "Unsubscribe" %}</button></form>
</section>
{% endblock %}
