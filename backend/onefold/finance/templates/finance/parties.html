{% load bidi i18n %}
<div class="parties">
  <div>
    <h2 class="caption">{% translate "Issued by" %}</h2>
    <p><strong>{{ parties.seller_name|isolate_lines }}</strong>
      {% if parties.seller_address %}<br>{{ parties.seller_address|isolate_lines }}{% endif %}
      {% if parties.seller_tax_id %}<br>{% translate "Tax ID" %}: {{ parties.seller_tax_id|isolate_lines }}{% endif %}
    </p>
  </div>
  <div>
    <h2 class="caption">{% if invoice %}{% translate "Bill to" %}{% else %}{% translate "Prepared for" %}{% endif %}</h2>
    <p><strong>{{ parties.client_company|default:parties.client_name|isolate_lines }}</strong>
      {% if parties.client_company and parties.client_company != parties.client_name %}<br>{{ parties.client_name|isolate_lines }}{% endif %}
      {% if parties.client_address %}<br>{{ parties.client_address|isolate_lines }}{% endif %}
      {% if invoice.client_tax_id %}<br>{% translate "Tax ID" %}: {{ invoice.client_tax_id|isolate_lines }}{% endif %}
    </p>
  </div>
  <div>
    {% for label, value in dates %}<h2 class="caption">{{ label }}</h2><p>{{ value }}</p>{% endfor %}
  </div>
</div>
