"""The World Handicap System's arithmetic, without its caps and playing conditions calculation."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean

STANDARD_SLOPE_RATING = 113
HOLE_COUNT = 18
MAX_INDEX = 54.0
MAX_STROKES_OVER_PAR = 5
MIN_SCORE_COUNT = 3
MAX_SCORE_COUNT = 20

# Rule 5.2a: the least number of scores from which the lowest 1, 2, ... 8 are averaged.
AVERAGING_THRESHOLDS = (3, 6, 9, 12, 15, 17, 19, 20)
ADJUSTMENTS_BY_SCORE_COUNT = {3: -2.0, 4: -1.0, 6: -1.0}


@dataclass(frozen=True)
class RatedCard:
    """Eighteen scored holes. The lists are in scorecard order."""

    strokes: list[int]
    pars: list[int]
    stroke_indexes: list[int | None]
    course_rating: float
    slope_rating: int


@dataclass(frozen=True)
class PostedScore:
    adjusted_strokes: int
    differential: float
    index: float | None


def round_half_up(value: float, digit_count: int = 0) -> float:
    """Unlike `round`, take a tie upwards, also where floating point stores it slightly below."""
    scale = 10.0**digit_count
    return math.floor(round(value * scale, 6) + 0.5) / scale


def calculate_differential(adjusted_strokes: int, course_rating: float, slope_rating: int) -> float:
    return round_half_up(
        STANDARD_SLOPE_RATING / slope_rating * (adjusted_strokes - course_rating), 1
    )


def calculate_course_handicap(index: float, card: RatedCard) -> int:
    scaled_index = index * card.slope_rating / STANDARD_SLOPE_RATING
    return int(round_half_up(scaled_index + card.course_rating - sum(card.pars)))


def calculate_hole_limit(par: int, stroke_index: int, course_handicap: int | None) -> int:
    """Return net double bogey, or par + 5 for a player without an index."""
    if course_handicap is None:
        return par + MAX_STROKES_OVER_PAR
    received_strokes = (course_handicap - stroke_index) // HOLE_COUNT + 1
    return par + min(2 + received_strokes, MAX_STROKES_OVER_PAR)


def rank_stroke_indexes(stroke_indexes: Sequence[int | None]) -> list[int]:
    """Renumber from 1 to 18, because two nines can repeat an index or have none."""
    hole_order = sorted(range(HOLE_COUNT), key=lambda hole: stroke_indexes[hole] or math.inf)
    return [hole_order.index(hole) + 1 for hole in range(HOLE_COUNT)]


def calculate_adjusted_strokes(card: RatedCard, index: float | None) -> int:
    course_handicap = None if index is None else calculate_course_handicap(index, card)
    holes = zip(card.strokes, card.pars, rank_stroke_indexes(card.stroke_indexes), strict=True)
    return sum(
        min(strokes, calculate_hole_limit(par, stroke_index, course_handicap))
        for strokes, par, stroke_index in holes
    )


def count_averaged_scores(score_count: int) -> int:
    return sum(score_count >= threshold for threshold in AVERAGING_THRESHOLDS)


def get_adjustment(score_count: int) -> float:
    return ADJUSTMENTS_BY_SCORE_COUNT.get(score_count, 0.0)


def calculate_index(differentials: Sequence[float]) -> float | None:
    """`differentials` are oldest first. Return None if there are fewer than three."""
    latest = differentials[-MAX_SCORE_COUNT:]
    if len(latest) < MIN_SCORE_COUNT:
        return None
    lowest = sorted(latest)[: count_averaged_scores(len(latest))]
    return min(round_half_up(fmean(lowest) + get_adjustment(len(latest)), 1), MAX_INDEX)


def post_scores(cards: Sequence[RatedCard]) -> list[PostedScore]:
    """Post `cards`, oldest first. Each is adjusted with the index that preceded it."""
    scores = []
    differentials = []
    index = None
    for card in cards:
        strokes = calculate_adjusted_strokes(card, index)
        differentials.append(calculate_differential(strokes, card.course_rating, card.slope_rating))
        index = calculate_index(differentials)
        scores.append(PostedScore(strokes, differentials[-1], index))
    return scores
