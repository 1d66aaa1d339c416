{% load i18n %}{% if state.error_message %}<p class="notice error" role="alert">{{ state.error_message }}</p>{% endif %}
{% for field in state.answers %}
{% if field.use_fieldset %}
<fieldset class="field"{% if field.errors %} aria-describedby="{{ field.auto_id }}_error"{% endif %}>
  <legend><bdi>{{ field.label }}</bdi>{% if not field.field.required %} <span class="optional">{% translate "(optional)" %}</span>{% endif %}</legend>
  <div class="options">{% for option in field %}<label class="option">{{ option.tag }}<span>{{ option.choice_label }}</span></label>{% endfor %}</div>
  {% if field.errors %}<p class="field-error" id="{{ field.auto_id }}_error">{{ field.errors.0 }}</p>{% endif %}
</fieldset>
{% else %}
<div class="field">
  {% if field.widget_type == "checkbox" %}
  <label class="consent">{{ field }}<span>{{ field.label }}</span></label>
  {% else %}
  <label for="{{ field.id_for_label }}"><bdi>{{ field.label }}</bdi>{% if not field.field.required %} <span class="optional">{% translate "(optional)" %}</span>{% endif %}</label>
  {{ field }}
  {% endif %}
  {% if field.errors %}<p class="field-error" id="{{ field.auto_id }}_error">{{ field.errors.0 }}</p>{% endif %}
</div>
{% endif %}
{% endfor %}
<label class="honeypot" aria-hidden="true">{% translate "Leave this empty" %}<input name="_comment" tabindex="-1" autocomplete="off"></label>
<button class="button full"{% if is_preview %} disabled{% endif %}>{{ state.form.submit_label|default:_("Send") }}</button>
