{% extends "base.html" %}
{% import "ui.html" as ui %}
{% set next_path = request.query_params.get("next", "") %}
{% block title %}Sign in{% endblock %}
{% block main %}
<form method="post" action="/admin/sign-in{{ '/code' if email }}" class="card stack narrow" data-unguarded novalidate>
  <input type="hidden" name="next" value="{{ next_path }}">
  <img src="/admin/static/mark.svg" alt="" width="64" height="64">
  {% if email %}
  <h1>Check your e-mail</h1>
  <p class="muted">We sent a code to <strong>{{ email }}</strong>. It works for {{ minute_count }} minutes.</p>
  {{ ui.field("code", "Sign-in code", attributes={"inputmode": "numeric", "autocomplete": "one-time-code", "autofocus": "", "class": "code"}) }}
  <button class="button primary">Sign in</button>
  <a class="button quiet" href="/admin/sign-in?next={{ next_path|urlencode }}">Ask for a new code</a>
  {% else %}
  <h1>Staff sign-in</h1>
  <p class="muted">Set the day’s pins, map courses and look after golfers.</p>
  {{ ui.field("email", "Work e-mail", type="email", attributes={"autocomplete": "email", "autofocus": ""}) }}
  <button class="button primary">Send code</button>
  {% endif %}
</form>
{% endblock %}
