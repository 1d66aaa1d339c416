{% extends "portal/base.html" %}
{% load i18n local_dates %}
{% block title %}{{ contract.title }}{% endblock %}
{% block page %}
<section class="card">
  <h1 dir="auto">{{ contract.title }}</h1>
  <p class="secondary"><bdi>{{ contract.file.name }}</bdi> · {{ contract.file.size_bytes|filesizeformat }}</p>
  <a class="button outlined" href="{{ file_path }}" target="_blank" rel="noopener">{% translate "Read the contract" %}</a>
</section>
{% if contract.signed_at %}
<section class="card" id="signature"{% if not signed_file_path %} data-refresh{% endif %}>
  <p class="notice success">{% blocktranslate with name=contract.signed_name time=contract.signed_at|format_date_time zone=contract.signed_at|date:"T" %}Signed by {{ name }} on {{ time }} {{ zone }}{% endblocktranslate %}</p>
  {% if signed_file_path %}<a class="button" href="{{ signed_file_path }}">{% translate "Download the signed copy" %}</a>
  {% else %}<p class="secondary">{% translate "Your signed copy is being prepared." %}</p>{% endif %}
</section>
{% else %}
<form class="card" method="post">
  <h2>{% translate "Sign" %}</h2>
  <p class="secondary">{% translate "By typing your name and signing, you agree to this contract and to signing it electronically. Your name, email, IP address and the time are recorded." %}</p>
  {% include "portal/fields.html" %}
  <button class="button">{% translate "Agree and sign" %}</button>
</form>
{% endif %}
{% endblock %}
