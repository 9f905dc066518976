{% from "macros.html" import render_emblem %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title required %}{% endblock %} · Halka</title>
  <link rel="icon" href="data:image/svg+xml,{{ icon_source | urlencode }}">
  {% block metadata %}{% endblock %}
  <style>{{ stylesheet }}</style>
</head>
<body>
  <main>
    <header>
      {{ render_emblem() }}
      {% block header %}
      <h1>{{ self.title() }}</h1>
      {% endblock %}
      <div class="divider" aria-hidden="true"><span></span></div>
    </header>
    {% block content required %}{% endblock %}
  </main>
  <footer>
    <nav aria-label="{{ texts.language }}">
      {% for tag, name in language_names.items() %}
      <a href="?lang={{ tag }}" lang="{{ tag }}" aria-current="{{ 'true' if tag == language else 'false' }}">{{ name }}</a>
      {% endfor %}
    </nav>
    <nav aria-label="Halka">
      <a href="/privacy?lang={{ language }}">{{ policies.privacy.title }}</a>
      <a href="/rules?lang={{ language }}">{{ policies.rules.title }}</a>
      <a href="/delete?lang={{ language }}">{{ texts.deletion.title }}</a>
    </nav>
  </footer>
</body>
</html>
