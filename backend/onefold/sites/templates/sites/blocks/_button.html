{% if section.button_url %}<p class="actions"><a class="button" href="{{ section.button_url }}">{{ section.button_label }}</a></p>{% endif %}
