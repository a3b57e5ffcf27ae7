{% extends "course_base.html" %}
{% macro heading(id, name, status) %}
<div class="row between" id="{{ id }}" data-live>
  <h2 class="label">{{ name }}</h2><span class="badge {{ 'success' if status }}">{{ status or _("None yet") }}</span>
</div>
{% endmacro %}
{% block content %}
{% set geotiff_hint = _("A GeoTIFF in any EPSG system, of at most %(limit)s million pixels.", limit=max_geotiff_pixels // 1000000) %}
<div class="pair top">
  <section class="card stack">
    {{ heading("geometry-status", _("Holes"), course.has_gps_maps and _("Mapped")) }}
    <p class="muted">{{ _("Tees, greens and hazards from a map file. You check them before anything is saved.") }}</p>
    {{ ui.upload("/admin/imports?course_id=" ~ course.id, _("Map file"), max_geometry_bytes, _("OSM XML, Overpass JSON or GeoJSON."), ".osm,.xml,.json,.geojson", _("Upload and preview")) }}
  </section>
  <section class="card stack">
    {{ heading("terrain-status", _("Terrain"), course.terrain_path and _("%(size)s m cells", size=course.terrain_resolution_m|round(1))) }}
    <p class="muted">{{ _("Elevations in metres, for plays-like distances. It must cover every tee and green.") }}</p>
    {{ ui.upload(course_path ~ "/files/terrain", _("Terrain file"), max_geotiff_bytes, geotiff_hint, ".tif,.tiff", _("Upload terrain")) }}
  </section>
  <section class="card stack">
    {{ heading("orthophoto-status", _("Orthophoto"), course.orthophoto_path and _("Uploaded")) }}
    <p class="muted">{{ _("Hole images are cut from it wherever it covers the hole.") }}</p>
    {% call ui.upload(course_path ~ "/files/orthophoto", _("Orthophoto file"), max_geotiff_bytes, geotiff_hint, ".tif,.tiff", _("Upload orthophoto")) %}
    {{ ui.field("attribution", _("Photo credit"), course.orthophoto_attribution, hint=_("Shown on the images."), nullable=true) }}
    {% endcall %}
  </section>
  <section class="card stack">
    {% set scanned_labels = green_labels.items()|selectattr(0, "in", scanned_keys)|map(attribute=1)|list %}
    {{ heading("scan-status", _("Green scans"), scanned_labels and _("%(count)s of %(total)s greens", count=scanned_labels|length, total=green_labels|length)) }}
    {% if green_labels %}
    <p class="muted" id="unscanned-greens" data-live>{{ _("A 3D scan gives golfers the slopes of a green.") }}
      {% if scanned_labels and scanned_labels|length < green_labels|length %}{{ _("Still to scan: %(greens)s.", greens=green_labels.values()|reject("in", scanned_labels)|join(", ")) }}{% endif %}</p>
    {% call ui.upload(course_path ~ "/files/green-scan", _("Scan file"), max_geotiff_bytes, _("XYZ text of at most %(limit)s MB, or a GeoTIFF.", limit=max_xyz_bytes // MEGABYTE), ".xyz,.txt,.csv,.tif,.tiff", _("Upload scan")) %}
    <div class="pair">
      {{ ui.select("green_key", _("Green"), green_labels) }}
      {{ ui.field("epsg_code", _("EPSG code"), hint=_("For XYZ text, such as 5186."), nullable=true, attributes={"inputmode": "numeric"}) }}
    </div>
    {% endcall %}
    {% else %}
    <p class="muted">{{ _("Draw the greens on the map first, then upload a scan for each.") }}</p>
    <div class="row"><a class="button" href="{{ course_path }}/map">{{ _("Open the map") }}</a></div>
    {% endif %}
  </section>
</div>
{% endblock %}
