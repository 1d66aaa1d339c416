{% load i18n %}<div class="form-success" role="status">
  <svg viewBox="0 0 56 56" width="56" height="56" aria-hidden="true"><circle cx="28" cy="28" r="26"/><path d="m17 29 8 8 15-17"/></svg>
  <p><strong>{% translate "Thank you" %}</strong></p>
  <p>{{ success_message|linebreaksbr }}</p>
</div>
