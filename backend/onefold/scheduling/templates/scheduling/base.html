{% extends "core/base.html" %}
{% load static %}
{% block head %}<link rel="stylesheet" href="{% static 'scheduling/booking.css' %}">{% endblock %}
