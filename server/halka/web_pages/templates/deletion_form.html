{% extends "base.html" %}
{% block title %}{{ texts.deletion.title }}{% endblock %}
{% block content %}
<p class="summary">{{ texts.deletion.introduction }}</p>
<form class="card" method="post" action="/delete?lang={{ language }}">
  <label class="label" for="recovery-code">{{ texts.deletion.label }}</label>
  <textarea id="recovery-code" name="recovery_code" rows="2" maxlength="1000" required
    autocomplete="off" autocapitalize="characters" autocorrect="off" spellcheck="false"
    aria-describedby="note" aria-invalid="{{ 'true' if error_code else 'false' }}">{{ typed_text }}</textarea>
  {% if error_code %}
  <p id="note" class="error" role="alert">{{ texts.deletion.errors[error_code] }}</p>
  {% else %}
  <p id="note" class="muted">{{ texts.deletion.hint }}</p>
  {% endif %}
  <button class="button">{{ texts.deletion.continue }}</button>
</form>
{% endblock %}
