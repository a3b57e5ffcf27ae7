"""Pin requests and responses."""

from datetime import datetime
from typing import Literal

from pydantic import Field

from pinward.courses.plans import HOLES_PER_LAYOUT
from pinward.geo.schemas import Position
from pinward.realtime.schemas import Event
from pinward.schemas import Id, Schema, Timestamp

MAX_PINS_PER_REQUEST = 100


class PinPlacement(Position):
    layout_id: Id
    hole_number: int = Field(ge=1, le=HOLES_PER_LAYOUT)


class PinPublication(Schema):
    placements: list[PinPlacement] = Field(min_length=1, max_length=MAX_PINS_PER_REQUEST)
    effective_from: Timestamp | None = Field(default=None, description="Null means now.")


class Pin(Schema):
    id: str
    course_id: str
    layout_id: str
    hole_number: int
    green_key: str
    lat: float
    lng: float
    elev_m: float | None
    effective_from: datetime
    published_at: datetime = Field(description="Orders pins with the same `effectiveFrom`.")


class PinSchedule(Schema):
    """Each hole's pin in effect at `server_time`, and every pin scheduled after it."""

    pins: list[Pin]
    server_time: datetime


class PinUpdated(Event, Pin):
    type: Literal["pin.updated"] = "pin.updated"


class PinCancelled(Event):
    type: Literal["pin.cancelled"] = "pin.cancelled"
    id: str
    course_id: str
