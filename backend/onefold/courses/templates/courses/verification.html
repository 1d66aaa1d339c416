{% extends "core/base.html" %}
{% load i18n local_dates %}
{% block title %}{% translate "Certificate of completion" %}{% endblock %}
{% block content %}
<section class="card centered">
  {% if certificate.revoked_at %}
  <p class="notice error" role="status">{% blocktranslate with date=certificate.revoked_at|format_date:"long" %}This certificate was revoked on {{ date }}.{% endblocktranslate %}</p>
  {% else %}
  <p class="notice success" role="status">{% translate "This certificate is valid." %}</p>
  {% endif %}
  <p class="secondary">{% translate "Certificate of completion" %}</p>
  <h1 dir="auto">{{ certificate.learner_name }}</h1>
  <h2 dir="auto">{{ certificate.course_title }}</h2>
  <p class="secondary">
    {% blocktranslate with name=organization.name date=certificate.created_at|format_date:"long" %}Issued by {{ name }} on {{ date }}{% endblocktranslate %}<br>
    <bdi dir="ltr">{{ certificate.code }}</bdi>
  </p>
  {% if not certificate.revoked_at %}
  <a class="button full" href="/certificate/{{ certificate.code }}/pdf">{% translate "Download PDF" %}</a>
  {% endif %}
</section>
{% endblock %}
