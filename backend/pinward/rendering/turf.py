"""Fairways, tees and greens, with their mowing patterns."""

import math
from dataclasses import dataclass
from functools import partial

import numpy as np
import shapely
from PIL import Image
from shapely import LineString, Polygon, ops

from pinward.rendering.canvas import Box, Canvas, Colour, blend_colours
from pinward.rendering.scene import Scene

FIRST_CUT_COLOUR = (82, 140, 62)
FRINGE_COLOUR = (98, 166, 76)
CUT_SHADOW_COLOUR = (30, 70, 32)
FIRST_CUT_WIDTH_M = 2.6
FRINGE_WIDTH_M = 1.5
STRIPE_SHARPNESS = 3
MIN_MAPPED_FAIRWAY_M = 15
CORRIDOR_HALF_WIDTH_M = 15
CORRIDOR_LENGTH_FRACTION = 0.7
MAX_PAR_THREE_LENGTH_M = 220
APPROACH_LENGTH_M = 30


@dataclass(frozen=True)
class MowingPattern:
    colours: tuple[Colour, Colour]
    stripe_width_m: float
    # Directions across the stripes, relative to the long axis of the surface.
    angles_deg: tuple[float, ...]


FAIRWAY_PATTERN = MowingPattern(((104, 165, 70), (122, 182, 82)), 6.5, (35,))
TEE_PATTERN = MowingPattern(((116, 182, 84), (130, 195, 94)), 1.6, (90,))
GREEN_PATTERN = MowingPattern(((132, 202, 98), (156, 221, 117)), 2.1, (45, 135))


def paint_turf(canvas: Canvas, scene: Scene) -> None:
    fairways, tees, greens = (scene.surfaces[kind] for kind in ("fairway", "tee", "green"))
    for line in scene.lines_of_play:
        if shapely.length(shapely.intersection(fairways, line)).sum() < MIN_MAPPED_FAIRWAY_M:
            _paint_corridor(canvas, line)
    for area in [*fairways, *greens]:
        width_m = FIRST_CUT_WIDTH_M + (FRINGE_WIDTH_M if area in greens else 0)
        canvas.fill_shape(area.buffer(width_m), FIRST_CUT_COLOUR, blur_m=0.45)
    for fairway in fairways:
        _paint_mowing_pattern(canvas, fairway, FAIRWAY_PATTERN)
    for tee in tees:
        canvas.fill_shape(tee.buffer(1.2), FIRST_CUT_COLOUR, blur_m=0.45)
    for tee in tees:
        _paint_mowing_pattern(canvas, tee, TEE_PATTERN)
    for green in greens:
        fringe = green.buffer(FRINGE_WIDTH_M)
        canvas.fill_shape(fringe, CUT_SHADOW_COLOUR, opacity=0.3, blur_m=0.6)
        canvas.fill_shape(fringe, FRINGE_COLOUR)
    for green in greens:
        _paint_mowing_pattern(canvas, green, GREEN_PATTERN)


def _paint_corridor(canvas: Canvas, line: LineString) -> None:
    """Suggest an unmapped fairway. Its edge is soft, because its width is not known."""
    is_par_three = line.length < MAX_PAR_THREE_LENGTH_M
    length_m = APPROACH_LENGTH_M if is_par_three else line.length * CORRIDOR_LENGTH_FRACTION
    centreline = ops.substring(line, max(0, line.length - length_m), line.length)
    corridor = centreline.buffer(CORRIDOR_HALF_WIDTH_M)
    stripes = partial(_draw_stripes, canvas, corridor, FAIRWAY_PATTERN)
    canvas.fill_shape(corridor, stripes, opacity=0.75, blur_m=1.6)


def _paint_mowing_pattern(canvas: Canvas, area: Polygon, pattern: MowingPattern) -> None:
    canvas.fill_shape(area, partial(_draw_stripes, canvas, area, pattern))


def _draw_stripes(canvas: Canvas, area: Polygon, pattern: MowingPattern, box: Box) -> Image.Image:
    x, y = canvas.list_axes_m(box)
    x, y = x - area.centroid.x, y - area.centroid.y
    axis_angle = _measure_axis_angle(area)
    # Stripes near the size of a pixel would alias, so they lose their hard edges and fade.
    pixels_per_stripe = pattern.stripe_width_m / canvas.pixel_size_m
    sharpness = float(np.clip(pixels_per_stripe / 2 - 1, 0, STRIPE_SHARPNESS))
    lightness = np.full((y.size, x.size), 0.5, dtype=np.float32)
    for angle_deg in pattern.angles_deg:
        angle = axis_angle + math.radians(angle_deg)
        phase = (x * math.cos(angle) + y * math.sin(angle)) * (math.pi / pattern.stripe_width_m)
        lightness += np.clip(np.sin(phase) * sharpness, -1, 1) / (2 * len(pattern.angles_deg))
    return blend_colours(*pattern.colours, lightness)


def _measure_axis_angle(area: Polygon) -> float:
    """Return the direction of the longer side of the smallest enclosing rectangle, in [0, π)."""
    sides = np.diff(shapely.get_coordinates(area.oriented_envelope)[:3], axis=0)
    x, y = max(sides, key=np.linalg.norm)
    return math.atan2(y, x) % math.pi
