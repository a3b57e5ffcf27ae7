"""A camera that pans and zooms over a hole's images, in the plane of its fairway frame."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from PIL import Image

from pinward.geo.frames import create_projection
from pinward.geo.projection import FloatArray
from pinward.rendering.video.graphic import FRAME_HEIGHT, FRAME_SIZE, FRAME_WIDTH
from pinward.rendering.video.storyboard import TrackedHole

FindImage = Callable[[str], Path]

# The part of the picture between the overlays, which is centred.
CLEAR_SIZE = np.array([400, 700])
MIN_PIXEL_SIZE_M = 0.115
SIDE_MARGIN_M = 100
DETAIL_SCALE = 2
# Below this fraction of a fairway image pixel per video pixel, the green image is used.
DETAIL_THRESHOLD = 0.7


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


class Camera:
    def __init__(self, hole: TrackedHole, find_image: FindImage) -> None:
        self.projection = create_projection(hole.fairway_image.frame)
        self._image, self._size_m = self._load_fairway_image(hole, find_image)
        self._detail_image = self._build_detail_image(hole, find_image)
        self._latest_capture: tuple[list[float], Image.Image] | None = None

    def frame_points(self, xy: FloatArray) -> View:
        """Return the closest view with `xy` between the overlays, as far as the image allows."""
        lower, upper = xy.min(axis=0), xy.max(axis=0)
        pixel_size_m = max(MIN_PIXEL_SIZE_M, *((upper - lower) / CLEAR_SIZE))
        pixel_size_m = min(pixel_size_m, *(self._size_m / FRAME_SIZE))
        limits = np.maximum(0, self._size_m - np.multiply(FRAME_SIZE, pixel_size_m)) / 2
        return View(np.clip((lower + upper) / 2, -limits, limits), pixel_size_m)

    def capture_view(self, view: View) -> Image.Image:
        is_close = view.pixel_size_m < DETAIL_THRESHOLD * self._size_m[0] / self._image.width
        image = self._detail_image if is_close else self._image
        size_m = np.multiply(FRAME_SIZE, view.pixel_size_m)
        box = self._locate_box(image, view.centre, size_m)
        # Resampling is the costliest step of a frame, and the camera often stands still.
        capture = self._latest_capture
        if capture is None or capture[0] != box:
            left, top, right, bottom = np.clip(box, 0, image.size * 2)
            frame = image.resize(FRAME_SIZE, Image.Resampling.BILINEAR, (left, top, right, bottom))
            capture = self._latest_capture = box, frame
        return capture[1].copy()

    def _load_fairway_image(
        self, hole: TrackedHole, find_image: FindImage
    ) -> tuple[Image.Image, FloatArray]:
        """Return the image and its size in metres. Returning frees the decoder's 36 MB."""
        frame = hole.fairway_image.frame
        with Image.open(find_image(hole.fairway_image.url)) as image:
            # The image is much wider than the video; cropping it nearly halves the memory.
            margin = int(image.width * (1 - self._measure_width_m(hole) / frame.width_m) / 2)
            cropped = image.crop((margin, 0, image.width - margin, image.height))
            return cropped, np.array([frame.width_m * cropped.width / image.width, frame.height_m])

    def _measure_width_m(self, hole: TrackedHole) -> float:
        """Return the width around the image's middle that any view of the hole's shots needs."""
        frame = hole.fairway_image.frame
        positions = [position for shot in hole.shots for position in (shot.start, shot.end)]
        reach_m = float(np.abs(self.projection.project_positions(positions)[:, 0]).max())
        full_view_width_m = frame.height_m * FRAME_WIDTH / FRAME_HEIGHT
        return min(frame.width_m, max(full_view_width_m, 2 * (reach_m + SIDE_MARGIN_M)))

    def _build_detail_image(self, hole: TrackedHole, find_image: FindImage) -> Image.Image:
        size = (self._image.width * DETAIL_SCALE, self._image.height * DETAIL_SCALE)
        image = self._image.resize(size, Image.Resampling.BILINEAR)
        frame = hole.green_image.frame
        centre = np.array(self.projection.project_position(frame.centre))
        box = self._locate_box(image, centre, np.array([frame.width_m, frame.height_m]))
        left, top, right, bottom = map(round, box)
        with Image.open(find_image(hole.green_image.url)) as green_image:
            image.paste(green_image.resize((right - left, bottom - top)), (left, top))
        return image

    def _locate_box(
        self, image: Image.Image, centre: FloatArray, size_m: FloatArray
    ) -> list[float]:
        corners = (centre * [1, -1] + np.outer([-0.5, 0.5], size_m)) / self._size_m + 0.5
        box: list[float] = (corners * image.size).ravel().tolist()
        return box
