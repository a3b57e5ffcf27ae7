"""Conversions between stored geometry and the map editor's flat list of shapes."""

from typing import Literal

import shapely
from pydantic import Field

from pinward.admin.forms import Form
from pinward.admin.i18n import gettext, gettext_noop
from pinward.courses.geometry import Green, Hazard, HoleGeometry, TeeBox
from pinward.courses.shapes import build_green, to_polygon, to_position, to_positions
from pinward.database import generate_id
from pinward.errors import InvalidRequestError
from pinward.geo.projection import LocalProjection, measure_bearing_deg, measure_distance_m
from pinward.geo.schemas import ElevatedPosition, MultiPolygon, Position
from pinward.importers.course.candidates import MIN_HOLE_LENGTH_M
from pinward.importers.course.greens import MAX_GREENS_PER_HOLE
from pinward.importers.course.tees import MAX_TEE_NAME_LENGTH

# A change of approach that moves the front less than this keeps the stored green.
MAX_FRONT_SHIFT_M = 1

ShapeKind = Literal["tee", "green", "bend", "fairway", "bunker", "water", "boundary", "exclusion"]
SHAPE_LABELS: dict[ShapeKind, str] = {
    "tee": gettext_noop("Tee"),
    "green": gettext_noop("Green"),
    "bend": gettext_noop("Dogleg"),
    "fairway": gettext_noop("Fairway"),
    "bunker": gettext_noop("Bunker"),
    "water": gettext_noop("Water"),
    "boundary": gettext_noop("Boundary"),
    "exclusion": gettext_noop("Cut-out"),
}


class ShapeError(InvalidRequestError):
    code = "invalid_shape"


class Shape(Form):
    """One point marks a position, and three or more are an outline."""

    kind: ShapeKind
    points: list[Position] = Field(min_length=1)
    name: str = Field(default="", max_length=MAX_TEE_NAME_LENGTH, description="Of a tee.")
    key: str = Field(default="", description="Of a stored green.")


def list_hole_shapes(geometry: HoleGeometry | None) -> list[Shape]:
    if geometry is None:
        return []
    return [
        *(Shape(kind="fairway", points=outline) for outline in geometry.fairways),
        *(Shape(kind=item.type, points=item.outline or [item]) for item in geometry.hazards),
        *(
            Shape(kind="green", points=green.outline or [green.centre], key=green.key)
            for green in geometry.greens
        ),
        *(Shape(kind="bend", points=[bend]) for bend in geometry.line_of_play[1:-1]),
        *(Shape(kind="tee", points=[tee], name=tee.name) for tee in geometry.tees),
    ]


def list_boundary_shapes(boundary: MultiPolygon | None) -> list[Shape]:
    return [
        Shape(kind="exclusion" if index else "boundary", points=to_positions(ring[:-1]))
        for polygon in (boundary.coordinates if boundary else [])
        for index, ring in enumerate(polygon)
    ]


def build_boundary(shapes: list[Shape]) -> MultiPolygon | None:
    exclusions = [_build_polygon(shape) for shape in _filter_shapes(shapes, "exclusion")]
    areas = [
        area.difference(shapely.union_all([item for item in exclusions if not item.covers(area)]))
        for area in map(_build_polygon, _filter_shapes(shapes, "boundary"))
    ]
    polygons = [part for part in shapely.get_parts(shapely.union_all(areas)) if part.area > 0]
    if not polygons:
        return None
    boundary = shapely.orient_polygons(shapely.MultiPolygon(polygons))
    return MultiPolygon.model_validate(shapely.geometry.mapping(boundary))


