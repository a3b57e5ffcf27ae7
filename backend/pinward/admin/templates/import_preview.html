{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}{{ _("Import preview") }}{% endblock %}
{% block scripts %}<script type="module" blocking="render" src="/admin/static/import-preview.js"></script>{% endblock %}
{% block main %}
{% set frame = preview.frame %}
<div><h1>{{ _("Check the import") }}</h1><p class="muted">{{ draft.file_name }}{{ " → " ~ target.name if target }} · {{ _("Nothing is saved yet.") }}</p></div>
<div class="columns">
  <div class="map">
    <svg id="map" viewBox="{{ -frame.width_m / 2 }} {{ -frame.height_m / 2 }} {{ frame.width_m }} {{ frame.height_m }}" role="img" aria-label="{{ _("Preview of the holes") }}">
      <g id="preview-shapes" data-live>
        {% for kind, outline in preview.areas %}<polygon class="area {{ kind }}" points="{{ ui.points(outline) }}"/>{% endfor %}
        {% for hole in preview.holes %}
        <g class="preview-hole {{ 'skipped' if hole.assignment.is_skipped }}" data-index="{{ loop.index0 }}">
          <polyline points="{{ ui.points(hole.line) }}"/>
          <g transform="translate({{ hole.line[0]|join(' ') }})"><g class="marker"><circle r="12"/><text>{{ "?" if hole.assignment.is_skipped else hole.assignment.number }}</text></g></g>
        </g>
        {% endfor %}
      </g>
    </svg>
    {{ ui.zoom_buttons() }}
    <small class="credit">{{ _("Numbers stand on the tees") }} · © OpenStreetMap contributors</small>
  </div>
  <div class="stack" id="import-summary" data-live>
    <h2 class="label">{{ _("Found") }}</h2>
    <ul class="card list">
      {% for plan in plans %}
      <li><span class="grow"><strong>{{ plan.name }}</strong>
        {% for layout in plan.layouts %}<small>{{ layout.name }} · {{ _("Par %(par)s", par=layout.holes|sum(attribute="par")) }} · {{ _("%(count)s of 9 holes mapped", count=layout.holes|selectattr("geometry")|list|length) }}</small>
        {% else %}<small>{{ _("No holes") }}</small>{% endfor %}
      </span></li>
      {% else %}<li class="muted">{{ _("No course yet. Assign the holes below.") }}</li>{% endfor %}
    </ul>
    {% if warnings %}
    <h2 class="label">{{ ngettext("%(num)s warning", "%(num)s warnings", warnings|length) }}</h2>
    <ul class="notice warning warnings" tabindex="0">{% for warning in warnings %}<li>{{ warning }}</li>{% endfor %}</ul>
    {% endif %}
  </div>
</div>
<form method="post" action="/admin/imports/{{ upload_id }}/preview" id="corrections" class="card stack" novalidate>
  <h2 class="label">{{ _("Holes") }}</h2>
  <div class="pair">
    {{ ui.select("course", _("Course to import"), course_names, draft.corrections.course, _("Every course in the file")) }}
    {{ ui.select("country", _("Country"), country_names, draft.corrections.country, _("From the position")) }}
  </div>
  {% if preview.holes %}
  <div class="table-scroll"><table class="assignments">
    <thead><tr><th>{{ _("In the file") }}</th><th>{{ _("Course") }}</th><th>{{ _("Layout") }}</th><th class="short">{{ _("Hole") }}</th><th>{{ _("Par") }}</th><th>{{ _("Reverse") }}</th><th>{{ _("Skip") }}</th></tr></thead>
    <tbody>
      {% for hole in preview.holes %}
      {% set prefix, item = "holes.%d." % loop.index0, hole.assignment %}
      <tr data-index="{{ loop.index0 }}">
        <th scope="row">{{ hole.source_label }} · {{ hole.length_m }} m<input type="hidden" name="{{ prefix }}hole_id" value="{{ item.hole_id }}">
          {% if hole.warnings %}<small>{{ hole.warnings|join("; ") }}</small>{% endif %}</th>
        <td class="field"><input name="{{ prefix }}course" value="{{ item.course }}" aria-label="{{ _("Course of line %(line)s", line=loop.index) }}"></td>
        <td class="field"><input name="{{ prefix }}layout" value="{{ item.layout }}" aria-label="{{ _("Layout of line %(line)s", line=loop.index) }}"></td>
        <td class="field"><input name="{{ prefix }}number" value="{{ item.number }}" inputmode="numeric" aria-label="{{ _("Number of line %(line)s", line=loop.index) }}" data-nullable></td>
        <td>{{ ui.par_select(prefix ~ "par", _("Par of line %(line)s", line=loop.index), pars, item.par) }}</td>
        <td><label class="check"><input type="checkbox" name="{{ prefix }}is_reversed" aria-label="{{ _("Reverse line %(line)s", line=loop.index) }}" {{ "checked" if item.is_reversed }}></label></td>
        <td><label class="check"><input type="checkbox" name="{{ prefix }}is_skipped" aria-label="{{ _("Skip line %(line)s", line=loop.index) }}" {{ "checked" if item.is_skipped }}></label></td>
      </tr>
      {% endfor %}
    </tbody>
  </table></div>
  {% endif %}
  <p class="notice">{{ _("For a course that is already mapped, this replaces the boundary, and the shapes and par of each hole in the file, including edits made here. Other holes, reviews and rounds stay. So do pins, unless their green moves away from them.") }}</p>
  <div class="row">
    <button class="button secondary">{{ _("Update preview") }}</button>
    <button class="button primary" formaction="/admin/imports/{{ upload_id }}">{{ _("Save import") }}</button>
  </div>
</form>
{% endblock %}
