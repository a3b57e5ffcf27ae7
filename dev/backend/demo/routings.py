"""Loops of nine holes. Coordinates are metres from the clubhouse, with the loop along +y.

Each loop runs clockwise and stays inside a 120° sector, so three fit around one clubhouse.
"""

from dataclasses import dataclass

Coordinate = tuple[float, float]


@dataclass(frozen=True)
class HoleRouting:
    """`waypoints` are the back tee, each landing area and the green, so there are par - 1.

    `pond_fraction` is how far along the hole a pond lies, on the inner side of the loop.
    """

    difficulty_rank: int
    waypoints: tuple[Coordinate, ...]
    pond_fraction: float | None = None

    @property
    def par(self) -> int:
        return len(self.waypoints) + 1


Routing = tuple[HoleRouting, ...]

LAKESIDE: Routing = (
    HoleRouting(5, ((-45, 75), (-165, 275), (-205, 395)), pond_fraction=0.62),
    HoleRouting(3, ((-250, 430), (-385, 635), (-400, 800), (-360, 895))),
    HoleRouting(9, ((-315, 935), (-160, 985))),
    HoleRouting(1, ((-110, 1010), (135, 1050), (275, 1010))),
    HoleRouting(4, ((270, 950), (40, 930), (-90, 880))),
    HoleRouting(7, ((-140, 845), (-215, 690)), pond_fraction=0.7),
    HoleRouting(6, ((-165, 655), (75, 720), (240, 790), (330, 790)), pond_fraction=0.5),
    HoleRouting(8, ((375, 745), (315, 535), (235, 450))),
    HoleRouting(2, ((215, 400), (135, 185), (55, 80)), pond_fraction=0.45),
)

WOODLAND: Routing = (
    HoleRouting(2, ((-45, 80), (-130, 305), (-215, 420))),
    HoleRouting(7, ((-260, 455), (-300, 685), (-265, 790))),
    HoleRouting(6, ((-275, 845), (-160, 975)), pond_fraction=0.65),
    HoleRouting(4, ((-105, 985), (140, 960), (290, 880), (340, 810))),
    HoleRouting(1, ((290, 770), (60, 835), (-65, 835))),
    HoleRouting(8, ((-115, 800), (-170, 580), (-120, 470))),
    HoleRouting(9, ((-65, 480), (0, 620))),
    HoleRouting(5, ((40, 670), (275, 665), (365, 575)), pond_fraction=0.55),
    HoleRouting(3, ((345, 520), (200, 320), (135, 175), (55, 85)), pond_fraction=0.42),
)

VALLEY: Routing = (
    HoleRouting(6, ((-45, 80), (-190, 255), (-290, 330))),
    HoleRouting(9, ((-335, 370), (-370, 520))),
    HoleRouting(4, ((-325, 555), (-160, 400), (-55, 340))),
    HoleRouting(1, ((-15, 385), (-130, 590), (-225, 690)), pond_fraction=0.7),
    HoleRouting(3, ((-215, 745), (25, 800), (190, 790), (275, 745))),
    HoleRouting(7, ((240, 695), (70, 660))),
    HoleRouting(5, ((45, 610), (265, 555), (375, 600)), pond_fraction=0.5),
    HoleRouting(2, ((430, 590), (385, 370), (295, 280))),
    HoleRouting(8, ((245, 320), (155, 150), (50, 80)), pond_fraction=0.45),
)
