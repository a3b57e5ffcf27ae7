"""Round responses and events. Each is built for one viewer and holds only what they may see."""

from datetime import datetime
from typing import Literal

from pydantic import Field

from pinward.realtime.schemas import Event
from pinward.rounds.requests import ScoreInput, ShotInput
from pinward.schemas import Schema

RoundState = Literal["active", "finished", "abandoned"]


class Nine(Schema):
    """Nine planned holes, copied from the layout so that course edits never change a round."""

    layout_id: str | None
    name: str | None
    pars: list[int]
    stroke_indexes: list[int | None]
    course_rating: float | None = Field(description="For nine holes from the round's tee.")
    slope_rating: int | None
    is_added: bool = Field(
        default=False,
        description="Added after the start, and so played after the whole first nine.",
    )


class PlayerDetail(Schema):
    id: str = Field(description="The user's id, unless the player is a guest.")
    name: str | None = Field(description="Null for a user who has not chosen a name.")
    is_guest: bool


class ScoreDetail(ScoreInput):
    gir: bool | None
    revision: int


class ShotRecord(ShotInput):
    revision: int


class ShotDetail(ShotRecord):
    seq: int = Field(description="Position among the shots of the hole, from 1.")
    distance_m: float | None = Field(description="To the next mark; null for the hole's last.")


class RoundDetail(Schema):
    id: str
    revision: int = Field(description="Every change up to this revision is included.")
    owner_id: str | None = Field(description="Null after the owner's account is deleted.")
    course_id: str
    course_name: str
    time_zone: str
    nines: list[Nine]
    tee: str | None
    start_hole: int
    is_competition: bool
    state: RoundState = Field(description="`abandoned` also when only the viewer has left.")
    started_at: datetime
    finished_at: datetime | None
    invite_code: str | None = Field(description="Null unless the viewer is the owner.")
    players: list[PlayerDetail]
    scores: list[ScoreDetail] = Field(description="An invitee gets only their own.")
    shots: list[ShotDetail] = Field(description="The viewer's own.")


class ActiveRound(Schema):
    round: RoundDetail | None


class ScoreUpdate(Schema):
    round_id: str
    scores: list[ScoreDetail]


class ShotUpdate(Schema):
    round_id: str
    shots: list[ShotRecord]


class ScoreUpdated(Event, ScoreUpdate):
    type: Literal["score.updated"] = "score.updated"


class ShotUpdated(Event, ShotUpdate):
    type: Literal["shot.updated"] = "shot.updated"


class RoundUpdated(Event):
    """The round started, or its state, holes or players changed. Fetch it again."""

    type: Literal["round.updated"] = "round.updated"
    round_id: str


class RoundDeleted(Event):
    type: Literal["round.deleted"] = "round.deleted"
    round_id: str


RoundEvent = ScoreUpdated | ShotUpdated | RoundUpdated | RoundDeleted
