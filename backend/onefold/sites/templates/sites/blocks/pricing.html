{% load i18n %}{% include "sites/blocks/_intro.html" %}
<ul class="items">{% for item in section.items %}<li class="item{% if item.highlighted %} highlighted{% endif %}">
{% if item.highlighted %}<span class="badge">{% translate "Recommended" %}</span>{% endif %}
{% if item.title %}<h{{ section.heading|yesno:"3,2" }} class="item-title">{{ item.title }}</h{{ section.heading|yesno:"3,2" }}>{% endif %}
<p class="price">{{ item.detail }}</p>
<ul class="checklist">{% for line in item.text.splitlines %}{% if line %}<li>{{ line }}</li>{% endif %}{% endfor %}</ul>
{% if section.button_url %}<a class="button full{% if not item.highlighted %} outlined{% endif %}" href="{{ section.button_url }}">{{ section.button_label }}</a>{% endif %}
</li>{% endfor %}</ul>
