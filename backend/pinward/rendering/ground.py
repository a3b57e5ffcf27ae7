"""Rough, and the light that gives the ground its relief and grain."""

from functools import partial

import numpy as np
import shapely
from PIL import Image
from scipy import ndimage

from pinward.geo.projection import FloatArray
from pinward.geo.rasters.terrain import Terrain
from pinward.rendering.canvas import Box, Canvas, Field, blend_colours
from pinward.rendering.scene import Scene

WILD_ROUGH_COLOURS = ((40, 79, 39), (76, 104, 50))
MOWN_ROUGH_COLOUR = (60, 116, 52)
WOOD_FLOOR_COLOUR = (27, 54, 31)
MOWN_HALF_WIDTH_M = 27
MOWN_MARGIN_M = 11
RELIEF_CELL_SIZE_M = 2
RELIEF_GAIN = 4.5
MAX_RELIEF_CONTRAST = 0.3


def paint_rough(canvas: Canvas, scene: Scene) -> None:
    canvas.image.paste(_draw_wild_rough(canvas, canvas.box))
    woods = shapely.MultiPolygon(scene.surfaces["wood"])
    canvas.fill_shape(woods, WOOD_FLOOR_COLOUR, opacity=0.85, blur_m=3)
    playing_areas = [*scene.surfaces["fairway"], *scene.surfaces["green"], *scene.surfaces["tee"]]
    mown_areas = [
        *shapely.buffer(scene.lines_of_play, MOWN_HALF_WIDTH_M),
        *shapely.buffer(shapely.simplify(playing_areas, 1), MOWN_MARGIN_M),
    ]
    canvas.fill_shape(shapely.union_all(mown_areas), MOWN_ROUGH_COLOUR, opacity=0.92, blur_m=4.5)


def light_ground(canvas: Canvas, terrain: Terrain | None) -> None:
    """Apply grain and patchiness, and shade slopes as lit from the top left."""
    brightness = 1 + 0.04 * canvas.sample_noise(canvas.box, 0.45, seed=11)
    brightness += 0.018 * canvas.sample_noise(canvas.box, 2.3, seed=12)
    brightness += 0.04 * canvas.sample_noise(canvas.box, 17, seed=13)
    if terrain is not None:
        measure_relief = partial(_measure_relief, canvas, terrain)
        brightness += canvas.sample_field(canvas.box, RELIEF_CELL_SIZE_M, measure_relief)
    canvas.multiply_brightness(brightness)


def _draw_wild_rough(canvas: Canvas, box: Box) -> Image.Image:
    dryness = 0.4 + 0.3 * canvas.sample_noise(box, 47, seed=1)
    dryness += 0.17 * canvas.sample_noise(box, 13, seed=2)
    dryness += 0.13 * canvas.sample_noise(box, 3.7, seed=3)
    dryness += 0.13 * canvas.sample_noise(box, 1.1, seed=4)
    return blend_colours(*WILD_ROUGH_COLOURS, dryness)


def _measure_relief(canvas: Canvas, terrain: Terrain, xy: FloatArray) -> Field:
    elevations_m = terrain.sample_elevations_m(canvas.projection.unproject_coordinates(xy))
    row_slopes, column_slopes = np.gradient(elevations_m, RELIEF_CELL_SIZE_M)
    # Smoothing over one terrain cell hides the facets of bilinear interpolation.
    sigma = max(0.6, terrain.cell_size_m / RELIEF_CELL_SIZE_M)
    slopes = ndimage.gaussian_filter(np.nan_to_num(row_slopes + column_slopes), sigma)
    relief = MAX_RELIEF_CONTRAST * np.tanh(RELIEF_GAIN * slopes)
    return np.asarray(relief, dtype=np.float32)
