from collections import defaultdict
from statistics import median

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert

from pinward.clubs.measurement import MIN_SHOT_COUNT, select_full_shots
from pinward.clubs.models import Club
from pinward.clubs.schemas import CLUB_IDS, Bag, ClubDetail, ClubId, ClubInput
from pinward.rounds.models import RoundPlayer
from pinward.rounds.shots import list_shots_by_round
from pinward.storage import Transaction
from pinward.users.models import User

RECENT_ROUND_COUNT = 30


def get_bag(transaction: Transaction, user: User) -> Bag:
    clubs = transaction.session.scalars(select(Club).where(Club.user_id == user.id)).all()
    distances_by_club = _list_shot_distances(transaction, user) if clubs else {}
    return Bag(
        clubs=[
            _build_club_detail(club, distances_by_club.get(club.id, []))
            for club in sorted(clubs, key=lambda club: CLUB_IDS.index(club.id))
        ],
        min_shot_count=MIN_SHOT_COUNT,
    )


def save_clubs(transaction: Transaction, user: User, clubs: list[ClubInput]) -> None:
    statement = insert(Club).values([{"user_id": user.id, **dict(club)} for club in clubs])
    transaction.session.execute(
        statement.on_duplicate_key_update(typed_distance_m=statement.inserted.typed_distance_m)
    )


def remove_club(transaction: Transaction, user: User, club_id: ClubId) -> None:
    transaction.session.execute(delete(Club).where(Club.user_id == user.id, Club.id == club_id))


def _list_shot_distances(transaction: Transaction, user: User) -> dict[str, list[float]]:
    """Return each club's distances, newest first. A hole's last mark has no distance."""
    round_ids = transaction.session.scalars(
        select(RoundPlayer.round_id)
        .where(RoundPlayer.user_id == user.id)
        .order_by(RoundPlayer.started_at.desc())
        .limit(RECENT_ROUND_COUNT)
    ).all()
    shots_by_round = list_shots_by_round(transaction, round_ids, user.id)
    shots = [shot for round_shots in shots_by_round.values() for shot in round_shots]
    distances_by_club = defaultdict(list)
    for shot in sorted(shots, key=lambda shot: shot.recorded_at, reverse=True):
        if shot.club and shot.distance_m is not None:
            distances_by_club[shot.club].append(shot.distance_m)
    return distances_by_club


def _build_club_detail(club: Club, distances_m: list[float]) -> ClubDetail:
    full_shots_m = select_full_shots(distances_m)
    is_measured = len(full_shots_m) >= MIN_SHOT_COUNT
    return ClubDetail(
        id=club.id,
        typed_distance_m=club.typed_distance_m,
        distance_m=median(full_shots_m) if is_measured else club.typed_distance_m,
        is_measured=is_measured,
        shot_count=len(full_shots_m),
    )
