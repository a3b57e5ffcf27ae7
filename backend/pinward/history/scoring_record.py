"""The user's complete 18-hole rounds on rated tees, and the handicap estimate from them."""

from collections.abc import Sequence
from statistics import fmean
from typing import Any

from sqlalchemy import JSON, Row, func, select

from pinward.history import handicap
from pinward.history.schemas import HandicapEstimate, HandicapRound
from pinward.history.service import select_latest_cards
from pinward.rounds.models import HoleScore, Round, RoundPlayer
from pinward.rounds.requests import MAX_NINES
from pinward.storage import Transaction
from pinward.users.models import User

# Each of the trend's 20 indexes averages over 20 rounds. Older rounds would affect them only
# through the hole limits of the first of those, so they are not read.
MAX_READ_ROUNDS = 2 * handicap.MAX_SCORE_COUNT


def _load_rated_rounds(transaction: Transaction, user: User) -> Sequence[Row[Any]]:
    strokes_by_hole = (
        select(func.json_objectagg(HoleScore.hole, HoleScore.strokes, type_=JSON))
        .where(HoleScore.round_id == RoundPlayer.round_id, HoleScore.player_id == RoundPlayer.id)
        .scalar_subquery()
    )
    are_nines_rated = [
        func.json_value(Round.nines, f"$[{index}].slopeRating") > 0 for index in range(MAX_NINES)
    ]
    statement = (
        select_latest_cards(user, handicap.HOLE_COUNT)
        .add_columns(Round.nines, strokes_by_hole.label("strokes_by_hole"))
        .where(*are_nines_rated)
        .limit(MAX_READ_ROUNDS)
    )
    return transaction.session.execute(statement).all()[::-1]


def _build_rated_card(row: Row[Any]) -> handicap.RatedCard:
    return handicap.RatedCard(
        strokes=[row.strokes_by_hole[str(hole + 1)] for hole in range(handicap.HOLE_COUNT)],
        pars=[par for nine in row.nines for par in nine.pars],
        stroke_indexes=[index for nine in row.nines for index in nine.stroke_indexes],
        course_rating=sum(nine.course_rating for nine in row.nines),
        slope_rating=int(handicap.round_half_up(fmean(nine.slope_rating for nine in row.nines))),
    )


def estimate_handicap(transaction: Transaction, user: User) -> HandicapEstimate:
    rows = _load_rated_rounds(transaction, user)
    scores = handicap.post_scores([_build_rated_card(row) for row in rows])
    rounds = [
        HandicapRound(
            round_id=row.round_id,
            course_name=row.course_name,
            started_at=row.started_at,
            time_zone=row.time_zone,
            adjusted_strokes=score.adjusted_strokes,
            differential=score.differential,
            index=score.index,
            is_averaged=False,
        )
        for row, score in list(zip(rows, scores, strict=True))[-handicap.MAX_SCORE_COUNT :]
    ]
    lowest_first = sorted(rounds, key=lambda item: item.differential)
    for item in lowest_first[: handicap.count_averaged_scores(len(rounds))]:
        item.is_averaged = True
    return HandicapEstimate(
        index=rounds[-1].index if rounds else None,
        adjustment=handicap.get_adjustment(len(rounds)),
        missing_round_count=max(handicap.MIN_SCORE_COUNT - len(rounds), 0),
        rounds=rounds,
    )
