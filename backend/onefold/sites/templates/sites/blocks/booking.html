{% load i18n %}{% include "sites/blocks/_intro.html" %}
<div class="panel">
<span class="icon"><svg viewBox="0 0 24 24" aria-hidden="true"><path d="M4 6h16v14H4zM4 10h16M8 3v4m8-4v4m-7 8 2 2 4-4"/></svg></span>
<p class="item-title">{{ section.booking_page.title }}</p>
<p class="detail">{% blocktranslate with minutes=section.booking_page.duration_min %}{{ minutes }} min{% endblocktranslate %}{% if section.booking_page.location %} · {{ section.booking_page.location }}{% endif %}</p>
<ul class="weekdays" aria-label="{% translate 'Available days' %}">{% for weekday in section.weekdays %}<li>{{ weekday }}</li>{% endfor %}</ul>
<a class="button full" href="{{ section.booking_page.public_url }}">{{ section.button_label|default:_("Choose a time") }}</a>
</div>
