<section class="card{% if success_message %} centered{% endif %}">
  <h1>{{ title }}</h1>
  {% if success_message %}{% include "forms/success.html" %}{% else %}
  {% if state.form.description %}<p class="secondary">{{ state.form.description|linebreaksbr }}</p>{% endif %}
  <form method="post" action="{{ path }}"{% if is_embedded and state.form.redirect_url %} target="_top"{% endif %}>{% include "forms/inputs.html" %}</form>
  {% endif %}
</section>
