"""The title card over the first hole's green, and the closing scorecard over the last one's."""

from collections.abc import Iterator
from functools import partial
from itertools import repeat

import numpy as np
from PIL import Image

from pinward.rendering.video import emblems
from pinward.rendering.video.camera import Camera, View
from pinward.rendering.video.fonts import Fonts
from pinward.rendering.video.graphic import (
    BLACK,
    BORDER,
    FRAME_HEIGHT,
    FRAME_SIZE,
    FRAME_WIDTH,
    GOLD,
    GUTTER,
    PANEL,
    SECONDARY_TEXT,
    TEXT,
    DrawFrame,
    Graphic,
    TextStyle,
    fit_text_style,
    measure_text,
    paste_overlay,
)
from pinward.rendering.video.overlays import PANEL_WIDTH, RADIUS
from pinward.rendering.video.storyboard import CardHole, Storyboard
from pinward.rendering.video.texts import TEXTS, format_count, format_rate, format_to_par

TITLE_FRAME_COUNT = 66
SCORECARD_FRAME_COUNT = 105
MIDDLE = FRAME_WIDTH / 2
HOLES_PER_ROW = 9
NINE_HEIGHT = 178
COLUMN_WIDTH = 53
FIRST_COLUMN_X = 154
TOTAL_COLUMN_X = 642
# Opacity of the black scrim at evenly spaced heights, from the top.
TITLE_SCRIM = (0.8, 0.25, 0, 0.05, 0.6, 0.9, 0.96, 0.98)
SCORECARD_SCRIM = (0.92, 0.8, 0.8, 0.95)


def plan_title_frames(storyboard: Storyboard, fonts: Fonts, camera: Camera) -> Iterator[DrawFrame]:
    hole = storyboard.holes[0]
    pin = np.array(camera.projection.project_position(hole.shots[-1].end))
    start, end = (camera.frame_points(pin + np.array([[0, 24], [0, -y]])) for y in (92, 72))
    overlay = Image.alpha_composite(_draw_scrim(TITLE_SCRIM), _draw_title(storyboard, fonts))
    for index in range(TITLE_FRAME_COUNT):
        view = start.move_toward(end, index / TITLE_FRAME_COUNT)
        yield partial(_draw_card, camera, view, overlay)


def plan_scorecard_frames(
    storyboard: Storyboard, fonts: Fonts, camera: Camera
) -> Iterator[DrawFrame]:
    hole = storyboard.holes[-1]
    view = camera.frame_points(camera.projection.project_positions([hole.shots[-1].end]))
    overlay = Image.alpha_composite(
        _draw_scrim(SCORECARD_SCRIM), _draw_scorecard(storyboard, fonts)
    )
    frame = _draw_card(camera, view, overlay)
    yield from repeat(lambda: frame, SCORECARD_FRAME_COUNT)


def _draw_card(camera: Camera, view: View, overlay: Image.Image) -> Image.Image:
    frame = camera.capture_view(view)
    paste_overlay(frame, overlay, (0, 0))
    return frame


def _draw_scrim(opacities: tuple[float, ...]) -> Image.Image:
    column = Image.fromarray((np.array(opacities)[:, None] * 255).astype(np.uint8))
    scrim = Image.new("RGBA", FRAME_SIZE, BLACK)
    scrim.putalpha(column.resize(FRAME_SIZE, Image.Resampling.BICUBIC))
    return scrim


def _start_card(storyboard: Storyboard, fonts: Fonts) -> Graphic:
    graphic = Graphic(fonts, *FRAME_SIZE)
    emblems.draw_brand_mark(graphic, (MIDDLE - 138, 62), 76)
    graphic.draw_text(emblems.BRAND_NAME, (MIDDLE - 50, 114), TextStyle("label", 32))
    style = TextStyle("text", 17, SECONDARY_TEXT, "centre")
    graphic.draw_text(storyboard.attribution, (MIDDLE, FRAME_HEIGHT - 40), style, PANEL_WIDTH)
    return graphic


def _draw_title(storyboard: Storyboard, fonts: Fonts) -> Image.Image:
    texts, graphic = TEXTS[storyboard.locale], _start_card(storyboard, fonts)
    name_style = TextStyle("numeral", 72, TEXT, "centre")
    lines = _break_name(
        storyboard.course_name, measure_text(fonts, storyboard.course_name, name_style)
    )
    name_style = fit_text_style(fonts, lines, name_style, PANEL_WIDTH)
    line_height = name_style.size + 12
    top = 972 - line_height * (len(lines) - 1)
    is_one_hole = len(storyboard.holes) == 1
    title = (
        texts.hole_title.format(storyboard.holes[0].number) if is_one_hole else texts.round_title
    )
    graphic.draw_text(
        title, (MIDDLE, top - line_height - 4), TextStyle("label", 25, GOLD, "centre")
    )
    for index, line in enumerate(lines):
        graphic.draw_text(line, (MIDDLE, top + line_height * index), name_style, PANEL_WIDTH)
    graphic.draw_line([(MIDDLE - 130, 1022), (MIDDLE - 22, 1022)], BORDER, 2)
    graphic.draw_line([(MIDDLE + 22, 1022), (MIDDLE + 130, 1022)], BORDER, 2)
    diamond = [(MIDDLE - 8, 1022), (MIDDLE, 1014), (MIDDLE + 8, 1022), (MIDDLE, 1030)]
    graphic.draw_polygon(diamond, GOLD)
    _draw_byline(graphic, storyboard, top=1086)
    return graphic.render()


