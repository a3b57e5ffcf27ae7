"""A ball's path and the glowing line that traces it."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np
from PIL import Image, ImageDraw

from pinward.geo.projection import FloatArray
from pinward.rendering.video.graphic import BLACK, FRAME_SIZE, SCALE, Colour

SEGMENT_COUNT = 40
# Seen from above, the ball's height is shown as a bow to the side.
ARC_HEIGHT_RATIO = 0.11
# A golf ball reaches its apex past the middle of its flight.
APEX_SKEW = 1.2
# Widths in video pixels with their coverage, from the glow's edge to the core.
TRACER_PROFILE = ((17, 24), (11, 64), (6, 255))
SHADOW_PROFILE = ((3, 64),)


@dataclass(frozen=True)
class Flight:
    start: FloatArray
    end: FloatArray
    is_putt: bool

    @cached_property
    def _apex_offset(self) -> FloatArray:
        x, y = (self.end - self.start) * (0 if self.is_putt else ARC_HEIGHT_RATIO)
        return np.array([-y, x])

    def list_ground_points(self, progress: float) -> FloatArray:
        return self.start + np.outer([0, progress], self.end - self.start)

    def list_points(self, progress: float = 1) -> FloatArray:
        fractions = np.linspace(0, progress, SEGMENT_COUNT + 1)
        heights = 4 * fractions**APEX_SKEW * (1 - fractions**APEX_SKEW)
        ground = self.start + np.outer(fractions, self.end - self.start)
        return ground + np.outer(heights, self._apex_offset)


def draw_shadow(frame: Image.Image, pixels: FloatArray) -> None:
    _draw_line(frame, pixels, BLACK, SHADOW_PROFILE)


def draw_tracer(frame: Image.Image, pixels: FloatArray, colour: Colour) -> None:
    _draw_line(frame, pixels, colour, TRACER_PROFILE)


def _draw_line(
    frame: Image.Image, pixels: FloatArray, colour: Colour, profile: tuple[tuple[int, int], ...]
) -> None:
    margin = profile[0][0]
    corner = np.clip(pixels.min(axis=0) - margin, 0, FRAME_SIZE).astype(int)
    width, height = np.clip(pixels.max(axis=0) + margin, 0, FRAME_SIZE).astype(int) - corner
    if width == 0 or height == 0:
        return
    mask = Image.new("L", (width * SCALE, height * SCALE))
    draw = ImageDraw.Draw(mask)
    points = ((pixels - corner) * SCALE).ravel().tolist()
    for line_width, coverage in profile:
        draw.line(points, coverage, line_width * SCALE)
    frame.paste(colour, tuple(corner.tolist()), mask.reduce(SCALE))
