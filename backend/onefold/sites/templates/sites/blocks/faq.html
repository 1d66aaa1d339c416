{% include "sites/blocks/_intro.html" %}
<div>{% for item in section.items %}{% if item.title %}<details{% if forloop.first %} open{% endif %}><summary>{{ item.title }}</summary><p class="detail">{{ item.text|linebreaksbr }}</p></details>{% endif %}{% endfor %}</div>
