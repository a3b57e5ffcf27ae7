"""Turns each store receipt into one pass, and applies refunds."""

import hashlib
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from pinward.passes.errors import (
    InvalidReceiptError,
    OtherAccountPurchaseError,
    PurchaseRefundedError,
    ReceiptUsedError,
)
from pinward.passes.models import PendingConsumption, StoreReceipt, WatchPass
from pinward.passes.purchase import Purchase
from pinward.passes.schemas import PASS_TYPES, PassStatus, ReceiptSubmission, Store
from pinward.passes.service import activate_pass, get_pass_status
from pinward.passes.stores import Stores
from pinward.rate_limits.service import enforce_rate_limit
from pinward.runtime import Runtime
from pinward.storage import Transaction
from pinward.users.models import User

MAX_SUBMISSIONS_PER_HOUR = 60
IS_REFUNDED_BY_NOTIFICATION_TYPE = {"REFUND": True, "REVOKE": True, "REFUND_REVERSED": False}


def redeem_receipt(runtime: Runtime, user: User, submission: ReceiptSubmission) -> PassStatus:
    """Create the receipt's pass. No transaction is open during the call to the store."""
    with runtime.storage.open_transaction() as transaction:
        enforce_rate_limit(
            transaction, f"receipt:{user.id}", MAX_SUBMISSIONS_PER_HOUR, timedelta(hours=1)
        )
    purchase = _verify_submission(runtime.services.stores, submission, runtime.storage.clock())
    with runtime.storage.open_transaction() as transaction:
        _redeem_purchase(transaction, user, purchase)
        return get_pass_status(transaction, user)


def _redeem_purchase(transaction: Transaction, user: User, purchase: Purchase) -> None:
    """The purchase's owner may submit it again without effect."""
    receipt = _lock_receipt(transaction, purchase.store, purchase.transaction_id)
    if purchase.is_refunded or receipt.is_refunded:
        raise PurchaseRefundedError("the purchase was refunded or cancelled")
    if receipt.is_redeemed:
        statement = select(WatchPass.user_id).where(WatchPass.receipt_id == receipt.id)
        if transaction.session.scalar(statement) != user.id:
            raise ReceiptUsedError("receipt has already made a pass for another account")
    elif _is_for_other_account(transaction, purchase, user):
        raise OtherAccountPurchaseError("the purchase was made for another account")
    else:
        _create_pass(transaction, user, receipt, purchase)


def apply_app_store_notification(
    transaction: Transaction, stores: Stores, signed_payload: str
) -> None:
    app_store = stores.require_app_store()
    notification = app_store.verify_notification(signed_payload, transaction.now)
    is_refunded = IS_REFUNDED_BY_NOTIFICATION_TYPE.get(notification.notification_type or "")
    signed_transaction = notification.data and notification.data.signed_transaction_info
    if is_refunded is None or not signed_transaction:
        return
    purchase = app_store.verify_purchase(signed_transaction, transaction.now)
    changed_at = notification.signed_date or transaction.now
    record_refund(transaction, "appStore", purchase.transaction_id, is_refunded, changed_at)


def record_refund(
    transaction: Transaction,
    store: Store,
    transaction_id: str,
    is_refunded: bool,
    changed_at: datetime,
) -> None:
    """Also records a receipt without a pass, whose earlier signature stays valid."""
    receipt = _lock_receipt(transaction, store, transaction_id)
    if receipt.refund_changed_at is None or receipt.refund_changed_at < changed_at:
        receipt.is_refunded = is_refunded
        receipt.refund_changed_at = changed_at


def _verify_submission(stores: Stores, submission: ReceiptSubmission, now: datetime) -> Purchase:
    if submission.store == "appStore":
        purchase = stores.require_app_store().verify_purchase(submission.receipt, now)
    else:
        google_play = stores.require_google_play()
        purchase = google_play.fetch_purchase(submission.product_id, submission.receipt)
    if purchase.product_id != submission.product_id:
        raise InvalidReceiptError(
            f"receipt is for {purchase.product_id!r}, not productId {submission.product_id!r}"
        )
    return purchase


def _is_for_other_account(transaction: Transaction, purchase: Purchase, user: User) -> bool:
    """A deleted account cannot redeem its purchase, so whoever holds the receipt may."""
    if purchase.account_id in (None, user.id):
        return False
    return transaction.session.get(User, purchase.account_id) is not None


def _lock_receipt(transaction: Transaction, store: Store, transaction_id: str) -> StoreReceipt:
    """Insert the row if it is new. The statement holds the row's lock until the commit."""
    receipt_id = hashlib.sha256(f"{store}:{transaction_id}".encode()).hexdigest()
    statement = insert(StoreReceipt).values(id=receipt_id).on_duplicate_key_update(id=receipt_id)
    transaction.session.execute(statement)
    return transaction.session.get_one(StoreReceipt, receipt_id)


def _create_pass(
    transaction: Transaction, user: User, receipt: StoreReceipt, purchase: Purchase
) -> None:
    receipt.is_redeemed = True
    watch_pass = WatchPass(
        user_id=user.id,
        receipt_id=receipt.id,
        type=PASS_TYPES[purchase.product_id],
        purchased_at=purchase.purchased_at,
    )
    if watch_pass.type == "annual":
        activate_pass(watch_pass, purchase.purchased_at)
    transaction.session.add(watch_pass)
    if purchase.needs_consumption:
        transaction.session.add(
            PendingConsumption(
                receipt_id=receipt.id,
                product_id=purchase.product_id,
                purchase_token=purchase.transaction_id,
            )
        )
