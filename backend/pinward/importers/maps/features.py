"""Tagged shapes: the common form of every map file format."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any

import shapely
from shapely.geometry.base import BaseGeometry

Tags = dict[str, str]


@dataclass(frozen=True)
class MapFeature:
    """`id` is the OpenStreetMap id, such as `way/42`, or else `feature/<1-based index>`."""

    id: str
    tags: Tags
    shape: BaseGeometry


@dataclass
class MapFile:
    """Shapes have (lng, lat) coordinates. An element without usable geometry has an empty one."""

    features: list[MapFeature] = field(default_factory=list)
    name: str = ""


def normalise_tags(raw_tags: Mapping[str, Any]) -> Tags:
    """Return the non-empty text and number values of `raw_tags` as trimmed text."""
    tags = {
        key: f"{value:g}" if isinstance(value, float) else " ".join(str(value).split())
        for key, value in raw_tags.items()
        if isinstance(value, str | int | float)
    }
    # JSON can hold unpaired surrogates, which cannot be stored or printed.
    return {key: value.encode(errors="replace").decode() for key, value in tags.items() if value}


def list_parts(shape: BaseGeometry, geometry_type: str) -> list[BaseGeometry]:
    """Return the non-empty parts of `shape` that are a `Point`, `LineString` or `Polygon`."""
    parts = shapely.get_parts(shapely.get_parts(shape))
    return [part for part in parts if part.geom_type == geometry_type and not part.is_empty]


def convert_to_area(shape: BaseGeometry) -> BaseGeometry:
    """Return the valid area that the polygons and closed lines of `shape` enclose, or empty."""
    rings = [line for line in list_parts(shape, "LineString") if line.is_closed]
    polygons = list_parts(shape, "Polygon") + [
        shapely.Polygon(ring.coords) for ring in rings if len(ring.coords) > 3
    ]
    return shapely.union_all(shapely.make_valid(polygons, method="structure", keep_collapsed=False))
