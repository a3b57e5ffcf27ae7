from typing import Literal, get_args

from pydantic import Field

from pinward.schemas import Schema

ClubId = Literal[
    "driver", "3w", "5w", "7w", "3h", "4h", "5h", "3i", "4i", "5i", "6i", "7i", "8i", "9i",
    "pw", "gw", "sw", "lw",
]  # fmt: skip
# From the longest club to the shortest. The putter has no distance, so it is not listed.
CLUB_IDS: tuple[ClubId, ...] = get_args(ClubId)

MIN_CLUB_DISTANCE_M = 10
MAX_CLUB_DISTANCE_M = 400


class ClubInput(Schema):
    id: ClubId
    typed_distance_m: float = Field(ge=MIN_CLUB_DISTANCE_M, le=MAX_CLUB_DISTANCE_M)


class ClubsWrite(Schema):
    clubs: list[ClubInput] = Field(min_length=1, max_length=len(CLUB_IDS))


class ClubDetail(ClubInput):
    distance_m: float = Field(description="Measured if `isMeasured`, else `typedDistanceM`.")
    is_measured: bool
    shot_count: int = Field(description="The recent shots with this club, without mishits.")


class Bag(Schema):
    clubs: list[ClubDetail]
    min_shot_count: int = Field(description="The `shotCount` from which a club is measured.")
