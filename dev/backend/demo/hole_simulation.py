"""Plays a hole shot by shot, so that a demo card agrees with its marks on the map."""

import math
from dataclasses import dataclass, field

import numpy as np
from numpy.random import Generator
from shapely import LineString, Point, Polygon, union_all
from shapely.geometry.base import BaseGeometry

from pinward.courses.geometry import HoleGeometry
from pinward.geo.projection import FloatArray, LocalProjection
from pinward.geo.schemas import Position
from pinward.rounds.requests import FairwayHit, MissDirection

CLUB_DISTANCES_M = {
    "driver": 212, "3w": 191, "5w": 177, "4h": 166, "5i": 154, "6i": 145,
    "7i": 135, "8i": 124, "9i": 113, "pw": 101, "gw": 87, "sw": 71,
}  # fmt: skip
FAIRWAY_CLUBS = [club for club in CLUB_DISTANCES_M if club != "driver"]
MIN_FULL_SHOT_M = 60
MAX_SIDEWAYS_M = 32
MAX_SHOT_COUNT = 7
DROP_STEP_M = 4


@dataclass
class PlayedHole:
    # Where each shot and the first putt were played from. A part swing has no club.
    marks: list[tuple[Position, str | None]] = field(default_factory=list)
    strokes: int = 0
    putts: int = 0
    penalties: int = 0
    fairway_hit: FairwayHit = "na"
    miss_direction: MissDirection | None = None


class HoleSimulator:
    """Works in metres from the tee. `skill` is 0 for a score near 98 and 1 for one near 82."""

    def __init__(
        self, par: int, geometry: HoleGeometry, tee_name: str, pin: Position | None
    ) -> None:
        green = geometry.greens[0]
        self._par = par
        self._plane = LocalProjection(next(tee for tee in geometry.tees if tee.name == tee_name))
        self._line = LineString(self._plane.project_positions(geometry.line_of_play))
        self._flag = np.array(self._plane.project_position(pin or green.centre))
        self._green = self._project_outlines([green.outline])
        self._fairway = self._project_outlines([*geometry.fairways])
        self._water = self._project_outlines(
            [hazard.outline for hazard in geometry.hazards if hazard.type == "water"]
        )

    def play_hole(self, skill: float, rng: Generator) -> PlayedHole:
        played = PlayedHole()
        ball: FloatArray = np.zeros(2)
        while not self._green.contains(Point(ball)) and len(played.marks) < MAX_SHOT_COUNT:
            club = self._choose_club(ball, is_tee_shot=not played.marks)
            played.marks.append((self._plane.unproject_position(*ball), club))
            landing, sideways_m = self._hit_shot(ball, club, skill, rng)
            if len(played.marks) == 1 and self._par > 3:
                is_hit = self._fairway.contains(Point(landing))
                played.fairway_hit = "yes" if is_hit else "no"
                played.miss_direction = None if is_hit else "right" if sideways_m > 0 else "left"
            played.penalties += self._water.contains(Point(landing))
            ball = self._drop_behind_water(ball, landing)
        played.putts = _count_putts(math.dist(ball, self._flag), skill, rng)
        played.strokes = len(played.marks) + played.penalties + played.putts
        played.marks.append((self._plane.unproject_position(*ball), "putter"))
        return played

    def _project_outlines(self, outlines: list[list[Position] | None]) -> BaseGeometry:
        rings = [self._plane.project_positions(outline) for outline in outlines if outline]
        return union_all([Polygon(ring) for ring in rings])

    def _choose_club(self, ball: FloatArray, is_tee_shot: bool) -> str | None:
        remaining_m = math.dist(ball, self._flag)
        if is_tee_shot and self._par > 3:
            return "driver"
        if remaining_m < MIN_FULL_SHOT_M:
            return None
        return min(FAIRWAY_CLUBS, key=lambda club: abs(CLUB_DISTANCES_M[club] - remaining_m))

    def _hit_shot(
        self, ball: FloatArray, club: str | None, skill: float, rng: Generator
    ) -> tuple[FloatArray, float]:
        """Return where the ball stops, and how far that is to the right of the aim."""
        remaining_m = math.dist(ball, self._flag)
        length_m = CLUB_DISTANCES_M[club] if club else remaining_m
        lay_up = self._line.interpolate(self._line.project(Point(ball)) + length_m)
        aim = self._flag if remaining_m < length_m + MIN_FULL_SHOT_M else np.array(lay_up.coords[0])
        forward = (aim - ball) / math.dist(aim, ball)
        is_mishit = rng.random() < 0.4 - 0.24 * skill
        spread = 0.05 if club else 0.28
        length_m *= rng.uniform(0.3, 0.75) if is_mishit else rng.normal(1, spread)
        dispersion = (0.085 if club == "driver" else 0.15) - 0.02 * skill
        sideways_m = length_m * rng.normal(0.015, dispersion)
        sideways_m = min(max(sideways_m, -MAX_SIDEWAYS_M), MAX_SIDEWAYS_M)
        right = np.array([forward[1], -forward[0]])
        return ball + forward * length_m + right * sideways_m, sideways_m

    def _drop_behind_water(self, start: FloatArray, landing: FloatArray) -> FloatArray:
        step = (start - landing) / math.dist(start, landing) * DROP_STEP_M
        while self._water.contains(Point(landing)):
            landing = landing + step
        return landing


def _count_putts(distance_m: float, skill: float, rng: Generator) -> int:
    chance = rng.random()
    if chance < math.exp(-distance_m / (1.7 + skill / 2)):
        return 1
    return 3 if chance > 1 - distance_m * (0.034 - 0.016 * skill) else 2
