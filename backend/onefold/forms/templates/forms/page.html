{% extends "core/base.html" %}{% load static %}
{% block head %}<link rel="stylesheet" href="{% static 'forms/form.css' %}">{% endblock %}
{% block body %}{% if is_embedded %}<main class="embedded">{% include "forms/card.html" %}</main>{% else %}{{ block.super }}{% endif %}{% endblock %}
{% block content %}{% include "forms/card.html" %}{% endblock %}
