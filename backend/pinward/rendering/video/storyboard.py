"""Everything that a video shows. Equal storyboards render equal videos."""

from datetime import date
from typing import Literal

from pinward.assets.schemas import HoleImage
from pinward.geo.schemas import Position
from pinward.schemas import Schema
from pinward.users.schemas import Locale

DistanceUnit = Literal["metres", "yards"]


class CardHole(Schema):
    number: int
    par: int
    strokes: int | None


class TrackedShot(Schema):
    start: Position
    end: Position
    is_putt: bool


class TrackedHole(CardHole):
    length_m: int | None
    # The round's score to par before this hole; None until a hole is scored.
    previous_to_par: int | None
    shots: list[TrackedShot]
    fairway_image: HoleImage
    green_image: HoleImage


class Rate(Schema):
    hit_count: int
    attempt_count: int


class Storyboard(Schema):
    locale: Locale
    unit: DistanceUnit
    course_name: str
    layout_names: list[str]
    player_name: str | None
    played_on: date
    attribution: str
    holes: list[TrackedHole]
    card: list[CardHole]
    strokes: int | None
    to_par: int | None
    putts: int | None
    fairways: Rate
    greens: Rate
