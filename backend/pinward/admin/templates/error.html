{% extends "base.html" %}
{% import "ui.html" as ui %}
{% set heading = {403: _("No access"), 404: _("Page not found")}.get(status_code, _("Something went wrong")) %}
{% block title %}{{ heading }}{% endblock %}
{% block main %}
<div class="narrow">
  {% if status_code >= 500 %}{{ ui.empty(heading, message, "?" ~ request.url.query, _("Try again")) }}
  {% else %}{{ ui.empty(heading, message, "/admin/", _("Go to the start page")) }}{% endif %}
</div>
{% endblock %}
