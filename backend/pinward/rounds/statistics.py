"""The summary of one player's card. test-vectors/card-summary.json checks it and the app's."""

from collections.abc import Iterable
from dataclasses import dataclass

from pinward.rounds.models import HoleScore

FAIRWAY_RATE_PARS = (4, 5)


@dataclass
class CardSummary:
    scored_hole_count: int = 0
    strokes: int = 0
    to_par: int = 0
    putts: int = 0
    putted_hole_count: int = 0
    penalties: int = 0
    fairway_hit_count: int = 0
    fairway_attempt_count: int = 0
    green_hit_count: int = 0
    scramble_count: int = 0
    scramble_attempt_count: int = 0
    under_par_count: int = 0
    par_count: int = 0
    bogey_count: int = 0
    over_bogey_count: int = 0


def is_green_in_regulation(score: HoleScore, par: int) -> bool | None:
    if score.strokes is None or score.putts is None:
        return None
    return score.strokes - score.putts <= par - 2


def summarize_card(scores: Iterable[HoleScore], pars: list[int]) -> CardSummary:
    summary = CardSummary()
    for score in scores:
        par = pars[score.hole - 1]
        if par in FAIRWAY_RATE_PARS:
            summary.fairway_hit_count += score.fairway_hit == "yes"
            summary.fairway_attempt_count += score.fairway_hit != "na"
        if score.strokes is None:
            continue
        to_par = score.strokes - par
        summary.scored_hole_count += 1
        summary.strokes += score.strokes
        summary.to_par += to_par
        summary.penalties += score.penalties
        summary.under_par_count += to_par < 0
        summary.par_count += to_par == 0
        summary.bogey_count += to_par == 1
        summary.over_bogey_count += to_par > 1
        if score.putts is None:
            continue
        summary.putts += score.putts
        summary.putted_hole_count += 1
        if is_green_in_regulation(score, par):
            summary.green_hit_count += 1
        else:
            summary.scramble_attempt_count += 1
            summary.scramble_count += to_par <= 0
    return summary
