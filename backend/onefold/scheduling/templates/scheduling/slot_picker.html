{% extends "scheduling/base.html" %}
{% load i18n static %}
{% block head %}{{ block.super }}<script src="{% static 'core/time_zone.js' %}" defer></script>{% endblock %}
{% block width %}wide{% endblock %}
{% block content %}
<section class="card">
  {% include "scheduling/page_summary.html" %}
  {% if booking %}<p class="notice">{% translate "Pick a new time. Your current booking stays until you confirm." %}</p>{% endif %}
  <form class="picker" id="picker" method="post">
    {% for name, value in typed_values.items %}{% if name != "confirm" %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endif %}{% endfor %}
    <div>
      <div class="month">
        <h2 id="month">{{ month_label|capfirst }}</h2>
        {% translate "Previous month" as label %}{% include "scheduling/picker_link.html" with class="arrow previous" date=previous_month fragment="month" %}
        {% translate "Next month" as label %}{% include "scheduling/picker_link.html" with class="arrow next" date=next_month fragment="month" %}
      </div>
      <table class="days" aria-labelledby="month">
        <thead><tr>{% for label in weekday_labels %}<th scope="col">{{ label }}</th>{% endfor %}</tr></thead>
        <tbody>
          {% for week in weeks %}<tr>{% for day in week %}<td>{% if day.is_open %}{% include "scheduling/picker_link.html" with class="day" date=day.date label=day.label text=day.date.day is_current=day.is_selected fragment="times" %}{% elif day.is_in_month %}<span class="day">{{ day.date.day }}</span>{% endif %}</td>{% endfor %}</tr>{% endfor %}
        </tbody>
      </table>
    </div>
    <div id="times" tabindex="-1">
      {% if times %}
      <h2>{{ selected_day_label|capfirst }}</h2>
      <p class="secondary times-zone"><bdi>{{ zone_label }}</bdi></p>
      <ul class="times">
        {% for time in times %}<li>{% if typed_values %}<button class="button outlined" formaction="?timeZone={{ zone.key|urlencode }}&amp;startAt={{ time.value }}">{{ time.label }}</button>{% else %}<a class="button outlined" href="?timeZone={{ zone.key|urlencode }}&amp;startAt={{ time.value }}">{{ time.label }}</a>{% endif %}</li>{% endfor %}
      </ul>
      {% else %}
      <p class="notice">{% if next_month %}{% translate "No times are free this month. Try the next one." %}{% else %}{% translate "No times are free this month." %}{% endif %}</p>
      {% endif %}
    </div>
  </form>
  <form class="zone field">
    <label for="time-zone">{% translate "Time zone" %}</label>
    <select id="time-zone" name="timeZone"{% if detects_zone %} data-detect{% endif %}>
      {% for name, label in zone_choices %}<option value="{{ name }}"{% if name == zone.key %} selected{% endif %}>{{ label }}</option>{% endfor %}
    </select>
    {% if selected_day %}<input type="hidden" name="date" value="{{ selected_day.isoformat }}">{% endif %}
    <button class="button outlined">{% translate "Change" %}</button>
  </form>
</section>
{% endblock %}
