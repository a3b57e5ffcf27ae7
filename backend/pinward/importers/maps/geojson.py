"""GeoJSON whose properties are OpenStreetMap tags, as the usual export tools write it."""

import re
from typing import Any

import shapely
from shapely.geometry import shape as build_shape

from pinward.importers.maps.features import MapFeature, MapFile, Tags, normalise_tags

_OSM_ID = re.compile(r"(node|way|relation)/-?\d+")
# GDAL writes the tags that have no column as PostgreSQL hstore text.
_HSTORE_PAIR = re.compile(r'"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)"')


def read_geojson(document: dict[str, Any]) -> MapFile:
    items = document["features"] if document["type"] == "FeatureCollection" else [document]
    features = [_read_feature(item, index) for index, item in enumerate(items, start=1)]
    # Ids are repeated where an export holds a way both as a line and as a polygon.
    unique_features = {feature.id: feature for feature in features}
    return MapFile(list(unique_features.values()), normalise_tags(document).get("name", ""))


def _read_feature(item: dict[str, Any], index: int) -> MapFeature:
    tags = _read_tags(item.get("properties") or {})
    geometry = item.get("geometry")
    shape = shapely.force_2d(build_shape(geometry)) if geometry else shapely.GeometryCollection()
    return MapFeature(_find_osm_id(item, tags) or f"feature/{index}", tags, shape)


def _read_tags(properties: dict[str, Any]) -> Tags:
    tags = normalise_tags(properties)
    for key in ("tags", "osm_tags", "other_tags"):
        nested = properties.get(key)
        if isinstance(nested, str):
            nested = dict(_HSTORE_PAIR.findall(nested))
        if isinstance(nested, dict):
            tags |= normalise_tags(nested)
    return tags


def _find_osm_id(item: dict[str, Any], tags: Tags) -> str | None:
    candidates = (
        str(item.get("id")),
        tags.get("@id", ""),
        tags.get("id", ""),
        f"way/{tags.get('osm_way_id')}",
        f"{tags.get('osm_type')}/{tags.get('osm_id')}",
    )
    return next((candidate for candidate in candidates if _OSM_ID.fullmatch(candidate)), None)
