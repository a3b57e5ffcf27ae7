{% extends "base.html" %}
{% import "ui.html" as ui %}
{% set heading = {403: "No access", 404: "Page not found"}.get(status_code, "Something went wrong") %}
{% block title %}{{ heading }}{% endblock %}
{% block main %}
<div class="narrow">{{ ui.empty(heading, message, "/admin/", "Go to the start page") }}</div>
{% endblock %}
