{% macro render_field(name, label, type, autocomplete, value="", hint="") %}
  {% set error_codes = error.fields.get(name) if error and error.fields else none %}
  <div class="field">
    <label for="{{ name }}">{{ label }}</label>
    <input
      id="{{ name }}"
      name="{{ name }}"
      type="{{ type }}"
      value="{{ value }}"
      autocomplete="{{ autocomplete }}"
      aria-describedby="{{ name }}-description"
      aria-invalid="{{ 'true' if error_codes else 'false' }}"
      required
    />
    <div id="{{ name }}-description">
      {% if error_codes %}<p class="error" role="alert">{{ error_texts[error_codes[0]] }}</p>{% endif %}
      {% if hint %}<p class="hint">{{ hint }}</p>{% endif %}
    </div>
  </div>
{% endmacro %}
