{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}Catalogue preview{% endblock %}
{% block main %}
<div><h1>Check the catalogue</h1><p class="muted">{{ source.file_name }} · {{ catalogue.entries|length|counted("course") }} · {{ catalogue.skipped|length|counted("row") }} skipped · Nothing is saved yet.</p></div>
<div class="columns">
  <section class="stack">
    <h2 class="label">{{ "Courses" if entries|length == catalogue.entries|length else "The first %d courses" % entries|length }}</h2>
    <ul class="card list">
      {% for entry in entries %}
      <li><span class="grow"><strong>{{ entry.name }}</strong>
        <small>{{ [entry.region, entry.hole_count and entry.hole_count|counted("hole"), "%.4f, %.4f" % (entry.location.lat, entry.location.lng) if entry.location else "No position"]|select|join(" · ") }}</small></span></li>
      {% else %}<li class="muted">Every row is skipped.</li>{% endfor %}
    </ul>
  </section>
  <div class="stack">
    <h2 class="label">Save</h2>
    <form method="post" action="/admin/catalogues/{{ upload_id }}" class="card stack" novalidate>
      {{ ui.field("attribution", "Data credit", hint="Shown in the app with these courses.", nullable=true) }}
      <label class="check"><input type="checkbox" name="should_publish">Publish the courses that have a position</label>
      <div class="row"><button class="button primary">Import catalogue</button><a class="button quiet" href="/admin/imports">Cancel</a></div>
    </form>
    {% if skip_reasons %}
    <h2 class="label">Skipped rows</h2>
    <ul class="notice warning warnings" tabindex="0">{% for row, reason in skip_reasons %}<li>Row {{ row }}: {{ reason }}</li>{% endfor %}</ul>
    {% endif %}
  </div>
</div>
{% endblock %}
