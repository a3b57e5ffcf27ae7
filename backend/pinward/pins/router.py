from http import HTTPStatus

from fastapi import APIRouter

from pinward.auth.dependencies import REQUIRE_SIGN_IN, CurrentUser
from pinward.dependencies import TransactionDep
from pinward.pins import service
from pinward.pins.schemas import Pin, PinPublication, PinSchedule

router = APIRouter(
    prefix="/courses/{course_id}/pins", tags=["pins"], dependencies=[REQUIRE_SIGN_IN]
)


@router.get("")
def get_pin_schedule(transaction: TransactionDep, course_id: str) -> PinSchedule:
    return service.get_pin_schedule(transaction, course_id)


@router.post("", status_code=HTTPStatus.CREATED)
def publish_pins(
    transaction: TransactionDep, user: CurrentUser, course_id: str, publication: PinPublication
) -> list[Pin]:
    """Staff of the course only."""
    return service.publish_pins(transaction, user, course_id, publication)


@router.delete("/{pin_id}", status_code=HTTPStatus.NO_CONTENT)
def cancel_pin(transaction: TransactionDep, user: CurrentUser, course_id: str, pin_id: str) -> None:
    """Cancel a scheduled pin. Staff of the course only."""
    service.cancel_pin(transaction, user, course_id, pin_id)
