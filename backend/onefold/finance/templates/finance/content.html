{% load bidi i18n %}{% include "finance/parties.html" %}
{% if proposal.body %}<div class="rich-text" dir="auto">{{ proposal.body|safe }}</div>{% endif %}
{% if lines or invoice %}
<table class="lines">
  <thead>
    <tr>
      <th scope="col">{% translate "Description" %}</th>
      <th scope="col" class="number detail">{% translate "Quantity" %}</th>
      <th scope="col" class="number detail">{% translate "Price" %}</th>
      {% if has_tax %}<th scope="col" class="number detail">{% translate "Tax" %}</th>{% endif %}
      <th scope="col" class="number">{% translate "Amount" %}</th>
    </tr>
  </thead>
  <tbody>
    {% for line in lines %}
    <tr>
      <td class="description">
        {{ line.description|isolate_lines }}
        <div class="secondary compact-detail"><span>{{ line.quantity }} × {{ line.unit_price }}</span>{% if has_tax %}<span>{% translate "Tax" %} {{ line.tax_rate }}</span>{% endif %}</div>
        {% if line.discount_rate %}<div class="secondary">{% blocktranslate with rate=line.discount_rate %}{{ rate }} discount{% endblocktranslate %}</div>{% endif %}
      </td>
      <td class="number detail">{{ line.quantity }}</td>
      <td class="number detail">{{ line.unit_price }}</td>
      {% if has_tax %}<td class="number detail">{{ line.tax_rate }}</td>{% endif %}
      <td class="number">{{ line.amount }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
<table class="totals">
  {% if has_tax %}
  <tr><th scope="row">{% translate "Subtotal" %}</th><td class="number">{{ subtotal }}</td></tr>
  <tr><th scope="row">{{ tax_label }}</th><td class="number">{{ tax }}</td></tr>
  {% endif %}
  <tr class="total"><th scope="row">{% translate "Total" %}</th><td class="number">{{ total }}</td></tr>
  {% for payment in payments %}<tr><th scope="row">{{ payment.label }}</th><td class="number">{{ payment.amount }}</td></tr>{% endfor %}
  {% if payments %}<tr class="total"><th scope="row">{% translate "Balance due" %}</th><td class="number">{{ balance }}</td></tr>{% endif %}
</table>
{% endif %}
{% if bank_instructions %}<div class="remark"><h2 class="caption">{% translate "Pay by bank transfer" %}</h2><p>{{ bank_instructions|isolate_lines }}<br>{% translate "Reference" %}: {{ invoice.number }}</p></div>{% endif %}
{% if invoice.notes %}<div class="remark"><h2 class="caption">{% translate "Note" %}</h2><p>{{ invoice.notes|isolate_lines }}</p></div>{% endif %}
{% if invoice.terms %}<div class="remark"><h2 class="caption">{% translate "Terms" %}</h2><p>{{ invoice.terms|isolate_lines }}</p></div>{% endif %}
