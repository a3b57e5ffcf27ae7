"""Bodies of the writes that the app queues. Sending one twice has the effect of sending it once."""

from typing import Annotated, Literal, Self

from pydantic import AwareDatetime, Field, StringConstraints, model_validator

from pinward.courses.plans import HOLES_PER_LAYOUT, MAX_LAYOUT_NAME_LENGTH, MAX_PAR, MIN_PAR
from pinward.geo.schemas import Position
from pinward.schemas import Id, Schema, Timestamp

MAX_NINES = 2
MAX_HOLES = MAX_NINES * HOLES_PER_LAYOUT
MAX_PLAYERS = 4
MAX_GUEST_NAME_LENGTH = 30
MAX_CLUB_LENGTH = 30
MAX_SHOTS_PER_REQUEST = 100
INVITE_CODE_LENGTH = 10

FairwayHit = Literal["yes", "no", "na"]
MissDirection = Literal["left", "right"]
ShotSource = Literal["watch", "phone"]

Par = Annotated[int, Field(ge=MIN_PAR, le=MAX_PAR)]
HoleNumber = Annotated[int, Field(ge=1, le=MAX_HOLES)]
# Crockford's base 32, which has no I, L, O or U.
INVITE_CODE_PATTERN = rf"^[0-9A-HJKMNP-TV-Z]{{{INVITE_CODE_LENGTH}}}$"
InviteCode = Annotated[str, Field(pattern=INVITE_CODE_PATTERN)]


class EditStamp(Schema):
    """Orders edits. Both times are on the device's clock, which may be wrong by any amount."""

    device_id: Id
    sequence: int = Field(ge=0, lt=2**53, description="Increases with each edit on the device.")
    edited_at: AwareDatetime
    sent_at: AwareDatetime


class StampedWrite(Schema):
    stamp: EditStamp


class NineChoice(Schema):
    layout_id: Id | None = Field(description="Null in a score-only round without layouts.")
    pars: list[Par] = Field(
        min_length=HOLES_PER_LAYOUT,
        max_length=HOLES_PER_LAYOUT,
        description="The pars that the golfer saw, which may predate an edit of the course.",
    )


class RoundStart(StampedWrite):
    id: Id
    course_id: Id
    nines: list[NineChoice] = Field(min_length=1, max_length=MAX_NINES)
    tee: str | None = Field(min_length=1, max_length=MAX_LAYOUT_NAME_LENGTH)
    start_hole: HoleNumber
    is_competition: bool
    invite_code: InviteCode
    position: Position = Field(
        description="Checked against the course boundary unless the start was queued. Not stored."
    )

    @model_validator(mode="after")
    def check_start_hole(self) -> Self:
        hole_count = len(self.nines) * HOLES_PER_LAYOUT
        if self.start_hole > hole_count:
            raise ValueError(f"startHole must be at most {hole_count}, got {self.start_hole}")
        return self


class NineWrite(StampedWrite, NineChoice):
    pass


class ParWrite(StampedWrite):
    par: Par


class GuestWrite(StampedWrite):
    name: Annotated[
        str,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_GUEST_NAME_LENGTH),
    ]


class ScoreInput(Schema):
    """The whole entry of one player and hole. Null `strokes` make the hole unscored."""

    player_id: Id
    hole: HoleNumber
    strokes: int | None = Field(ge=1, le=15)
    putts: int | None = Field(ge=0, le=10)
    penalties: int = Field(ge=0, le=5)
    fairway_hit: FairwayHit = Field(description="`na` on a par 3 and when not recorded.")
    miss_direction: MissDirection | None

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if self.strokes is not None and (self.putts or 0) + self.penalties >= self.strokes:
            raise ValueError("putts plus penalties must be fewer than strokes")
        if self.miss_direction is not None and self.fairway_hit != "no":
            raise ValueError("missDirection requires fairwayHit to be 'no'")
        return self


class ScoresWrite(StampedWrite):
    scores: list[ScoreInput] = Field(min_length=1, max_length=MAX_PLAYERS * MAX_HOLES)

    @model_validator(mode="after")
    def check_unique_scores(self) -> Self:
        if len({(score.player_id, score.hole) for score in self.scores}) < len(self.scores):
            raise ValueError("scores must not repeat a playerId and hole")
        return self


class ShotInput(Position):
    """The whole state of one of the caller's shots: this adds, moves, reassigns or deletes it."""

    id: Id
    hole: HoleNumber
    recorded_at: Timestamp = Field(description="Orders the shots of a hole.")
    source: ShotSource
    club: str | None = Field(min_length=1, max_length=MAX_CLUB_LENGTH)
    is_deleted: bool


class ShotsWrite(StampedWrite):
    shots: list[ShotInput] = Field(min_length=1, max_length=MAX_SHOTS_PER_REQUEST)

    @model_validator(mode="after")
    def check_unique_shots(self) -> Self:
        if len({shot.id for shot in self.shots}) < len(self.shots):
            raise ValueError("shots must not repeat an id")
        return self
