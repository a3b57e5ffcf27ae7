"""Draws a part of a course from its geometry."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import shapely
from PIL import Image

from pinward.courses.geometry import HoleGeometry, Scenery
from pinward.geo.rasters.terrain import Terrain
from pinward.geo.schemas import Frame, Position
from pinward.rendering.canvas import Canvas
from pinward.rendering.features import paint_buildings, paint_bunkers, paint_paths, paint_water
from pinward.rendering.framing import list_hole_positions
from pinward.rendering.ground import paint_rough, shade_ground
from pinward.rendering.scene import Scene, build_scene
from pinward.rendering.trees import paint_trees
from pinward.rendering.turf import paint_turf

DIMMING_COLOUR = (9, 24, 16)
DIMMING_OPACITY = 0.36
FOCUS_HALF_WIDTH_M = 58
FOCUS_BLUR_M = 20


@dataclass(frozen=True)
class CourseMap:
    """Everything that can be drawn. `anchor` is a position on the course that fixes textures."""

    anchor: Position
    scenery: Scenery
    holes: Sequence[HoleGeometry]
    terrain: Terrain | None


def fit_image_size(frame: Frame, pixel_count: int) -> tuple[int, int]:
    pixels_per_metre = math.sqrt(pixel_count / (frame.width_m * frame.height_m))
    return math.ceil(frame.width_m * pixels_per_metre), math.ceil(frame.height_m * pixels_per_metre)


def draw_map(
    course_map: CourseMap, frame: Frame, size: tuple[int, int], focus: HoleGeometry | None = None
) -> Image.Image:
    """Return `frame` as an RGB image. The surroundings of `focus` are dimmed."""
    scene = build_scene(course_map.scenery, course_map.holes, frame)
    canvas = Canvas(frame, size, course_map.anchor)
    paint_rough(canvas, scene)
    paint_turf(canvas, scene)
    shade_ground(canvas, course_map.terrain)
    paint_water(canvas, scene)
    paint_bunkers(canvas, scene)
    paint_paths(canvas, scene)
    paint_buildings(canvas, scene)
    paint_trees(canvas, scene, course_map.anchor)
    if focus is not None:
        _dim_surroundings(canvas, scene, focus)
    return canvas.image


def _dim_surroundings(canvas: Canvas, scene: Scene, hole: HoleGeometry) -> None:
    line = shapely.LineString(canvas.projection.project_positions(hole.line_of_play))
    features = shapely.MultiPoint(canvas.projection.project_positions(list_hole_positions(hole)))
    lit_area = line.buffer(FOCUS_HALF_WIDTH_M).union(features.buffer(0.7 * FOCUS_HALF_WIDTH_M))
    surroundings = scene.area.difference(lit_area)
    canvas.fill_shape(surroundings, DIMMING_COLOUR, opacity=DIMMING_OPACITY, blur_m=FOCUS_BLUR_M)
