"""Sprites of tree crowns seen from above and lit from the top left."""

from functools import cache, lru_cache

import numpy as np
import scipy
from PIL import Image, ImageFilter

from pinward.geo.projection import FloatArray

SPRITE_SIZE = 96
VARIANT_COUNT = 24
CROWN_COLOURS = (
    (46, 98, 46),
    (56, 108, 48),
    (38, 88, 50),
    (68, 114, 48),
    (42, 94, 42),
    (34, 80, 46),
    (50, 104, 54),
    (84, 116, 50),
)
# Column, row and height components.
LIGHT_DIRECTION = np.array([-0.5, -0.5, 0.71])
SUNLIGHT_TINT = np.array([34, 30, 6])
SHADOW_OPACITY = 0.5
SHADOW_SCALE = 1.5


# Trees are drawn in order of size, so the caches need only the variants of the current size.
@lru_cache(maxsize=2 * VARIANT_COUNT)
def get_crown(variant: int, size: int) -> Image.Image:
    return _draw_crown(variant).resize((max(1, size),) * 2, Image.Resampling.LANCZOS)


@lru_cache(maxsize=2 * VARIANT_COUNT)
def get_crown_shadow(variant: int, size: int) -> Image.Image:
    """Return a mask, `SHADOW_SCALE` times as wide as the crown of `size`."""
    return _draw_shadow(variant).resize((max(1, round(size * SHADOW_SCALE)),) * 2)


@cache
def _draw_shadow(variant: int) -> Image.Image:
    margin = round(SPRITE_SIZE * (SHADOW_SCALE - 1) / 2)
    bounds = (-margin, -margin, SPRITE_SIZE + margin, SPRITE_SIZE + margin)
    mask = _draw_crown(variant).getchannel("A").crop(bounds)
    blurred = mask.filter(ImageFilter.GaussianBlur(SPRITE_SIZE / 14))
    return blurred.point(lambda value: value * SHADOW_OPACITY)


@cache
def _draw_crown(variant: int) -> Image.Image:
    rng = np.random.default_rng(variant)
    heights = _build_heights(rng)
    is_covered = heights > 0
    leaves = scipy.ndimage.gaussian_filter(rng.normal(size=heights.shape), 1.1)
    dome = scipy.ndimage.gaussian_filter(heights, 8)
    light = 0.5 * _measure_light(heights + 0.055 * leaves) + 0.5 * _measure_light(dome * 1.3)
    occlusion = np.clip(1 + 2.2 * (heights - scipy.ndimage.gaussian_filter(heights, 4)), 0.55, 1.12)
    brightness = (0.36 + 0.92 * light) * occlusion
    colour = np.array(CROWN_COLOURS[variant % len(CROWN_COLOURS)])
    highlight = np.clip(light - 0.62, 0, 1)[..., None] * 2.2 * SUNLIGHT_TINT
    pixels = np.dstack([colour * brightness[..., None] + highlight, is_covered * 255])
    return Image.fromarray(np.clip(pixels, 0, 255).astype(np.uint8))


def _build_heights(rng: np.random.Generator) -> FloatArray:
    """Return the top surface of spherical boughs on a dome of radius 1; 0 outside the crown."""
    y, x = np.mgrid[-1 : 1 : SPRITE_SIZE * 1j, -1 : 1 : SPRITE_SIZE * 1j]
    heights: FloatArray = np.zeros_like(x)
    bough_count = int(rng.integers(20, 36))
    for index in range(bough_count):
        # A golden-angle spiral spreads the boughs without gaps.
        distance = 0.68 * np.sqrt(index / bough_count) * rng.uniform(0.85, 1.05)
        angle = index * 2.4 + rng.uniform(-0.35, 0.35)
        radius = rng.uniform(0.19, 0.29) + 0.12 * (0.68 - distance)
        depth = (
            radius**2 - (x - distance * np.cos(angle)) ** 2 - (y - distance * np.sin(angle)) ** 2
        )
        base = 0.62 * np.sqrt(0.56 - distance**2) + rng.uniform(0, 0.1)
        heights = np.maximum(heights, np.where(depth > 0, base + np.sqrt(np.abs(depth)), 0))
    return heights


def _measure_light(heights: FloatArray) -> FloatArray:
    row_slopes, column_slopes = np.gradient(heights, 2 / SPRITE_SIZE)
    normals = np.dstack([-column_slopes, -row_slopes, np.ones_like(heights)])
    light: FloatArray = np.clip(normals @ LIGHT_DIRECTION / np.linalg.norm(normals, axis=-1), 0, 1)
    return light
