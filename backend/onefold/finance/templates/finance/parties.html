{% load i18n %}
<div class="parties">
  <div>
    <h2 class="caption">{% translate "Issued by" %}</h2>
    <p dir="auto"><strong>{{ parties.seller_name }}</strong>
      {% if parties.seller_address %}<br>{{ parties.seller_address|linebreaksbr }}{% endif %}
      {% if parties.seller_tax_id %}<br>{% translate "Tax ID" %}: {{ parties.seller_tax_id }}{% endif %}
    </p>
  </div>
  <div>
    <h2 class="caption">{% if invoice %}{% translate "Bill to" %}{% else %}{% translate "Prepared for" %}{% endif %}</h2>
    <p dir="auto"><strong>{{ parties.client_company|default:parties.client_name }}</strong>
      {% if parties.client_company and parties.client_company != parties.client_name %}<br>{{ parties.client_name }}{% endif %}
      {% if parties.client_address %}<br>{{ parties.client_address|linebreaksbr }}{% endif %}
      {% if invoice.client_tax_id %}<br>{% translate "Tax ID" %}: {{ invoice.client_tax_id }}{% endif %}
    </p>
  </div>
  <div>
    {% for label, value in dates %}<h2 class="caption">{{ label }}</h2><p>{{ value }}</p>{% endfor %}
  </div>
</div>
