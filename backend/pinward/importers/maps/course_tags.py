"""What the tags of a `leisure=golf_course` feature say about the course."""

from pinward.courses.plans import MAX_NAME_LENGTH
from pinward.geo.schemas import Position
from pinward.importers.maps.features import Tags

OSM_SOURCE = "OpenStreetMap"
OSM_ATTRIBUTION = "© OpenStreetMap contributors, ODbL 1.0"

_NAME_KEYS = ("name", "name:en", "name:ko", "name:ja", "name:ja-Hira", "name:ko-Latn")
_OTHER_NAME_KEYS = ("int_name", "official_name", "short_name", "alt_name", "old_name")
_REGION_KEYS = ("addr:province", "addr:state", "addr:county", "addr:city")


def read_name(tags: Tags) -> str:
    return next((tags[key] for key in _NAME_KEYS if key in tags), "")


def read_alternate_names(tags: Tags, name: str) -> list[str]:
    names = [
        part.strip()[:MAX_NAME_LENGTH]
        for key in _NAME_KEYS + _OTHER_NAME_KEYS
        for part in tags.get(key, "").split(";")
    ]
    return [other for other in dict.fromkeys(names) if other and other != name]


def read_region(tags: Tags) -> str:
    return next((tags[key] for key in _REGION_KEYS if key in tags), "")


def build_source_key(feature_id: str, location: Position) -> str:
    """Only the ids of uploaded OpenStreetMap elements, which are positive, are unique worldwide."""
    if feature_id.startswith("feature/") or "/-" in feature_id:
        return f"map:{location.lat:.3f},{location.lng:.3f}:{feature_id}"
    return build_osm_key(feature_id)


def build_osm_key(osm_id: str) -> str:
    return f"osm:{osm_id}"
