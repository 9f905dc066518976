{# The app's motif: a star in a ring of dots. #}
{% macro render_emblem() %}
<svg class="emblem" viewBox="0 0 100 100" aria-hidden="true">
  {% for index in range(24) %}
  <circle cx="50" cy="3" r="3" class="{{ 'dot' if index % 3 else 'gold-dot' }}" transform="rotate({{ index * 15 }} 50 50)"/>
  {% endfor %}
  <polygon class="star" points="50.0,14.0 60.5,24.5 75.5,24.5 75.5,39.5 86.0,50.0 75.5,60.5 75.5,75.5 60.5,75.5 50.0,86.0 39.5,75.5 24.5,75.5 24.5,60.5 14.0,50.0 24.5,39.5 24.5,24.5 39.5,24.5"/>
  <path class="book" d="M50 43c-3-3-7-4-12-4v20c5 0 9 1 12 4 3-3 7-4 12-4V39c-5 0-9 1-12 4v20"/>
</svg>
{% endmacro %}

{% macro render_store_links(settings, texts) %}
{% if settings.app_store_url %}
<a class="button secondary" href="{{ settings.app_store_url }}">{{ texts.appStore }}</a>
{% endif %}
{% if settings.play_store_url %}
<a class="button secondary" href="{{ settings.play_store_url }}">{{ texts.playStore }}</a>
{% endif %}
{% endmacro %}

{% macro format_count(forms, count) %}
{{- forms['one' if count == 1 else 'other'].format(count) -}}
{% endmacro %}
