{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}Courses{% endblock %}
{% block main %}
<div class="row between">
  <div><h1>Courses</h1><p class="muted">{{ course_count|counted("course") }}</p></div>
  {% if staff.is_administrator %}<a class="button primary" href="/admin/new-course">New course</a>{% endif %}
</div>
<form class="filters" role="search">
  {{ ui.field("text", "Name or region", search.text, "search", attributes={"maxlength": 200}) }}
  {{ ui.select("country", "Country", country_names, search.country, "All countries") }}
  {{ ui.select("status", "Status", {"published": "Published", "draft": "Draft"}, search.status, "Any status") }}
  <button class="button secondary">Search</button>
</form>
{% if rows %}
<ul class="card list">
  {% for course, picture_url in rows %}
  <li><a href="/admin/courses/{{ course.id }}/{{ 'pins' if course.has_gps_maps else 'details' }}">
    <img class="thumbnail {{ 'placeholder' if not picture_url }}" src="{{ picture_url or '/admin/static/mark.svg' }}" alt="" loading="lazy">
    <span class="grow"><strong>{{ course.name }}</strong>
      <small>{{ [course.region, country_names.get(course.country), course.hole_count and course.hole_count|counted("hole"), not course.has_gps_maps and "Not mapped"]|select|join(" · ") }}</small></span>
    {{ ui.course_badge(course) }}
  </a></li>
  {% endfor %}
</ul>
{% if page_count > 1 %}
<nav class="row between" aria-label="Pages">
  <span class="muted">Page {{ search.page }} of {{ page_count }}</span>
  <div class="row">
    {{ ui.query_link(request, "page", search.page - 1, "Previous") if search.page > 1 }}
    {{ ui.query_link(request, "page", search.page + 1, "Next") if search.page < page_count }}
  </div>
</nav>
{% endif %}
{% elif request.query_params %}
{{ ui.empty("No course matches", "Check the spelling, or search with fewer filters.", "/admin/courses", "Show all courses") }}
{% else %}
{{ ui.empty("No courses yet", "Import a map or a list of courses, or create one by hand.", "/admin/imports", "Import courses") }}
{% endif %}
{% endblock %}
