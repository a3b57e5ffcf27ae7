from datetime import datetime
from typing import Literal

from pydantic import Field

from pinward.history.schemas import NineName
from pinward.schemas import Schema

InvitationStatus = Literal["open", "joined", "finished", "full"]


class Invitation(Schema):
    """What the holder of a code may know about its round. It holds no scores."""

    status: InvitationStatus = Field(description="`finished` also for an abandoned round.")
    round_id: str | None = Field(description="Null unless the viewer has a card in the round.")
    owner_name: str | None
    course_name: str
    cover_url: str | None
    attribution: str | None = Field(description="Of the map data that a drawn cover shows.")
    time_zone: str
    nines: list[NineName]
    tee: str | None
    is_competition: bool
    started_at: datetime
    player_count: int