def build_hole_geometry(shapes: list[Shape], stored: HoleGeometry | None) -> HoleGeometry | None:
    """Return None without shapes. What did not move keeps its elevation from `stored`."""
    if not shapes:
        return None
    green_shapes = _filter_shapes(shapes, "green")
    if not 1 <= len(green_shapes) <= MAX_GREENS_PER_HOLE:
        raise ShapeError(gettext("A hole needs one green or two."))
    target = _find_centre(green_shapes[0])
    tees = _build_tees(_filter_shapes(shapes, "tee"), target, stored)
    start = Position(lat=tees[0].lat, lng=tees[0].lng)
    bends = [shape.points[0] for shape in _filter_shapes(shapes, "bend")]
    route = [start, *sorted(bends, key=lambda bend: measure_distance_m(start, bend))]
    greens = [_build_green(shape, route[-1], stored) for shape in green_shapes]
    view = LocalProjection(route[-1], measure_bearing_deg(route[-1], target))
    return HoleGeometry(
        line_of_play=[*route, Position(lat=greens[0].centre.lat, lng=greens[0].centre.lng)],
        tees=tees,
        greens=sorted(greens, key=lambda green: view.project_position(green.centre)[0]),
        hazards=[
            Hazard(type=kind, outline=_read_outline(shape), **dict(_find_centre(shape)))
            for kind in ("bunker", "water")
            for shape in _filter_shapes(shapes, kind)
        ],
        fairways=list(filter(None, map(_read_outline, _filter_shapes(shapes, "fairway")))),
    )


def _filter_shapes(shapes: list[Shape], kind: ShapeKind) -> list[Shape]:
    return [shape for shape in shapes if shape.kind == kind]


def _build_polygon(shape: Shape) -> shapely.Polygon:
    values = {"kind": gettext(SHAPE_LABELS[shape.kind])}
    if len(shape.points) < 3:
        raise ShapeError(gettext("%(kind)s: an outline needs at least three points.") % values)
    polygon = to_polygon(shape.points)
    if not polygon.is_valid:
        message = gettext("%(kind)s: the outline crosses itself. Move its points apart.")
        raise ShapeError(message % values)
    return polygon


def _read_outline(shape: Shape) -> list[Position] | None:
    if len(shape.points) == 1:
        return None
    _build_polygon(shape)
    return shape.points


def _find_centre(shape: Shape) -> Position:
    if len(shape.points) == 1:
        return shape.points[0]
    polygon = _build_polygon(shape)
    is_centroid_inside = polygon.contains(polygon.centroid)
    return to_position(polygon.centroid if is_centroid_inside else polygon.point_on_surface())


def _build_tees(shapes: list[Shape], target: Position, stored: HoleGeometry | None) -> list[TeeBox]:
    names = [shape.name for shape in shapes]
    if not names:
        raise ShapeError(gettext("A hole needs at least one tee."))
    if not all(names) or len(set(names)) < len(names):
        raise ShapeError(gettext("Give each tee of the hole a name of its own."))
    elevations_m = {(tee.lat, tee.lng): tee.elev_m for tee in (stored.tees if stored else [])}
    tees = [
        TeeBox(name=shape.name, elev_m=elevations_m.get((point.lat, point.lng)), **dict(point))
        for shape in shapes
        for point in shape.points[:1]
    ]
    if any(measure_distance_m(tee, target) < MIN_HOLE_LENGTH_M for tee in tees):
        message = gettext("A tee must be at least %(limit)s m from the green.")
        raise ShapeError(message % {"limit": MIN_HOLE_LENGTH_M})
    return sorted(tees, key=lambda tee: -measure_distance_m(tee, target))


def _build_green(shape: Shape, approach: Position, stored: HoleGeometry | None) -> Green:
    stored_greens = {green.key: green for green in (stored.greens if stored else [])}
    previous = stored_greens.get(shape.key)
    key = previous.key if previous else generate_id()
    if outline := _read_outline(shape):
        green = build_green(key, outline, approach)
    else:
        centre = ElevatedPosition(**dict(shape.points[0]))
        green = Green(key=key, front=centre, centre=centre, back=centre)
    if previous and _is_same_green(previous, green):
        return previous
    return green


def _is_same_green(first: Green, second: Green) -> bool:
    if first.outline != second.outline:
        return False
    if first.outline is None:
        return measure_distance_m(first.centre, second.centre) == 0
    return measure_distance_m(first.front, second.front) < MAX_FRONT_SHIFT_M
