from datetime import datetime

from sqlalchemy import ForeignKey, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from pinward.database import Base, PrimaryId
from pinward.passes.schemas import PassType


class StoreReceipt(Base):
    """A store transaction that was redeemed or refunded.

    It names no user and outlives account deletion, so that it never makes a second pass.
    """

    __tablename__ = "store_receipts"

    # SHA-256 of the store and its transaction id.
    id: Mapped[str] = mapped_column(String(64), primary_key=True)
    is_redeemed: Mapped[bool] = mapped_column(default=False)
    is_refunded: Mapped[bool] = mapped_column(default=False)
    # The store's time of the latest refund or reversal, whose notices arrive in any order.
    refund_changed_at: Mapped[datetime | None]


class PendingConsumption(Base):
    """A redeemed Google Play purchase, which Google refunds unless it is consumed in 3 days."""

    __tablename__ = "pending_consumptions"

    receipt_id: Mapped[str] = mapped_column(ForeignKey("store_receipts.id"), primary_key=True)
    product_id: Mapped[str] = mapped_column(String(64))
    purchase_token: Mapped[str] = mapped_column(Text)


class WatchPass(Base):
    __tablename__ = "watch_passes"

    id: Mapped[PrimaryId]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    receipt_id: Mapped[str] = mapped_column(ForeignKey("store_receipts.id"), unique=True)
    type: Mapped[PassType] = mapped_column(String(8))
    purchased_at: Mapped[datetime]
    # Both are null while a day pass is unused.
    activated_at: Mapped[datetime | None]
    expires_at: Mapped[datetime | None]
