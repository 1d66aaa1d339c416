{% extends "finance/page.html" %}{% load i18n %}
{% block content %}
{% if error %}<p class="notice error" role="alert">{{ error }}</p>{% endif %}
{% if proposal.status == "accepted" %}<p class="notice success" role="status">{% include "finance/acceptance.html" %}</p>
{% elif proposal.status == "declined" %}<p class="notice warning" role="status">{% blocktranslate %}Declined on {{ responded_at }}.{% endblocktranslate %}</p>
{% elif is_expired %}<p class="notice warning" role="status">{% translate "This proposal has expired. Ask the sender for a new one." %}</p>{% endif %}
<section class="card overview">
  <div>
    <p class="caption">{% translate "Proposal" %}</p>
    <h1 dir="auto">{{ title }}</h1>
    {% if lines %}<p class="amount">{{ total }}</p>{% endif %}
  </div>
  <div class="actions">
    {% if can_respond %}<a class="button" href="#response">{% translate "Accept or decline" %}</a>{% endif %}
    <a class="button outlined" href="{{ path }}/pdf">{% translate "Download PDF" %}</a>
  </div>
</section>
<article class="card">{% include "finance/content.html" %}</article>
{% if can_respond %}
<section class="card" id="response">
  <h2>{% translate "Accept this proposal" %}</h2>
  <p class="secondary">{% translate "Typing your name is your signature. We keep it with the date and time." %}</p>
  <form method="post" action="{{ path }}">
    <input type="hidden" name="version" value="{{ version }}">
    {% include "core/form_fields.html" with form=accept_form %}
    <button class="button" name="response" value="accepted">{% translate "Accept proposal" %}</button>
  </form>
  <details class="decline"{% if decline_form.errors %} open{% endif %}>
    <summary>{% translate "Decline instead" %}</summary>
    <form method="post" action="{{ path }}">
      <input type="hidden" name="version" value="{{ version }}">
      {% include "core/form_fields.html" with form=decline_form %}
      <button class="button outlined" name="response" value="declined">{% translate "Decline proposal" %}</button>
    </form>
  </details>
</section>
{% endif %}
{% endblock %}
