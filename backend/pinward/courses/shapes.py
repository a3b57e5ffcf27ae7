"""Conversions between stored outlines and Shapely shapes, whose coordinates are (lng, lat)."""

from collections.abc import Iterable, Sequence

import shapely
from shapely import LineString, Point, Polygon

from pinward.courses.geometry import Green
from pinward.geo.projection import LocalProjection, measure_bearing_deg
from pinward.geo.schemas import ElevatedPosition, Position

# Seven decimals are about 1 cm, the precision of OpenStreetMap.
COORDINATE_DECIMALS = 7


def to_positions(coordinates: Iterable[Sequence[float]]) -> list[Position]:
    return [
        Position(lat=round(lat, COORDINATE_DECIMALS), lng=round(lng, COORDINATE_DECIMALS))
        for lng, lat in coordinates
    ]


def to_position(point: Point) -> Position:
    return to_positions(point.coords)[0]


def to_outline(polygon: Polygon) -> list[Position]:
    """Return the exterior ring of `polygon` without its repeated last position."""
    return to_positions(polygon.exterior.coords[:-1])


def to_polygon(outline: Sequence[Position]) -> Polygon:
    return Polygon([(position.lng, position.lat) for position in outline])


def build_green(key: str, outline: Sequence[Position], approach_position: Position) -> Green:
    """Return a green without elevations, for a shot played from `approach_position`.

    The front and back are where the line from `approach_position` through the centre first
    enters and last leaves `outline`, which must be a valid polygon.
    """
    polygon = to_polygon(outline)
    # The centroid of a crescent or an hourglass can lie off the putting surface.
    is_centroid_inside = polygon.contains(polygon.centroid)
    centre = to_position(polygon.centroid if is_centroid_inside else polygon.point_on_surface())

    projection = LocalProjection(centre, measure_bearing_deg(approach_position, centre))
    projected = projection.project_geometry(polygon)
    _, min_y, _, max_y = projected.bounds
    crossing = shapely.intersection(projected, LineString([(0, min_y), (0, max_y)]))
    _, front_y, _, back_y = crossing.bounds
    front, back = to_positions(
        projection.unproject_geometry(LineString([(0, front_y), (0, back_y)])).coords
    )
    return Green(
        key=key,
        front=ElevatedPosition(lat=front.lat, lng=front.lng, elev_m=None),
        centre=ElevatedPosition(lat=centre.lat, lng=centre.lng, elev_m=None),
        back=ElevatedPosition(lat=back.lat, lng=back.lng, elev_m=None),
        outline=list(outline),
    )
