<div class="intro">
{% if section.eyebrow %}<p class="eyebrow">{{ section.eyebrow }}</p>{% endif %}
<h{{ forloop.first|yesno:"1,2" }} class="headline">{{ section.heading|default:title }}</h{{ forloop.first|yesno:"1,2" }}>
{% if section.text %}<div class="lead">{{ section.text|linebreaks }}</div>{% endif %}
{% include "sites/blocks/_button.html" %}
</div>
{% if section.image %}<div class="media">{% include "sites/blocks/_image.html" %}</div>
{% elif section.artwork %}<div class="media"><svg viewBox="0 0 1200 480" preserveAspectRatio="xMidYMax slice" aria-hidden="true">{% include "sites/artwork/"|add:section.artwork|add:".svg" %}</svg></div>{% endif %}
