{% import "ui.html" as ui %}
{% import "pin_parts.html" as parts %}
{% set greens = views[hole.number] %}
{% set pin = current_pins.get(hole.number) %}
{% set pin_view = pin and greens.get(pin.green_key) %}
{% set selected_key = pin.green_key if pin_view else greens|first %}
<section class="card pin-card" data-hole="{{ hole.number }}" aria-label="{{ _("Hole %(hole)s", hole=hole.number) }}">
  <header class="row nowrap">
    <span class="numeral large">{{ hole.number }}</span>
    <span class="grow" id="pin-status-{{ hole.number }}" data-live data-pin-status>
      {% if pin %}
      {% set local_time = pin.effective_from.astimezone(time_zone) %}
      {% if local_time.date() == today %}<strong class="is-today">{{ _("Set today, %(time)s", time=local_time.strftime("%H:%M")) }}</strong>
      {% else %}<strong>{{ _("Set %(time)s", time=pin.effective_from|time(course.time_zone)) }}</strong>{% endif %}
      <small>{{ parts.sheet_position(pin, pin_view) }}</small>
      {% else %}
      <strong>{{ _("No pin yet") }}</strong><small>{{ _("Golfers see the centre of the green.") }}</small>
      {% endif %}
      {% for next_pin in scheduled_pins if next_pin.hole_number == hole.number %}
      {% if loop.first %}<small class="is-scheduled">{{ _("Next pin: %(time)s", time=next_pin.effective_from|time(course.time_zone)) }}</small>{% endif %}
      {% endfor %}
    </span>
    <span class="badge">{{ _("Par %(par)s", par=hole.par) }}</span>
  </header>
  {% if greens|length > 1 %}
  {% set labels = {} %}
  {% for key, view in greens.items() %}{{ labels.update({key: view.label}) }}{% endfor %}
  {{ ui.segments("green-%d" % hole.number, _("Green in play"), labels, selected_key) }}
  {% endif %}
  <div class="green-frame">
    {% for key, view in greens.items() %}
    {% set frame = view.image.frame %}
    <svg class="green" viewBox="{{ view.view_box|join(' ') }}" data-green-key="{{ key }}" data-green-revision="{{ view.revision }}" data-outline='{{ view.outline|tojson }}' role="img" aria-label="{{ _("%(green)s of hole %(hole)s", green=view.label, hole=hole.number) }}" {{ "hidden" if key != selected_key }}>
      {{ parts.green_shape(view, point_green_radius_m, "green-fill") }}
      <image href="{{ view.image.url }}" x="{{ -frame.width_m / 2 }}" y="{{ -frame.height_m / 2 }}" width="{{ frame.width_m }}" height="{{ frame.height_m }}" preserveAspectRatio="none" transform="translate({{ view.project_position(frame.centre)|join(' ') }}) rotate({{ view.image_rotation_deg }})"/>
      {{ parts.green_shape(view, point_green_radius_m) }}
      <g id="current-pin-{{ hole.number }}-{{ loop.index }}" data-live data-current-pin>{{ parts.flag("current", view, view.project_position(pin)) if view is sameas pin_view }}</g>
      {{ parts.flag("pending", view) }}
    </svg>
    {% endfor %}
    <span class="approach">↑ {{ _("Approach") }}</span>
  </div>
  <fieldset class="pin-sheet" aria-label="{{ _("Pin sheet") }}">
    {{ ui.field("depth", _("From front"), attributes={"inputmode": "decimal", "autocomplete": "off"}) }}
    {{ ui.field("offset", _("From side"), attributes={"inputmode": "decimal", "autocomplete": "off"}) }}
    {{ ui.segments("side-%d" % hole.number, _("Side"), {"left": _("Left"), "right": _("Right")}, "left") }}
  </fieldset>
  <p class="error" role="alert" hidden></p>
  <div class="row nowrap pending-actions">
    <button type="button" class="button" data-discard>{{ _("Discard") }}</button>
    <button type="button" class="button secondary grow" data-publish>{{ _("Publish hole %(hole)s", hole=hole.number) }}</button>
  </div>
</section>
