{% extends "layout.html" %}
{% block title %}{{ amount }} · {{ business.name }}{% endblock %}
{% block content %}
{% from "macros.html" import render_copy_field, render_quote_lines %}
<section>
  <div class="summary">
    <h1 class="caption">{{ ("sales-deposit" if isDeposit else "sales-amount-due") | translate(language) }}</h1>
    <p class="total" dir="ltr">{{ amount }}</p>
    <p dir="auto">{{ description }}</p>
    {% if status == "created" %}
    <p class="caption">{{ "sales-valid-until" | translate(language) }} {{ expiryDate }}</p>
    {% endif %}
  </div>
  {% if quote %}{{ render_quote_lines(quote.lines, quote.summaryRows) }}{% endif %}

  {% if status == "paid" %}
  <p class="notice success" role="status">{{ "sales-paid" | translate(language) }}</p>
  {% elif status == "expired" %}
  <p class="notice" role="status">{{ "sales-link-expired" | translate(language) }}</p>
  {% elif paymentUrl %}
  <a class="button filled" href="{{ paymentUrl }}">{{ "sales-pay-now" | translate(language) }}</a>
  <p class="caption summary">
    {{ "sales-own-payment-page" | translate(language) }}<br><strong>{{ paymentHost }}</strong>
  </p>
  {% elif not iban and not pixCode %}
  <p class="notice">{{ "sales-no-method" | translate(language) }}</p>
  {% endif %}
</section>

{% if status == "created" and pixCode %}
<section>
  <div>
    <h2>{{ "sales-pix" | translate(language) }}</h2>
    <p class="caption">{{ "sales-scan" | translate(language) }}</p>
  </div>
  <img class="qr-code large" src="{{ pixImage | safe }}" alt="{{ "sales-qr-code" | translate(language) }}">
  {{ render_copy_field(language, "sales-pix-code" | translate(language), pixCode) }}
</section>
{% endif %}

{% if status == "created" and iban %}
<section>
  <div>
    <h2>{{ "sales-bank-transfer" | translate(language) }}</h2>
    {% if epcImage %}<p class="caption">{{ "sales-scan" | translate(language) }}</p>{% endif %}
  </div>
  <div>
    <div class="transfer">
      {% if epcImage %}
      <img class="qr-code" src="{{ epcImage | safe }}" alt="{{ "sales-qr-code" | translate(language) }}">
      {% endif %}
      <div>
        {{ render_copy_field(language, "sales-recipient" | translate(language), accountHolder) }}
        {{ render_copy_field(language, "sales-reference" | translate(language), reference) }}
        {{ render_copy_field(language, "sales-amount" | translate(language), amount, plainAmount) }}
      </div>
    </div>
    {{ render_copy_field(language, "IBAN", iban, iban | replace(" ", "")) }}
    {% if bic %}{{ render_copy_field(language, "BIC", bic) }}{% endif %}
  </div>
</section>
{% endif %}

<script nonce="{{ nonce }}">
  const CONFIRMATION_DURATION_MS = 1500;
  for (const button of document.querySelectorAll('.copy')) {
    button.addEventListener('click', async () => {
      await navigator.clipboard.writeText(button.dataset.copy);
      button.classList.add('copied');
      setTimeout(() => button.classList.remove('copied'), CONFIRMATION_DURATION_MS);
    });
  }
</script>
{% endblock %}