def _break_name(name: str, width: float) -> list[str]:
    """Return `name` on one line if it fits, else on two of similar length."""
    if width <= PANEL_WIDTH:
        return [name]
    spaces = [index for index, character in enumerate(name) if character == " "]
    if not spaces:
        return [name]
    index = min(spaces, key=lambda index: abs(index - len(name) / 2))
    return [name[:index], name[index + 1 :]]


def _draw_byline(graphic: Graphic, storyboard: Storyboard, top: float) -> None:
    played_on = TEXTS[storyboard.locale].format_date(storyboard.played_on)
    details = " · ".join(filter(None, [" + ".join(storyboard.layout_names), played_on]))
    if storyboard.player_name:
        style = TextStyle("text", 36, TEXT, "centre")
        graphic.draw_text(storyboard.player_name, (MIDDLE, top), style, PANEL_WIDTH)
        top += 46
    style = TextStyle("text", 25, SECONDARY_TEXT, "centre")
    graphic.draw_text(details, (MIDDLE, top), style, PANEL_WIDTH)


def _draw_scorecard(storyboard: Storyboard, fonts: Fonts) -> Image.Image:
    graphic, card = _start_card(storyboard, fonts), storyboard.card
    nines = [card[index : index + HOLES_PER_ROW] for index in range(0, len(card), HOLES_PER_ROW)]
    top = 250 + NINE_HEIGHT * (2 - len(nines)) / 2
    name_style = TextStyle("numeral", 52, TEXT, "centre")
    graphic.draw_text(storyboard.course_name, (MIDDLE, top), name_style, PANEL_WIDTH)
    _draw_byline(graphic, storyboard, top + 62)
    _draw_total(graphic, storyboard, fonts, baseline=top + 296)
    top += 356
    bottom = top + NINE_HEIGHT * len(nines)
    graphic.draw_box((GUTTER, top, FRAME_WIDTH - GUTTER, bottom), PANEL, RADIUS, BORDER)
    for index, holes in enumerate(nines):
        _draw_nine(graphic, storyboard, index, holes, top + NINE_HEIGHT * index)
    _draw_statistics(graphic, storyboard, bottom + 18)
    return graphic.render()


def _draw_total(graphic: Graphic, storyboard: Storyboard, fonts: Fonts, baseline: float) -> None:
    total, total_style = format_count(storyboard.strokes), TextStyle("numeral", 184, GOLD, "right")
    to_par = "" if storyboard.to_par is None else format_to_par(storyboard.to_par)
    to_par_style = TextStyle("numeral", 72)
    widths = measure_text(fonts, total, total_style), measure_text(fonts, to_par, to_par_style)
    x = MIDDLE + (widths[0] - widths[1]) / 2
    graphic.draw_text(total, (x - 8, baseline), total_style)
    graphic.draw_text(to_par, (x + 8, baseline), to_par_style)


def _draw_nine(
    graphic: Graphic, storyboard: Storyboard, nine_index: int, holes: list[CardHole], top: float
) -> None:
    texts = TEXTS[storyboard.locale]
    muted = TextStyle("text", 22, SECONDARY_TEXT, "centre")
    rows = (top + 44, top + 86, top + 140)
    if nine_index:
        graphic.draw_line([(GUTTER + 18, top), (FRAME_WIDTH - GUTTER - 18, top)], BORDER, 2)
    for title, y in zip((texts.hole, texts.par, texts.score), rows, strict=True):
        graphic.draw_text(title, (GUTTER + 18, y - 2), TextStyle("label", 16, SECONDARY_TEXT))
    for index, hole in enumerate(holes):
        x = FIRST_COLUMN_X + COLUMN_WIDTH * index
        graphic.draw_text(str(hole.number), (x, rows[0]), muted)
        graphic.draw_text(str(hole.par), (x, rows[1]), muted)
        if hole.strokes is not None:
            emblems.draw_score(graphic, (x, rows[2] - 9), 47, hole.strokes, hole.par)
    strokes = sum(hole.strokes or 0 for hole in holes) or None
    graphic.draw_text(texts.nine_totals[nine_index], (TOTAL_COLUMN_X, rows[0]), muted)
    graphic.draw_text(str(sum(hole.par for hole in holes)), (TOTAL_COLUMN_X, rows[1]), muted)
    total_style = TextStyle("numeral", 36, GOLD, "centre")
    graphic.draw_text(format_count(strokes), (TOTAL_COLUMN_X, rows[2] + 3), total_style)


def _draw_statistics(graphic: Graphic, storyboard: Storyboard, top: float) -> None:
    texts = TEXTS[storyboard.locale]
    tiles = [
        (texts.fairways, format_rate(storyboard.fairways)),
        (texts.greens, format_rate(storyboard.greens)),
        (texts.putts, format_count(storyboard.putts)),
    ]
    gap = 18
    width = (PANEL_WIDTH - gap * (len(tiles) - 1)) / len(tiles)
    for index, (title, value) in enumerate(tiles):
        left = GUTTER + index * (width + gap)
        x = left + width / 2
        graphic.draw_box((left, top, left + width, top + 150), PANEL, RADIUS, BORDER)
        graphic.draw_text(
            value, (x, top + 76), TextStyle("numeral", 54, GOLD, "centre"), width - 24
        )
        graphic.draw_text(title, (x, top + 118), TextStyle("label", 19, SECONDARY_TEXT, "centre"))
