{% extends "course_base.html" %}
{% block content %}
<div class="columns">
  <form method="post" action="{{ course_path }}/details" class="card stack" novalidate>
    <input type="hidden" name="revision" value="{{ revision }}">
    {% include "course_fields.html" %}
    <div class="row"><button class="button primary">Save details</button></div>
  </form>
  <div class="stack">
    {{ ui.picture(course_path ~ "/photo", "Photo", course.photo_path, max_photo_bytes) }}
    <section class="card stack" id="visibility" data-live>
      <h2 class="label">Visibility</h2>
      {% if course.is_published %}
      <p class="muted">Golfers can find and play this course. Changes reach their phones as soon as you save.</p>
      <form method="post" action="{{ course_path }}/publication" data-confirmation="Hide {{ course.name }} from golfers? Rounds in play stop receiving pins.">
        <input type="hidden" name="is_published" value="false"><button class="button danger">Unpublish</button>
      </form>
      {% else %}
      <p class="muted">This is a draft. Only staff can see it.</p>
      {{ ui.action(course_path ~ "/delete", "Delete draft", "danger", "Delete " ~ course.name ~ " with its holes, pins and reviews? This cannot be undone.") if staff.is_administrator }}
      {% endif %}
      <small>Version {{ course.version }} · Source: {{ course.source }}<br>ID {{ course.id }}</small>
    </section>
    {% if staff.is_administrator %}
    <form method="post" action="/admin/staff" class="card stack" data-reset novalidate>
      <h2 class="label">Add an operator</h2>
      <input type="hidden" name="course_id" value="{{ course.id }}">
      {{ ui.field("email", "Operator’s e-mail", type="email", hint="An operator can change this course and no other.") }}
      <div class="row"><button class="button secondary">Add operator</button><a class="button quiet" href="/admin/staff">See all staff</a></div>
    </form>
    {% endif %}
  </div>
</div>
{% endblock %}
