{% extends "base.html" %}
{% block title %}{{ texts.deletion.confirmTitle }}{% endblock %}
{% block content %}
<form class="card" method="post" action="/delete?lang={{ language }}">
  <dl>
    <dt>{{ texts.deletion.name }}</dt>
    <dd><bdi>{{ display_name or texts.deletion.noName }}</bdi></dd>
    <dt>{{ texts.deletion.groups }}</dt>
    <dd>{{ group_count }}</dd>
  </dl>
  <p>{{ texts.deletion.consequence }}</p>
  <input type="hidden" name="recovery_code" value="{{ recovery_code }}">
  <button class="button danger" name="is_confirmed" value="true">{{ texts.deletion.confirm }}</button>
  <a class="button secondary" href="/delete?lang={{ language }}">{{ texts.deletion.cancel }}</a>
</form>
{% endblock %}
