from datetime import datetime

from pydantic import Field

from pinward.rounds.schemas import RoundState
from pinward.schemas import Schema


class NineName(Schema):
    name: str | None


class HistoryRound(Schema):
    """A round that has ended for the user, with the totals of their own card."""

    id: str
    course_name: str
    time_zone: str
    nines: list[NineName]
    tee: str | None
    state: RoundState
    started_at: datetime
    scored_hole_count: int
    strokes: int
    to_par: int


class CardTotals(Schema):
    """Sums over the holes of one or more cards."""

    strokes: int
    putts: int
    putted_hole_count: int
    fairway_hit_count: int
    fairway_attempt_count: int
    green_hit_count: int
    scramble_count: int
    scramble_attempt_count: int
    under_par_count: int
    par_count: int
    bogey_count: int
    over_bogey_count: int


class TrendPoint(Schema):
    round_id: str
    course_name: str
    started_at: datetime
    time_zone: str


class TrendRound(TrendPoint):
    totals: CardTotals


class RoundLengthStatistics(Schema):
    """The rounds in which exactly `hole_count` holes were scored."""

    hole_count: int
    round_count: int
    average_strokes: float | None
    best_strokes: int | None
    trend: list[TrendRound] = Field(description="The latest rounds, oldest first.")


class HandicapRound(TrendPoint):
    adjusted_strokes: int
    differential: float
    index: float | None = Field(description="The estimate after this round.")
    is_averaged: bool = Field(description="Whether the current estimate uses the differential.")


class HandicapEstimate(Schema):
    index: float | None = Field(description="Negative for a plus handicap.")
    adjustment: float = Field(description="Added to the average while there are few rounds.")
    missing_round_count: int = Field(description="Rounds to play before there is an index.")
    rounds: list[HandicapRound] = Field(description="The scoring record, oldest first.")


class Statistics(Schema):
    round_count: int = Field(description="Ended rounds with at least one scored hole.")
    totals: CardTotals = Field(description="Over every ended round, partial ones included.")
    eighteen_holes: RoundLengthStatistics
    nine_holes: RoundLengthStatistics
    handicap: HandicapEstimate
