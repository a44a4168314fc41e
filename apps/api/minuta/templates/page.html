<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ texts[page_name ~ "_title"] }} · Minuta</title>
    <link rel="stylesheet" href="{{ url_for('static', filename='pages.css') }}" />
  </head>
  <body>
    <header><p class="brand">Minuta</p></header>
    <main>
      <h1>{{ texts[page_name ~ "_title"] }}</h1>
      <p class="subtitle">{{ texts[page_name ~ "_hint"] }}</p>
      {% block form %}{% endblock %}
    </main>
  </body>
</html>
