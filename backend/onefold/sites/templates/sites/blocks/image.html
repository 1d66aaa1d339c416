<figure>{% include "sites/blocks/_image.html" %}{% if section.text %}<figcaption>{{ section.text }}</figcaption>{% endif %}</figure>
