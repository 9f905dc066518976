{% extends "base.html" %}
{% set error = texts.errors.get(error_code, texts.errors.unknown) %}
{% block title %}{{ error.title }}{% endblock %}
{% block content %}
<p class="summary">{{ error.message }}</p>
{% endblock %}
