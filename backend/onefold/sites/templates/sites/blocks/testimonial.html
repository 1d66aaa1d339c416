{% include "sites/blocks/_intro.html" %}
<div class="items">{% for item in section.items %}<figure class="item">
<blockquote>{{ item.text|linebreaksbr }}</blockquote>
{% if item.title %}<figcaption><span class="avatar" aria-hidden="true">{{ item.title|first|upper }}</span><span><strong>{{ item.title }}</strong><span class="detail">{{ item.detail }}</span></span></figcaption>{% endif %}
</figure>{% endfor %}</div>
