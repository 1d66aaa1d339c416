<div class="banner">{% include "sites/blocks/_intro.html" %}{% include "sites/blocks/_button.html" %}</div>
