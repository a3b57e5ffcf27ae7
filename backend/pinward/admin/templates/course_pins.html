{% extends "course_base.html" %}
{% import "pin_parts.html" as parts %}
{% block scripts %}{% if views %}<script type="module" src="/admin/static/pins.js"></script>{% endif %}{% endblock %}
{% block content %}
{% if not views %}
{{ ui.layout_chips(course, layout) if layout }}
{{ ui.empty("No greens to put pins on", "Draw the holes on the map, or import them on the Files tab.", course_path ~ "/map", "Open the map") }}
{% else %}
<div class="row between">
  {{ ui.layout_chips(course, layout) }}
  {{ ui.segments("unit", "Pin sheet unit", {"m": "m", "yd": "yd"}, "m") }}
</div>
<p class="muted">Tap a green, or type the pin sheet.</p>
<div class="pin-grid">
  {% for hole in layout.holes %}
  {% if hole.number in views %}{% include "pin_card.html" %}
  {% else %}{{ ui.empty("Hole %d" % hole.number, "This hole is not mapped yet.", "%s/map#holes/%s/%d" % (course_path, layout.id, hole.number), "Map it") }}{% endif %}
  {% endfor %}
</div>
<div class="publish-bar" id="publish-bar" data-url="{{ course_path }}/pins" data-layout-id="{{ layout.id }}">
  <p class="error" role="alert" hidden></p>
  <div class="field" id="schedule-field" hidden>
    <label><span>Time at the course ({{ course.time_zone }})</span><input type="datetime-local" name="local_time"></label>
  </div>
  {{ ui.segments("timing", "When", {"now": "Now", "later": "Later"}, "now") }}
  <button type="button" class="button primary" id="publish-all" disabled>Publish pins</button>
</div>
<div class="pair top" id="pin-lists" data-live>
  <section class="stack" aria-label="Scheduled">
    <h2 class="label">Scheduled</h2>
    <ul class="card list">
      {% for pin in scheduled_pins|sort(attribute="effective_from,hole_number") %}
      {% call parts.pin_row(pin, views, course.time_zone, authors.get(pin.published_by), point_green_radius_m) %}
      {{ ui.action("%s/pins/%s/cancel" % (course_path, pin.id), "Cancel", "danger", name="Cancel the pin of hole %d" % pin.hole_number) }}
      {% endcall %}
      {% else %}
      <li class="muted">Nothing is scheduled. Choose “Later” to set tomorrow’s pins today.</li>
      {% endfor %}
    </ul>
  </section>
  <section class="stack" aria-label="History">
    <h2 class="label">History</h2>
    <ul class="card list">
      {% for pin in history.items|sort(attribute="hole_number")|sort(attribute="published_at", reverse=true) %}
      {% call parts.pin_row(pin, views, course.time_zone, authors.get(pin.published_by), point_green_radius_m) %}
      {% if pin.cancelled_at %}<span class="badge danger">Cancelled</span>
      {% elif pin is sameas current_pins.get(pin.hole_number) %}<span class="badge success">In play</span>{% endif %}
      {% endcall %}
      {% else %}
      <li class="muted">No pin has been published on this layout.</li>
      {% endfor %}
    </ul>
    {{ ui.cursor_links(request, history) }}
  </section>
</div>
{% endif %}
{% endblock %}
