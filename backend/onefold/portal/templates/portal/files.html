{% extends "portal/base.html" %}
{% load i18n local_dates %}
{% block title %}{% translate "Files" %}{% endblock %}
{% block page %}
<section class="card">
  <h1>{% translate "Files" %}</h1>
  {% for portal_file, file_path in rows %}
  <a class="row" href="{{ file_path }}">
    <span>
      <bdi class="row-title">{{ portal_file.name }}</bdi>
      <small class="secondary">{{ portal_file.created_at|format_date }} · {{ portal_file.file.size_bytes|filesizeformat }}</small>
    </span>
    {% if portal_file.is_from_client %}<span class="pill notice">{% translate "From you" %}</span>{% endif %}
  </a>
  {% empty %}
  <p class="secondary">{% translate "No files yet. Those that you or the team share appear here." %}</p>
  {% endfor %}
</section>
<form class="card composer" method="post" enctype="multipart/form-data">
  {% include "portal/fields.html" %}
  <button class="button">{% translate "Upload" %}</button>
</form>
{% endblock %}
