{% load bidi i18n %}
<header class="summary">
  <p class="secondary host"><bdi>{{ page.owner.display_name }}</bdi></p>
  <h1><bdi>{{ page.title }}</bdi></h1>
  <ul class="facts">
    <li class="time">{% blocktranslate with count=page.duration_min %}{{ count }} min{% endblocktranslate %}</li>
    {% if page.location %}<li class="location"><bdi>{{ page.location }}</bdi></li>{% endif %}
    {% if current_period_label %}<li class="date secondary">{% blocktranslate with period=current_period_label %}Currently: {{ period }}{% endblocktranslate %}</li>{% endif %}
    {% if period_label %}<li class="date"><strong>{{ period_label|capfirst }}</strong></li>{% endif %}
  </ul>
  {% if page.description and not period_label %}<p class="secondary">{{ page.description|isolate_lines }}</p>{% endif %}
</header>
{% if error %}<p class="notice error" role="alert">{{ error }}</p>{% endif %}
