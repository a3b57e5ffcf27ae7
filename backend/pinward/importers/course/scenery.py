"""Collects what hole images show in and around a course."""

import shapely
from shapely.geometry.base import BaseGeometry

from pinward.courses.geometry import Scenery, Surface, SurfaceKind
from pinward.importers.course.course_map import CourseMap
from pinward.importers.maps.features import list_parts

SCENERY_MARGIN_M = 200
SIMPLIFY_TOLERANCE_M = 0.05
TREE_ROW_SPACING_M = 8

_SURFACE_KINDS: dict[str, SurfaceKind] = {
    "wood": "wood",
    "fairway": "fairway",
    "tee": "tee",
    "green": "green",
    "practice_green": "green",
    "bunker": "bunker",
    "water": "water",
    "building": "building",
}


def simplify_shape(shape: BaseGeometry) -> BaseGeometry:
    return shape.simplify(SIMPLIFY_TOLERANCE_M)


def build_scenery(area: BaseGeometry, course_map: CourseMap) -> Scenery:
    extent = area.convex_hull.buffer(SCENERY_MARGIN_M)

    def clip_layer(layer: str, geometry_type: str) -> list[BaseGeometry]:
        shapes = [feature.shape for feature in course_map.layers[layer].find_within(extent)]
        # One pond is often mapped twice, as water and as a water hazard.
        shapes = [shapely.union_all(shapes)] if layer == "water" else shapes
        clipped = [simplify_shape(shape.intersection(extent)) for shape in shapes]
        return [part for shape in clipped for part in list_parts(shape, geometry_type)]

    row_trees = [
        row.interpolate(distance_m)
        for row in clip_layer("tree", "LineString")
        for distance_m in range(0, int(row.length) + 1, TREE_ROW_SPACING_M)
    ]
    return Scenery(
        surfaces=[
            Surface(
                kind=kind,
                outline=course_map.to_outline(polygon),
                inner_outlines=[course_map.to_positions(ring)[:-1] for ring in polygon.interiors],
            )
            for layer, kind in _SURFACE_KINDS.items()
            for polygon in clip_layer(layer, "Polygon")
        ],
        paths=[course_map.to_positions(line) for line in clip_layer("path", "LineString")],
        streams=[course_map.to_positions(line) for line in clip_layer("stream", "LineString")],
        trees=[course_map.to_position(tree) for tree in clip_layer("tree", "Point") + row_trees],
    )
