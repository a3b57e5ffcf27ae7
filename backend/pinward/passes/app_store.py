"""App Store transactions and version 2 server notifications."""

from dataclasses import dataclass
from datetime import datetime
from typing import TypeVar

from pydantic import AwareDatetime, ValidationError

from pinward.passes.errors import InvalidReceiptError
from pinward.passes.purchase import Purchase
from pinward.passes.signed_data import SignedDataError, SignedDataVerifier
from pinward.schemas import Schema

PRODUCTION = "Production"
SANDBOX = "Sandbox"

PayloadT = TypeVar("PayloadT", bound=Schema)


class AppIdentity(Schema):
    bundle_id: str | None = None
    environment: str | None = None


class TransactionPayload(AppIdentity):
    transaction_id: str | None = None
    product_id: str | None = None
    purchase_date: AwareDatetime | None = None
    app_account_token: str | None = None
    revocation_date: AwareDatetime | None = None


class NotificationData(AppIdentity):
    app_apple_id: int | None = None
    signed_transaction_info: str | None = None


class NotificationPayload(Schema):
    notification_type: str | None = None
    signed_date: AwareDatetime | None = None
    data: NotificationData | None = None


@dataclass(frozen=True)
class AppStore:
    verifier: SignedDataVerifier
    bundle_id: str
    app_apple_id: int
    environments: frozenset[str]

    def verify_purchase(self, signed_transaction: str, now: datetime) -> Purchase:
        payload = self.verify_transaction(signed_transaction, now)
        if not (payload.transaction_id and payload.product_id and payload.purchase_date):
            raise InvalidReceiptError("receipt lacks transactionId, productId or purchaseDate")
        return Purchase(
            store="appStore",
            transaction_id=payload.transaction_id,
            product_id=payload.product_id,
            purchased_at=payload.purchase_date,
            account_id=payload.app_account_token and payload.app_account_token.lower(),
            is_refunded=payload.revocation_date is not None,
        )

    def verify_transaction(self, token: str, now: datetime) -> TransactionPayload:
        payload = self._decode(TransactionPayload, token, now)
        self._check_identity(payload)
        return payload

    def verify_notification(self, token: str, now: datetime) -> NotificationPayload:
        """`signed_transaction_info` is a second JWS, which this does not verify."""
        payload = self._decode(NotificationPayload, token, now)
        if data := payload.data:
            # Sandbox notifications may omit appAppleId.
            is_required = data.environment == PRODUCTION or SANDBOX not in self.environments
            if is_required and data.app_apple_id != self.app_apple_id:
                raise SignedDataError("INVALID_APP_IDENTIFIER", f"appAppleId {data.app_apple_id}")
            self._check_identity(data)
        return payload

    def _decode(self, payload_type: type[PayloadT], token: str, now: datetime) -> PayloadT:
        try:
            return payload_type.model_validate(self.verifier.decode_payload(token, now))
        except ValidationError as error:
            raise InvalidReceiptError(f"the payload is no {payload_type.__name__}") from error

    def _check_identity(self, identity: AppIdentity) -> None:
        if identity.bundle_id != self.bundle_id:
            raise SignedDataError("INVALID_APP_IDENTIFIER", f"bundleId {identity.bundle_id!r}")
        if identity.environment not in self.environments:
            raise SignedDataError("INVALID_ENVIRONMENT", f"environment {identity.environment!r}")
