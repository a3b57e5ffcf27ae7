"""An image of a frame, painted with shapes in metres."""

import math
from collections.abc import Callable
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
from PIL import Image, ImageChops, ImageDraw, ImageFilter
from shapely.geometry.base import BaseGeometry

from pinward.geo.frames import create_projection
from pinward.geo.projection import FloatArray, LocalProjection
from pinward.geo.schemas import Frame, Position
from pinward.rendering.noise import IntegerArray, hash_lattice

Colour = tuple[int, int, int]
Field = NDArray[np.float32]

SUPERSAMPLING = 3
MASK_CELLS_PER_BLUR = 2.5
BLUR_REACH = 3
LATTICE_MARGIN = 3


class Box(NamedTuple):
    """Pixel bounds; `right` and `bottom` are exclusive."""

    left: int
    top: int
    right: int
    bottom: int

    @property
    def size(self) -> tuple[int, int]:
        return self.right - self.left, self.bottom - self.top


class Canvas:
    """Shapes are in the plane of `frame`. Textures are fixed to `anchor`, so that two canvases
    with the same anchor and bearing show the same texture where they overlap."""

    def __init__(self, frame: Frame, size: tuple[int, int], anchor: Position) -> None:
        self.image = Image.new("RGB", size)
        self.box = Box(0, 0, *size)
        self.projection = create_projection(frame)
        self.pixel_size_m = frame.width_m / size[0]
        self._top_left = np.array([-frame.width_m, frame.height_m]) / 2
        self._pixel_step = np.array([frame.width_m, -frame.height_m]) / size
        anchor_projection = LocalProjection(anchor, frame.bearing_deg)
        self._anchor_offset = np.array(anchor_projection.project_position(frame.centre))

    def locate_pixels(self, xy: FloatArray) -> FloatArray:
        return (xy - self._top_left) / self._pixel_step

    def list_axes_m(self, box: Box) -> tuple[Field, Field]:
        """Return the x of each pixel column as a row, and the y of each row as a column."""
        x = (np.arange(box.left, box.right) + 0.5) * self._pixel_step[0] + self._top_left[0]
        y = (np.arange(box.top, box.bottom) + 0.5) * self._pixel_step[1] + self._top_left[1]
        return x.astype(np.float32)[None, :], y.astype(np.float32)[:, None]

    def fill_shape(
        self,
        shape: BaseGeometry,
        paint: Colour | Callable[[Box], Image.Image],
        *,
        opacity: float = 1,
        blur_m: float = 0,
        clip: BaseGeometry | None = None,
    ) -> None:
        """Paint `shape` with a colour, or with a function that returns the pixels of a box."""
        box = self._find_box(shape, BLUR_REACH * blur_m) if clip is None else self._find_box(clip)
        if box is None:
            return
        mask = self.draw_mask(shape, box, blur_m)
        if clip is not None:
            mask = ImageChops.multiply(mask, self.draw_mask(clip, box, 0))
        if opacity < 1:
            mask = mask.point(lambda value: value * opacity)
        self.image.paste(paint(box) if callable(paint) else paint, box, mask)

    def draw_mask(self, shape: BaseGeometry, box: Box, blur_m: float) -> Image.Image:
        """Return the coverage of `shape` in `box`. Softer edges are drawn at lower resolution."""
        scale = 1 / max(1 / SUPERSAMPLING, blur_m / MASK_CELLS_PER_BLUR / self.pixel_size_m)
        blur = blur_m / self.pixel_size_m * scale
        margin = math.ceil(BLUR_REACH * blur)
        width, height = box.size[0] * scale, box.size[1] * scale
        mask = Image.new("L", (math.ceil(width) + 2 * margin, math.ceil(height) + 2 * margin))
        draw = ImageDraw.Draw(mask)
        # Larger outlines come first, so that a polygon inside another's hole is not erased.
        polygons = [part for part in shapely.get_parts(shape) if part.area > 0]
        for polygon in sorted(polygons, key=lambda part: -part.envelope.area):
            for index, ring in enumerate(shapely.get_rings(polygon)):
                pixels = self.locate_pixels(shapely.get_coordinates(ring)) - [box.left, box.top]
                draw.polygon((pixels * scale + margin).ravel().tolist(), 0 if index else 255)
        if blur == 0:
            return mask.reduce(SUPERSAMPLING)
        source_box = (margin, margin, margin + width, margin + height)
        blurred = mask.filter(ImageFilter.GaussianBlur(blur))
        return blurred.resize(box.size, Image.Resampling.BILINEAR, source_box)

    def sample_field(
        self, box: Box, cell_size_m: float, evaluate: Callable[[FloatArray], Field]
    ) -> Field:
        """Return a value for each pixel, interpolated from `evaluate` on a grid of [x, y]."""

        def evaluate_lattice(columns: IntegerArray, rows: IntegerArray) -> Field:
            x, y = np.broadcast_arrays(columns * cell_size_m, rows * -cell_size_m)
            return evaluate(np.stack([x, y], axis=-1) - self._anchor_offset)

        return self._interpolate_lattice(box, cell_size_m, evaluate_lattice)

    def sample_noise(self, box: Box, cell_size_m: float, seed: int) -> Field:
        """Return smooth noise in about [-1, 1] for each pixel of `box`."""
        return self._interpolate_lattice(
            box, cell_size_m, lambda columns, rows: hash_lattice(columns, rows, seed) * 2 - 1
        )

    def multiply_brightness(self, factors: Field) -> None:
        pixels = np.asarray(self.image) * factors[..., None]
        self.image = Image.fromarray(np.clip(pixels, 0, 255, out=pixels).astype(np.uint8))

    def _interpolate_lattice(
        self, box: Box, cell_size_m: float, evaluate: Callable[[IntegerArray, IntegerArray], Field]
    ) -> Field:
        corners = np.reshape(box, (2, 2)) * self._pixel_step + self._top_left + self._anchor_offset
        cells = corners / [cell_size_m, -cell_size_m]
        first = np.floor(cells[0]).astype(int) - LATTICE_MARGIN
        last = np.ceil(cells[1]).astype(int) + LATTICE_MARGIN
        values = evaluate(
            np.arange(first[0], last[0])[None, :], np.arange(first[1], last[1])[:, None]
        )
        left, top, right, bottom = (cells - first + 0.5).ravel()
        field = Image.fromarray(values).resize(
            box.size, Image.Resampling.BICUBIC, (left, top, right, bottom)
        )
        return np.asarray(field)

    def _find_box(self, shape: BaseGeometry, margin_m: float = 0) -> Box | None:
        if shape.is_empty:
            return None
        corners = self.locate_pixels(np.reshape(shape.bounds, (2, 2)))
        margin = margin_m / self.pixel_size_m + 1
        left, top = np.clip(corners.min(axis=0) - margin, 0, self.image.size).astype(int).tolist()
        ends = np.clip(corners.max(axis=0) + margin + 1, 0, self.image.size)
        right, bottom = ends.astype(int).tolist()
        return Box(left, top, right, bottom) if left < right and top < bottom else None


def blend_colours(start: Colour, end: Colour, fractions: Field) -> Image.Image:
    """Return an image that is `start` where `fractions` is 0 or less and `end` from 1."""
    image = Image.fromarray((np.clip(fractions, 0, 1) * 255).astype(np.uint8))
    image.putpalette(np.linspace(start, end, 256).round().astype(np.uint8).tobytes())
    return image.convert("RGB")
