{% include "sites/blocks/_intro.html" %}
<ul class="items">{% for item in section.items %}<li class="item">
<span class="icon"><svg viewBox="0 0 24 24" aria-hidden="true"><path d="{{ item.icon_path }}"/></svg></span>
{% if item.title %}<h{{ section.heading|yesno:"3,2" }} class="item-title">{{ item.title }}</h{{ section.heading|yesno:"3,2" }}>{% endif %}
<p class="detail">{{ item.text|linebreaksbr }}</p>
</li>{% endfor %}</ul>
