{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}{{ _("Catalogue preview") }}{% endblock %}
{% block main %}
<div><h1>{{ _("Check the catalogue") }}</h1><p class="muted">{{ source.file_name }} · {{ ui.course_count(catalogue.entries|length) }} · {{ ngettext("%(num)s row skipped", "%(num)s rows skipped", catalogue.skipped|length) }} · {{ _("Nothing is saved yet.") }}</p></div>
<div class="columns">
  <section class="stack">
    <h2 class="label">{{ _("Courses") if entries|length == catalogue.entries|length else _("The first %(count)s courses", count=entries|length) }}</h2>
    <ul class="card list">
      {% for entry in entries %}
      <li><span class="grow"><strong>{{ entry.name }}</strong>
        <small>{{ [entry.region, entry.hole_count and ui.hole_count(entry.hole_count), "%.4f, %.4f" % (entry.location.lat, entry.location.lng) if entry.location else _("No position")]|select|join(" · ") }}</small></span></li>
      {% else %}<li class="muted">{{ _("Every row is skipped.") }}</li>{% endfor %}
    </ul>
  </section>
  <div class="stack">
    <h2 class="label">{{ _("Save") }}</h2>
    <form method="post" action="/admin/catalogues/{{ upload_id }}" class="card stack" novalidate>
      {{ ui.field("attribution", _("Data credit"), hint=_("Shown in the app with these courses."), nullable=true) }}
      <label class="check"><input type="checkbox" name="should_publish">{{ _("Publish the courses that have a position") }}</label>
      <div class="row"><button class="button primary">{{ _("Import catalogue") }}</button><a class="button quiet" href="/admin/imports">{{ _("Cancel") }}</a></div>
    </form>
    {% if skip_reasons %}
    <h2 class="label">{{ _("Skipped rows") }}</h2>
    <ul class="notice warning warnings" tabindex="0">{% for row, reason in skip_reasons %}<li>{{ _("Row %(row)s: %(reason)s", row=row, reason=reason) }}</li>{% endfor %}</ul>
    {% endif %}
  </div>
</div>
{% endblock %}
