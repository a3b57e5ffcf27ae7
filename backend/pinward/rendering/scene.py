"""The shapes that appear in one image, smoothed and in the plane of its frame."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import get_args

import numpy as np
import shapely
from shapely import LineString, Point, Polygon, affinity
from shapely.geometry.base import BaseGeometry

from pinward.courses.geometry import Green, Hazard, HoleGeometry, Scenery, Surface, SurfaceKind
from pinward.geo.frames import build_rectangle, create_projection
from pinward.geo.projection import FloatArray, LocalProjection
from pinward.geo.schemas import Frame, Position

# Shapes outside the frame still shade and tint the ground inside it.
SCENE_MARGIN_M = 90
MAX_SMOOTHED_SEGMENT_M = 9
MAX_TEE_SEGMENT_M = 3
SMOOTHING_PASS_COUNT = 3
SIMPLIFICATION_TOLERANCE_M = 0.03
MAPPED_AREA_FRACTION = 0.9
TEE_PAD_SIZE_M = (7, 11)
MIN_GREEN_DEPTH_M = 24
GREEN_WIDTH_RATIO = 0.85
HAZARD_RADII_M = {"bunker": 4, "water": 8}


@dataclass(frozen=True)
class Scene:
    area: Polygon
    surfaces: dict[SurfaceKind, list[Polygon]]
    woodland: BaseGeometry
    lines_of_play: list[LineString]
    paths: list[LineString]
    streams: list[LineString]
    trees: FloatArray


def build_scene(scenery: Scenery, holes: Sequence[HoleGeometry], frame: Frame) -> Scene:
    projection = create_projection(frame)
    area = build_rectangle(frame).buffer(SCENE_MARGIN_M, join_style="mitre")
    surfaces: dict[SurfaceKind, list[Polygon]] = {kind: [] for kind in get_args(SurfaceKind)}
    for surface in scenery.surfaces:
        surfaces[surface.kind] += _project_surface(surface, projection, area)
    for hole in holes:
        _add_hole_surfaces(surfaces, hole, projection, area)
    trees = projection.project_positions(scenery.trees) if scenery.trees else np.empty((0, 2))
    return Scene(
        area=area,
        surfaces={
            kind: [part for polygon in polygons for part in _smooth_polygon(polygon, kind)]
            for kind, polygons in surfaces.items()
        },
        woodland=shapely.union_all(surfaces["wood"]).intersection(area),
        lines_of_play=_project_lines((hole.line_of_play for hole in holes), projection, area),
        paths=_smooth_lines(_project_lines(scenery.paths, projection, area)),
        streams=_smooth_lines(_project_lines(scenery.streams, projection, area)),
        trees=trees,
    )


def _add_hole_surfaces(
    surfaces: dict[SurfaceKind, list[Polygon]],
    hole: HoleGeometry,
    projection: LocalProjection,
    area: Polygon,
) -> None:
    """Add what the scenery lacks: shapes that staff drew, and features known only as points."""
    outlines = [Surface(kind="fairway", outline=outline) for outline in hole.fairways]
    outlines += [
        Surface(kind="green", outline=item.outline) for item in hole.greens if item.outline
    ]
    outlines += [
        Surface(kind=item.type, outline=item.outline) for item in hole.hazards if item.outline
    ]
    for surface in outlines:
        for polygon in _project_surface(surface, projection, area):
            overlaps = shapely.intersection(surfaces[surface.kind], polygon)
            if shapely.area(overlaps).sum() < MAPPED_AREA_FRACTION * polygon.area:
                surfaces[surface.kind].append(polygon)
    for kind, polygon in _estimate_point_features(hole, projection):
        is_mapped = shapely.intersects(surfaces[kind], polygon).any()
        if not is_mapped and area.intersects(polygon):
            surfaces[kind].append(polygon)


def _estimate_point_features(
    hole: HoleGeometry, projection: LocalProjection
) -> Iterable[tuple[SurfaceKind, Polygon]]:
    start, target = projection.project_positions(hole.line_of_play[:2])
    width_m, length_m = TEE_PAD_SIZE_M
    pad = shapely.box(-length_m / 2, -width_m / 2, length_m / 2, width_m / 2)
    for tee in hole.tees:
        yield "tee", _move_shape(pad, projection.project_position(tee), target - start)
    for green in hole.greens:
        if not green.outline:
            yield "green", project_green(green, projection)
    for hazard in hole.hazards:
        if not hazard.outline:
            yield hazard.type, _estimate_hazard(hazard, projection, target - start)


def project_green(green: Green, projection: LocalProjection) -> Polygon:
    """Return the outline of `green`, or an ellipse from its front to its back if it has none."""
    if green.outline:
        return Polygon(projection.project_positions(green.outline))
    front, back = projection.project_positions([green.front, green.back])
    radius_m = max(float(np.linalg.norm(back - front)), MIN_GREEN_DEPTH_M) / 2
    ellipse = affinity.scale(Point(0, 0).buffer(radius_m), 1, GREEN_WIDTH_RATIO)
    return _move_shape(ellipse, projection.project_position(green.centre), back - front)


def _estimate_hazard(hazard: Hazard, projection: LocalProjection, direction: FloatArray) -> Polygon:
    ellipse = affinity.scale(Point(0, 0).buffer(HAZARD_RADII_M[hazard.type]), 1.3, 0.85)
    return _move_shape(ellipse, projection.project_position(hazard), direction)


def _move_shape(shape: Polygon, centre: tuple[float, float], direction: FloatArray) -> Polygon:
    """Return `shape` with its origin at `centre` and its x axis along `direction`."""
    angle = np.arctan2(direction[1], direction[0])
    return affinity.translate(affinity.rotate(shape, angle, (0, 0), use_radians=True), *centre)


def _project_surface(surface: Surface, projection: LocalProjection, area: Polygon) -> list[Polygon]:
    if len(surface.outline) < 3:
        return []
    exterior = projection.project_positions(surface.outline)
    if not area.intersects(shapely.box(*exterior.min(axis=0), *exterior.max(axis=0))):
        return []
    interiors = [
        projection.project_positions(ring) for ring in surface.inner_outlines if len(ring) >= 3
    ]
    return _list_valid_polygons(Polygon(exterior, interiors))


def _project_lines(
    lines: Iterable[list[Position]], projection: LocalProjection, area: Polygon
) -> list[LineString]:
    projected = (LineString(projection.project_positions(line)) for line in lines if len(line) > 1)
    return [line for line in projected if line.length > 0 and area.intersects(line)]


def _list_valid_polygons(shape: BaseGeometry) -> list[Polygon]:
    valid = shapely.make_valid(shape, method="structure", keep_collapsed=False)
    return [part for part in shapely.get_parts(valid) if part.area > 0]


def _smooth_polygon(polygon: Polygon, kind: SurfaceKind) -> list[Polygon]:
    if kind in ("building", "wood"):
        return [polygon]
    segmented = polygon.segmentize(MAX_TEE_SEGMENT_M if kind == "tee" else MAX_SMOOTHED_SEGMENT_M)
    exterior, *interiors = (
        _cut_corners(shapely.get_coordinates(ring), is_closed=True)
        for ring in shapely.get_rings(segmented)
    )
    return _list_valid_polygons(Polygon(exterior, interiors).simplify(SIMPLIFICATION_TOLERANCE_M))


def _smooth_lines(lines: list[LineString]) -> list[LineString]:
    segmented = shapely.segmentize(lines, 2 * MAX_SMOOTHED_SEGMENT_M)
    smoothed = (_cut_corners(shapely.get_coordinates(line), is_closed=False) for line in segmented)
    return [LineString(points).simplify(SIMPLIFICATION_TOLERANCE_M) for points in smoothed]


def _cut_corners(points: FloatArray, *, is_closed: bool) -> FloatArray:
    """Apply Chaikin's algorithm. An open line keeps its ends."""
    for _ in range(SMOOTHING_PASS_COUNT):
        starts, ends = points[:-1], points[1:]
        cut = np.stack([3 * starts + ends, starts + 3 * ends], axis=1).reshape(-1, 2) / 4
        points = np.vstack([cut, cut[:1]] if is_closed else [points[:1], cut, points[-1:]])
    return points
