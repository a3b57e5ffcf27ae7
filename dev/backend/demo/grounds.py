"""Loops of holes around a clubhouse, with their ponds, cart paths, woods and boundary."""

import math
from dataclasses import dataclass, replace

import numpy as np
import shapely
from numpy.random import Generator
from scipy.ndimage import gaussian_filter1d
from shapely import LinearRing, LineString, Polygon
from shapely.geometry.base import BaseGeometry

from dev.backend.demo.holes import HoleShapes, build_hole_shapes, build_pond
from dev.backend.demo.outlines import build_wave, round_corners
from dev.backend.demo.routings import Routing
from dev.backend.demo.specs import CourseDesign

LOOP_SECTOR_DEG = 120
PATH_OFFSET_M = 37
PATH_STEP_M = 6
SHORE_CLEARANCE_M = 5
BOUNDARY_MARGIN_M = 110
CLUBHOUSE = shapely.box(-24, -9, 24, 9) | shapely.box(-8, -19, 10, 0)


@dataclass(frozen=True)
class Loop:
    """`ponds` is keyed by the index in `holes` of the hole that each pond guards."""

    holes: list[HoleShapes]
    ponds: dict[int, Polygon]
    cart_path: LinearRing


@dataclass(frozen=True)
class Grounds:
    loops: list[Loop]
    woods: list[Polygon]
    boundary: Polygon


def build_grounds(design: CourseDesign, rng: Generator) -> Grounds:
    loops = [
        _build_loop(_transform_routing(layout.routing, design, index), design, rng)
        for index, layout in enumerate(design.layouts)
    ]
    enclosed = shapely.union_all([Polygon(loop.cart_path) for loop in loops])
    boundary = enclosed.buffer(BOUNDARY_MARGIN_M * 2).buffer(-BOUNDARY_MARGIN_M).simplify(4)
    woods = (boundary - _build_clearings(loops, rng)).buffer(-9, 2).buffer(9, 3).simplify(1)
    return Grounds(loops, list(shapely.get_parts(woods)), boundary)


def _transform_routing(routing: Routing, design: CourseDesign, loop_index: int) -> Routing:
    angle = math.radians(design.bearing_deg + loop_index * LOOP_SECTOR_DEG)
    rotation = np.array([[math.cos(angle), -math.sin(angle)], [math.sin(angle), math.cos(angle)]])
    transform = np.diag([design.inner_side, 1]) @ rotation * design.scale
    return tuple(
        replace(hole, waypoints=tuple((x, y) for x, y in np.array(hole.waypoints) @ transform))
        for hole in routing
    )


def _build_loop(routing: Routing, design: CourseDesign, rng: Generator) -> Loop:
    holes = [
        build_hole_shapes(hole, design.inner_side, design.has_two_greens, rng) for hole in routing
    ]
    surfaces = [surface for hole in holes for surface in hole.playing_surfaces]
    land = shapely.union_all(shapely.buffer(surfaces, SHORE_CLEARANCE_M, quad_segs=2))
    ponds = {
        index: build_pond(hole.centreline, fraction, design.inner_side, land, rng)
        for index, hole in enumerate(holes)
        if (fraction := hole.routing.pond_fraction) is not None
    }
    return Loop(holes, ponds, _build_cart_path(routing, rng))


def _build_cart_path(routing: Routing, rng: Generator) -> LinearRing:
    route = Polygon([waypoint for hole in routing for waypoint in hole.waypoints])
    ring = route.buffer(PATH_OFFSET_M).exterior
    points = shapely.get_coordinates(ring.interpolate(np.arange(0, ring.length, PATH_STEP_M)))
    points += rng.normal(0, 3.5, points.shape)
    return LinearRing(gaussian_filter1d(points, 3, axis=0, mode="wrap"))


def _build_clearings(loops: list[Loop], rng: Generator) -> BaseGeometry:
    clearings = [CLUBHOUSE.buffer(40)]
    for loop in loops:
        clearings += [_build_corridor(hole, rng) for hole in loop.holes]
        clearings += [pond.buffer(8, quad_segs=2) for pond in loop.ponds.values()]
        clearings.append(LineString(loop.cart_path).simplify(1).buffer(6, quad_segs=2))
    return shapely.union_all(clearings)


def _build_corridor(hole: HoleShapes, rng: Generator) -> Polygon:
    length_m = hole.centreline.length_m
    along_m = np.linspace(-22, length_m + 38, 30)
    half_width_m = np.interp(along_m, [0, length_m * 0.5, length_m], [22, 39, 38])
    left_m = half_width_m + 4 * build_wave(along_m, 120, rng)
    right_m = half_width_m + 4 * build_wave(along_m, 120, rng)
    return round_corners(hole.centreline.build_strip(along_m, left_m, right_m), 16)
