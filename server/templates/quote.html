{% extends "layout.html" %}
{% block title %}{{ title }} · {{ business.name }}{% endblock %}
{% block content %}
{% from "macros.html" import render_quote_lines %}
<section>
  <div class="summary">
    <h1 class="caption">{{ labels.quote }} · <bdi>{{ number }}</bdi></h1>
    <p class="total" dir="ltr">{{ total }}</p>
    <p class="caption">{{ labels.validUntil }} {{ expiryDate }}</p>
  </div>
  <dl class="lines">
    <div><dt>{{ labels.customer }}</dt><dd><bdi>{{ customerName }}</bdi></dd></div>
    <div><dt>{{ labels.date }}</dt><dd>{{ issueDate }}</dd></div>
  </dl>
  {{ render_quote_lines(lines, summaryRows) }}
  {% if note %}<p class="note multiline" dir="auto">{{ note }}</p>{% endif %}

  {% if isOpen %}
  <form method="post">
    <button class="button filled" name="isAccepted" value="true">{{ "sales-accept" | translate(language) }}</button>
    <button class="button outlined" name="isAccepted" value="false">{{ "sales-decline" | translate(language) }}</button>
  </form>
  {% elif status == "accepted" %}
  <p class="notice success" role="status">{{ "sales-accepted" | translate(language) }}</p>
  {% if paymentUrl %}<a class="button filled" href="{{ paymentUrl }}">{{ "sales-pay-now" | translate(language) }}</a>{% endif %}
  {% elif status == "rejected" %}
  <p class="notice" role="status">{{ "sales-rejected" | translate(language) }}</p>
  {% elif status == "sent" %}
  <p class="notice" role="status">{{ "sales-quote-expired" | translate(language) }}</p>
  {% endif %}
  <a class="button" href="{{ url }}/pdf">{{ "sales-download-pdf" | translate(language) }}</a>
</section>
{% endblock %}
