{% load i18n %}
<header class="summary">
  <p class="secondary host" dir="auto">{{ page.owner.display_name }}</p>
  <h1 dir="auto">{{ page.title }}</h1>
  <ul class="facts">
    <li class="time">{% blocktranslate with count=page.duration_min %}{{ count }} min{% endblocktranslate %}</li>
    {% if page.location %}<li class="location" dir="auto">{{ page.location }}</li>{% endif %}
    {% if period_label %}<li class="date"><strong>{{ period_label|capfirst }}</strong></li>{% endif %}
  </ul>
  {% if page.description and not period_label %}<p class="secondary" dir="auto">{{ page.description|linebreaksbr }}</p>{% endif %}
</header>
{% if error %}<p class="notice error" role="alert">{{ error }}</p>{% endif %}
