{% extends "core/base.html" %}
{% load bidi i18n %}
{% block content %}
<section class="card centered">
  <h1>{{ title }}</h1>
  {% if email_address or organization.address %}
  <p class="secondary">{% translate "Online booking is not available right now. Please contact us directly." %}</p>
  {% if email_address %}<p><a href="mailto:{{ email_address|urlencode:'@' }}" dir="ltr">{{ email_address }}</a></p>{% endif %}
  {% if organization.address %}<p>{{ organization.address|isolate_lines }}</p>{% endif %}
  {% else %}
  <p class="secondary">{% translate "Online booking is not available right now. Please try again later." %}</p>
  {% endif %}
</section>
{% endblock %}
