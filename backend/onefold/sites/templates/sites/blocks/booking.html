{% load i18n %}{% include "sites/blocks/_intro.html" %}
<div class="panel">
<span class="icon"><svg viewBox="0 0 24 24" aria-hidden="true"><path d="M4 6h16v14H4zM4 10h16M8 3v4m8-4v4m-7 8 2 2 4-4"/></svg></span>
<p class="item-title">{{ section.booking_page.title }}</p>
<ul class="checklist">
<li>{% blocktranslate with minutes=section.booking_page.duration_min %}{{ minutes }} min{% endblocktranslate %}</li>
{% if section.weekdays %}{% translate ", " as separator %}<li>{{ section.weekdays|join:separator }}</li>{% endif %}
<li>{% translate "Confirmed straight away" %}</li>
</ul>
<a class="button full" href="{{ section.booking_page.public_url }}">{{ section.button_label|default:_("Choose a time") }}</a>
</div>
