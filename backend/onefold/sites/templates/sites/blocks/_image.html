<img src="{{ section.image.url }}" alt="{{ section.image_alt }}" width="{{ section.image.width }}" height="{{ section.image.height }}"{% if not forloop.first %} loading="lazy"{% endif %}>
