"""The worker's Google Play jobs."""

from contextlib import suppress

import structlog
from sqlalchemy import delete, select

from pinward.passes.errors import InvalidReceiptError, StoreUnavailableError
from pinward.passes.google_play import GooglePlay
from pinward.passes.models import PendingConsumption
from pinward.passes.receipts import record_refund
from pinward.runtime import Runtime

logger = structlog.get_logger()


def consume_play_purchases(runtime: Runtime) -> None:
    """Consume the redeemed purchases that the app did not, because it closed or went offline."""
    google_play = runtime.services.stores.google_play
    if google_play is None:
        return
    with runtime.storage.open_transaction() as transaction:
        pending_consumptions = transaction.session.scalars(select(PendingConsumption)).all()
    for pending in pending_consumptions:
        try:
            _consume_purchase(google_play, pending)
        except StoreUnavailableError as error:
            logger.warning("consumption_failed", receipt_id=pending.receipt_id, reason=str(error))
            continue
        with runtime.storage.open_transaction() as transaction:
            statement = delete(PendingConsumption).filter_by(receipt_id=pending.receipt_id)
            transaction.session.execute(statement)


def revoke_voided_play_purchases(runtime: Runtime) -> None:
    google_play = runtime.services.stores.google_play
    if google_play is None:
        return
    for voided in google_play.list_voided_purchases():
        with runtime.storage.open_transaction() as transaction:
            record_refund(
                transaction,
                "googlePlay",
                voided.purchase_token,
                is_refunded=True,
                changed_at=voided.voided_time_millis,
            )


def _consume_purchase(google_play: GooglePlay, pending: PendingConsumption) -> None:
    # A token that Google no longer knows can never be consumed.
    with suppress(InvalidReceiptError):
        purchase = google_play.fetch_purchase(pending.product_id, pending.purchase_token)
        if purchase.needs_consumption:
            google_play.consume_purchase(pending.product_id, pending.purchase_token)
