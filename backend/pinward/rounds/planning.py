"""The owner's changes to a round's nines, pars and guests. None removes a user's score."""

from pinward.courses.models import Course
from pinward.courses.plans import HOLES_PER_LAYOUT
from pinward.courses.service import WITH_SCORECARDS, load_course
from pinward.errors import ConflictError
from pinward.rounds.access import (
    check_hole,
    lock_owned_round,
    record_activity,
    record_round_change,
)
from pinward.rounds.detail import build_round_detail
from pinward.rounds.edits import resolve_edit
from pinward.rounds.models import Round, RoundPlayer
from pinward.rounds.players import add_player
from pinward.rounds.requests import EditStamp, GuestWrite, NineChoice, NineWrite, ParWrite
from pinward.rounds.schemas import Nine, RoundDetail
from pinward.rounds.scores import load_scores, update_card_summaries
from pinward.storage import Transaction
from pinward.users.models import User


def build_nine(course: Course, choice: NineChoice, tee: str | None) -> Nine:
    """A layout that staff have deleted keeps its id, by which the phone finds its own maps."""
    layout = next((layout for layout in course.layouts if layout.id == choice.layout_id), None)
    ratings = layout.tee_ratings if layout else []
    rating = next((rating for rating in ratings if rating.tee == tee), None)
    return Nine(
        layout_id=choice.layout_id,
        name=layout.name if layout else None,
        pars=choice.pars,
        stroke_indexes=(
            [hole.stroke_index for hole in layout.holes] if layout else [None] * HOLES_PER_LAYOUT
        ),
        course_rating=rating.course_rating if rating else None,
        slope_rating=rating.slope_rating if rating else None,
    )


def _accept_edit(
    transaction: Transaction, golf_round: Round, key: str, stamp: EditStamp, *parent_keys: str
) -> bool:
    """Record the edit of `key`, unless that or a parent already holds it or a later edit."""
    edit = resolve_edit(stamp, transaction.now)
    stored_edits = [golf_round.plan_edits.get(name) for name in (key, *parent_keys)]
    if not all(stored is None or edit.is_later_than(stored) for stored in stored_edits):
        return False
    golf_round.plan_edits = golf_round.plan_edits | {key: edit}
    record_activity(golf_round, edit)
    record_round_change(transaction, golf_round)
    return True


def _replace_nine(transaction: Transaction, golf_round: Round, index: int, nine: Nine) -> None:
    golf_round.nines = [*golf_round.nines[:index], nine, *golf_round.nines[index + 1 :]]
    player_ids = [player.id for player in golf_round.players]
    update_card_summaries(golf_round, load_scores(transaction, golf_round, player_ids))


def save_nine(
    transaction: Transaction, user: User, round_id: str, index: int, write: NineWrite
) -> RoundDetail:
    golf_round = lock_owned_round(transaction, user, round_id)
    if _accept_edit(transaction, golf_round, f"nine:{index}", write.stamp):
        course = load_course(transaction, golf_round.course_id, *WITH_SCORECARDS)
        nine = build_nine(course, write, golf_round.tee)
        nine.is_added = index >= len(golf_round.nines) or golf_round.nines[index].is_added
        _replace_nine(transaction, golf_round, index, nine)
    return build_round_detail(transaction, golf_round, user)


def save_par(
    transaction: Transaction, user: User, round_id: str, hole: int, write: ParWrite
) -> RoundDetail:
    golf_round = lock_owned_round(transaction, user, round_id)
    check_hole(golf_round, hole)
    nine_index, hole_index = divmod(hole - 1, HOLES_PER_LAYOUT)
    if _accept_edit(transaction, golf_round, f"par:{hole}", write.stamp, f"nine:{nine_index}"):
        nine = golf_round.nines[nine_index].model_copy(deep=True)
        nine.pars[hole_index] = write.par
        _replace_nine(transaction, golf_round, nine_index, nine)
    return build_round_detail(transaction, golf_round, user)


def _find_guest(golf_round: Round, guest_id: str) -> RoundPlayer | None:
    player = golf_round.find_player(guest_id)
    if player and player.user_id:
        raise ConflictError(f"player {guest_id!r} is not a guest")
    return player


def save_guest(
    transaction: Transaction, user: User, round_id: str, guest_id: str, write: GuestWrite
) -> RoundDetail:
    golf_round = lock_owned_round(transaction, user, round_id)
    # A user's player id is their user id, so this guest would block their joining.
    if transaction.session.get(User, guest_id):
        raise ConflictError(f"guest_id {guest_id!r} is not available")
    guest = _find_guest(golf_round, guest_id)
    key = f"guest:{guest_id}"
    was_removed = guest is None and key in golf_round.plan_edits
    if not was_removed and _accept_edit(transaction, golf_round, key, write.stamp):
        if guest is None:
            guest = RoundPlayer(id=guest_id, user=None)
            add_player(golf_round, guest)
        guest.guest_name = write.name
    return build_round_detail(transaction, golf_round, user)


def remove_guest(transaction: Transaction, user: User, round_id: str, guest_id: str) -> RoundDetail:
    golf_round = lock_owned_round(transaction, user, round_id)
    if guest := _find_guest(golf_round, guest_id):
        golf_round.players.remove(guest)
        record_round_change(transaction, golf_round)
    return build_round_detail(transaction, golf_round, user)
