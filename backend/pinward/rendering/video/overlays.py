"""The panels shown over a hole."""

from PIL import Image

from pinward.rendering.video import emblems
from pinward.rendering.video.fonts import Fonts
from pinward.rendering.video.graphic import (
    BLACK,
    BORDER,
    BRIGHT_GOLD,
    FRAME_WIDTH,
    GOLD,
    GUTTER,
    PANEL,
    SECONDARY_TEXT,
    TEXT,
    Graphic,
    TextStyle,
    measure_text,
)
from pinward.rendering.video.storyboard import Storyboard, TrackedHole
from pinward.rendering.video.texts import (
    TEXTS,
    UNIT_SYMBOLS,
    format_distance,
    format_length,
    format_to_par,
)

PANEL_WIDTH = FRAME_WIDTH - 2 * GUTTER
HEADER_HEIGHT = 112
CAPTION_SIZE = (420, 96)
FOOTER_HEIGHT = 64
RADIUS = 16


class Overlays:
    def __init__(self, storyboard: Storyboard, fonts: Fonts) -> None:
        self.fonts = fonts
        self._storyboard = storyboard
        self._texts = TEXTS[storyboard.locale]
        self.footer = self._draw_footer()

    def draw_header(self, hole: TrackedHole, to_par: int | None) -> Image.Image:
        """Draw the hole, the player and the round's score to par."""
        storyboard, height = self._storyboard, HEADER_HEIGHT
        graphic = Graphic(self.fonts, PANEL_WIDTH, height)
        graphic.draw_box((0, 0, PANEL_WIDTH, height), PANEL, RADIUS, BORDER)
        graphic.draw_box((0, 0, height, height), GOLD, RADIUS)
        graphic.draw_box((height - RADIUS, 0, height, height), GOLD)
        graphic.draw_text(self._texts.hole, (57, 33), TextStyle("label", 17, BLACK, "centre"))
        graphic.draw_text(str(hole.number), (56, 92), TextStyle("numeral", 64, BLACK, "centre"))
        details = [f"{self._texts.par} {hole.par}"]
        if hole.length_m is not None:
            details.append(format_length(hole.length_m, storyboard.unit))
        names = " · ".join(filter(None, [storyboard.player_name, storyboard.course_name]))
        graphic.draw_text(" · ".join(details), (136, 52), TextStyle("label", 34))
        graphic.draw_text(names, (136, 88), TextStyle("text", 23, SECONDARY_TEXT), max_width=376)
        if to_par is not None:
            graphic.draw_line([(528, 22), (528, height - 22)], BORDER, 2)
            style = TextStyle("numeral", 52, TEXT, "centre")
            graphic.draw_text(format_to_par(to_par), (587, 74), style, max_width=96)
        return graphic.render()

    def draw_shot_caption(self, shot_number: int, is_putt: bool) -> Image.Image:
        width, height = CAPTION_SIZE
        graphic = self._start_caption()
        title = self._texts.putt if is_putt else self._texts.shot.format(shot_number)
        graphic.draw_text(title, (32, 58), TextStyle("label", 26), max_width=150)
        symbol = UNIT_SYMBOLS[self._storyboard.unit]
        graphic.draw_text(symbol, (width - 62, height - 26), TextStyle("text", 28, SECONDARY_TEXT))
        return graphic.render()

    def draw_distance_counter(self, distance_m: float) -> Image.Image:
        """Draw the figure that goes over a shot caption."""
        graphic = Graphic(self.fonts, CAPTION_SIZE[0] - 70, CAPTION_SIZE[1])
        text = format_distance(distance_m, self._storyboard.unit)
        style = TextStyle("numeral", 68, BRIGHT_GOLD, "right")
        graphic.draw_text(text, (CAPTION_SIZE[0] - 72, 71), style, max_width=160)
        return graphic.render()

    def draw_score_caption(self, hole: TrackedHole, strokes: int) -> Image.Image:
        width, height = CAPTION_SIZE
        graphic = self._start_caption()
        style = TextStyle("label", 36, emblems.get_score_colour(strokes - hole.par))
        name = self._texts.format_score_name(hole, strokes)
        graphic.draw_text(name, (32, 61), style, max_width=width - 140)
        emblems.draw_score(graphic, (width - 56, height / 2), 68, strokes, hole.par)
        return graphic.render()

    def draw_distance_label(self, distance_m: float) -> Image.Image:
        text = format_length(distance_m, self._storyboard.unit)
        style = TextStyle("numeral", 32, BRIGHT_GOLD)
        width = round(measure_text(self.fonts, text, style)) + 28
        graphic = Graphic(self.fonts, width, 50)
        graphic.draw_box((0, 0, width, 50), PANEL, 12)
        graphic.draw_text(text, (14, 36), style)
        return graphic.render()

    def _start_caption(self) -> Graphic:
        graphic = Graphic(self.fonts, *CAPTION_SIZE)
        graphic.draw_box((0, 0, *CAPTION_SIZE), PANEL, RADIUS, BORDER)
        graphic.draw_box((0, 26, 6, CAPTION_SIZE[1] - 26), GOLD)
        return graphic

    def _draw_footer(self) -> Image.Image:
        graphic = Graphic(self.fonts, FRAME_WIDTH, FOOTER_HEIGHT)
        graphic.draw_box((0, 0, FRAME_WIDTH, FOOTER_HEIGHT), PANEL)
        emblems.draw_brand_mark(graphic, (GUTTER - 4, 9), 46)
        graphic.draw_text(emblems.BRAND_NAME, (GUTTER + 50, 40), TextStyle("label", 21))
        style = TextStyle("text", 17, SECONDARY_TEXT, "right")
        graphic.draw_text(self._storyboard.attribution, (FRAME_WIDTH - GUTTER, 38), style, 450)
        return graphic.render()
