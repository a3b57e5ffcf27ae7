"""Bunkers, water, cart paths and buildings. Shadows fall toward the bottom right."""

import math
from functools import partial

import numpy as np
import shapely
from PIL import Image
from shapely import LineString, Polygon, affinity
from shapely.geometry.base import BaseGeometry

from pinward.rendering.canvas import Box, Canvas, blend_colours
from pinward.rendering.scene import Scene

SHADOW_COLOUR = (8, 20, 12)
SAND_COLOURS = ((226, 208, 164), (246, 234, 200))
SAND_SHADOW_COLOUR = (150, 122, 80)
BUNKER_LIP_COLOUR = (40, 84, 40)
BANK_COLOUR = (104, 106, 68)
SHALLOW_WATER_COLOUR = (88, 158, 162)
OPEN_WATER_COLOUR = (40, 110, 136)
DEEP_WATER_COLOURS = ((16, 62, 90), (30, 88, 116))
PATH_COLOUR = (176, 172, 154)
ROOF_COLOURS = ((98, 100, 104), (140, 141, 141))
PATH_HALF_WIDTH_M = 1.1
PATH_SECTION_SEGMENT_COUNT = 24
STREAM_HALF_WIDTH_M = 1.1


def paint_bunkers(canvas: Canvas, scene: Scene) -> None:
    for bunker in scene.surfaces["bunker"]:
        canvas.fill_shape(bunker.buffer(0.6), BUNKER_LIP_COLOUR, opacity=0.75, blur_m=0.6)
    for bunker in scene.surfaces["bunker"]:
        canvas.fill_shape(bunker, partial(_draw_sand, canvas))
        # A pot bunker would be all shadow at the depth of a large one.
        depth_m = min(0.8, math.sqrt(bunker.area) / 10)
        rim = _build_rim(bunker, depth_m)
        canvas.fill_shape(rim, SAND_SHADOW_COLOUR, opacity=0.7, blur_m=depth_m * 0.8, clip=bunker)


def paint_water(canvas: Canvas, scene: Scene) -> None:
    streams = shapely.buffer(scene.streams, STREAM_HALF_WIDTH_M)
    waters = shapely.union_all([*scene.surfaces["water"], *streams]).intersection(scene.area)
    for water in shapely.get_parts(waters):
        canvas.fill_shape(water.buffer(1.8), SHADOW_COLOUR, opacity=0.3, blur_m=1.3)
        canvas.fill_shape(water.buffer(0.7), BANK_COLOUR, opacity=0.9, blur_m=0.45)
        canvas.fill_shape(water, SHALLOW_WATER_COLOUR)
        canvas.fill_shape(water.buffer(-2), OPEN_WATER_COLOUR, blur_m=2.2, clip=water)
        canvas.fill_shape(water.buffer(-8), partial(_draw_ripples, canvas), blur_m=5, clip=water)
        canvas.fill_shape(
            _build_rim(water, 0.5), SHADOW_COLOUR, opacity=0.4, blur_m=0.7, clip=water
        )


def paint_paths(canvas: Canvas, scene: Scene) -> None:
    # Short sections keep each mask small.
    sections = [section for path in scene.paths for section in _split_line(path)]
    sections = [section for section in sections if scene.area.intersects(section)]
    for section in sections:
        verge = section.buffer(PATH_HALF_WIDTH_M + 0.4, cap_style="flat")
        canvas.fill_shape(verge, SHADOW_COLOUR, opacity=0.3, blur_m=0.6)
    for section in sections:
        canvas.fill_shape(section.buffer(PATH_HALF_WIDTH_M), PATH_COLOUR)


def paint_buildings(canvas: Canvas, scene: Scene) -> None:
    for building in scene.surfaces["building"]:
        shadow = affinity.translate(building, 1.8, -1.8)
        canvas.fill_shape(shadow, SHADOW_COLOUR, opacity=0.55, blur_m=1)
    for building in scene.surfaces["building"]:
        canvas.fill_shape(building, partial(_draw_roof, canvas, building))


def _build_rim(area: BaseGeometry, depth_m: float) -> BaseGeometry:
    """Return the ground around a hollow, displaced over it as its shadow is."""
    return affinity.translate(area.buffer(4 * depth_m).difference(area), depth_m, -depth_m)


def _split_line(line: LineString) -> list[LineString]:
    points = shapely.get_coordinates(line)
    starts = range(0, len(points) - 1, PATH_SECTION_SEGMENT_COUNT)
    return [LineString(points[start : start + PATH_SECTION_SEGMENT_COUNT + 1]) for start in starts]


def _draw_sand(canvas: Canvas, box: Box) -> Image.Image:
    drifts, grains = canvas.sample_noise(box, 3.1, seed=23), canvas.sample_noise(box, 0.3, seed=24)
    return blend_colours(*SAND_COLOURS, 0.55 + 0.2 * drifts + 0.25 * grains)


def _draw_ripples(canvas: Canvas, box: Box) -> Image.Image:
    swell = 0.3 * canvas.sample_noise(box, 24, seed=21)
    return blend_colours(*DEEP_WATER_COLOURS, 0.5 + swell + 0.2 * canvas.sample_noise(box, 0.9, 22))


def _draw_roof(canvas: Canvas, building: Polygon, box: Box) -> Image.Image:
    """Draw a hipped roof: each pixel is lit as the slope down to the nearest side."""
    x, y = canvas.list_axes_m(box)
    corners = shapely.get_coordinates(shapely.orient_polygons(building.oriented_envelope))
    sides = np.diff(corners, axis=0)
    inward_normals = sides[:, ::-1] * [-1, 1] / np.linalg.norm(sides, axis=1, keepdims=True)
    distances_m = [
        (x - corner[0]) * normal[0] + (y - corner[1]) * normal[1]
        for corner, normal in zip(corners, inward_normals, strict=False)
    ]
    lightness = (0.5 + inward_normals @ [0.4, -0.3]).astype(np.float32)
    return blend_colours(*ROOF_COLOURS, lightness[np.argmin(distances_m, axis=0)])
