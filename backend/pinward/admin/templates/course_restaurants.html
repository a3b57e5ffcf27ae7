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
        <a class="button" href="?edit={{ restaurant.id }}#restaurant-form" aria-label="Edit {{ restaurant.name }}">Edit</a>
      </li>
      {% endfor %}
    </ul>
    {% else %}
    {{ ui.empty("No restaurants yet", "Add the places where golfers eat after a round, one by one or from a spreadsheet.") }}
    {% endif %}
  </div>
  <div class="stack">
    <form method="post" action="{{ list_path }}{{ '/' ~ edited.id if edited }}" id="restaurant-form" class="card stack" data-reset novalidate>
      <h2 class="label">{{ "Edit restaurant" if edited else "Add a restaurant" }}</h2>
      <input type="hidden" name="revision" value="{{ revision }}">
      {{ ui.field("name", "Name", edited and edited.name) }}
      {{ ui.field("category", "Category", edited and edited.category, hint="Such as Korean barbecue.") }}
      <div class="pair fixed">
        {{ ui.field("lat", "Latitude", edited and edited.lat) }}
        {{ ui.field("lng", "Longitude", edited and edited.lng) }}
      </div>
      {{ ui.field("phone", "Phone (optional)", edited and edited.phone, "tel", nullable=true) }}
      <div class="row">
        <button class="button primary">{{ "Save restaurant" if edited else "Add restaurant" }}</button>
        {% if edited %}<a class="button quiet" href="{{ list_path }}">Cancel</a>{% endif %}
      </div>
    </form>
    {% if edited %}
    {{ ui.action(list_path ~ "/" ~ edited.id ~ "/delete", "Delete restaurant", "danger", "Delete " ~ edited.name ~ "?") }}
    {% else %}
    <section class="card stack">
      <h2 class="label">From a spreadsheet</h2>
      {{ ui.upload(list_path ~ "/import", "CSV file", max_table_bytes, "Columns: name, category, latitude, longitude and phone. At most %d rows." % max_row_count, ".csv,.tsv,.txt", "Import CSV") }}
    </section>
    {% endif %}
  </div>
</div>
{% endblock %}
