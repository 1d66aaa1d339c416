{% extends "portal/base.html" %}
{% load i18n local_dates %}
{% block title %}{% translate "Messages" %}{% endblock %}
{% block page %}
<section class="card">
  <h1>{% translate "Messages" %}</h1>
  <div class="conversation" id="conversation" tabindex="0" data-refresh>
    {% for message, attachments in rows %}
    <article class="bubble{% if message.direction == 'in' %} own{% endif %}">
      <p dir="auto">{{ message.body }}</p>
      {% for file, file_path in attachments %}<p><a href="{{ file_path }}" dir="auto">{{ file.name }}</a></p>{% endfor %}
      <small>{% if message.author %}<bdi>{{ message.author.display_name }}</bdi> · {% endif %}{{ message.sent_at|format_date_time }}</small>
    </article>
    {% empty %}
    <p class="secondary">{% translate "No messages yet. Write to the team below." %}</p>
    {% endfor %}
  </div>
  <form method="post">
    {% include "portal/fields.html" %}
    <button class="button">{% translate "Send" %}</button>
  </form>
</section>
{% endblock %}
