"""Counters shared by all server processes. A window starts at its key's first hit."""

import hashlib
import math
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import case, delete
from sqlalchemy.dialects.mysql import insert

from pinward.errors import PinwardError
from pinward.rate_limits.models import RateLimitCounter
from pinward.runtime import Runtime
from pinward.storage import Transaction


class RateLimitedError(PinwardError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


def count_hit(transaction: Transaction, key: str, window: timedelta) -> RateLimitCounter:
    """Count in a separate transaction, so that a request that then fails still counts."""
    key_hash = hashlib.sha256(key.encode()).hexdigest()
    window_end = transaction.now + window
    is_expired = RateLimitCounter.expires_at <= transaction.now
    statement = insert(RateLimitCounter).values(
        key_hash=key_hash, hit_count=1, expires_at=window_end
    )
    # MySQL assigns in order, so hit_count must read expires_at before it changes.
    assignments = [
        ("hit_count", case((is_expired, 1), else_=RateLimitCounter.hit_count + 1)),
        (
            "expires_at",
            case((is_expired, statement.inserted.expires_at), else_=RateLimitCounter.expires_at),
        ),
    ]
    with transaction.storage.open_transaction() as counting:
        counting.session.execute(statement.on_duplicate_key_update(assignments))
        return counting.session.get_one(RateLimitCounter, key_hash)


def enforce_rate_limit(transaction: Transaction, key: str, limit: int, window: timedelta) -> None:
    counter = count_hit(transaction, key, window)
    if counter.hit_count > limit:
        retry_seconds = math.ceil((counter.expires_at - transaction.now).total_seconds())
        raise RateLimitedError(
            f"more than {limit} requests in {window.total_seconds():.0f} s",
            headers={"Retry-After": str(retry_seconds)},
        )


def delete_expired_counters(runtime: Runtime) -> None:
    with runtime.storage.open_transaction() as transaction:
        transaction.session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= transaction.now)
        )
