{% extends "scheduling/base.html" %}
{% load i18n %}
{% block content %}
<section class="card">
  <header class="centered">
    {% if meeting.is_cancelled %}
    <span class="outcome cancelled"></span>
    <h1>{% translate "This booking is cancelled" %}</h1>
    {% elif not is_changeable %}
    <h1>{% translate "Your booking" %}</h1>
    {% elif is_cancelling %}
    <h1>{% translate "Cancel this booking?" %}</h1>
    {% else %}
    <span class="outcome"></span>
    <h1>{% translate "You are booked" %}</h1>
    <p class="secondary">{% blocktranslate with email=booking.email %}Your invitation goes to {{ email }}.{% endblocktranslate %}</p>
    {% endif %}
  </header>
  <div class="receipt">
    <h2><bdi>{{ meeting.title }}</bdi></h2>
    <ul class="facts">
      <li class="date">{{ period_label|capfirst }}</li>
      {% if meeting.host %}<li class="person"><bdi>{{ meeting.host.display_name }}</bdi></li>{% endif %}
      {% if meeting.location %}<li class="location"><bdi>{{ meeting.location }}</bdi></li>{% endif %}
      {% if join_url and not meeting.is_cancelled %}<li class="video"><a href="{{ join_url }}" rel="noreferrer">{% translate "Join the video call" %}</a></li>{% endif %}
    </ul>
  </div>
  {% if is_changeable and is_cancelling %}
  <form class="actions" method="post">
    <button class="button destructive">{% translate "Yes, cancel it" %}</button>
    <a class="button outlined" href="{{ booking.path }}">{% translate "Keep it" %}</a>
  </form>
  {% elif is_changeable %}
  <div class="actions">
    {% if booking.page_id %}<a class="button outlined" href="{{ booking.path }}/reschedule">{% translate "Reschedule" %}</a>{% endif %}
    <a class="button outlined" href="{{ booking.path }}/cancel">{% translate "Cancel booking" %}</a>
  </div>
  {% elif booking.page_id %}
  <div class="actions"><a class="button" href="/book/{{ booking.page_id }}">{% translate "Book a new time" %}</a></div>
  {% endif %}
</section>
{% endblock %}
