"""Loads a round for one of its players, and records a change to it."""

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import joinedload, load_only, selectinload

from pinward.realtime.schemas import get_user_topic
from pinward.rounds.edits import Edit
from pinward.rounds.errors import (
    HoleNotInRoundError,
    NotRoundOwnerError,
    RoundDeletedError,
    RoundNotFoundError,
)
from pinward.rounds.models import DeletedRound, Round, RoundPlayer
from pinward.rounds.schemas import RoundUpdated
from pinward.storage import Transaction
from pinward.users.models import User

IS_ROUND_OF_USER = (Round.id == bindparam("round_id")) & Round.players.any(
    RoundPlayer.user_id == bindparam("user_id")
)
# Joining `users` too would lock them after the round, the reverse of the order of `lock_user`.
LOCK_ROUND_WITH_CARDS = (
    select(Round)
    .options(
        load_only(Round.owner_id, Round.nines, Round.revision, Round.last_activity_at),
        joinedload(Round.players, innerjoin=True).load_only(RoundPlayer.user_id),
    )
    .where(IS_ROUND_OF_USER)
    .with_for_update()
    .execution_options(populate_existing=True)
)


def select_rounds() -> Select[tuple[Round]]:
    """Select rounds with their players, replacing what the session read before a lock."""
    players = selectinload(Round.players).joinedload(RoundPlayer.user)
    return select(Round).options(players).execution_options(populate_existing=True)


def check_not_deleted(transaction: Transaction, round_id: str) -> None:
    if transaction.session.get(DeletedRound, round_id):
        raise RoundDeletedError(f"round {round_id!r} was deleted")


def load_round(
    transaction: Transaction, user: User, round_id: str, *, for_update: bool = False
) -> Round:
    """Load a round in which `user` plays. A write must pass `for_update`."""
    statement = select_rounds().where(IS_ROUND_OF_USER)
    return _fetch_round(
        transaction, statement.with_for_update() if for_update else statement, user, round_id
    )


def lock_round_with_cards(transaction: Transaction, user: User, round_id: str) -> Round:
    """`load_round` for a score or shot write: one query, for only the columns that it reads."""
    return _fetch_round(transaction, LOCK_ROUND_WITH_CARDS, user, round_id)


def _fetch_round(
    transaction: Transaction, statement: Select[tuple[Round]], user: User, round_id: str
) -> Round:
    parameters = {"round_id": round_id, "user_id": user.id}
    golf_round = transaction.session.scalars(statement, parameters).unique().one_or_none()
    if golf_round is None:
        check_not_deleted(transaction, round_id)
        raise RoundNotFoundError(f"the user plays in no round with the id {round_id!r}")
    return golf_round


def check_owner(golf_round: Round, user: User) -> None:
    if golf_round.owner_id != user.id:
        raise NotRoundOwnerError(f"only the owner may make this change to round {golf_round.id!r}")


def lock_owned_round(transaction: Transaction, user: User, round_id: str) -> Round:
    golf_round = load_round(transaction, user, round_id, for_update=True)
    check_owner(golf_round, user)
    return golf_round


def find_active_round_id(transaction: Transaction, user: User) -> str | None:
    return transaction.session.scalar(
        select(RoundPlayer.round_id).where(RoundPlayer.active_user_id == user.id)
    )


def check_hole(golf_round: Round, hole: int) -> None:
    hole_count = len(golf_round.pars)
    if hole > hole_count:
        raise HoleNotInRoundError(f"hole must be at most {hole_count}, got {hole}")


def record_activity(golf_round: Round, edit: Edit) -> None:
    golf_round.last_activity_at = max(golf_round.last_activity_at, edit.edited_at)


def record_round_change(transaction: Transaction, golf_round: Round) -> None:
    """Call after changing the round's state, holes or players."""
    golf_round.revision += 1
    for user_id in golf_round.user_ids:
        event = RoundUpdated(topic=get_user_topic(user_id), round_id=golf_round.id)
        transaction.publish_event(event)
