from http import HTTPStatus

from pinward.errors import ConflictError, InvalidRequestError, PinwardError, UnavailableError


class InvalidReceiptError(InvalidRequestError):
    code = "receipt_invalid"


class ReceiptUsedError(ConflictError):
    code = "receipt_used"


class OtherAccountPurchaseError(ConflictError):
    code = "purchase_other_account"


class PurchasePendingError(ConflictError):
    code = "purchase_pending"


class PurchaseRefundedError(ConflictError):
    code = "purchase_refunded"


class StoreUnavailableError(UnavailableError):
    code = "store_unavailable"


class StoreNotConfiguredError(UnavailableError):
    code = "store_not_configured"


class PassRequiredError(PinwardError):
    status = HTTPStatus.PAYMENT_REQUIRED
    code = "watch_pass_required"
