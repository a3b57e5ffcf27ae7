"""Reading and writing shots. They are positions, so only the player who marked them has them."""

from collections.abc import Iterable
from itertools import groupby, zip_longest

from sqlalchemy import bindparam, func, select

from pinward.geo.projection import measure_distance_m
from pinward.realtime.schemas import get_user_topic
from pinward.rounds.access import check_hole, lock_round_with_cards, record_activity
from pinward.rounds.edits import resolve_edit
from pinward.rounds.errors import TooManyShotsError
from pinward.rounds.models import Shot
from pinward.rounds.requests import ShotsWrite
from pinward.rounds.schemas import ShotDetail, ShotRecord, ShotUpdate, ShotUpdated
from pinward.storage import Transaction
from pinward.users.models import User

# Includes deleted shots.
MAX_SHOTS_PER_PLAYER = 1000

IS_ON_CARD = (Shot.round_id == bindparam("round_id")) & (Shot.player_id == bindparam("player_id"))
SELECT_SHOTS = select(Shot).where(IS_ON_CARD)
SELECT_SHOTS_BY_ID = SELECT_SHOTS.where(Shot.id.in_(bindparam("shot_ids")))
COUNT_SHOTS = select(func.count()).where(IS_ON_CARD)


def measure_shots(shots: Iterable[Shot]) -> list[ShotDetail]:
    """Order one player's shots of one round, and derive each one's `seq` and `distance_m`."""
    records = [ShotRecord.model_validate(shot) for shot in shots if not shot.is_deleted]
    records.sort(key=lambda shot: (shot.hole, shot.recorded_at, shot.id))
    details = []
    for _, group in groupby(records, key=lambda shot: shot.hole):
        marks = list(group)
        for seq, (mark, next_mark) in enumerate(zip_longest(marks, marks[1:]), start=1):
            distance_m = measure_distance_m(mark, next_mark) if next_mark else None
            details.append(ShotDetail(**dict(mark), seq=seq, distance_m=distance_m))
    return details


def list_shots(transaction: Transaction, round_id: str, player_id: str) -> list[ShotDetail]:
    """The caller must have checked that the user is `player_id`."""
    parameters = {"round_id": round_id, "player_id": player_id}
    return measure_shots(transaction.session.scalars(SELECT_SHOTS, parameters))


def list_shots_by_round(
    transaction: Transaction, round_ids: Iterable[str], player_id: str
) -> dict[str, list[ShotDetail]]:
    """The caller must have checked that the user is `player_id`."""
    statement = (
        select(Shot)
        .where(Shot.round_id.in_(round_ids), Shot.player_id == player_id)
        .order_by(Shot.round_id)
    )
    groups = groupby(transaction.session.scalars(statement), key=lambda shot: shot.round_id)
    return {round_id: measure_shots(shots) for round_id, shots in groups}


def _check_capacity(transaction: Transaction, round_id: str, user: User, new_count: int) -> None:
    result = transaction.session.execute(COUNT_SHOTS, {"round_id": round_id, "player_id": user.id})
    if result.scalar_one() + new_count > MAX_SHOTS_PER_PLAYER:
        raise TooManyShotsError(f"a player has at most {MAX_SHOTS_PER_PLAYER} shots in a round")


def save_shots(
    transaction: Transaction, user: User, round_id: str, write: ShotsWrite
) -> ShotUpdate:
    """Return the stored shots, which differ from `write` where a later edit arrived first."""
    golf_round = lock_round_with_cards(transaction, user, round_id)
    for values in write.shots:
        check_hole(golf_round, values.hole)
    edit = resolve_edit(write.stamp, transaction.now)
    shot_ids = [values.id for values in write.shots]
    stored = transaction.session.scalars(
        SELECT_SHOTS_BY_ID, {"round_id": round_id, "player_id": user.id, "shot_ids": shot_ids}
    )
    shots_by_id = {shot.id: shot for shot in stored}
    if new_count := len(write.shots) - len(shots_by_id):
        _check_capacity(transaction, round_id, user, new_count)

    revision = golf_round.revision + 1
    records = []
    for values in write.shots:
        shot = shots_by_id.get(values.id) or Shot(round_id=round_id, player_id=user.id)
        shot.apply_edit(values, edit, revision)
        transaction.session.add(shot)
        records.append(ShotRecord.model_validate(shot))

    if changed := [shot for shot in records if shot.revision == revision]:
        golf_round.revision = revision
        record_activity(golf_round, edit)
        transaction.publish_event(
            ShotUpdated(topic=get_user_topic(user.id), round_id=round_id, shots=changed)
        )
    return ShotUpdate(round_id=round_id, shots=records)
