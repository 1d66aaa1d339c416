{% extends "core/pdf.html" %}
{% load bidi i18n %}
{% block title %}{{ contract.title }}{% endblock %}
{% block style %}
header { margin-bottom: 18pt; padding-bottom: 10pt; border-bottom: 2pt solid var(--brand); color: var(--brand); font-size: 13pt; font-weight: 600; }
.signature { margin: 18pt 0; padding: 18pt; border-radius: 8pt; background: var(--background); }
.signature div { font-size: 24pt; }
table { width: 100%; margin-bottom: 14pt; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 7pt 0; border-bottom: 0.5pt solid var(--divider); text-align: start; vertical-align: top; }
th { width: 27%; color: var(--secondary-text); font-weight: 400; }
.digest { font: 8pt monospace; }
{% endblock %}
{% block content %}
<header>{{ organization.name }}</header>
<h1>{% translate "Signature record" %}</h1>
<p class="secondary">{{ contract.title|isolate_lines }}</p>
<section class="signature">
  <span class="secondary">{% translate "Signed by typed name" %}</span>
  <div>{{ contract.signed_name|isolate_lines }}</div>
</section>
<table>
  <tr><th>{% translate "Signed" %}</th><td>{{ signed_time }}</td></tr>
  <tr><th>{% translate "Email" %}</th><td><bdi dir="ltr">{{ contract.signer_email }}</bdi></td></tr>
  <tr><th>{% translate "IP address" %}</th><td><bdi dir="ltr">{{ contract.signer_ip_address }}</bdi></td></tr>
  <tr><th>{% translate "Sent for signature" %}</th><td>{{ sent_time }}{% if contract.sender %} · {{ contract.sender.display_name }}{% endif %}</td></tr>
  <tr><th>{% translate "Original file" %}</th><td>{{ contract.file.name|isolate_lines }}</td></tr>
  <tr><th>SHA-256</th><td class="digest">{{ contract.file_sha256 }}</td></tr>
  <tr><th>ID</th><td class="digest"><bdi dir="ltr">{{ contract.id }}</bdi></td></tr>
</table>
<p class="secondary">{% translate "The signer was signed in with the email address above. The SHA-256 value identifies the original file: any change to that file gives another value." %}</p>
{% if is_embedded %}<p class="secondary">{% translate "The original file is attached to this PDF." %}</p>{% endif %}
{% endblock %}
