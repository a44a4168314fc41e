{% extends "page.html" %}
{% from "fields.html" import render_field with context %}
{% set page_name = "sign_in" %}

{% block form %}
  {# Without an action, the form posts to this URL with its authorization parameters. #}
  <form method="post">
    <input type="hidden" name="csrf_token" value="{{ csrf_token }}" />
    {% if error and not error.fields %}
      <p class="error banner" role="alert">{{ error_texts[error.code] }}</p>
    {% endif %}
    {{ render_field("email", texts.email, "email", "username", value=email) }}
    {{ render_field("password", texts.password, "password", "current-password") }}
    <button type="submit">{{ texts.sign_in_button }}</button>
  </form>
{% endblock %}
