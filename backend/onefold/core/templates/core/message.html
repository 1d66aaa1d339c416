{% extends "core/base.html" %}
{% block content %}
<section class="card centered">
  {% if is_success %}<span class="outcome"></span>{% endif %}
  <h1>{{ title }}</h1>
  <p class="secondary">{{ message }}</p>
</section>
{% endblock %}
