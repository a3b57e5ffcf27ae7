{% extends "course_base.html" %}
{% macro heading(id, name, status) %}
<div class="row between" id="{{ id }}" data-live>
  <h2 class="label">{{ name }}</h2><span class="badge {{ 'success' if status }}">{{ status or "None yet" }}</span>
</div>
{% endmacro %}
{% block content %}
{% set geotiff_hint = "A GeoTIFF in any EPSG system, of at most %d million pixels." % (max_geotiff_pixels // 1000000) %}
<div class="pair top">
  <section class="card stack">
    {{ heading("geometry-status", "Holes", course.has_gps_maps and "Mapped") }}
    <p class="muted">Tees, greens and hazards from a map file. You check them before anything is saved.</p>
    {{ ui.upload("/admin/imports?course_id=" ~ course.id, "Map file", max_geometry_bytes, "OSM XML, Overpass JSON or GeoJSON.", ".osm,.xml,.json,.geojson", "Upload and preview") }}
  </section>
  <section class="card stack">
    {{ heading("terrain-status", "Terrain", course.terrain_path and "%.1f m cells" % course.terrain_resolution_m) }}
    <p class="muted">Elevations in metres, for plays-like distances. It must cover every tee and green.</p>
    {{ ui.upload(course_path ~ "/files/terrain", "Terrain file", max_geotiff_bytes, geotiff_hint, ".tif,.tiff", "Upload terrain") }}
  </section>
  <section class="card stack">
    {{ heading("orthophoto-status", "Orthophoto", course.orthophoto_path and "Uploaded") }}
    <p class="muted">Hole images are cut from it wherever it covers the hole.</p>
    {% call ui.upload(course_path ~ "/files/orthophoto", "Orthophoto file", max_geotiff_bytes, geotiff_hint, ".tif,.tiff", "Upload orthophoto") %}
    {{ ui.field("attribution", "Photo credit", course.orthophoto_attribution, hint="Shown on the images.", nullable=true) }}
    {% endcall %}
  </section>
  <section class="card stack">
    {% set scanned_labels = green_labels.items()|selectattr(0, "in", scanned_keys)|map(attribute=1)|list %}
    {{ heading("scan-status", "Green scans", scanned_labels and "%d of %d greens" % (scanned_labels|length, green_labels|length)) }}
    {% if green_labels %}
    <p class="muted" id="unscanned-greens" data-live>A 3D scan gives golfers the slopes of a green.
      {% if scanned_labels and scanned_labels|length < green_labels|length %}Still to scan: {{ green_labels.values()|reject("in", scanned_labels)|join(", ") }}.{% endif %}</p>
    {% call ui.upload(course_path ~ "/files/green-scan", "Scan file", max_geotiff_bytes, "XYZ text of at most %d MB, or a GeoTIFF." % (max_xyz_bytes // MEGABYTE), ".xyz,.txt,.csv,.tif,.tiff", "Upload scan") %}
    <div class="pair">
      {{ ui.select("green_key", "Green", green_labels) }}
      {{ ui.field("epsg_code", "EPSG code", hint="For XYZ text, such as 5186.", nullable=true, attributes={"inputmode": "numeric"}) }}
    </div>
    {% endcall %}
    {% else %}
    <p class="muted">Draw the greens on the <a href="{{ course_path }}/map">map</a> first, then upload a scan for each.</p>
    {% endif %}
  </section>
</div>
{% endblock %}
