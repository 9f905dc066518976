{% extends "base.html" %}
{% from "macros.html" import render_store_links %}
{% block title %}{{ texts.tagline }}{% endblock %}
{% block header %}
<h1>Halka</h1>
<p class="eyebrow">{{ texts.tagline }}</p>
{% endblock %}
{% block content %}
<p class="summary">{{ texts.description }}</p>
{{ render_store_links(settings, texts) }}
{% endblock %}
