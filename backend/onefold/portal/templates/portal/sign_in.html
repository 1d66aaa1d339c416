{% extends "core/base.html" %}
{% load i18n %}
{% block title %}{% translate "Client portal" %}{% endblock %}
{% block content %}
<section class="card">
  {% if sent_email %}
  <h1>{% translate "Check your email" %}</h1>
  <p class="secondary">{% blocktranslate %}If {{ sent_email }} has been invited, a sign-in link is on its way. It works for 10 minutes.{% endblocktranslate %}</p>
  <p><a href="{{ portal_path }}/sign-in">{% translate "Use another address" %}</a></p>
  {% elif needs_code %}
  <h1>{% translate "Two-step verification" %}</h1>
  <p class="secondary">{% translate "Enter the code from your authenticator app, or one of your recovery codes." %}</p>
  {% if error %}<p class="notice error" role="alert">{{ error }}</p>{% endif %}
  <form method="post">
    {% include "portal/fields.html" %}
    <button class="button full">{% translate "Open your portal" %}</button>
  </form>
  {% elif has_token %}
  <h1>{% translate "Client portal" %}</h1>
  <p class="secondary">{% translate "Your files, contracts and messages, in one place." %}</p>
  <form method="post">{% csrf_token %}<button class="button full">{% translate "Open your portal" %}</button></form>
  {% else %}
  <h1>{% translate "Client portal" %}</h1>
  <p class="secondary">{% translate "Enter the address that your invitation came to. You need no password." %}</p>
  {% if error %}<p class="notice error" role="alert">{{ error }}</p>{% endif %}
  <form method="post" action="{{ portal_path }}/sign-in">
    {% include "portal/fields.html" %}
    <button class="button full">{% translate "Email me a sign-in link" %}</button>
  </form>
  <p><a class="button outlined full" href="{{ app_link }}">{% translate "Use the Onefold app" %}</a></p>
  {% endif %}
</section>
{% endblock %}
