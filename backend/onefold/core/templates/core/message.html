{% extends "core/base.html" %}
{% block content %}
<section class="card centered">
  <h1>{{ title }}</h1>
  <p class="secondary">{{ message }}</p>
</section>
{% endblock %}
