"""Trees at the mapped tree positions and throughout the mapped woods."""

import numpy as np
import shapely

from pinward.geo.projection import FloatArray, LocalProjection
from pinward.geo.schemas import Position
from pinward.rendering.canvas import Canvas
from pinward.rendering.crowns import SHADOW_SCALE, VARIANT_COUNT, get_crown, get_crown_shadow
from pinward.rendering.features import SHADOW_COLOUR
from pinward.rendering.noise import hash_lattice
from pinward.rendering.scene import Scene

TREE_SPACING_M = 6.8
WOOD_DENSITY = 0.9
MIN_CROWN_RADIUS_M = 3.8
CROWN_RADIUS_RANGE_M = 3.7
SHADOW_OFFSET_RATIO = 0.5
SURFACE_CLEARANCE_M = 6
PATH_CLEARANCE_M = 3
LINE_OF_PLAY_CLEARANCE_M = 10


def paint_trees(canvas: Canvas, scene: Scene, anchor: Position) -> None:
    anchor_projection = LocalProjection(anchor)
    trees = np.vstack(
        [_generate_wood_trees(canvas, scene, anchor_projection), _list_mapped_trees(scene)]
    )
    radii = (MIN_CROWN_RADIUS_M + CROWN_RADIUS_RANGE_M * trees[:, 2] ** 2) / canvas.pixel_size_m
    centres = canvas.locate_pixels(trees[:, :2])
    margins = 2 * radii[:, None]
    is_visible = ((centres > -margins) & (centres < canvas.image.size + margins)).all(axis=1)
    variants = np.floor(trees[:, 3] * VARIANT_COUNT)
    shadow_corners = centres + (SHADOW_OFFSET_RATIO - SHADOW_SCALE) * radii[:, None]
    sprites = np.column_stack([variants, 2 * radii, centres - radii[:, None], shadow_corners])
    # Small trees are drawn first, so that taller ones overlap and shade them.
    visible_sprites = sprites[is_visible][np.argsort(radii[is_visible])].round().astype(int)
    for variant, size, left, top, shadow_left, shadow_top in visible_sprites.tolist():
        crown = get_crown(variant, size)
        canvas.image.paste(
            SHADOW_COLOUR, (shadow_left, shadow_top), get_crown_shadow(variant, size)
        )
        canvas.image.paste(crown, (left, top), crown)


def _list_mapped_trees(scene: Scene) -> FloatArray:
    """Return [x, y, size, variant] rows for the mapped trees; the last two are in [0, 1]."""
    keys = np.arange(len(scene.trees))
    return np.column_stack([scene.trees, *(hash_lattice(keys, keys * 7, seed) for seed in (4, 5))])


def _generate_wood_trees(
    canvas: Canvas, scene: Scene, anchor_projection: LocalProjection
) -> FloatArray:
    """Return [x, y, size, variant] rows for a jittered lattice that is fixed to the course."""
    area = anchor_projection.project_geometry(canvas.projection.unproject_geometry(scene.area))
    left, bottom, right, top = (int(bound // TREE_SPACING_M) for bound in area.bounds)
    columns, rows = (axis.ravel() for axis in np.mgrid[left:right, bottom:top])
    jitter_x, jitter_y, density_samples, sizes, variants = (
        hash_lattice(columns, rows, seed) for seed in range(1, 6)
    )
    anchored = np.column_stack([columns + jitter_x, rows + jitter_y]) * TREE_SPACING_M
    xy = canvas.projection.project_coordinates(anchor_projection.unproject_coordinates(anchored))
    has_tree = (density_samples < WOOD_DENSITY) & shapely.contains_xy(_build_woodland(scene), xy)
    return np.column_stack([xy, sizes, variants]).compress(has_tree, axis=0)


def _build_woodland(scene: Scene) -> shapely.Geometry:
    """Return the woods without what is mapped inside them: a wood often spans a whole course."""
    woodland = scene.woodland
    if not woodland.is_empty:
        surfaces = [
            area for kind, areas in scene.surfaces.items() if kind != "wood" for area in areas
        ]
        clearings = [
            *shapely.buffer(shapely.simplify(surfaces, 0.5), SURFACE_CLEARANCE_M, quad_segs=3),
            *shapely.buffer(shapely.simplify(scene.paths, 0.5), PATH_CLEARANCE_M, quad_segs=3),
            *shapely.buffer(scene.lines_of_play, LINE_OF_PLAY_CLEARANCE_M),
        ]
        woodland = woodland.difference(shapely.union_all(clearings))
    shapely.prepare(woodland)
    return woodland
