{% extends "course_base.html" %}
{% block scripts %}{% if course.has_location %}<script type="module" blocking="render" src="/admin/static/map-editor.js"></script>{% endif %}{% endblock %}
{% block content %}
{% if not course.has_location %}
{{ ui.empty(_("Where is this course?"), _("Enter its latitude and longitude to open the map."), course_path ~ "/details", _("Enter the position")) }}
{% else %}
{% set frame = image.frame %}
{% if not course.layouts %}<p class="notice"><a href="{{ course_path }}/layouts">{{ _("Add a layout to draw its holes.") }}</a></p>{% endif %}
{% if not course.orthophoto_path and not course.has_gps_maps %}<p class="notice"><a href="{{ course_path }}/files">{{ _("Upload an orthophoto to draw over it.") }}</a></p>{% endif %}
<div class="editor" id="editor" data-url="{{ course_path }}/map" data-centre='{{ frame.centre.model_dump()|tojson }}' data-layers='{{ layers|tojson }}' {{ "data-has-photo" if course.orthophoto_path }}>
  <div class="stack editor-tools">
    <div class="field"><label for="layer">{{ _("Editing") }}</label><select id="layer"></select></div>
    <div class="tools" role="radiogroup" aria-label="{{ _("Tool") }}">
      <label><input type="radio" name="tool" value="select">{{ _("Select") }}</label>
      {% for kind, label in shape_labels.items() %}
      <label data-tool="{{ kind }}"><input type="radio" name="tool" value="{{ kind }}"><i class="swatch {{ kind }}"></i>{{ _(label) }}</label>
      {% endfor %}
    </div>
  </div>
  <div class="map">
    <svg id="map" viewBox="{{ -frame.width_m / 2 }} {{ -frame.height_m / 2 }} {{ frame.width_m }} {{ frame.height_m }}" role="img" aria-label="{{ _("Course map") }}">
      <image href="{{ image.url }}" x="{{ -frame.width_m / 2 }}" y="{{ -frame.height_m / 2 }}" width="{{ frame.width_m }}" height="{{ frame.height_m }}" preserveAspectRatio="none"/>
      <image id="detail-image"/>
      <g id="other-layers"></g>
      <g id="shapes"></g>
    </svg>
    {{ ui.zoom_buttons() }}
    <small class="credit">{{ [course.attribution, course.orthophoto_attribution]|select|join(" · ") }}</small>
  </div>
  <div class="card stack editor-actions">
    <p class="muted" id="tool-hint" role="status"></p>
    <div class="field" id="tee-field"><label><span>{{ _("Tee name") }}</span><input id="tee-name" maxlength="20"></label></div>
    <div class="row">
      <button type="button" class="button secondary" id="finish">{{ _("Finish shape") }}</button>
      <button type="button" class="button" id="undo">{{ _("Undo") }}</button>
      <button type="button" class="button danger" id="delete-point">{{ _("Delete point") }}</button>
      <button type="button" class="button danger" id="delete-shape">{{ _("Delete shape") }}</button>
    </div>
    <p class="error" id="editor-error" role="alert" hidden></p>
    <button type="button" class="button primary" id="save">{{ _("Save hole") }}</button>
  </div>
</div>
{% endif %}
{% endblock %}
