"""Looking up a round by its invitation code, and joining it."""

from datetime import timedelta

from pinward.assets.urls import COVER_NAME, build_picture_url
from pinward.courses.service import load_course
from pinward.errors import ConflictError, NotFoundError
from pinward.history.schemas import NineName
from pinward.invitations.schemas import Invitation, InvitationStatus
from pinward.rate_limits.service import enforce_rate_limit
from pinward.rounds.access import find_active_round_id, select_rounds
from pinward.rounds.detail import build_player_detail, build_round_detail
from pinward.rounds.models import Round, RoundPlayer
from pinward.rounds.players import join_round
from pinward.rounds.requests import MAX_PLAYERS
from pinward.rounds.schemas import RoundDetail
from pinward.storage import Transaction
from pinward.users.models import User
from pinward.users.service import lock_user

MAX_ATTEMPTS = 60
ATTEMPT_WINDOW = timedelta(minutes=10)


class InvitationNotFoundError(NotFoundError):
    code = "invitation_not_found"


class RoundFinishedError(ConflictError):
    code = "round_finished"


def _load_invited_round(transaction: Transaction, code: str, caller_key: str) -> Round:
    enforce_rate_limit(transaction, f"invitation:{caller_key}", MAX_ATTEMPTS, ATTEMPT_WINDOW)
    golf_round = transaction.session.scalar(select_rounds().where(Round.invite_code == code))
    if golf_round is None:
        raise InvitationNotFoundError("no round has this invitation code")
    return golf_round


def _get_status(golf_round: Round, viewer: RoundPlayer | None) -> InvitationStatus:
    if golf_round.state != "active":
        return "finished"
    if viewer:
        return "joined" if viewer.active_user_id else "open"
    return "full" if len(golf_round.players) >= MAX_PLAYERS else "open"


def _build_invitation(
    transaction: Transaction, golf_round: Round, viewer: RoundPlayer | None
) -> Invitation:
    owner = golf_round.find_player(golf_round.owner_id) if golf_round.owner_id else None
    course = load_course(transaction, golf_round.course_id)
    return Invitation(
        status=_get_status(golf_round, viewer),
        round_id=golf_round.id if viewer else None,
        owner_name=build_player_detail(owner).name if owner else None,
        course_name=golf_round.course_name,
        cover_url=build_picture_url(course, COVER_NAME),
        attribution=course.attribution if course.has_gps_maps else None,
        time_zone=golf_round.time_zone,
        nines=[NineName(name=nine.name) for nine in golf_round.nines],
        tee=golf_round.tee,
        is_competition=golf_round.is_competition,
        started_at=golf_round.started_at,
        player_count=len(golf_round.players),
    )


def get_invitation(transaction: Transaction, user: User, code: str) -> Invitation:
    golf_round = _load_invited_round(transaction, code, f"user:{user.id}")
    return _build_invitation(transaction, golf_round, golf_round.find_player(user.id))


def get_public_invitation(transaction: Transaction, client_address: str, code: str) -> Invitation:
    golf_round = _load_invited_round(transaction, code, f"client:{client_address}")
    return _build_invitation(transaction, golf_round, None)


def _lock_for_joining(transaction: Transaction, user: User, round_id: str) -> Round:
    """Also lock the round that the user leaves. Without one order for the two locks, two owners
    who accept each other's invitations would deadlock."""
    lock_user(transaction, user)
    round_ids = [round_id, find_active_round_id(transaction, user)]
    statement = select_rounds().where(Round.id.in_(round_ids)).order_by(Round.id)
    for golf_round in transaction.session.scalars(statement.with_for_update()).all():
        if golf_round.id == round_id:
            return golf_round
    raise InvitationNotFoundError("the round of this invitation code was deleted")


def accept_invitation(transaction: Transaction, user: User, code: str) -> RoundDetail:
    round_id = _load_invited_round(transaction, code, f"user:{user.id}").id
    golf_round = _lock_for_joining(transaction, user, round_id)
    if golf_round.state != "active":
        raise RoundFinishedError("the round of this invitation code has ended")
    join_round(transaction, golf_round, user)
    return build_round_detail(transaction, golf_round, user)
