from datetime import datetime
from typing import Literal

from pydantic import Field

from pinward.schemas import Schema, Timestamp

MAX_RECEIPT_LENGTH = 20_000

Store = Literal["appStore", "googlePlay"]
PassType = Literal["annual", "day"]
ProductId = Literal["watch_pass_annual", "watch_pass_day"]

PASS_TYPES: dict[str, PassType] = {"watch_pass_annual": "annual", "watch_pass_day": "day"}


class ReceiptSubmission(Schema):
    store: Store
    product_id: ProductId
    receipt: str = Field(
        max_length=MAX_RECEIPT_LENGTH,
        pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]*$",
        description="The App Store's signed transaction, or Google Play's purchase token.",
    )


class AppStoreNotification(Schema):
    signed_payload: str


class RoundCoverage(Schema):
    started_at: Timestamp = Field(description="Used if the server does not have the round.")


class ActivatedPass(Schema):
    type: PassType
    activated_at: datetime
    expires_at: datetime


class PassStatus(Schema):
    latest_pass: ActivatedPass | None = Field(
        description="The pass that expires last, even if it has expired. "
        "It covers every round that started before its `expiresAt`."
    )
    unused_day_pass_count: int
