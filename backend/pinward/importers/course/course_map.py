"""A map file's features, sorted into layers and projected to metres."""

import math
import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, replace

import shapely
from shapely.geometry.base import BaseGeometry

from pinward.courses.shapes import to_outline, to_position, to_positions
from pinward.geo.projection import LocalProjection
from pinward.geo.schemas import Position
from pinward.importers.errors import ImportFileError
from pinward.importers.limits import MAX_HOLE_COUNT, MAX_MAP_EXTENT_M
from pinward.importers.maps.features import MapFeature, MapFile, Tags, convert_to_area, list_parts

# The first match decides. A value of None matches any value of the key.
_LAYER_TAGS: tuple[tuple[str, str, tuple[str, ...] | None], ...] = (
    ("hole", "golf", ("hole",)),
    ("green", "golf", ("green",)),
    ("tee", "golf", ("tee",)),
    ("fairway", "golf", ("fairway",)),
    ("bunker", "golf", ("bunker",)),
    ("driving_range", "golf", ("driving_range",)),
    ("outline", "leisure", ("golf_course",)),
    ("stream", "waterway", ("stream", "river", "canal", "ditch", "drain")),
    ("water", "golf", ("water_hazard", "lateral_water_hazard")),
    ("water", "natural", ("water",)),
    ("water", "landuse", ("reservoir", "basin")),
    ("wood", "natural", ("wood",)),
    ("wood", "landuse", ("forest",)),
    ("tree", "natural", ("tree", "tree_row")),
    ("building", "golf", ("clubhouse",)),
    ("building", "building", None),
    ("path", "golf", ("cartpath", "path")),
    ("path", "highway", None),
)
_LAYER_NAMES = {"practice_green", *(name for name, _, _ in _LAYER_TAGS)}
_AREA_ONLY_LAYERS = {"fairway", "water", "wood", "building", "driving_range"}
_PRACTICE_NAME = re.compile(r"practi[cs]e|putting|chipping|nursery|연습|練習", re.IGNORECASE)


class Layer:
    """Features with a spatial index."""

    def __init__(self, features: list[MapFeature]) -> None:
        self._features = features
        self._index = shapely.STRtree([feature.shape for feature in features])

    def __iter__(self) -> Iterator[MapFeature]:
        return iter(self._features)

    def find_within(self, shape: BaseGeometry, distance_m: float = 0) -> list[MapFeature]:
        """Return the features within `distance_m` of `shape`, nearest first."""
        indexes = sorted(self._index.query(shape, "dwithin", distance_m))
        features = [self._features[index] for index in indexes]
        return sorted(features, key=lambda feature: feature.shape.distance(shape))


@dataclass(frozen=True)
class CourseMap:
    projection: LocalProjection
    layers: dict[str, Layer]
    warnings: list[str]

    def to_position(self, point: BaseGeometry) -> Position:
        return to_position(self.projection.unproject_geometry(point))

    def to_positions(self, line: BaseGeometry) -> list[Position]:
        return to_positions(self.projection.unproject_geometry(line).coords)

    def to_outline(self, polygon: BaseGeometry) -> list[Position]:
        return to_outline(self.projection.unproject_geometry(polygon))


def build_course_map(map_file: MapFile) -> CourseMap:
    features: defaultdict[str, list[MapFeature]] = defaultdict(list)
    unusable_ids: defaultdict[str, list[str]] = defaultdict(list)
    for feature in map_file.features:
        if layer := _find_layer(feature.tags):
            layer, shape = _convert_shape(layer, feature.shape)
            if shape.is_empty:
                unusable_ids[layer].append(feature.id)
            else:
                features[layer].append(replace(feature, shape=shape))

    projection = _choose_projection(features["hole"], features["outline"])
    layers = {
        name: Layer(
            [
                replace(item, shape=projection.project_geometry(item.shape))
                for item in features[name]
            ]
        )
        for name in _LAYER_NAMES
    }
    warnings = [
        f"Ignored {len(ids)} {layer} feature(s) with missing or incomplete geometry: "
        f"{', '.join(ids[:3])}{', …' if len(ids) > 3 else ''}."
        for layer, ids in unusable_ids.items()
    ]
    return CourseMap(projection, layers, warnings)


def _find_layer(tags: Tags) -> str | None:
    for layer, key, values in _LAYER_TAGS:
        if key in tags and (values is None or tags[key] in values):
            if layer == "green" and _PRACTICE_NAME.search(tags.get("name", "")):
                return "practice_green"
            is_underground = layer in ("stream", "path") and tags.get("tunnel", "no") != "no"
            return None if is_underground else layer
    return None


def _convert_shape(layer: str, shape: BaseGeometry) -> tuple[str, BaseGeometry]:
    """Return `shape` in the form that `layer` needs, and the layer that it then belongs to."""
    if layer == "hole":
        area = convert_to_area(shape)
        lines = shapely.MultiLineString(list_parts(shape, "LineString"))
        return layer, shapely.line_merge(lines) if area.is_empty else area
    if layer in ("stream", "path", "tree"):
        return layer, shape.boundary if list_parts(shape, "Polygon") else shape
    area = convert_to_area(shape)
    if area.is_empty and layer == "water" and list_parts(shape, "LineString"):
        return "stream", shape
    if area.is_empty and layer not in _AREA_ONLY_LAYERS and shape.geom_type == "Point":
        return layer, shape
    return layer, area


def _choose_projection(holes: list[MapFeature], outlines: list[MapFeature]) -> LocalProjection:
    if not holes and not outlines:
        raise ImportFileError(
            "The file has no golf=hole line and no leisure=golf_course outline with geometry. "
            "An Overpass query must end in `out geom;`."
        )
    if len(holes) > MAX_HOLE_COUNT:
        raise ImportFileError(f"The file has {len(holes)} holes; the limit is {MAX_HOLE_COUNT}.")
    extent = shapely.box(*shapely.total_bounds([item.shape for item in holes + outlines]))
    west, south, east, north = extent.bounds
    projection = LocalProjection(Position(lat=(south + north) / 2, lng=(west + east) / 2))
    min_x, min_y, max_x, max_y = projection.project_geometry(extent).bounds
    extent_m = math.hypot(max_x - min_x, max_y - min_y)
    if extent_m > MAX_MAP_EXTENT_M:
        raise ImportFileError(
            f"The courses span {extent_m / 1000:.0f} km; the limit is {MAX_MAP_EXTENT_M // 1000} "
            "km. Export a smaller area, or load a list of courses with import-catalogue."
        )
    return projection
