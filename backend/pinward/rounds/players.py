"""Who is in a round, and which round is a user's active one."""

from pinward.rounds.access import find_active_round_id, record_round_change, select_rounds
from pinward.rounds.errors import RoundFullError
from pinward.rounds.models import Round, RoundPlayer
from pinward.rounds.requests import MAX_PLAYERS
from pinward.storage import Transaction
from pinward.users.models import User


def add_player(golf_round: Round, player: RoundPlayer) -> None:
    if len(golf_round.players) >= MAX_PLAYERS:
        raise RoundFullError(f"a round has at most {MAX_PLAYERS} players")
    player.sort_index = max((other.sort_index + 1 for other in golf_round.players), default=0)
    player.started_at = golf_round.started_at
    golf_round.players.append(player)


def add_user(golf_round: Round, user: User) -> None:
    """The round becomes the user's active one if it is active, so leave the previous one first."""
    active_user_id = user.id if golf_round.state == "active" else None
    add_player(
        golf_round,
        RoundPlayer(id=user.id, user_id=user.id, user=user, active_user_id=active_user_id),
    )


def deactivate_user(transaction: Transaction, golf_round: Round, user: User) -> None:
    """End the locked round for `user`, who keeps their card. The last to leave abandons it."""
    player = golf_round.find_player(user.id)
    if player is None or player.active_user_id is None:
        return
    player.active_user_id = None
    if not any(other.active_user_id for other in golf_round.players):
        golf_round.state = "abandoned"
    record_round_change(transaction, golf_round)
    # The unique index must be free before the user's next round takes it.
    transaction.session.flush()


def lock_active_round(transaction: Transaction, user: User) -> Round | None:
    """Return None also if the round's owner deletes it while this waits for the lock."""
    round_id = find_active_round_id(transaction, user)
    if round_id is None:
        return None
    return transaction.session.scalar(select_rounds().where(Round.id == round_id).with_for_update())


def join_round(transaction: Transaction, golf_round: Round, user: User) -> None:
    """Make the active `golf_round` the user's own active round. One who left keeps their card.

    The caller has called `lock_user` and then locked `golf_round`.
    """
    player = golf_round.find_player(user.id)
    if player and player.active_user_id:
        return
    if previous := lock_active_round(transaction, user):
        deactivate_user(transaction, previous, user)
    if player:
        player.active_user_id = user.id
    else:
        add_user(golf_round, user)
    record_round_change(transaction, golf_round)
