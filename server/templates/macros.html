{% macro render_quote_lines(lines, summary_rows) %}
<dl class="lines">
  {% for line in lines %}
  <div>
    <dt>
      <strong><bdi>{{ line.label }}</bdi></strong>
      <bdi class="amount" dir="ltr">{{ line.quantity }} × {{ line.unitPrice }}</bdi>
    </dt>
    <dd class="amount" dir="ltr">{{ line.amount }}</dd>
  </div>
  {% endfor %}
</dl>
{% if summary_rows %}
<dl class="lines">
  {% for row in summary_rows %}
  <div><dt>{{ row.label }}</dt><dd class="amount" dir="ltr">{{ row.amount }}</dd></div>
  {% endfor %}
</dl>
{% endif %}
{% endmacro %}

{% macro render_copy_field(language, label, value, copied_value=none) %}
<div class="field">
  <p><span class="caption">{{ label }}</span><br><strong><bdi>{{ value }}</bdi></strong></p>
  <button type="button" class="copy" data-copy="{{ copied_value or value }}"
          aria-label="{{ "sales-copy" | translate(language) }}: {{ label }}">
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <path class="copy-icon" d="M9 8h10v13H9zM5 17V4h10"/>
      <path class="copied-icon" d="m5 12 5 5 9-10"/>
    </svg>
  </button>
</div>
{% endmacro %}
