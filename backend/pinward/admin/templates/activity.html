{% extends "course_base.html" if course else "base.html" %}
{% import "ui.html" as ui %}
{% macro entries() %}
{% set time_zone = course.time_zone if course else OFFICE_TIME_ZONE %}
{% if page.items %}
<p class="muted">{{ _("Who changed what, newest first. Times are in %(time_zone)s.", time_zone=time_zone) }}</p>
<ul class="card list">
  {% for entry in page.items %}
  <li><span class="grow">
    <strong>{{ entry.summary }}{{ ": " ~ ui.person(entry.affected_user) if entry.affected_user }}</strong>
    <small>{{ entry.created_at|time(time_zone) }} · {{ ui.person(entry.author) }}
      {% if entry.course and not course %} · <a href="/admin/courses/{{ entry.course.id }}/activity">{{ entry.course.name }}</a>{% endif %}</small>
  </span></li>
  {% endfor %}
</ul>
{{ ui.cursor_links(request, page) }}
{% else %}
{{ ui.empty(_("No changes yet"), _("Every change that staff make is listed here, with who made it.")) }}
{% endif %}
{% endmacro %}
{% block title %}{{ _("Activity") }}{% endblock %}
{% block main %}{% if course %}{{ super() }}{% else %}<h1>{{ _("Activity") }}</h1>{% endif %}{{ entries() }}{% endblock %}
