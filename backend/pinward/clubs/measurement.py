"""Selects the shots that show how far a club goes."""

from collections.abc import Sequence
from statistics import median_low

from pinward.clubs.schemas import MAX_CLUB_DISTANCE_M, MIN_CLUB_DISTANCE_M

MIN_SHOT_COUNT = 5
RECENT_SHOT_COUNT = 20
FULL_SHOT_TOLERANCE = 0.2


def select_full_shots(distances_m: Sequence[float]) -> list[float]:
    """Return the recent `distances_m` (newest first) without mishits and missed marks.

    A mishit is short, and a shot whose successor was not marked is long. Mishits are far more
    common, so the reference is the upper quartile rather than the median.
    """
    plausible_m = [
        distance_m
        for distance_m in distances_m
        if MIN_CLUB_DISTANCE_M <= distance_m <= MAX_CLUB_DISTANCE_M
    ]
    recent_m = sorted(plausible_m[:RECENT_SHOT_COUNT])
    if not recent_m:
        return []
    reference_m = median_low(recent_m[len(recent_m) // 2 :])
    return [
        distance_m
        for distance_m in recent_m
        if abs(distance_m - reference_m) <= FULL_SHOT_TOLERANCE * reference_m
    ]
