{% extends "finance/page.html" %}{% load i18n %}
{% block content %}
{% if error %}<p class="notice error" role="alert">{{ error }}</p>{% endif %}
{% if is_confirming %}<p class="notice" role="status">{% translate "We are waiting for your payment to be confirmed. This page will update by itself." %}</p>{% endif %}
<section class="card overview">
  <div>
    <h1>{{ title }} <span class="status {{ invoice.status }}">{{ invoice.get_status_display }}</span></h1>
    <p class="amount {{ invoice.status }}">{% if is_unpaid %}{{ balance }}{% else %}{{ total }}{% endif %}</p>
    <p class="secondary">
      {% if is_unpaid %}{% blocktranslate %}Due {{ due_date }}{% endblocktranslate %}
      {% elif invoice.status == "paid" %}{% translate "Paid in full. Thank you!" %}
      {% else %}{% translate "This invoice was cancelled. There is nothing to pay." %}{% endif %}
    </p>
  </div>
  <div class="actions">
    {% if can_pay and not is_confirming %}
    <form method="post" action="{{ path }}/pay"><button class="button full">{% blocktranslate %}Pay {{ balance }}{% endblocktranslate %}</button></form>
    {% endif %}
    <a class="button outlined" href="{{ path }}/pdf">{% translate "Download PDF" %}</a>
  </div>
</section>
<article class="card">{% include "finance/content.html" %}</article>
{% endblock %}
