{% extends "course_base.html" %}
{% import "pin_parts.html" as parts %}
{% block scripts %}{% if views %}<script type="module" blocking="render" src="/admin/static/pins.js"></script>{% endif %}{% endblock %}
{% block content %}
{% if not views %}
{{ ui.layout_chips(course, layout) if layout }}
{{ ui.empty(_("No greens to put pins on"), _("Draw the holes on the map, or import them on the Files tab."), course_path ~ "/map", _("Open the map")) }}
{% else %}
{{ ui.layout_chips(course, layout) }}
<div class="row nowrap">
  <p class="muted grow">{{ _("Tap a green, or type the pin sheet.") }}</p>
  {{ ui.segments("unit", _("Pin sheet unit"), {"m": "m", "yd": "yd"}, "m") }}
</div>
<div class="pin-grid">
  {% for hole in layout.holes %}
  {% if hole.number in views %}{% include "pin_card.html" %}
  {% else %}{{ ui.empty(_("Hole %(hole)s", hole=hole.number), _("This hole is not mapped yet."), "%s/map#holes/%s/%d" % (course_path, layout.id, hole.number), _("Map it")) }}{% endif %}
  {% endfor %}
</div>
{% for next_layout in course.layouts if next_layout.sort_index > layout.sort_index %}
{% if loop.first %}<a class="button next-layout" href="?layout_id={{ next_layout.id }}">{{ _("Next: %(layout)s", layout=next_layout.name) }}</a>{% endif %}
{% endfor %}
<div class="publish-bar" id="publish-bar" data-url="{{ course_path }}/pins" data-layout-id="{{ layout.id }}">
  <p class="error" role="alert" hidden></p>
  <div class="field" id="schedule-field" hidden>
    <label><span>{{ _("Time at the course (%(time_zone)s)", time_zone=course.time_zone) }}</span><input type="datetime-local" name="local_time" value="{{ suggested_time|input_time(course.time_zone) }}"></label>
  </div>
  {{ ui.segments("timing", _("When"), {"now": _("Now"), "later": _("Later")}, "now") }}
  <button type="button" class="button primary" id="publish-all" disabled>{{ _("Publish pins") }}</button>
</div>
<div class="pair top" id="pin-lists" data-live>
  <section class="stack" aria-label="{{ _("Scheduled") }}">
    <h2 class="label">{{ _("Scheduled") }}</h2>
    <ul class="card list">
      {% for pin in scheduled_pins|sort(attribute="effective_from,hole_number") %}
      {% call parts.pin_row(pin, views, course.time_zone, authors.get(pin.published_by), point_green_radius_m) %}
      {{ ui.action("%s/pins/%s/cancel" % (course_path, pin.id), _("Cancel"), "danger", name=_("Cancel the pin of hole %(hole)s", hole=pin.hole_number)) }}
      {% endcall %}
      {% else %}
      <li class="muted">{{ _("Nothing is scheduled. Choose “Later” to set tomorrow’s pins today.") }}</li>
      {% endfor %}
    </ul>
  </section>
  <section class="stack" aria-label="{{ _("History") }}">
    <h2 class="label">{{ _("History") }}</h2>
    <ul class="card list">
      {% for pin in history.items|sort(attribute="hole_number")|sort(attribute="published_at", reverse=true) %}
      {% call parts.pin_row(pin, views, course.time_zone, authors.get(pin.published_by), point_green_radius_m) %}
      {% if pin.cancelled_at %}<span class="badge danger">{{ _("Cancelled") }}</span>
      {% elif pin is sameas current_pins.get(pin.hole_number) %}<span class="badge success">{{ _("In play") }}</span>{% endif %}
      {% endcall %}
      {% else %}
      <li class="muted">{{ _("No pin has been published on this layout.") }}</li>
      {% endfor %}
    </ul>
    {{ ui.cursor_links(request, history) }}
  </section>
</div>
{% endif %}
{% endblock %}
