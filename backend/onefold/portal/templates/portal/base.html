{% extends "core/base.html" %}
{% load i18n static %}
{% block head %}
<link rel="stylesheet" href="{% static 'portal/portal.css' %}">
<script src="{% static 'portal/refresh.js' %}" defer></script>
{% endblock %}
{% block width %}wide portal{% endblock %}
{% block content %}
<nav class="tabs">
  <a href="{{ portal_path }}/files"{% if section == "files" %} aria-current="page"{% endif %}>{% translate "Files" %}</a>
  <a href="{{ portal_path }}/contracts"{% if section == "contracts" %} aria-current="page"{% endif %}>{% translate "Contracts" %}{% if unsigned_count %} <span class="badge">{{ unsigned_count }}</span>{% endif %}</a>
  <a href="{{ portal_path }}/messages"{% if section == "messages" %} aria-current="page"{% endif %}>{% translate "Messages" %}{% if unread_count %} <span class="badge">{{ unread_count }}</span>{% endif %}</a>
</nav>
{% for error in form.non_field_errors %}<p class="notice error" role="alert">{{ error }}</p>{% endfor %}
{% block page %}{% endblock %}
{% if page.has_other_pages %}
<p class="pager">
  {% if page.has_previous %}<a class="button outlined" href="?page={{ page.previous_page_number }}">{% translate "Newer" %}</a>{% endif %}
  {% if page.has_next %}<a class="button outlined" href="?page={{ page.next_page_number }}">{% translate "Older" %}</a>{% endif %}
</p>
{% endif %}
<form class="centered" method="post" action="{{ portal_path }}/sign-out">
  {% csrf_token %}
  <button class="button plain">{% translate "Sign out" %}</button>
</form>
{% endblock %}
