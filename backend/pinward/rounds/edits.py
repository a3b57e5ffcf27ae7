"""Decides which of two edits of one item is the later, whatever their arrival order."""

from datetime import datetime, timedelta

from pydantic import BaseModel

from pinward.rounds.requests import EditStamp

MAX_TRANSIT_TIME = timedelta(minutes=2)
MAX_EDIT_AGE = timedelta(days=365)


class Edit(BaseModel):
    """`edited_at` is on the server's clock."""

    device_id: str
    sequence: int
    edited_at: datetime

    def is_later_than(self, other: "Edit") -> bool:
        if self.device_id == other.device_id:
            return self.sequence > other.sequence
        return (self.edited_at, self.device_id) > (other.edited_at, other.device_id)


def resolve_edit(stamp: EditStamp, now: datetime) -> Edit:
    """Convert `stamp` to the server's clock, on which an edit is never in the future.

    If transit time explains the difference between `sent_at` and `now`, the device's clock is
    taken as right. Otherwise only the edit's age is, which a constant offset does not affect.
    """
    is_clock_right = timedelta(0) <= now - stamp.sent_at <= MAX_TRANSIT_TIME
    sent_at = stamp.sent_at if is_clock_right else now
    age = min(max(stamp.sent_at - stamp.edited_at, timedelta(0)), MAX_EDIT_AGE)
    return Edit(device_id=stamp.device_id, sequence=stamp.sequence, edited_at=sent_at - age)
