<div>{% include "sites/blocks/_intro.html" %}{% include "sites/blocks/_button.html" %}</div>
{% if section.image %}<div class="media">{% include "sites/blocks/_image.html" %}</div>{% endif %}
