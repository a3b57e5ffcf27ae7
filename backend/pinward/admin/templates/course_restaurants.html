{% extends "course_base.html" %}
{% block content %}
{% set list_path = course_path ~ "/restaurants" %}
<div class="columns">
  <div id="restaurants" data-live>
    {% if restaurants %}
    <ul class="card list">
      {% for restaurant in restaurants %}
      <li>
        <span class="grow"><strong>{{ restaurant.name }}</strong><small>{{ restaurant.category }}</small><small>{{ restaurant.phone }}</small></span>
        <span class="numeral">{{ "%.1f"|format(restaurant.distance_m / 1000) }} km</span>
        <a class="button" href="?edit={{ restaurant.id }}#restaurant-form" aria-label="{{ _("Edit %(name)s", name=restaurant.name) }}">{{ _("Edit") }}</a>
      </li>
      {% endfor %}
    </ul>
    {% else %}
    {{ ui.empty(_("No restaurants yet"), _("Add the places where golfers eat after a round, one by one or from a spreadsheet.")) }}
    {% endif %}
  </div>
  <div class="stack">
    <form method="post" action="{{ list_path }}{{ '/' ~ edited.id if edited }}" id="restaurant-form" class="card stack" data-reset novalidate>
      <h2 class="label">{{ _("Edit restaurant") if edited else _("Add a restaurant") }}</h2>
      <input type="hidden" name="revision" value="{{ revision }}">
      {{ ui.field("name", _("Name"), edited and edited.name) }}
      {{ ui.field("category", _("Category"), edited and edited.category, hint=_("Such as Korean barbecue.")) }}
      <div class="pair fixed">
        {{ ui.field("lat", _("Latitude"), edited and edited.lat) }}
        {{ ui.field("lng", _("Longitude"), edited and edited.lng) }}
      </div>
      {{ ui.field("phone", _("Phone (optional)"), edited and edited.phone, "tel", nullable=true) }}
      <div class="row">
        <button class="button primary">{{ _("Save restaurant") if edited else _("Add restaurant") }}</button>
        {% if edited %}<a class="button quiet" href="{{ list_path }}">{{ _("Cancel") }}</a>{% endif %}
      </div>
    </form>
    {% if edited %}
    {{ ui.action(list_path ~ "/" ~ edited.id ~ "/delete", _("Delete restaurant"), "danger", _("Delete %(name)s?", name=edited.name)) }}
    {% else %}
    <section class="card stack">
      <h2 class="label">{{ _("From a spreadsheet") }}</h2>
      {{ ui.upload(list_path ~ "/import", _("CSV file"), max_table_bytes, _("Columns: name, category, latitude, longitude and phone. At most %(limit)s rows.", limit=max_row_count), ".csv,.tsv,.txt", _("Import CSV")) }}
    </section>
    {% endif %}
  </div>
</div>
{% endblock %}
