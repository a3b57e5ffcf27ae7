{% import "ui.html" as ui %}

{% macro green_shape(view, radius, class="green-edge") %}
{% if view.outline %}<polygon class="{{ class }}" points="{{ ui.points(view.outline) }}"/>
{% else %}<circle class="{{ class }} estimated" r="{{ radius }}"/>{% endif %}
{% endmacro %}

{% macro flag(class, view, point=(0, 0)) %}
<g class="flag {{ class }}" transform="translate({{ point|join(' ') }})">
  <g transform="scale({{ view.view_box[2] / 340 }})"><path class="pole" d="M0 0V-42"/><path class="cloth" d="M0-42 26-33 0-24Z"/><circle r="6"/></g>
</g>
{% endmacro %}

{% macro sheet_position(pin, view) %}
{% if view %}
{% set x, y = view.project_position(pin) %}
<span data-pin-sheet="{{ pin.hole_number }}" data-green-key="{{ view.green.key }}" data-x="{{ x }}" data-y="{{ y }}"></span>
{% endif %}
{% endmacro %}

{% macro pin_row(pin, views, time_zone, author, radius) %}
{% set view = views.get(pin.hole_number, {}).get(pin.green_key) %}
<li>
  {% if view %}
  {% set x, y = view.project_position(pin) %}
  <svg class="mini-green" viewBox="{{ view.view_box|join(' ') }}" aria-hidden="true">{{ green_shape(view, radius, "green-fill") }}<circle class="dot" cx="{{ x }}" cy="{{ y }}" r="{{ view.view_box[2] / 13 }}"/></svg>
  {% endif %}
  <div class="grow">
    <strong>{{ _("Hole %(hole)s", hole=pin.hole_number) }}{{ " · " ~ view.label if view and views[pin.hole_number]|length > 1 }}</strong>
    <p>{{ pin.effective_from|time(time_zone) }}</p>
    <small>{{ sheet_position(pin, view) }}</small>
    <small>{{ ui.person(author) }}</small>
  </div>
  {{ caller() }}
</li>
{% endmacro %}
