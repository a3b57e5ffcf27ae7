{% extends "base.html" %}
{% import "ui.html" as ui %}
{% block title %}Import{% endblock %}
{% block main %}
<div><h1>Import</h1><p class="muted">You see a preview first. Importing the same file again changes nothing.</p></div>
<div class="pair top">
  <section class="card stack">
    <h2 class="label">Courses with holes</h2>
    <p class="muted">Tees, greens and hazards of one course or several. New courses arrive as drafts.</p>
    {{ ui.upload("/admin/imports", "Map file", max_file_bytes, "OSM XML, Overpass JSON or GeoJSON.", ".osm,.xml,.json,.geojson", "Upload and preview") }}
  </section>
  <section class="card stack">
    <h2 class="label">A catalogue of courses</h2>
    <p class="muted">Names and positions for a whole country, without holes.</p>
    {% call ui.upload("/admin/catalogues", "Catalogue file", max_file_bytes, "CSV or Overpass JSON.", ".csv,.tsv,.txt,.json,.geojson", "Upload and check") %}
    {{ ui.select("country", "Country", country_names) }}
    <div class="pair">
      {{ ui.field("crs", "Coordinate system", hint="If not degrees, such as EPSG:5174.", nullable=true) }}
      {{ ui.field("encoding", "Encoding", hint="If not detected, such as cp874.", nullable=true) }}
    </div>
    {{ ui.textarea("columns", "Other column names", rows=2, hint="For headers that are not recognised, one a line, such as name=Club.") }}
    {% endcall %}
  </section>
</div>
{% endblock %}
