"""The list of a user's ended rounds."""

from typing import Any

from sqlalchemy import ColumnElement, Select, case, select

from pinward.history.schemas import HistoryRound
from pinward.pagination import build_page, order_newest_first
from pinward.rounds.models import TOTALS_INDEX_NAME, Round, RoundPlayer
from pinward.schemas import Page
from pinward.storage import Transaction
from pinward.users.models import User

SELECT_HISTORY_ROUNDS: Select[Any] = select(
    Round.id,
    Round.course_name,
    Round.time_zone,
    Round.nines,
    Round.tee,
    # A round that the user has left is abandoned for them while the others play on.
    case((Round.state == "finished", "finished"), else_="abandoned").label("state"),
    RoundPlayer.started_at,
    RoundPlayer.scored_hole_count,
    RoundPlayer.strokes,
    RoundPlayer.to_par,
).join_from(RoundPlayer, Round)


def is_ended_card(user: User) -> ColumnElement[bool]:
    """Match the user's card in every round except their active one."""
    return (RoundPlayer.user_id == user.id) & RoundPlayer.active_user_id.is_(None)


def select_latest_cards(user: User, scored_hole_count: int) -> Select[Any]:
    """Select the fields of `TrendPoint` for the user's ended rounds, newest first."""
    statement = (
        select(RoundPlayer.round_id, Round.course_name, RoundPlayer.started_at, Round.time_zone)
        .join_from(RoundPlayer, Round)
        .where(is_ended_card(user), RoundPlayer.scored_hole_count == scored_hole_count)
        # With that index, MySQL would read and sort every matching round before the limit.
        .with_hint(RoundPlayer, f"IGNORE INDEX ({TOTALS_INDEX_NAME})")
    )
    return statement.order_by(RoundPlayer.started_at.desc(), RoundPlayer.round_id.desc())


def list_rounds(
    transaction: Transaction, user: User, cursor: str | None, limit: int
) -> Page[HistoryRound]:
    statement = SELECT_HISTORY_ROUNDS.where(is_ended_card(user)).limit(limit + 1)
    statement = order_newest_first(statement, RoundPlayer.started_at, RoundPlayer.round_id, cursor)
    rows = transaction.session.execute(statement).all()
    return build_page(
        rows, limit, lambda row: HistoryRound(**row._asdict()), lambda row: (row.started_at, row.id)
    )
