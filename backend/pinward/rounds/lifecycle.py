"""Starting, finishing, leaving, abandoning and deleting rounds."""

from datetime import timedelta

from sqlalchemy import exists, or_, select
from sqlalchemy.dialects.mysql import insert

from pinward.courses.service import WITH_SCORECARDS, CourseNotFoundError, load_course
from pinward.errors import ConflictError
from pinward.realtime.schemas import get_user_topic
from pinward.rounds.access import (
    check_not_deleted,
    check_owner,
    load_round,
    lock_owned_round,
    record_round_change,
    select_rounds,
)
from pinward.rounds.boundary import is_on_course
from pinward.rounds.detail import build_round_detail, get_round_detail
from pinward.rounds.edits import MAX_TRANSIT_TIME, resolve_edit
from pinward.rounds.errors import OutsideCourseError
from pinward.rounds.models import DeletedRound, Round, RoundPlayer
from pinward.rounds.planning import build_nine
from pinward.rounds.players import add_user, deactivate_user, lock_active_round
from pinward.rounds.requests import RoundStart, StampedWrite
from pinward.rounds.schemas import RoundDeleted, RoundDetail, RoundState
from pinward.runtime import Runtime
from pinward.storage import Transaction
from pinward.users.models import User
from pinward.users.service import lock_user

MAX_IDLE_TIME = timedelta(hours=12)
ABANDONMENT_BATCH_SIZE = 100


def _build_round(transaction: Transaction, user: User, start: RoundStart) -> Round:
    """The phone checked `start` against its copy of the course, which staff can have changed."""
    course = load_course(transaction, start.course_id, *WITH_SCORECARDS)
    if not course.has_been_published:
        raise CourseNotFoundError(course.id)
    started_at = resolve_edit(start.stamp, transaction.now).edited_at
    # Refusing a start that waited in the queue would keep the scores behind it from being sent.
    was_queued = transaction.now - started_at > MAX_TRANSIT_TIME
    if course.is_published and not was_queued and not is_on_course(start.position, course):
        raise OutsideCourseError("position is outside the course")
    return Round(
        id=start.id,
        owner_id=user.id,
        course_id=course.id,
        course_name=course.name,
        time_zone=course.time_zone,
        nines=[build_nine(course, choice, start.tee) for choice in start.nines],
        tee=start.tee,
        start_hole=start.start_hole,
        is_competition=start.is_competition,
        invite_code=start.invite_code,
        state="active",
        started_at=started_at,
        last_activity_at=started_at,
        revision=0,
        players=[],
    )


def start_round(transaction: Transaction, user: User, start: RoundStart) -> RoundDetail:
    """Another active round never refuses a start, whose scores may already be queued behind it.

    The later of the two starts stays active, and the other round is abandoned.
    """
    lock_user(transaction, user)
    check_not_deleted(transaction, start.id)
    is_taken = or_(Round.id == start.id, Round.invite_code == start.invite_code)
    if stored := transaction.session.scalar(select(Round).where(is_taken)):
        if (stored.id, stored.owner_id) != (start.id, user.id):
            raise ConflictError("another round has this id or inviteCode")
        return get_round_detail(transaction, user, start.id)

    golf_round = _build_round(transaction, user, start)
    previous = lock_active_round(transaction, user)
    if previous and previous.started_at > golf_round.started_at:
        golf_round.state = "abandoned"
    elif previous:
        deactivate_user(transaction, previous, user)
    add_user(golf_round, user)
    transaction.session.add(golf_round)
    record_round_change(transaction, golf_round)
    return build_round_detail(transaction, golf_round, user)


def _end_round(transaction: Transaction, golf_round: Round, state: RoundState) -> None:
    golf_round.state = state
    for player in golf_round.players:
        player.active_user_id = None
    record_round_change(transaction, golf_round)


def finish_round(
    transaction: Transaction, user: User, round_id: str, write: StampedWrite
) -> RoundDetail:
    """Any player may finish a round whose owner's account was deleted."""
    golf_round = load_round(transaction, user, round_id, for_update=True)
    if golf_round.owner_id is not None:
        check_owner(golf_round, user)
    if golf_round.state != "finished":
        finished_at = resolve_edit(write.stamp, transaction.now).edited_at
        golf_round.finished_at = max(finished_at, golf_round.started_at)
        _end_round(transaction, golf_round, "finished")
    return build_round_detail(transaction, golf_round, user)


def leave_round(transaction: Transaction, user: User, round_id: str) -> RoundDetail:
    golf_round = load_round(transaction, user, round_id, for_update=True)
    deactivate_user(transaction, golf_round, user)
    return build_round_detail(transaction, golf_round, user)


def delete_round(transaction: Transaction, user: User, round_id: str) -> None:
    """An unknown id is recorded too, because the request that starts it may still arrive."""
    lock_user(transaction, user)
    if transaction.session.scalar(select(exists().where(Round.id == round_id))):
        golf_round = lock_owned_round(transaction, user, round_id)
        transaction.session.delete(golf_round)
        for user_id in golf_round.user_ids:
            transaction.publish_event(
                RoundDeleted(topic=get_user_topic(user_id), round_id=round_id)
            )
    transaction.session.execute(insert(DeletedRound).values(id=round_id).prefix_with("IGNORE"))


def remove_user_from_rounds(transaction: Transaction, user_id: str) -> None:
    """Delete the user's cards and guests, before their account. Partners keep their own cards."""
    statement = select_rounds().where(
        Round.id.in_(select(RoundPlayer.round_id).where(RoundPlayer.user_id == user_id))
    )
    for golf_round in transaction.session.scalars(statement.with_for_update()).all():
        if golf_round.user_ids == [user_id]:
            transaction.session.delete(golf_round)
            continue
        removed_user_ids = {user_id, None} if golf_round.owner_id == user_id else {user_id}
        golf_round.players = [
            player for player in golf_round.players if player.user_id not in removed_user_ids
        ]
        if golf_round.owner_id == user_id:
            golf_round.owner_id = None
        record_round_change(transaction, golf_round)
    transaction.session.flush()


def abandon_idle_rounds(runtime: Runtime) -> None:
    while True:
        with runtime.storage.open_transaction() as transaction:
            statement = select_rounds().where(
                Round.state == "active", Round.last_activity_at <= transaction.now - MAX_IDLE_TIME
            )
            rounds = transaction.session.scalars(
                statement.limit(ABANDONMENT_BATCH_SIZE).with_for_update(skip_locked=True)
            ).all()
            for golf_round in rounds:
                _end_round(transaction, golf_round, "abandoned")
        if len(rounds) < ABANDONMENT_BATCH_SIZE:
            return
