"""Small drawings: the Pinward mark, the flag, the ball and scorecard symbols."""

import math

from PIL import Image, ImageFilter

from pinward.rendering.video.fonts import Fonts
from pinward.rendering.video.graphic import (
    BLACK,
    FLAG_RED,
    GOLD,
    TEXT,
    WHITE,
    Colour,
    Graphic,
    Point,
    TextStyle,
)

BRAND_NAME = "PINWARD"
FLAG_SIZE = (80, 76)
FLAG_BASE = (40, 68)
UNDER_PAR_COLOUR = (129, 199, 132)
BOGEY_COLOUR = (255, 152, 0)
OVER_BOGEY_COLOUR = (224, 96, 90)


def draw_brand_mark(graphic: Graphic, corner: Point, size: float) -> None:
    """Draw the app's mark, whose coordinates are percentages of `size`."""
    unit = size / 100

    def locate_points(*points: Point) -> list[Point]:
        return [(corner[0] + x * unit, corner[1] + y * unit) for x, y in points]

    angles = [math.radians(angle) for angle in range(-62, 243, 4)]
    for radius_x, radius_y, colour in ((42, 16, (*GOLD, 130)), (26, 9.5, GOLD)):
        arc = [(50 + radius_x * math.cos(a), 74.5 + radius_y * math.sin(a)) for a in angles]
        graphic.draw_line(locate_points(*arc), colour, max(1.5, 2.3 * unit))
    graphic.draw_ellipse(locate_points((50, 74.5))[0], (9 * unit, 3.4 * unit), GOLD)
    graphic.draw_polygon(locate_points((53.5, 10), (86, 25.5), (53.5, 41)), GOLD)
    graphic.draw_line(locate_points((50, 9), (50, 74)), TEXT, 4 * unit)


def draw_flag(fonts: Fonts) -> Image.Image:
    graphic = Graphic(fonts, *FLAG_SIZE)
    x, y = FLAG_BASE
    graphic.draw_line([(x, y), (x + 26, y + 6)], (*BLACK, 70), 3)
    graphic.draw_ellipse(FLAG_BASE, (7, 4), BLACK)
    graphic.draw_polygon([(x, y - 62), (x + 34, y - 50), (x, y - 38)], FLAG_RED)
    graphic.draw_line([(x, y), (x, y - 63)], WHITE, 3.5)
    return graphic.render()


def draw_ball(fonts: Fonts, radius: float, glow_colour: Colour) -> Image.Image:
    size = 2 * round(2.4 * radius)
    centre = (size / 2, size / 2)
    glow, ball = Graphic(fonts, size, size), Graphic(fonts, size, size)
    glow.draw_ellipse(centre, (1.45 * radius, 1.45 * radius), (*glow_colour, 190))
    ball.draw_ellipse(centre, (radius, radius), WHITE)
    halo = Image.new("RGBA", (size, size), glow_colour)
    halo.putalpha(glow.render().getchannel("A").filter(ImageFilter.GaussianBlur(radius / 2.6)))
    return Image.alpha_composite(halo, ball.render())


def get_score_colour(to_par: int) -> Colour:
    if to_par < 0:
        return UNDER_PAR_COLOUR
    return {0: TEXT, 1: BOGEY_COLOUR}.get(to_par, OVER_BOGEY_COLOUR)


def draw_score(graphic: Graphic, centre: Point, size: float, strokes: int, par: int) -> None:
    """Draw `strokes` as on a card: circles under par and squares over par, at most two."""
    x, y = centre
    colour = get_score_colour(strokes - par)
    for index in range(min(2, abs(strokes - par))):
        half = size / 2 * (1 - 0.18 * index)
        radius = half if strokes < par else 0
        graphic.draw_box((x - half, y - half, x + half, y + half), None, radius, colour)
    style = TextStyle("numeral", round(size * 0.56), colour, "centre")
    graphic.draw_text(str(strokes), (x, y + 0.2 * size), style, max_width=0.68 * size)
