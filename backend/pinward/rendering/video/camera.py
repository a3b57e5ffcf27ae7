"""A camera that pans and zooms over a hole's images, in the plane of its fairway frame."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

import cv2
import imagecodecs
import numpy as np
from numpy.typing import NDArray
from PIL import Image

from pinward.assets.schemas import HoleImage
from pinward.geo.frames import create_projection
from pinward.geo.projection import FloatArray
from pinward.rendering.video.graphic import FRAME_HEIGHT, FRAME_SIZE, FRAME_WIDTH
from pinward.rendering.video.storyboard import TrackedHole

FindImage = Callable[[str], Path]
# RGBX, because OpenCV resamples four channels three times as fast as three.
Pixels = NDArray[np.uint8]

# The part of the picture between the overlays, which is centred.
CLEAR_SIZE = np.array([400, 700])
MIN_PIXEL_SIZE_M = 0.115
# The green image is reduced to this multiple of the fairway image's resolution, against aliasing.
DETAIL_SCALE = 2
# Below this fraction of a fairway image pixel per video pixel, the green image is used.
DETAIL_THRESHOLD = 0.7

# Frames are already drawn in parallel, and OpenCV's own threads would spin between calls.
cv2.setNumThreads(0)


@dataclass(frozen=True)
class View:
    centre: FloatArray
    pixel_size_m: float

    def locate_pixels(self, xy: FloatArray) -> FloatArray:
        offsets: FloatArray = (xy - self.centre) * [1, -1] / self.pixel_size_m
        return offsets + np.array([FRAME_WIDTH, FRAME_HEIGHT]) / 2

    def move_toward(self, target: "View", fraction: float) -> "View":
        """Interpolate linearly, which keeps the view inside any rectangle that holds both."""
        return View(
            self.centre + (target.centre - self.centre) * fraction,
            self.pixel_size_m + (target.pixel_size_m - self.pixel_size_m) * fraction,
        )


@dataclass(frozen=True)
class Layer:
    """An image on the camera's plane."""

    pixels: Pixels
    centre: FloatArray
    size_m: FloatArray

    @property
    def pixel_size_m(self) -> FloatArray:
        return self.size_m / self.pixels.shape[1::-1]

    def draw_view(self, view: View, output: Pixels) -> None:
        """Draw over the part of `output` that the layer covers in `view`."""
        corners = view.locate_pixels(self.centre + self.size_m * [[-0.5, 0.5], [0.5, -0.5]])
        (left, top), (right, bottom) = np.clip(corners, 0, FRAME_SIZE).round().astype(int)
        if left == right or top == bottom:
            return
        scale = self.pixel_size_m / view.pixel_size_m
        # OpenCV's coordinates are those of pixel centres.
        offset = corners[0] - (left, top) + (scale - 1) / 2
        cv2.warpAffine(
            self.pixels,
            np.column_stack([np.diag(scale), offset]),
            (right - left, bottom - top),
            output[top:bottom, left:right],
            borderMode=cv2.BORDER_REPLICATE,
        )


class Camera:
    def __init__(self, hole: TrackedHole, find_image: FindImage) -> None:
        self.projection = create_projection(hole.fairway_image.frame)
        self._find_image = find_image
        self._fairway = self._load_layer(hole.fairway_image)
        self._green = self._load_layer(hole.green_image, self._fairway.pixel_size_m / DETAIL_SCALE)

    def frame_points(self, xy: FloatArray) -> View:
        """Return the closest view with `xy` between the overlays, as far as the image allows."""
        size_m = self._fairway.size_m
        lower, upper = xy.min(axis=0), xy.max(axis=0)
        pixel_size_m = max(MIN_PIXEL_SIZE_M, *((upper - lower) / CLEAR_SIZE))
        pixel_size_m = min(pixel_size_m, *(size_m / FRAME_SIZE))
        limits = np.maximum(0, size_m - np.multiply(FRAME_SIZE, pixel_size_m)) / 2
        return View(np.clip((lower + upper) / 2, -limits, limits), pixel_size_m)

    def capture_view(self, view: View) -> Image.Image:
        pixels = np.empty((FRAME_HEIGHT, FRAME_WIDTH, 4), np.uint8)
        self._fairway.draw_view(view, pixels)
        if view.pixel_size_m < DETAIL_THRESHOLD * self._fairway.pixel_size_m[0]:
            self._green.draw_view(view, pixels)
        return Image.frombytes("RGB", FRAME_SIZE, pixels.data, "raw", "RGBX")

    def _load_layer(self, hole_image: HoleImage, pixel_size_m: FloatArray | None = None) -> Layer:
        """Load the image at `pixel_size_m`, or else at its own resolution."""
        frame = hole_image.frame
        size_m = np.array([frame.width_m, frame.height_m])
        content = self._find_image(hole_image.url).read_bytes()
        pixels = imagecodecs.webp_decode(content, hasalpha=True)
        if pixel_size_m is not None:
            size = np.round(size_m / pixel_size_m).astype(int).tolist()
            pixels = cv2.resize(pixels, size, interpolation=cv2.INTER_AREA)
        return Layer(pixels, np.array(self.projection.project_position(frame.centre)), size_m)
