"""Rough, and the light that gives the ground its relief and grain."""

from functools import partial

import numpy as np
import scipy
import shapely
from PIL import Image

from pinward.geo.projection import FloatArray
from pinward.geo.rasters.terrain import Terrain
from pinward.rendering.canvas import Canvas, Field, blend_colours
from pinward.rendering.scene import Scene

LONG_GRASS_COLOURS = ((34, 76, 38), (92, 116, 56))
MOWN_GRASS_COLOURS = ((52, 106, 48), (74, 130, 58))
WOOD_FLOOR_COLOUR = (27, 54, 31)
MOWN_HALF_WIDTH_M = 25
MOWN_MARGIN_M = 14
MOWN_EDGE_SHARPNESS = 5
RELIEF_CELL_SIZE_M = 2
RELIEF_GAIN = 4.5
MAX_RELIEF_CONTRAST = 0.3


def paint_rough(canvas: Canvas, scene: Scene) -> None:
    """Paint long grass, with a shorter cut around the holes that ends in a ragged edge."""
    box = canvas.box
    patches, clumps = canvas.sample_noise(box, 19, seed=1), canvas.sample_noise(box, 4.3, seed=2)
    tufts = canvas.sample_noise(box, 0.85, seed=3)
    dryness = 0.42 + 0.2 * canvas.sample_noise(box, 53, seed=4) + 0.12 * patches + 0.07 * clumps
    canvas.image.paste(blend_colours(*LONG_GRASS_COLOURS, dryness + 0.2 * tufts))

    mown_area = _build_mown_area(scene)
    closeness = np.asarray(canvas.draw_mask(mown_area, box, blur_m=6), np.float32)
    edge = (closeness - 128 + 52 * patches + 15 * clumps + 9 * tufts) * MOWN_EDGE_SHARPNESS + 128
    mown_grass = blend_colours(
        *MOWN_GRASS_COLOURS, 0.5 + 0.2 * patches + 0.1 * clumps + 0.2 * tufts
    )
    canvas.image.paste(mown_grass, mask=Image.fromarray(edge.clip(0, 255).astype(np.uint8)))

    canvas.fill_shape(
        scene.woodland.difference(mown_area), WOOD_FLOOR_COLOUR, opacity=0.9, blur_m=3
    )


def shade_ground(canvas: Canvas, terrain: Terrain | None) -> None:
    """Apply the grain of grass, and shade slopes as lit from the top left."""
    brightness = 1 + 0.045 * canvas.sample_noise(canvas.box, 0.3, seed=11)
    if terrain is not None:
        measure_relief = partial(_measure_relief, canvas, terrain)
        brightness += canvas.sample_field(canvas.box, RELIEF_CELL_SIZE_M, measure_relief)
    canvas.multiply_brightness(brightness)


def _build_mown_area(scene: Scene) -> shapely.Geometry:
    playing_areas = [*scene.surfaces["fairway"], *scene.surfaces["green"], *scene.surfaces["tee"]]
    return shapely.union_all(
        [
            *shapely.buffer(scene.lines_of_play, MOWN_HALF_WIDTH_M),
            *shapely.buffer(shapely.simplify(playing_areas, 1), MOWN_MARGIN_M),
        ]
    )


def _measure_relief(canvas: Canvas, terrain: Terrain, xy: FloatArray) -> Field:
    elevations_m = terrain.sample_elevations_m(canvas.projection.unproject_coordinates(xy))
    row_slopes, column_slopes = np.gradient(elevations_m, RELIEF_CELL_SIZE_M)
    # Smoothing over one terrain cell hides the facets of bilinear interpolation.
    sigma = max(0.6, terrain.cell_size_m / RELIEF_CELL_SIZE_M)
    slopes = scipy.ndimage.gaussian_filter(np.nan_to_num(row_slopes + column_slopes), sigma)
    relief = MAX_RELIEF_CONTRAST * np.tanh(RELIEF_GAIN * slopes)
    return np.asarray(relief, dtype=np.float32)
