"""A user's figures over all ended rounds, from the card summaries that each score updates."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, func, select

from pinward.courses.plans import HOLES_PER_LAYOUT
from pinward.history.schemas import CardTotals, RoundLengthStatistics, Statistics, TrendRound
from pinward.history.scoring_record import estimate_handicap
from pinward.history.service import is_ended_card, select_latest_cards
from pinward.rounds.models import RoundPlayer
from pinward.rounds.requests import MAX_HOLES
from pinward.storage import Transaction
from pinward.users.models import User

TREND_ROUND_COUNT = 20
TOTAL_COLUMNS = [getattr(RoundPlayer, name) for name in CardTotals.model_fields]


def _load_groups(transaction: Transaction, user: User) -> Sequence[Row[Any]]:
    """Return one row of sums for each number of scored holes."""
    statement = (
        select(
            RoundPlayer.scored_hole_count,
            func.count().label("round_count"),
            func.min(RoundPlayer.strokes).label("best_strokes"),
            *(func.sum(column).label(column.key) for column in TOTAL_COLUMNS),
        )
        .where(is_ended_card(user), RoundPlayer.scored_hole_count > 0)
        .group_by(RoundPlayer.scored_hole_count)
    )
    return transaction.session.execute(statement).all()


def _list_trend_rounds(transaction: Transaction, user: User, hole_count: int) -> list[TrendRound]:
    statement = select_latest_cards(user, hole_count).add_columns(*TOTAL_COLUMNS)
    rows = transaction.session.execute(statement.limit(TREND_ROUND_COUNT)).mappings().all()
    return [TrendRound(**row, totals=CardTotals(**row)) for row in reversed(rows)]


def _build_length_statistics(
    transaction: Transaction, user: User, groups: Sequence[Row[Any]], hole_count: int
) -> RoundLengthStatistics:
    group = next((group for group in groups if group.scored_hole_count == hole_count), None)
    return RoundLengthStatistics(
        hole_count=hole_count,
        round_count=group.round_count if group else 0,
        average_strokes=group.strokes / group.round_count if group else None,
        best_strokes=group.best_strokes if group else None,
        trend=_list_trend_rounds(transaction, user, hole_count) if group else [],
    )


def get_statistics(transaction: Transaction, user: User) -> Statistics:
    groups = _load_groups(transaction, user)
    totals = {
        name: sum(getattr(group, name) for group in groups) for name in CardTotals.model_fields
    }
    return Statistics(
        round_count=sum(group.round_count for group in groups),
        totals=CardTotals(**totals),
        eighteen_holes=_build_length_statistics(transaction, user, groups, MAX_HOLES),
        nine_holes=_build_length_statistics(transaction, user, groups, HOLES_PER_LAYOUT),
        handicap=estimate_handicap(transaction, user),
    )
