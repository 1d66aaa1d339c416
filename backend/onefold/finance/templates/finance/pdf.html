{% extends "core/pdf.html" %}{% load i18n %}
{% block style %}
  header { display: table; width: 100%; margin-bottom: 18pt; padding-bottom: 14pt; border-bottom: 2pt solid var(--brand); }
  header > div { display: table-cell; width: 50%; vertical-align: middle; }
  .brand { color: var(--brand); font-size: 16pt; font-weight: bold; }
  .brand img { max-width: 50mm; max-height: 18mm; }
  .heading, .number { text-align: end; }
  h1 { margin: 0; font-size: 16pt; }
  .status { padding: 2pt 9pt; border-radius: 9pt; background: var(--background); font-size: 9pt; font-weight: bold; }
  .status.paid { background: #e3f4e4; color: #1b5e20; }
  .status.void { background: #ffe9ea; color: #b71c1c; }
  p { margin: 0 0 8pt; }
  .caption, .lines th { margin: 0 0 2pt; color: var(--secondary-text); font-size: 8pt; font-weight: bold; }
  .parties { display: table; table-layout: fixed; width: 100%; margin-bottom: 14pt; }
  .parties > div { display: table-cell; padding-inline-end: 12pt; }
  .parties > div:last-child { width: 24%; padding: 0; text-align: end; }
  .rich-text { margin-bottom: 16pt; }
  .rich-text :is(h1, h2, h3) { margin-top: 10pt; font-size: 12pt; }
  .rich-text img { max-width: 100%; }
  table { border-collapse: collapse; }
  tr, .totals { break-inside: avoid; }
  th { font-weight: normal; text-align: start; }
  .lines { width: 100%; }
  .lines :is(th, td) { padding: 6pt 8pt; border-bottom: 0.5pt solid var(--divider); vertical-align: top; }
  .lines th { background: var(--background); }
  .description { width: 100%; overflow-wrap: anywhere; }
  .number { white-space: nowrap; }
  .compact-detail { display: none; }
  .totals { width: 55%; margin: 8pt 0 16pt; margin-inline-start: 45%; }
  .totals :is(th, td) { padding: 3pt 8pt; }
  .total :is(th, td) { font-size: 12pt; font-weight: bold; }
  .remark { margin-bottom: 10pt; }
{% endblock %}
{% block content %}
<header>
  <div class="brand">{% if logo_url %}<img src="{{ logo_url }}" alt="{{ parties.seller_name }}">{% else %}{{ parties.seller_name }}{% endif %}</div>
  <div class="heading">
    {% if proposal %}<p class="caption">{% translate "Proposal" %}</p>{% endif %}
    <h1>{{ title }}</h1>
    {% if invoice and not is_unpaid %}<span class="status {{ invoice.status }}">{{ invoice.get_status_display }}</span>{% endif %}
  </div>
</header>
{% include "finance/content.html" %}
{% if is_unpaid %}<div class="remark"><h2 class="caption">{% translate "View online" %}</h2><a href="{{ invoice.public_url }}">{{ invoice.public_url }}</a></div>{% endif %}
{% if proposal.status == "accepted" %}<p><strong>{% include "finance/acceptance.html" %}</strong></p>{% endif %}
{% endblock %}
