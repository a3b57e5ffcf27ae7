"""The shapes of a hole and its surroundings, as stored and as sent to the app.

An outline is a ring of positions whose first position is not repeated at the end.
"""

from typing import Literal

from pydantic import Field

from pinward.geo.schemas import ElevatedPosition, Position
from pinward.schemas import Schema

HazardType = Literal["bunker", "water"]
SurfaceKind = Literal["fairway", "green", "tee", "bunker", "water", "wood", "building"]


class TeeBox(ElevatedPosition):
    name: str


class Green(Schema):
    key: str = Field(description="Unique in the course; two holes that share a green share it.")
    front: ElevatedPosition
    centre: ElevatedPosition
    back: ElevatedPosition
    outline: list[Position] | None = None


class Hazard(Position):
    type: HazardType
    outline: list[Position] | None = None


class HoleGeometry(Schema):
    """`tees` run from the back tee forward. Two `greens` are ordered left, right."""

    line_of_play: list[Position] = Field(min_length=2)
    tees: list[TeeBox] = Field(min_length=1)
    greens: list[Green] = Field(min_length=1, max_length=2)
    hazards: list[Hazard] = []
    fairways: list[list[Position]] = []


class Surface(Schema):
    kind: SurfaceKind
    outline: list[Position]
    inner_outlines: list[list[Position]] = []


class Scenery(Schema):
    """Everything on a course that hole images show, whether or not a hole refers to it."""

    surfaces: list[Surface] = []
    paths: list[list[Position]] = []
    streams: list[list[Position]] = []
    trees: list[Position] = []
