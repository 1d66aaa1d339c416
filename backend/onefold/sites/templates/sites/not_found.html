{% extends "sites/page.html" %}{% load i18n %}
{% block title_action %}<p class="actions"><a class="button" href="{{ home_url }}">{% translate "Go to the home page" %}</a></p>{% endblock %}
