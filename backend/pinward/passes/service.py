"""A user's passes, and their use in a round."""

from datetime import datetime, timedelta

from sqlalchemy import select

from pinward.passes.errors import PassRequiredError
from pinward.passes.models import StoreReceipt, WatchPass
from pinward.passes.schemas import ActivatedPass, PassStatus, PassType, RoundCoverage
from pinward.rounds.access import load_round
from pinward.rounds.errors import RoundDeletedError, RoundNotFoundError
from pinward.storage import Transaction
from pinward.users.models import User
from pinward.users.service import lock_user

PASS_DURATIONS: dict[PassType, timedelta] = {
    "annual": timedelta(days=365),
    "day": timedelta(hours=24),
}


def get_pass_status(transaction: Transaction, user: User) -> PassStatus:
    passes = _list_passes(transaction, user)
    activated_passes = [ActivatedPass.model_validate(item) for item in passes if item.expires_at]
    return PassStatus(
        latest_pass=max(activated_passes, key=lambda item: item.expires_at, default=None),
        unused_day_pass_count=len(passes) - len(activated_passes),
    )


def cover_round(
    transaction: Transaction, user: User, round_id: str, coverage: RoundCoverage | None
) -> PassStatus:
    """Activate a day pass from the round's start, unless a pass already covers the round."""
    lock_user(transaction, user)
    started_at = _get_start_time(transaction, user, round_id, coverage)
    passes = _list_passes(transaction, user)
    # Only `started_at` is compared, so expiry never interrupts a round.
    if not any(item.expires_at and item.expires_at > started_at for item in passes):
        unused_pass = next((item for item in passes if item.expires_at is None), None)
        if unused_pass is None:
            raise PassRequiredError(f"no pass covers round {round_id!r}")
        activate_pass(unused_pass, started_at)
    return get_pass_status(transaction, user)


def activate_pass(watch_pass: WatchPass, activated_at: datetime) -> None:
    watch_pass.activated_at = activated_at
    watch_pass.expires_at = activated_at + PASS_DURATIONS[watch_pass.type]


def _get_start_time(
    transaction: Transaction, user: User, round_id: str, coverage: RoundCoverage | None
) -> datetime:
    """A round that is played and deleted offline never reaches the server, but uses a pass."""
    try:
        return load_round(transaction, user, round_id).started_at
    except (RoundDeletedError, RoundNotFoundError):
        if coverage is None:
            raise
        return min(coverage.started_at, transaction.now)


def _list_passes(transaction: Transaction, user: User) -> list[WatchPass]:
    """Return the passes that were not refunded, oldest first."""
    statement = (
        select(WatchPass)
        .join(StoreReceipt)
        .where(WatchPass.user_id == user.id, ~StoreReceipt.is_refunded)
        .order_by(WatchPass.purchased_at)
    )
    return list(transaction.session.scalars(statement))
