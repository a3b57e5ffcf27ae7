{% extends "base.html" %}
{% block title %}{{ _("New course") }}{% endblock %}
{% block main %}
<div><h1>{{ _("New course") }}</h1><p class="muted">{{ _("Golfers see it only after you publish it.") }}</p></div>
<div class="columns">
  <form method="post" action="/admin/new-course" class="card stack" novalidate>
    {% include "course_fields.html" %}
    <div class="row"><button class="button primary">{{ _("Create draft") }}</button></div>
  </form>
  <aside class="card stack">
    <h2 class="label">{{ _("What comes next") }}</h2>
    <ol class="steps">
      <li>{{ _("Add a layout for each nine, with its pars.") }}</li>
      <li>{{ _("Upload an orthophoto and terrain.") }}</li>
      <li>{{ _("Draw the boundary and the holes on the map.") }}</li>
      <li>{{ _("Publish the course.") }}</li>
    </ol>
    <p class="muted">{{ _("Is the course on OpenStreetMap?") }} <a href="/admin/imports">{{ _("Import it instead.") }}</a></p>
  </aside>
</div>
{% endblock %}
