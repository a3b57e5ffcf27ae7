{% extends "base.html" %}
{% import "ui.html" as ui %}
{% set next_path = request.query_params.get("next", "") %}
{% block title %}{{ _("Sign in") }}{% endblock %}
{% block main %}
<form method="post" action="/admin/sign-in{{ '/code' if is_code_sent }}" class="card stack narrow" data-unguarded novalidate>
  <input type="hidden" name="next" value="{{ next_path }}">
  <img src="/admin/static/mark.svg" alt="" width="64" height="64">
  {% if is_code_sent %}
  <h1>{{ _("Check your e-mail") }}</h1>
  <p class="muted">{{ _("We sent a code to <strong>%(email)s</strong>. It works for %(minutes)s minutes.", email=request.session.email, minutes=minute_count) }}</p>
  {{ ui.field("code", _("Sign-in code"), attributes={"inputmode": "numeric", "autocomplete": "one-time-code", "autofocus": "", "class": "code"}) }}
  <button class="button primary">{{ _("Sign in") }}</button>
  <a class="button quiet" href="/admin/sign-in?next={{ next_path|urlencode }}">{{ _("Ask for a new code") }}</a>
  {% else %}
  <h1>{{ _("Staff sign-in") }}</h1>
  <p class="muted">{{ _("Set the day’s pins, map courses and look after golfers.") }}</p>
  {{ ui.field("email", _("Work e-mail"), request.session.get("email"), "email", attributes={"autocomplete": "email", "autofocus": ""}) }}
  <button class="button primary">{{ _("Send code") }}</button>
  {% endif %}
</form>
{% endblock %}
