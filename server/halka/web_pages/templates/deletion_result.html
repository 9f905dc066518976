{% extends "base.html" %}
{% block title %}{{ texts.deletion.doneTitle }}{% endblock %}
{% block content %}
<p class="summary">{{ texts.deletion.doneMessage }}</p>
{% endblock %}
