{% extends "layout.html" %}
{% block content %}
<section><h1 class="notice">{{ "sales-link-expired" | translate(language) }}</h1></section>
{% endblock %}
