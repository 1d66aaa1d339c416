{% include "sites/blocks/_intro.html" %}
<div class="panel">{% if section.success_message %}{% include "forms/success.html" with success_message=section.success_message %}{% else %}
<form method="post" action="?form={{ section.anchor }}#{{ section.anchor }}">{% include "forms/inputs.html" with state=section.state %}</form>
{% endif %}</div>
