from http import HTTPStatus

from anyio import to_thread
from fastapi import APIRouter

from pinward.auth.dependencies import CurrentUser, DetachedUser
from pinward.dependencies import ProviderLimiter, RuntimeDep, TransactionDep
from pinward.passes import receipts, service
from pinward.passes.schemas import (
    AppStoreNotification,
    PassStatus,
    ReceiptSubmission,
    RoundCoverage,
)

router = APIRouter(prefix="/passes", tags=["passes"])


@router.get("")
def get_pass_status(transaction: TransactionDep, user: CurrentUser) -> PassStatus:
    return service.get_pass_status(transaction, user)


@router.post("/verify")
async def verify_receipt(
    runtime: RuntimeDep, limiter: ProviderLimiter, user: DetachedUser, submission: ReceiptSubmission
) -> PassStatus:
    """Finish or consume the purchase on the device only after this succeeds."""
    return await to_thread.run_sync(
        receipts.redeem_receipt, runtime, user, submission, limiter=limiter
    )


@router.put("/rounds/{round_id}")
def cover_round(
    transaction: TransactionDep,
    user: CurrentUser,
    round_id: str,
    coverage: RoundCoverage | None = None,
) -> PassStatus:
    """Record that the watch is used in the round, which may activate a day pass."""
    return service.cover_round(transaction, user, round_id, coverage)


@router.post("/app-store/notifications", status_code=HTTPStatus.NO_CONTENT)
def receive_app_store_notification(
    transaction: TransactionDep, runtime: RuntimeDep, notification: AppStoreNotification
) -> None:
    """Called by the App Store, and authenticated by the payload's signature."""
    stores = runtime.services.stores
    receipts.apply_app_store_notification(transaction, stores, notification.signed_payload)
