{% extends "page.html" %}
{% from "fields.html" import render_field with context %}
{% set page_name = "reset" %}

{% block form %}
  <form method="post">
    {# Password managers save the new password under this address. #}
    <div class="field">
      <label for="email">{{ texts.email }}</label>
      <input id="email" type="email" value="{{ email }}" autocomplete="username" readonly />
    </div>
    {% set hint = texts.new_password_hint.format(min_length=min_length) %}
    {{ render_field("password", texts.new_password, "password", "new-password", hint=hint) }}
    {{ render_field("confirmation", texts.confirmation, "password", "new-password") }}
    <button type="submit">{{ texts.reset_button }}</button>
  </form>
{% endblock %}
