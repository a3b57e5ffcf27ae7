{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}Import preview{% endblock %}
{% block scripts %}<script type="module" src="/admin/static/import-preview.js"></script>{% endblock %}
{% block main %}
{% set frame = preview.frame %}
<div><h1>Check the import</h1><p class="muted">{{ draft.file_name }}{{ " into " ~ target.name if target }} · Nothing is saved yet.</p></div>
<div class="columns">
  <div class="map">
    <svg id="map" viewBox="{{ -frame.width_m / 2 }} {{ -frame.height_m / 2 }} {{ frame.width_m }} {{ frame.height_m }}" role="img" aria-label="Preview of the holes">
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
    <small class="credit">Numbers stand on the tees · © OpenStreetMap contributors</small>
  </div>
  <div class="stack" id="import-summary" data-live>
    <h2 class="label">Found</h2>
    <ul class="card list">
      {% for plan in plans %}
      <li><span class="grow"><strong>{{ plan.name }}</strong>
        {% for layout in plan.layouts %}<small>{{ layout.name }} · Par {{ layout.holes|sum(attribute="par") }} · {{ layout.holes|selectattr("geometry")|list|length }} of 9 holes mapped</small>
        {% else %}<small>No holes</small>{% endfor %}
      </span></li>
      {% else %}<li class="muted">No course yet. Assign the holes below.</li>{% endfor %}
    </ul>
    {% if warnings %}
    <h2 class="label">{{ warnings|length|counted("warning") }}</h2>
    <ul class="notice warning warnings" tabindex="0">{% for warning in warnings %}<li>{{ warning }}</li>{% endfor %}</ul>
    {% endif %}
  </div>
</div>
<form method="post" action="/admin/imports/{{ upload_id }}/preview" id="corrections" class="card stack" novalidate>
  <h2 class="label">Holes</h2>
  <div class="pair">
    {{ ui.select("course", "Course to import", course_names, draft.corrections.course, "Every course in the file") }}
    {{ ui.select("country", "Country", country_names, draft.corrections.country, "From the position") }}
  </div>
  {% if preview.holes %}
  <div class="table-scroll"><table class="assignments">
    <thead><tr><th>In the file</th><th>Course</th><th>Layout</th><th class="short">Hole</th><th>Par</th><th>Reverse</th><th>Skip</th></tr></thead>
    <tbody>
      {% for hole in preview.holes %}
      {% set prefix, item, label = "holes.%d." % loop.index0, hole.assignment, "line %d" % loop.index %}
      <tr data-index="{{ loop.index0 }}">
        <th scope="row">{{ hole.source_label }} · {{ hole.length_m }} m<input type="hidden" name="{{ prefix }}hole_id" value="{{ item.hole_id }}">
          {% if hole.warnings %}<small>{{ hole.warnings|join("; ") }}</small>{% endif %}</th>
        <td class="field"><input name="{{ prefix }}course" value="{{ item.course }}" aria-label="Course of {{ label }}"></td>
        <td class="field"><input name="{{ prefix }}layout" value="{{ item.layout }}" aria-label="Layout of {{ label }}"></td>
        <td class="field"><input name="{{ prefix }}number" value="{{ item.number }}" inputmode="numeric" aria-label="Number of {{ label }}" data-nullable></td>
        <td>{{ ui.par_select(prefix ~ "par", "Par of " ~ label, pars, item.par) }}</td>
        <td><label class="check"><input type="checkbox" name="{{ prefix }}is_reversed" aria-label="Reverse {{ label }}" {{ "checked" if item.is_reversed }}></label></td>
        <td><label class="check"><input type="checkbox" name="{{ prefix }}is_skipped" aria-label="Skip {{ label }}" {{ "checked" if item.is_skipped }}></label></td>
      </tr>
      {% endfor %}
    </tbody>
  </table></div>
  {% endif %}
  <p class="notice">For a course that is already mapped, this replaces the boundary, and the shapes and par of each hole in the file, including edits made here. Other holes, reviews and rounds stay. So do pins, unless their green moves away from them.</p>
  <div class="row">
    <button class="button secondary">Update preview</button>
    <button class="button primary" formaction="/admin/imports/{{ upload_id }}">Save import</button>
  </div>
</form>
{% endblock %}
