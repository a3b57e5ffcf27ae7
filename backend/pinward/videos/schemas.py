from typing import Literal

from pydantic import Field

from pinward.rendering.video.storyboard import DistanceUnit
from pinward.schemas import Schema
from pinward.users.schemas import Locale

VideoState = Literal["queued", "rendering", "ready", "failed"]


class VideoOptions(Schema):
    hole: int | None = Field(ge=1, le=18, description="Null for every hole that has shots.")
    unit: DistanceUnit
    locale: Locale


class VideoStatus(Schema):
    id: str
    state: VideoState
    progress: float = Field(description="From 0 to 1.")
