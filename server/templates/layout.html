<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}Deskbell{% endblock %}</title>
    <link rel="icon" href="data:,">
    <style nonce="{{ nonce }}">{% include "page.css" %}</style>
  </head>
  <body>
    {% if business %}
    <header>
      {% if business.logoUrl %}
      <img class="logo" src="{{ business.logoUrl }}" alt="">
      {% else %}
      <span class="logo initial" aria-hidden="true">{{ business.name[:1] | upper }}</span>
      {% endif %}
      <div>
        <h2><bdi>{{ business.name }}</bdi></h2>
        <p class="caption multiline"><bdi>{{ business.address }}</bdi></p>
      </div>
    </header>
    {% endif %}
    <main>{% block content %}{% endblock %}</main>
    <footer class="caption">{{ "sales-sent-with" | translate(language) }}</footer>
  </body>
</html>
