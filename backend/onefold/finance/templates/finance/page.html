{% extends "core/base.html" %}{% load static %}
{% block head %}<link rel="stylesheet" href="{% static 'finance/document.css' %}">{% endblock %}
{% block width %}wide{% endblock %}
