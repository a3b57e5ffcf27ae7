"""A whole round, as one of its players may see it."""

from pinward.rounds.access import find_active_round_id, load_round
from pinward.rounds.models import Round, RoundPlayer
from pinward.rounds.schemas import ActiveRound, PlayerDetail, RoundDetail, RoundState
from pinward.rounds.scores import build_score_details, load_scores, may_access_card
from pinward.rounds.shots import list_shots
from pinward.storage import Transaction
from pinward.users.models import User


def get_viewer_state(golf_round: Round, viewer: RoundPlayer) -> RoundState:
    has_left = golf_round.state == "active" and viewer.active_user_id is None
    return "abandoned" if has_left else golf_round.state


def build_player_detail(player: RoundPlayer) -> PlayerDetail:
    name = player.user.display_name if player.user else player.guest_name
    return PlayerDetail(id=player.id, name=name, is_guest=player.user_id is None)


def build_round_detail(transaction: Transaction, golf_round: Round, user: User) -> RoundDetail:
    viewer = next(player for player in golf_round.players if player.user_id == user.id)
    player_ids = [
        player.id
        for player in golf_round.players
        if may_access_card(golf_round, user.id, player.id)
    ]
    return RoundDetail(
        id=golf_round.id,
        revision=golf_round.revision,
        owner_id=golf_round.owner_id,
        course_id=golf_round.course_id,
        course_name=golf_round.course_name,
        time_zone=golf_round.time_zone,
        nines=golf_round.nines,
        tee=golf_round.tee,
        start_hole=golf_round.start_hole,
        is_competition=golf_round.is_competition,
        state=get_viewer_state(golf_round, viewer),
        started_at=golf_round.started_at,
        finished_at=golf_round.finished_at,
        invite_code=golf_round.invite_code if golf_round.owner_id == user.id else None,
        players=[build_player_detail(player) for player in golf_round.players],
        scores=build_score_details(golf_round, load_scores(transaction, golf_round, player_ids)),
        shots=list_shots(transaction, golf_round.id, user.id),
    )


def get_round_detail(transaction: Transaction, user: User, round_id: str) -> RoundDetail:
    return build_round_detail(transaction, load_round(transaction, user, round_id), user)


def get_active_round(transaction: Transaction, user: User) -> ActiveRound:
    round_id = find_active_round_id(transaction, user)
    return ActiveRound(round=get_round_detail(transaction, user, round_id) if round_id else None)
