from datetime import datetime

from pydantic import BaseModel
from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, String, inspect
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pinward.courses.plans import MAX_LAYOUT_NAME_LENGTH, MAX_NAME_LENGTH
from pinward.database import ID_TYPE, Base, PrimaryId, PydanticJson
from pinward.rounds.edits import Edit
from pinward.rounds.requests import (
    INVITE_CODE_LENGTH,
    MAX_CLUB_LENGTH,
    MAX_GUEST_NAME_LENGTH,
    FairwayHit,
    MissDirection,
    ShotSource,
)
from pinward.rounds.schemas import Nine, RoundState
from pinward.users.models import User

TOTALS_INDEX_NAME = "ix_round_players_totals"


class Round(Base):
    """Every write to a round, its players, scores or shots first locks this row."""

    __tablename__ = "rounds"
    __table_args__ = (Index(None, "state", "last_activity_at"),)

    id: Mapped[PrimaryId]
    owner_id: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    course_id: Mapped[str] = mapped_column(ForeignKey("courses.id"), index=True)
    course_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    time_zone: Mapped[str] = mapped_column(String(64))
    nines: Mapped[list[Nine]] = mapped_column(PydanticJson(list[Nine]))
    tee: Mapped[str | None] = mapped_column(String(MAX_LAYOUT_NAME_LENGTH))
    start_hole: Mapped[int]
    is_competition: Mapped[bool]
    invite_code: Mapped[str] = mapped_column(String(INVITE_CODE_LENGTH), unique=True)
    state: Mapped[RoundState] = mapped_column(String(16))
    started_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]
    last_activity_at: Mapped[datetime]
    # Rises with each change, so that the app can merge responses and events in any order.
    revision: Mapped[int] = mapped_column(default=0)
    # The latest edit of each par, nine and guest, by "par:7", "nine:1" and "guest:<id>".
    plan_edits: Mapped[dict[str, Edit]] = mapped_column(PydanticJson(dict[str, Edit]), default=dict)

    players: Mapped[list["RoundPlayer"]] = relationship(
        order_by="RoundPlayer.sort_index",
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
    )

    @property
    def pars(self) -> list[int]:
        """The par of hole 1 is at index 0."""
        return [par for nine in self.nines for par in nine.pars]

    @property
    def user_ids(self) -> list[str]:
        return [player.user_id for player in self.players if player.user_id]

    def find_player(self, player_id: str) -> "RoundPlayer | None":
        return next((player for player in self.players if player.id == player_id), None)


class RoundPlayer(Base):
    """A user or a guest in a round, with the summary of their card."""

    __tablename__ = "round_players"
    __table_args__ = (
        Index(None, "user_id", "started_at", "round_id"),
        # Covers the sums of `history.statistics`, which would otherwise read a page per round.
        Index(
            TOTALS_INDEX_NAME,
            *("user_id", "scored_hole_count", "active_user_id", "strokes", "putts"),
            *("putted_hole_count", "fairway_hit_count", "fairway_attempt_count", "green_hit_count"),
            *("scramble_count", "scramble_attempt_count", "under_par_count", "par_count"),
            *("bogey_count", "over_bogey_count"),
        ),
    )

    round_id: Mapped[str] = mapped_column(
        ForeignKey("rounds.id", ondelete="CASCADE"), primary_key=True
    )
    # Equal to `user_id`, unless the player is a guest.
    id: Mapped[PrimaryId]
    user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    guest_name: Mapped[str | None] = mapped_column(String(MAX_GUEST_NAME_LENGTH))
    sort_index: Mapped[int]
    # Equal to `user_id` in the user's active round and null elsewhere, so there is at most one.
    active_user_id: Mapped[str | None] = mapped_column(ID_TYPE, unique=True)
    # The round's, copied so that one index orders a user's history.
    started_at: Mapped[datetime]

    # The fields of `CardSummary`, stored so that history and statistics read no scores.
    scored_hole_count: Mapped[int] = mapped_column(default=0)
    strokes: Mapped[int] = mapped_column(default=0)
    to_par: Mapped[int] = mapped_column(default=0)
    putts: Mapped[int] = mapped_column(default=0)
    putted_hole_count: Mapped[int] = mapped_column(default=0)
    penalties: Mapped[int] = mapped_column(default=0)
    fairway_hit_count: Mapped[int] = mapped_column(default=0)
    fairway_attempt_count: Mapped[int] = mapped_column(default=0)
    green_hit_count: Mapped[int] = mapped_column(default=0)
    scramble_count: Mapped[int] = mapped_column(default=0)
    scramble_attempt_count: Mapped[int] = mapped_column(default=0)
    under_par_count: Mapped[int] = mapped_column(default=0)
    par_count: Mapped[int] = mapped_column(default=0)
    bogey_count: Mapped[int] = mapped_column(default=0)
    over_bogey_count: Mapped[int] = mapped_column(default=0)

    user: Mapped[User | None] = relationship(lazy="raise")


class PlayerRecord(Base):
    """A row of one player's that the latest edit replaces as a whole."""

    __abstract__ = True

    round_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True, sort_order=-2)
    player_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True, sort_order=-1)
    # The round's revision when the row was last written.
    revision: Mapped[int]
    edit: Mapped[Edit] = mapped_column(PydanticJson(Edit))

    def apply_edit(self, values: BaseModel, edit: Edit, revision: int) -> None:
        """Take `values` and `revision`, unless the row already holds `edit` or a later one."""
        if inspect(self).persistent and not edit.is_later_than(self.edit):
            return
        for name, value in values:
            setattr(self, name, value)
        self.edit = edit
        self.revision = revision


def _build_player_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["round_id", "player_id"],
        ["round_players.round_id", "round_players.id"],
        ondelete="CASCADE",
    )


class HoleScore(PlayerRecord):
    __tablename__ = "hole_scores"
    __table_args__ = (_build_player_foreign_key(),)

    hole: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    strokes: Mapped[int | None]
    putts: Mapped[int | None]
    penalties: Mapped[int]
    fairway_hit: Mapped[FairwayHit] = mapped_column(String(8))
    miss_direction: Mapped[MissDirection | None] = mapped_column(String(8))


class Shot(PlayerRecord):
    """Where a shot was played from. A deleted shot keeps its row, to outrank older edits."""

    __tablename__ = "shots"
    __table_args__ = (_build_player_foreign_key(),)

    id: Mapped[PrimaryId]
    hole: Mapped[int]
    lat: Mapped[float]
    lng: Mapped[float]
    recorded_at: Mapped[datetime]
    source: Mapped[ShotSource] = mapped_column(String(8))
    club: Mapped[str | None] = mapped_column(String(MAX_CLUB_LENGTH))
    is_deleted: Mapped[bool]


class DeletedRound(Base):
    """Keeps a queued write from restoring a round."""

    __tablename__ = "deleted_rounds"

    id: Mapped[PrimaryId]
