{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}{{ _("Import") }}{% endblock %}
{% block main %}
<div><h1>{{ _("Import") }}</h1><p class="muted">{{ _("You see a preview first. Importing the same file again changes nothing.") }}</p></div>
<div class="pair top">
  <section class="card stack">
    <h2 class="label">{{ _("Courses with holes") }}</h2>
    <p class="muted">{{ _("Tees, greens and hazards of one course or several. New courses arrive as drafts.") }}</p>
    {{ ui.upload("/admin/imports", _("Map file"), max_file_bytes, _("OSM XML, Overpass JSON or GeoJSON."), ".osm,.xml,.json,.geojson", _("Upload and preview")) }}
  </section>
  <section class="card stack">
    <h2 class="label">{{ _("A catalogue of courses") }}</h2>
    <p class="muted">{{ _("Names and positions for a whole country, without holes.") }}</p>
    {% call ui.upload("/admin/catalogues", _("Catalogue file"), max_file_bytes, _("CSV or Overpass JSON."), ".csv,.tsv,.txt,.json,.geojson", _("Upload and check")) %}
    {{ ui.select("country", _("Country"), country_names) }}
    <div class="pair">
      {{ ui.field("crs", _("Coordinate system"), hint=_("If not degrees, such as EPSG:5174."), nullable=true) }}
      {{ ui.field("encoding", _("Encoding"), hint=_("If not detected, such as cp874."), nullable=true) }}
    </div>
    {{ ui.textarea("columns", _("Other column names"), rows=2, hint=_("For headers that are not recognised, one a line, such as name=Club.")) }}
    {% endcall %}
  </section>
</div>
{% endblock %}
