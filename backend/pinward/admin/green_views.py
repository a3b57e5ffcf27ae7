"""Greens as the pin page draws them: in metres from the centre, with the approach at the bottom."""

from dataclasses import dataclass

from pinward.admin.i18n import gettext
from pinward.assets.schemas import HoleImage
from pinward.assets.urls import compute_digest
from pinward.courses.geometry import Green, HoleGeometry
from pinward.courses.schemas import HoleMap
from pinward.geo.projection import LocalProjection, measure_bearing_deg
from pinward.geo.schemas import Position
from pinward.pins.service import POINT_GREEN_RADIUS_M

MARGIN_M = 4

Point = tuple[float, float]


@dataclass(frozen=True)
class GreenView:
    """Points are SVG coordinates: x to the golfer's right and y toward the golfer."""

    green: Green
    revision: str
    label: str
    projection: LocalProjection
    # Empty for a green that is mapped as a point.
    outline: list[Point]
    view_box: tuple[float, float, float, float]
    image: HoleImage
    image_rotation_deg: float

    def project_position(self, position: Position) -> Point:
        return project_to_svg(self.projection, position)


def project_to_svg(projection: LocalProjection, position: Position) -> Point:
    x, y = projection.project_position(position)
    return round(x, 2), round(-y, 2)


def measure_approach_bearing_deg(geometry: HoleGeometry, green: Green) -> float:
    if green.front == green.back:
        return measure_bearing_deg(geometry.line_of_play[-2], green.centre)
    return measure_bearing_deg(green.front, green.back)


def compute_view_revision(geometry: HoleGeometry, green: Green) -> str:
    """Hash the origin and the rotation that give a view's coordinates their meaning."""
    bearing_deg = measure_approach_bearing_deg(geometry, green)
    return compute_digest([green.centre.lat, green.centre.lng, bearing_deg])


def build_green_views(hole_map: HoleMap) -> list[GreenView]:
    greens = hole_map.geometry.greens
    labels = (
        [gettext("Left green"), gettext("Right green")] if len(greens) == 2 else [gettext("Green")]
    )
    return [_build_view(hole_map, *pair) for pair in zip(greens, labels, strict=True)]


def _build_view(hole_map: HoleMap, green: Green, label: str) -> GreenView:
    bearing_deg = measure_approach_bearing_deg(hole_map.geometry, green)
    projection = LocalProjection(green.centre, bearing_deg)
    outline = [project_to_svg(projection, position) for position in green.outline or []]
    radius_m = POINT_GREEN_RADIUS_M
    xs, ys = zip(*(outline or [(-radius_m, -radius_m), (radius_m, radius_m)]), strict=True)
    size_m = max(max(xs) - min(xs), max(ys) - min(ys)) + 2 * MARGIN_M
    left, top = (min(xs) + max(xs) - size_m) / 2, (min(ys) + max(ys) - size_m) / 2
    image = hole_map.assets.green_image
    return GreenView(
        green=green,
        revision=compute_view_revision(hole_map.geometry, green),
        label=label,
        projection=projection,
        outline=outline,
        view_box=(left, top, size_m, size_m),
        image=image,
        image_rotation_deg=image.frame.bearing_deg - bearing_deg,
    )
