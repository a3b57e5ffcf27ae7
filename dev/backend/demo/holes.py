"""The tees, fairway, greens and hazards of one hole."""

from dataclasses import dataclass

import numpy as np
import shapely
from numpy.random import Generator
from shapely import Polygon
from shapely.geometry.base import BaseGeometry

from dev.backend.demo.outlines import Centreline, build_wave, round_corners
from dev.backend.demo.routings import Coordinate, HoleRouting

TEE_NAMES = ("Black", "Blue", "White", "Red")
TEE_OFFSETS_M = (0, 20, 42, 76)
PAR_3_TEE_OFFSETS_M = (0, 16, 32, 52)
TWIN_GREEN_OFFSET_M = 15.5
EASY_HOLE_RANK = 7
LANDING_DISTANCES_M = {3: (), 4: (225,), 5: (235, 400)}


@dataclass(frozen=True)
class HoleShapes:
    routing: HoleRouting
    centreline: Centreline
    tee_pads: list[Polygon]
    fairway: Polygon
    greens: list[Polygon]
    bunkers: list[Polygon]

    @property
    def playing_surfaces(self) -> list[Polygon]:
        return [*self.tee_pads, self.fairway, *self.greens, *self.bunkers]


def build_hole_shapes(
    routing: HoleRouting, inner_side: int, has_two_greens: bool, rng: Generator
) -> HoleShapes:
    """`inner_side` is 1 when the inside of the loop is on the golfer's right, else -1."""
    centreline = Centreline(routing.waypoints)
    greens = _build_greens(centreline, has_two_greens, rng)
    collars = shapely.union_all(greens).buffer(3, quad_segs=3)
    greenside_centres = _choose_greenside_centres(routing, centreline, has_two_greens, rng)
    fairway_centres = _choose_fairway_centres(routing, inner_side, rng)
    bunkers = [
        *(_build_bunker(centreline, centre, collars, rng) for centre in greenside_centres),
        *(_build_bunker(centreline, centre, collars, rng) for centre in fairway_centres),
    ]
    obstacles = shapely.union_all([collars, *shapely.buffer(bunkers, 2, quad_segs=2)])
    fairway = round_corners(_build_fairway(centreline, routing.par, rng) - obstacles, 7)
    tee_offsets_m = PAR_3_TEE_OFFSETS_M if routing.par == 3 else TEE_OFFSETS_M
    tee_pads = [_build_tee_pad(centreline, along_m, rng) for along_m in tee_offsets_m]
    return HoleShapes(routing, centreline, tee_pads, fairway, greens, bunkers)


def build_pond(
    centreline: Centreline, fraction: float, side: int, land: BaseGeometry, rng: Generator
) -> Polygon:
    """Build a pond beside `centreline` whose shore follows `land` where the two would overlap."""
    half_length_m = min(centreline.length_m * 0.24, rng.uniform(52, 66))
    half_width_m = half_length_m * rng.uniform(0.45, 0.55)
    centre = (centreline.length_m * fraction, side * (half_length_m * 0.28 + half_width_m))
    pond = centreline.build_blob(centre, (half_length_m, half_width_m), 0.11, rng)
    return round_corners(pond - land, 10)


def _build_tee_pad(centreline: Centreline, along_m: float, rng: Generator) -> Polygon:
    offset_m = rng.uniform(-3, 3) if along_m else 0
    ends_m = np.array([along_m - 6, along_m + 6])
    strip = centreline.build_strip(ends_m, np.full(2, 4.5 - offset_m), np.full(2, 4.5 + offset_m))
    return round_corners(strip, 2.5)


def _build_greens(centreline: Centreline, has_two_greens: bool, rng: Generator) -> list[Polygon]:
    if has_two_greens:
        return [
            centreline.build_blob(
                (centreline.length_m + rng.uniform(-5, 5), side * TWIN_GREEN_OFFSET_M),
                (rng.uniform(12, 13.5), rng.uniform(9, 10)),
                0.05,
                rng,
            )
            for side in (-1, 1)
        ]
    radii_m = (rng.uniform(14, 17), rng.uniform(11, 13))
    return [centreline.build_blob((centreline.length_m, 0), radii_m, 0.07, rng)]


def _build_fairway(centreline: Centreline, par: int, rng: Generator) -> Polygon:
    start_m = centreline.length_m - 58 if par == 3 else rng.uniform(95, 115)
    # Samples are denser at the start, where the outline curves most.
    along_m = start_m + np.linspace(0.02, 1, 44) ** 1.5 * (centreline.length_m - 8 - start_m)
    remaining_m = centreline.length_m - along_m
    nose = np.sqrt(1 - np.clip(1 - (along_m - start_m) / 34, 0, 1) ** 2)
    half_width_m = np.interp(remaining_m, [15, 110], [11.5, 18]) * nose
    meander_m = np.interp(remaining_m, [15, 80], [0, 4.5]) * build_wave(along_m, 240, rng)
    left_m = half_width_m * (1 + 0.16 * build_wave(along_m, 130, rng)) - meander_m
    right_m = half_width_m * (1 + 0.16 * build_wave(along_m, 130, rng)) + meander_m
    return centreline.build_strip(along_m, left_m, right_m)


def _choose_greenside_centres(
    routing: HoleRouting, centreline: Centreline, has_two_greens: bool, rng: Generator
) -> list[Coordinate]:
    green_m = centreline.length_m
    if has_two_greens:
        return [(green_m - rng.uniform(22, 26), side * rng.uniform(19, 22)) for side in (-1, 1)]
    sides = [rng.choice([-1, 1])] if routing.difficulty_rank >= EASY_HOLE_RANK else [-1, 1]
    return [(green_m - rng.uniform(-3, 11), side * rng.uniform(18, 19.5)) for side in sides]


def _choose_fairway_centres(
    routing: HoleRouting, inner_side: int, rng: Generator
) -> list[Coordinate]:
    centres = []
    for landing_m in LANDING_DISTANCES_M[routing.par]:
        side = -inner_side if routing.pond_fraction else int(rng.choice([-1, 1]))
        along_m = landing_m + rng.uniform(-25, 10)
        centres.append((along_m, side * rng.uniform(18, 21)))
        if rng.random() < 0.55:
            second_side = side if routing.pond_fraction else -side
            centres.append((along_m + rng.uniform(29, 36), second_side * rng.uniform(17, 20)))
    return centres


def _build_bunker(
    centreline: Centreline, centre: Coordinate, collars: BaseGeometry, rng: Generator
) -> Polygon:
    radii_m = (rng.uniform(8.5, 11.5), rng.uniform(5, 6))
    return round_corners(centreline.build_blob(centre, radii_m, 0.15, rng) - collars, 2)
