"""Positions, areas and georeferenced rectangles, in WGS 84 degrees and metres."""

from typing import Literal

from pinward.schemas import Latitude, Longitude, Schema


class Position(Schema):
    lat: Latitude
    lng: Longitude


class ElevatedPosition(Position):
    elev_m: float | None = None


class MultiPolygon(Schema):
    """A GeoJSON MultiPolygon: polygons, then rings (exterior first), then [lng, lat] pairs."""

    type: Literal["MultiPolygon"] = "MultiPolygon"
    coordinates: list[list[list[list[float]]]]


class Frame(Schema):
    """A rotated rectangle in the `LocalProjection` of `centre`.

    `bearing_deg` is the compass direction from the centre to the middle of the top edge.
    """

    centre: Position
    bearing_deg: float
    width_m: float
    height_m: float
