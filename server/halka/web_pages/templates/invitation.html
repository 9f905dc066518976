{% extends "base.html" %}
{% from "macros.html" import format_count, render_store_links %}
{% set group = preview.group %}
{% set book_name = texts.books[(group or preview.live_session).book] %}
{% set heading = group.name if group else book_name %}
{% block title %}{{ heading }}{% endblock %}
{% block metadata %}
<meta name="robots" content="noindex, nofollow">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Halka">
<meta property="og:url" content="{{ url }}">
<meta property="og:title" content="{{ heading }}">
<meta property="og:description" content="{{ texts.invitation[preview.type] }}">
{% endblock %}
{% block header %}
<p class="eyebrow">{{ texts.invitation[preview.type] }}</p>
<h1 dir="auto">{{ heading }}</h1>
<p class="muted">
  {% if group %}
  {{ book_name }} · {{ format_count(texts.invitation.memberCount, group.member_count) }}
  {% if group.open_part_count %}
  · {{ format_count(texts.invitation.openCount[group.book], group.open_part_count) }}
  {% endif %}
  {% else %}
  {{ texts.invitation.liveSessionDetail }}
  {% endif %}
</p>
{% endblock %}
{% block content %}
<section class="feature">
  <h2 class="label">{{ texts.invitation.code }}</h2>
  <p class="code" translate="no">{{ preview.code }}</p>
</section>
<a class="button" href="halka://j/{{ preview.code }}">{{ texts.openApp }}</a>
<section class="card">
  <h2>{{ texts.invitation.installTitle }}</h2>
  <p class="muted">{{ texts.invitation.installMessage }}</p>
  {{ render_store_links(settings, texts) }}
</section>
{% endblock %}
