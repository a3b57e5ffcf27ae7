from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from pinward.dependencies import TransactionDep
from pinward.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
def check_health(transaction: TransactionDep) -> Health:
    """Responds with 503 while the database is unreachable."""
    transaction.session.execute(select(1))
    return Health(status="ok")
