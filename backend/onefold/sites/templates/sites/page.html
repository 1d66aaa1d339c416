{% load i18n %}{% get_current_language as language %}{% get_current_language_bidi as is_rtl %}<!doctype html>
<html lang="{{ language }}" dir="{{ is_rtl|yesno:'rtl,ltr' }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ title }}{% if title != site.name %} · {{ site.name }}{% endif %}</title>
{% if description %}<meta name="description" content="{{ description }}">
<meta property="og:description" content="{{ description }}">{% endif %}
{% if canonical_url %}<link rel="canonical" href="{{ canonical_url }}">
<link rel="sitemap" type="application/xml" href="{{ site.public_url }}/sitemap.xml">
<meta property="og:url" content="{{ canonical_url }}">
{% else %}<meta name="robots" content="noindex">{% endif %}
<meta property="og:type" content="website">
<meta property="og:title" content="{{ title }}">
<meta property="og:site_name" content="{{ site.name }}">
{% if social_image_url %}<meta property="og:image" content="{{ social_image_url }}">{% endif %}
<meta name="twitter:card" content="{{ social_image_url|yesno:'summary_large_image,summary' }}">
<link rel="icon" href="{{ logo.url|default:icon_url }}">
<style>{{ stylesheet }}</style>
</head>
<body>
{% if is_preview %}<aside class="preview" aria-label="{% translate 'Preview' %}">{% translate "Preview of your draft. Forms start working once the page is published." %}</aside>{% endif %}
<header class="site-header"><div class="container">
  <a class="identity" href="{{ home_url }}">{% if logo %}<img src="{{ logo.url }}" alt="" width="{{ logo.width }}" height="{{ logo.height }}">{% else %}<span class="monogram" aria-hidden="true">{{ site.name|first|upper }}</span>{% endif %}<span>{{ site.name }}</span></a>
  {% if navigation %}<nav>{% for link in navigation %}<a href="{{ link.url }}"{% if link.is_current %} aria-current="page"{% endif %}>{{ link.label }}</a>{% endfor %}</nav>{% endif %}
  {% if header_link %}<a class="button small" href="{{ header_link.url }}">{{ header_link.label }}</a>{% endif %}
</div></header>
<main>
{% if blocks.0.type != "hero" %}<section class="page-title"><div class="container"><h1>{{ title }}</h1>{% if description %}<p class="lead">{{ description }}</p>{% endif %}{% block title_action %}{% endblock %}</div></section>{% endif %}
{% for section in blocks %}<section id="{{ section.anchor }}" class="block {{ section.type }}{% if section.image or section.artwork %} has-media{% endif %}"><div class="container">{% include section.template_name %}</div></section>
{% endfor %}
</main>
<footer class="site-footer"><div class="container">
  <strong>{{ site.name }}</strong>
  {% if site.footer_text %}<p>{{ site.footer_text|linebreaksbr }}</p>{% endif %}
</div></footer>
</body>
</html>
