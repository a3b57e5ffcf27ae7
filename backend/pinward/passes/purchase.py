from dataclasses import dataclass
from datetime import datetime

from pinward.passes.schemas import Store


@dataclass(frozen=True)
class Purchase:
    """A purchase as its store reports it."""

    store: Store
    transaction_id: str
    product_id: str
    purchased_at: datetime
    # The user id that the app gave the store. An offer code redeemed in the store has none.
    account_id: str | None
    is_refunded: bool
    needs_consumption: bool = False
