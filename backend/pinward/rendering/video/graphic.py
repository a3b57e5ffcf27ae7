"""Transparent overlays in the app's palette, drawn at double size for smooth edges."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from typing import Literal

from PIL import Image, ImageDraw

from pinward.rendering.video.fonts import Face, Fonts, TextRun

Colour = tuple[int, ...]
Point = tuple[float, float]
Bounds = tuple[float, float, float, float]
# Scenes yield one for each frame, so that several threads can draw at once. A still picture
# repeats the same function, which is then called once.
DrawFrame = Callable[[], Image.Image]

FRAME_SIZE = FRAME_WIDTH, FRAME_HEIGHT = 720, 1280
FRAME_RATE = 30
GUTTER = 36
SCALE = 2

BLACK = (0, 0, 0)
WHITE = (255, 255, 255)
PANEL = (5, 5, 7, 232)
BORDER = (62, 58, 44)
GOLD = (212, 169, 63)
BRIGHT_GOLD = (255, 210, 92)
TEXT = (235, 233, 223)
SECONDARY_TEXT = (172, 169, 156)
FLAG_RED = (229, 57, 53)

ALIGNMENT_FRACTIONS = {"left": 0, "centre": 0.5, "right": 1}
LABEL_TRACKING_RATIO = 0.1
MIN_KOREAN_LABEL_SIZE = 21
MIN_FIT_RATIO = 0.6
ELLIPSIS = "…"


@dataclass(frozen=True)
class TextStyle:
    face: Face
    size: int
    colour: Colour = TEXT
    align: Literal["left", "centre", "right"] = "left"


class Graphic:
    """Coordinates are video pixels from the graphic's top left. Text is placed by its baseline."""

    def __init__(self, fonts: Fonts, width: float, height: float) -> None:
        self._fonts = fonts
        self._image = Image.new("RGBA", (round(width) * SCALE, round(height) * SCALE))
        self._draw = ImageDraw.Draw(self._image)

    def draw_box(
        self, bounds: Bounds, fill: Colour | None, radius: float = 0, outline: Colour | None = None
    ) -> None:
        left, top, right, bottom = (round(value * SCALE) for value in bounds)
        box = (left, top, right - 1, bottom - 1)
        self._draw.rounded_rectangle(box, radius * SCALE, fill, outline, width=2 * SCALE)

    def draw_ellipse(self, centre: Point, radii: Point, fill: Colour) -> None:
        (x, y), (radius_x, radius_y) = centre, radii
        corners = _scale_points([(x - radius_x, y - radius_y), (x + radius_x, y + radius_y)])
        self._draw.ellipse(corners, fill)

    def draw_polygon(self, points: Sequence[Point], fill: Colour) -> None:
        self._draw.polygon(_scale_points(points), fill)

    def draw_line(self, points: Sequence[Point], colour: Colour, width: float) -> None:
        self._draw.line(_scale_points(points), colour, round(width * SCALE), joint="curve")

    def draw_text(
        self, text: str, origin: Point, style: TextStyle, max_width: float = FRAME_WIDTH
    ) -> None:
        """Draw one line, reduced and then shortened until it fits `max_width`."""
        style = fit_text_style(self._fonts, [text], style, max_width)
        while (width := measure_text(self._fonts, text, style)) > max_width and len(text) > 1:
            text = text.removesuffix(ELLIPSIS)[:-1] + ELLIPSIS
        x = (origin[0] - width * ALIGNMENT_FRACTIONS[style.align]) * SCALE
        for (run, font), advance in _lay_out_text(self._fonts, text, style):
            self._draw.text((x, origin[1] * SCALE), run, style.colour, font, anchor="ls")
            x += advance

    def render(self) -> Image.Image:
        return self._image.reduce(SCALE)


def measure_text(fonts: Fonts, text: str, style: TextStyle) -> float:
    return sum(advance for _, advance in _lay_out_text(fonts, text, style)) / SCALE


def fit_text_style(fonts: Fonts, lines: list[str], style: TextStyle, max_width: float) -> TextStyle:
    """Return `style`, reduced by at most MIN_FIT_RATIO so that all `lines` fit `max_width`."""
    width = max(measure_text(fonts, line, style) for line in lines)
    if width <= max_width:
        return style
    return replace(style, size=int(style.size * max(MIN_FIT_RATIO, max_width / width)))


def paste_overlay(
    frame: Image.Image, overlay: Image.Image, corner: Point, opacity: float = 1
) -> None:
    if opacity <= 0:
        return
    mask = overlay if opacity >= 1 else overlay.getchannel("A").point(lambda value: value * opacity)
    frame.paste(overlay, (round(corner[0]), round(corner[1])), mask)


def ease(progress: float) -> float:
    """Return `progress`, limited to [0, 1], with a smooth start and end."""
    clamped = min(1, max(0, progress))
    return clamped * clamped * (3 - 2 * clamped)


def _lay_out_text(fonts: Fonts, text: str, style: TextStyle) -> list[tuple[TextRun, float]]:
    """Return each run with its advance. Latin labels have tracked letters."""
    size = (
        style.size
        if style.face != "label" or text.isascii()
        else max(style.size, MIN_KOREAN_LABEL_SIZE)
    )
    runs = fonts.split_runs(text, style.face, size * SCALE)
    if style.face != "label" or not text.isascii():
        return [((run, font), font.getlength(run)) for run, font in runs]
    tracking = style.size * SCALE * LABEL_TRACKING_RATIO
    return [
        ((letter, font), font.getlength(letter) + tracking) for run, font in runs for letter in run
    ]


def _scale_points(points: Sequence[Point]) -> list[Point]:
    return [(x * SCALE, y * SCALE) for x, y in points]
