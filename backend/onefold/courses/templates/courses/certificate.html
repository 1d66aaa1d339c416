{% extends "core/pdf.html" %}
{% load i18n local_dates %}
{% block title %}{% translate "Certificate of completion" %}{% endblock %}
{% block style %}
@page { size: A4 landscape; margin: 10mm; @bottom-left { content: none; } @bottom-right { content: none; } }
.frame { position: relative; box-sizing: border-box; height: 189mm; padding: 2mm; border: 2.5mm solid var(--brand); }
.sheet { box-sizing: border-box; height: 180mm; padding: {{ logo_url|yesno:'13,26' }}mm 20mm 0; border: 0.3mm solid var(--brand); text-align: center; }
/* WeasyPrint misplaces auto margins in a right-to-left page, so no rule centers with them. */
.logo { width: 50mm; height: 14mm; margin-bottom: 2mm; object-fit: contain; }
.issuer { margin: 0 0 9mm; font-size: 14pt; font-weight: 600; }
h1 { margin-bottom: 9mm; color: var(--brand); font-size: 25pt; font-weight: 600; letter-spacing: 3pt; text-transform: uppercase; }
h1:lang(ar) { letter-spacing: 0; }
p { margin: 0; font-size: 12pt; }
.learner { margin: 2mm 19mm 5mm; padding-bottom: 3mm; border-bottom: 0.3mm solid var(--brand); font: 38pt/1.2 "Noto Serif", "Noto Sans", serif; }
.course { margin-top: 2mm; font-size: 21pt; font-weight: 600; line-height: 1.25; }
.medium { font-size: 22pt; }
.long { font-size: 15pt; }
.seal { position: absolute; bottom: 12mm; left: 122mm; width: 28mm; }
.date, .verification { position: absolute; bottom: 16mm; width: 100mm; font-size: 11pt; }
.date { left: 14mm; }
.verification { right: 14mm; }
.caption { display: block; color: var(--secondary-text); font-size: 7.5pt; text-decoration: none; }
{% endblock %}
{% block content %}
<div class="frame"><div class="sheet">
  {% if logo_url %}<img class="logo" src="{{ logo_url }}" alt="">{% endif %}
  <p class="issuer">{{ organization.name }}</p>
  <h1>{% translate "Certificate of completion" %}</h1>
  <p class="secondary">{% translate "This certifies that" %}</p>
  <p class="learner{% if certificate.learner_name|length > 50 %} long{% elif certificate.learner_name|length > 24 %} medium{% endif %}">{{ certificate.learner_name }}</p>
  <p class="secondary">{% translate "has completed the course" %}</p>
  <p class="course{% if certificate.course_title|length > 50 %} long{% endif %}">{{ certificate.course_title }}</p>
  <p class="date">{{ certificate.created_at|format_date:"long" }}<span class="caption">{% translate "Date of issue" %}</span></p>
  <svg class="seal" viewBox="0 0 100 120" xmlns="http://www.w3.org/2000/svg">
    <path d="M30 76 18 116l18-7 11 11 7-36zM70 76l12 40-18-7-11 11-7-36z" fill="{{ brand_color }}" opacity="0.55"/>
    <circle cx="50" cy="46" r="44" fill="{{ brand_color }}"/>
    <circle cx="50" cy="46" r="36" fill="none" stroke="#fff" stroke-width="1.5"/>
    <path d="m32 47 12 12 24-25" fill="none" stroke="#fff" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>
  <p class="verification" dir="ltr">{{ certificate.code }}<a class="caption" href="{{ certificate.public_url }}">{{ certificate.public_url }}</a></p>
</div></div>
{% endblock %}
