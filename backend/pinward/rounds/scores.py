"""Reading and writing scores. The owner has every player's, and an invitee only their own."""

from collections.abc import Collection, Iterable
from dataclasses import asdict

from sqlalchemy import bindparam, select

from pinward.realtime.schemas import get_user_topic
from pinward.rounds.access import check_hole, lock_round_with_cards, record_activity
from pinward.rounds.edits import resolve_edit
from pinward.rounds.errors import NotRoundOwnerError, PlayerNotFoundError
from pinward.rounds.models import HoleScore, Round
from pinward.rounds.requests import ScoreInput, ScoresWrite
from pinward.rounds.schemas import ScoreDetail, ScoreUpdate, ScoreUpdated
from pinward.rounds.statistics import is_green_in_regulation, summarize_card
from pinward.storage import Transaction
from pinward.users.models import User

SELECT_SCORES = (
    select(HoleScore)
    .where(HoleScore.round_id == bindparam("round_id"))
    .where(HoleScore.player_id.in_(bindparam("player_ids")))
    .order_by(HoleScore.player_id, HoleScore.hole)
)


def may_access_card(golf_round: Round, user_id: str, player_id: str) -> bool:
    return user_id in (golf_round.owner_id, player_id)


def load_scores(
    transaction: Transaction, golf_round: Round, player_ids: Collection[str]
) -> list[HoleScore]:
    parameters = {"round_id": golf_round.id, "player_ids": list(player_ids)}
    return list(transaction.session.scalars(SELECT_SCORES, parameters))


def build_score_details(golf_round: Round, scores: Iterable[HoleScore]) -> list[ScoreDetail]:
    pars = golf_round.pars
    return [
        ScoreDetail(
            **{name: getattr(score, name) for name in ScoreInput.model_fields},
            gir=is_green_in_regulation(score, pars[score.hole - 1]),
            revision=score.revision,
        )
        for score in scores
    ]


def update_card_summaries(golf_round: Round, scores: Collection[HoleScore]) -> None:
    """`scores` must hold every score of each player that appears in it."""
    for player in golf_round.players:
        card = [score for score in scores if score.player_id == player.id]
        if card:
            for name, value in asdict(summarize_card(card, golf_round.pars)).items():
                setattr(player, name, value)


def _check_score(golf_round: Round, user: User, score: ScoreInput) -> None:
    if not may_access_card(golf_round, user.id, score.player_id):
        raise NotRoundOwnerError("only the owner may write another player's score")
    if golf_round.find_player(score.player_id) is None:
        raise PlayerNotFoundError(f"the round has no player with the id {score.player_id!r}")
    check_hole(golf_round, score.hole)


def _publish_scores(transaction: Transaction, golf_round: Round, scores: list[ScoreDetail]) -> None:
    for user_id in golf_round.user_ids:
        visible = [item for item in scores if may_access_card(golf_round, user_id, item.player_id)]
        if visible:
            transaction.publish_event(
                ScoreUpdated(topic=get_user_topic(user_id), round_id=golf_round.id, scores=visible)
            )


def save_scores(
    transaction: Transaction, user: User, round_id: str, write: ScoresWrite
) -> ScoreUpdate:
    """Return the stored scores, which differ from `write` where a later edit arrived first."""
    golf_round = lock_round_with_cards(transaction, user, round_id)
    for values in write.scores:
        _check_score(golf_round, user, values)
    edit = resolve_edit(write.stamp, transaction.now)
    stored = load_scores(transaction, golf_round, {values.player_id for values in write.scores})
    scores_by_key = {(score.player_id, score.hole): score for score in stored}

    revision = golf_round.revision + 1
    for values in write.scores:
        score = scores_by_key.setdefault(
            (values.player_id, values.hole), HoleScore(round_id=round_id)
        )
        score.apply_edit(values, edit, revision)
        transaction.session.add(score)

    details = build_score_details(
        golf_round, (scores_by_key[values.player_id, values.hole] for values in write.scores)
    )
    if changed := [score for score in details if score.revision == revision]:
        golf_round.revision = revision
        record_activity(golf_round, edit)
        update_card_summaries(golf_round, scores_by_key.values())
        _publish_scores(transaction, golf_round, changed)
    return ScoreUpdate(round_id=round_id, scores=details)
