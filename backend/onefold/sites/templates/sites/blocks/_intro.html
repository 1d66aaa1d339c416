{% if section.eyebrow or section.heading or section.text %}<div class="intro">
{% if section.eyebrow %}<p class="eyebrow">{{ section.eyebrow }}</p>{% endif %}
{% if section.heading %}<h2>{{ section.heading }}</h2>{% endif %}
{% if section.text %}<div class="lead">{{ section.text|linebreaks }}</div>{% endif %}
</div>{% endif %}
