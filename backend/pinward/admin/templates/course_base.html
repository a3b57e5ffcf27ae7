{% extends "base.html" %}
{% import "ui.html" as ui %}
{% set course_path = "/admin/courses/" ~ course.id %}
{% block title %}{{ course.name }}{% endblock %}
{% block main %}
<div class="course-heading">
  <div class="row between" id="course-heading" data-live>
    <div>
      {% if staff.course_ids|length > 1 and not staff.is_administrator %}<a class="back-link" href="/admin/courses">{{ _("All my courses") }}</a>{% endif %}
      <h1>{{ course.name }}</h1>
      <p class="muted">{{ ui.course_badge(course) }} {{ [course.region, course.hole_count and ui.hole_count(course.hole_count)]|select|join(" · ") }}</p>
    </div>
    {% if not course.is_published %}
    <form method="post" action="{{ course_path }}/publication">
      <input type="hidden" name="is_published" value="true"><button class="button primary">{{ _("Publish course") }}</button>
    </form>
    {% endif %}
  </div>
  <nav class="tabs" aria-label="{{ _("Course") }}">
    {% for path, name in {"pins": _("Pins"), "details": _("Details"), "layouts": _("Layouts"), "map": _("Map"), "files": _("Files"), "restaurants": _("Restaurants"), "activity": _("Activity")}.items() %}
    <a href="{{ course_path }}/{{ path }}" {% if request.url.path.endswith(path) %}aria-current="page"{% endif %}>{{ name }}</a>
    {% endfor %}
  </nav>
</div>
{% block content %}{% endblock %}
{% endblock %}
