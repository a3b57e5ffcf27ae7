"""Converts a demo course's shapes to the `CoursePlan` that an importer would produce."""

import shapely
from shapely import LineString, Polygon

from dev.backend.demo.grounds import CLUBHOUSE, Grounds, Loop, build_grounds
from dev.backend.demo.holes import TEE_NAMES, HoleShapes
from dev.backend.demo.specs import CourseSpec
from pinward.courses.geometry import (
    Hazard,
    HazardType,
    HoleGeometry,
    Scenery,
    Surface,
    SurfaceKind,
    TeeBox,
)
from pinward.courses.plans import CoursePlan, HolePlan, LayoutPlan, TeeRating
from pinward.courses.shapes import build_green, to_outline, to_position, to_positions
from pinward.geo.projection import LocalProjection
from pinward.geo.schemas import MultiPolygon, Position

SOURCE = "demo"
ATTRIBUTION = "Invented course for development"


def build_course_plan(spec: CourseSpec) -> CoursePlan:
    plan = CoursePlan(
        source_key=spec.source_key,
        name=spec.name,
        alternate_names=[spec.korean_name],
        country=spec.country,
        region=spec.region,
        time_zone=spec.time_zone,
        location=spec.location,
        source=SOURCE,
        attribution=ATTRIBUTION,
    )
    if spec.design is None:
        return plan

    grounds = build_grounds(spec.design, spec.create_rng("grounds"))
    builder = _PlanBuilder(LocalProjection(spec.location))
    plan.boundary = builder.build_boundary(grounds.boundary)
    plan.scenery = builder.build_scenery(grounds)
    plan.layouts = [
        builder.build_layout(layout.name, index, loop)
        for index, (layout, loop) in enumerate(zip(spec.design.layouts, grounds.loops, strict=True))
    ]
    return plan


class _PlanBuilder:
    def __init__(self, projection: LocalProjection) -> None:
        self._unproject = projection.unproject_geometry

    def build_boundary(self, boundary: Polygon) -> MultiPolygon:
        ring = shapely.get_coordinates(self._unproject(boundary.exterior)).round(7)
        return MultiPolygon(coordinates=[[ring.tolist()]])

    def build_scenery(self, grounds: Grounds) -> Scenery:
        holes = [hole for loop in grounds.loops for hole in loop.holes]
        areas_by_kind: dict[SurfaceKind, list[Polygon]] = {
            "wood": grounds.woods,
            "water": [pond for loop in grounds.loops for pond in loop.ponds.values()],
            "fairway": [hole.fairway for hole in holes],
            "tee": [pad for hole in holes for pad in hole.tee_pads],
            "green": [green for hole in holes for green in hole.greens],
            "bunker": [bunker for hole in holes for bunker in hole.bunkers],
            "building": [CLUBHOUSE],
        }
        return Scenery(
            surfaces=[
                self._build_surface(kind, area)
                for kind, areas in areas_by_kind.items()
                for area in areas
            ],
            paths=[self._convert_line(loop.cart_path) for loop in grounds.loops],
        )

    def build_layout(self, name: str, layout_index: int, loop: Loop) -> LayoutPlan:
        holes = [
            HolePlan(
                number=index + 1,
                par=hole.routing.par,
                # Cards give the odd indexes to one nine and the even indexes to the next.
                stroke_index=hole.routing.difficulty_rank * 2 - 1 + layout_index % 2,
                geometry=self._build_geometry(f"{name}-{index + 1}", hole, loop.ponds.get(index)),
            )
            for index, hole in enumerate(loop.holes)
        ]
        return LayoutPlan(name=name, holes=holes, tee_ratings=_rate_tees(loop))

    def _build_geometry(self, key: str, hole: HoleShapes, pond: Polygon | None) -> HoleGeometry:
        line_of_play = self._convert_line(hole.centreline.line_of_play)
        greens = [
            build_green(f"{key}-{index + 1}".lower(), self._convert_area(green), line_of_play[-2])
            for index, green in enumerate(hole.greens)
        ]
        tees = [
            TeeBox(name=name, **self._convert_centroid(pad).model_dump())
            for name, pad in zip(TEE_NAMES, hole.tee_pads, strict=True)
        ]
        hazards = [self._build_hazard("bunker", bunker) for bunker in hole.bunkers]
        if pond is not None:
            hazards.append(self._build_hazard("water", pond))
        return HoleGeometry(
            line_of_play=line_of_play,
            tees=tees,
            greens=greens,
            hazards=hazards,
            fairways=[self._convert_area(hole.fairway)],
        )

    def _build_hazard(self, hazard_type: HazardType, area: Polygon) -> Hazard:
        centre = self._convert_centroid(area)
        outline = self._convert_area(area)
        return Hazard(type=hazard_type, lat=centre.lat, lng=centre.lng, outline=outline)

    def _build_surface(self, kind: SurfaceKind, area: Polygon) -> Surface:
        return Surface(
            kind=kind,
            outline=self._convert_area(area),
            inner_outlines=[self._convert_line(ring)[:-1] for ring in area.interiors],
        )

    def _convert_area(self, area: Polygon) -> list[Position]:
        return to_outline(self._unproject(area))

    def _convert_line(self, line: LineString) -> list[Position]:
        return to_positions(self._unproject(line).coords)

    def _convert_centroid(self, area: Polygon) -> Position:
        return to_position(self._unproject(area.centroid))


def _rate_tees(loop: Loop) -> list[TeeRating]:
    """Rate by length alone: a scratch golfer takes one more stroke for every 201 m."""
    ratings = []
    for index, name in enumerate(TEE_NAMES):
        length_m = sum(
            hole.centreline.length_m
            - hole.tee_pads[0].centroid.distance(hole.tee_pads[index].centroid)
            for hole in loop.holes
        )
        ratings.append(
            TeeRating(
                tee=name,
                course_rating=round(length_m / 201 + 20.45, 1),
                slope_rating=round(length_m / 31 + 30),
            )
        )
    return ratings
