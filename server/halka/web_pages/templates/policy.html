{% extends "base.html" %}
{% set policy = policies[policy_name] %}
{% block title %}{{ policy.title }}{% endblock %}
{% block content %}
<p class="summary">{{ policy.summary }}</p>
{% for section in policy.sections %}
<section class="card">
  <h2>{{ section.title }}</h2>
  {% for paragraph in section.paragraphs %}
  <p>{{ paragraph }}</p>
  {% endfor %}
</section>
{% endfor %}
{% if settings.operator_name or settings.operator_email %}
<section class="card" id="contact">
  <h2>{{ texts.contact }}</h2>
  {% if settings.operator_name %}
  <p>{{ settings.operator_name }}</p>
  {% endif %}
  {% if settings.operator_email %}
  <a class="button secondary" href="mailto:{{ settings.operator_email }}">{{ settings.operator_email }}</a>
  {% endif %}
</section>
{% endif %}
{% endblock %}
