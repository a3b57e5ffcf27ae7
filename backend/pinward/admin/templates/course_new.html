{% extends "base.html" %}
{% block title %}New course{% endblock %}
{% block main %}
<div><h1>New course</h1><p class="muted">Golfers see it only after you publish it.</p></div>
<div class="columns">
  <form method="post" action="/admin/new-course" class="card stack" novalidate>
    {% include "course_fields.html" %}
    <div class="row"><button class="button primary">Create draft</button></div>
  </form>
  <aside class="card stack">
    <h2 class="label">What comes next</h2>
    <ol class="steps">
      <li>Add a layout for each nine, with its pars.</li>
      <li>Upload an orthophoto and terrain.</li>
      <li>Draw the boundary and the holes on the map.</li>
      <li>Publish the course.</li>
    </ol>
    <p class="muted">Is the course on OpenStreetMap? <a href="/admin/imports">Import it</a> instead.</p>
  </aside>
</div>
{% endblock %}
