{% import "ui.html" as ui %}
{% import "pin_parts.html" as parts %}
{% set greens = views[hole.number] %}
{% set pin = current_pins.get(hole.number) %}
{% set pin_view = pin and greens.get(pin.green_key) %}
{% set selected_key = pin.green_key if pin_view else greens|first %}
<section class="card pin-card" data-hole="{{ hole.number }}" aria-label="Hole {{ hole.number }}">
  <header class="row nowrap">
    <span class="numeral large">{{ hole.number }}</span>
    <span class="grow" id="pin-status-{{ hole.number }}" data-live>
      <strong>Par {{ hole.par }} · {{ "Set " ~ pin.effective_from|time(course.time_zone) if pin else "No pin yet" }}</strong>
      <small>{{ parts.sheet_position(pin, pin_view) if pin else "Golfers see the centre of the green." }}</small>
    </span>
  </header>
  {% if greens|length > 1 %}
  {% set labels = {} %}
  {% for key, view in greens.items() %}{{ labels.update({key: view.label}) }}{% endfor %}
  {{ ui.segments("green-%d" % hole.number, "Green in play", labels, selected_key) }}
  {% endif %}
  <div class="green-frame">
    {% for key, view in greens.items() %}
    {% set frame = view.image.frame %}
    <svg class="green" viewBox="{{ view.view_box|join(' ') }}" data-green-key="{{ key }}" data-green-revision="{{ view.revision }}" data-outline='{{ view.outline|tojson }}' role="img" aria-label="{{ view.label }} of hole {{ hole.number }}" {{ "hidden" if key != selected_key }}>
      <image href="{{ view.image.url }}" x="{{ -frame.width_m / 2 }}" y="{{ -frame.height_m / 2 }}" width="{{ frame.width_m }}" height="{{ frame.height_m }}" preserveAspectRatio="none" transform="translate({{ view.locate(frame.centre)|join(' ') }}) rotate({{ view.image_rotation_deg }})"/>
      {{ parts.green_shape(view, point_green_radius_m) }}
      <g id="current-pin-{{ hole.number }}-{{ loop.index }}" data-live>{{ parts.flag("current", view, view.locate(pin)) if view is sameas pin_view }}</g>
      {{ parts.flag("pending", view) }}
    </svg>
    {% endfor %}
    <span class="approach">↑ Approach</span>
  </div>
  <fieldset class="pin-sheet" aria-label="Pin sheet">
    {{ ui.field("depth", "From front", attributes={"inputmode": "decimal", "autocomplete": "off"}) }}
    {{ ui.field("offset", "From side", attributes={"inputmode": "decimal", "autocomplete": "off"}) }}
    {{ ui.segments("side-%d" % hole.number, "Side", {"left": "Left", "right": "Right"}, "left") }}
  </fieldset>
  <p class="error" role="alert" hidden></p>
  <div class="row nowrap pending-actions">
    <button type="button" class="button" data-discard>Discard</button>
    <button type="button" class="button secondary grow" data-publish>Publish hole {{ hole.number }}</button>
  </div>
</section>
