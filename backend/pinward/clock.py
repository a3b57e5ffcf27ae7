"""The source of the current time, which tests replace."""

from collections.abc import Callable
from datetime import UTC, datetime

Clock = Callable[[], datetime]


def get_utc_now() -> datetime:
    return datetime.now(UTC)
