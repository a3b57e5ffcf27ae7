{% extends "course_base.html" %}
{% block content %}
<div class="columns">
  <form method="post" action="{{ course_path }}/details" class="card stack" novalidate>
    <input type="hidden" name="revision" value="{{ revision }}">
    {% include "course_fields.html" %}
    <div class="row"><button class="button primary">{{ _("Save details") }}</button></div>
  </form>
  <div class="stack">
    {{ ui.picture(course_path ~ "/photo", course.photo_path, max_photo_bytes) }}
    <section class="card stack" id="visibility" data-live>
      <h2 class="label">{{ _("Visibility") }}</h2>
      {% if course.is_published %}
      <p class="muted">{{ _("Golfers can find and play this course. Changes reach their phones as soon as you save.") }}</p>
      <form method="post" action="{{ course_path }}/publication" data-confirmation="{{ _("Hide %(course)s from golfers? Rounds in play stop receiving pins.", course=course.name) }}">
        <input type="hidden" name="is_published" value="false"><button class="button danger">{{ _("Unpublish") }}</button>
      </form>
      {% else %}
      <p class="muted">{{ _("This is a draft. Only staff can see it.") }}</p>
      {{ ui.action(course_path ~ "/delete", _("Delete draft"), "danger", _("Delete %(course)s with its holes, pins and reviews? This cannot be undone.", course=course.name)) if staff.is_administrator and not course.has_been_published }}
      {% endif %}
      <small>{{ _("Version %(version)s · Source: %(source)s", version=course.version, source=course.source) }}<br>ID {{ course.id }}</small>
    </section>
    {% if staff.is_administrator %}
    <form method="post" action="/admin/staff" class="card stack" data-reset novalidate>
      <h2 class="label">{{ _("Add an operator") }}</h2>
      <input type="hidden" name="course_id" value="{{ course.id }}">
      {{ ui.field("email", _("Operator’s e-mail"), type="email", hint=_("An operator can change this course and no other.")) }}
      <div class="row"><button class="button secondary">{{ _("Add operator") }}</button><a class="button quiet" href="/admin/staff">{{ _("See all staff") }}</a></div>
    </form>
    {% endif %}
  </div>
</div>
{% endblock %}
