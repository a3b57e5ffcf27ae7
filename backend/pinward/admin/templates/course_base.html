{% extends "base.html" %}
{% import "ui.html" as ui %}
{% set course_path = "/admin/courses/" ~ course.id %}
{% block title %}{{ course.name }}{% endblock %}
{% block main %}
<div class="course-heading">
  <div class="row between" id="course-heading" data-live>
    <div>
      {% if staff.course_ids|length > 1 and not staff.is_administrator %}<a href="/admin/courses">All my courses</a>{% endif %}
      <h1>{{ course.name }}</h1>
      <p class="muted">{{ ui.course_badge(course) }} {{ [course.region, course.hole_count and course.hole_count|counted("hole")]|select|join(" · ") }}</p>
    </div>
    {% if not course.is_published %}
    <form method="post" action="{{ course_path }}/publication">
      <input type="hidden" name="is_published" value="true"><button class="button primary">Publish course</button>
    </form>
    {% endif %}
  </div>
  <nav class="tabs" aria-label="Course">
    {% for name in ["Pins", "Details", "Layouts", "Map", "Files", "Restaurants", "Activity"] %}
    <a href="{{ course_path }}/{{ name|lower }}" {% if request.url.path.endswith(name|lower) %}aria-current="page"{% endif %}>{{ name }}</a>
    {% endfor %}
  </nav>
</div>
{% block content %}{% endblock %}
{% endblock %}
