{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}{{ _("Courses") }}{% endblock %}
{% block main %}
<div class="row between">
  <div><h1>{{ _("Courses") }}</h1><p class="muted">{{ ui.course_count(course_count) }}</p></div>
  {% if staff.is_administrator %}<a class="button primary" href="/admin/new-course">{{ _("New course") }}</a>{% endif %}
</div>
{% if has_filters %}
<form class="filters" role="search">
  {{ ui.field("text", _("Name or region"), search.text, "search", attributes={"maxlength": 200}) }}
  {{ ui.select("country", _("Country"), country_names, search.country, _("All countries")) }}
  {{ ui.select("status", _("Status"), {"published": _("Published"), "draft": _("Draft")}, search.status, _("Any status")) }}
  <button class="button secondary">{{ _("Search") }}</button>
</form>
{% endif %}
{% if rows %}
<ul class="card list">
  {% for course, picture_url in rows %}
  <li><a href="/admin/courses/{{ course.id }}/{{ 'pins' if course.has_gps_maps else 'details' }}">
    <img class="thumbnail {{ 'placeholder' if not picture_url }}" src="{{ picture_url or '/admin/static/mark.svg' }}" alt="" loading="lazy">
    <span class="grow"><strong>{{ course.name }}</strong>
      <small>{{ ui.course_badge(course) if not course.is_published }} {{ [course.region, country_names.get(course.country), course.hole_count and ui.hole_count(course.hole_count), not course.has_gps_maps and _("Not mapped")]|select|join(" · ") }}</small></span>
  </a></li>
  {% endfor %}
</ul>
{% if page_count > 1 %}
<nav class="row between" aria-label="{{ _("Pages") }}">
  <span class="muted">{{ _("Page %(page)s of %(total)s", page=search.page, total=page_count) }}</span>
  <div class="row">
    {{ ui.query_link(request, "page", search.page - 1, _("Previous")) if search.page > 1 }}
    {{ ui.query_link(request, "page", search.page + 1, _("Next")) if search.page < page_count }}
  </div>
</nav>
{% endif %}
{% elif request.query_params %}
{{ ui.empty(_("No course matches"), _("Check the spelling, or search with fewer filters."), "/admin/courses", _("Show all courses")) }}
{% else %}
{{ ui.empty(_("No courses yet"), _("Import a map or a list of courses, or create one by hand."), "/admin/imports", _("Import courses")) }}
{% endif %}
{% endblock %}
