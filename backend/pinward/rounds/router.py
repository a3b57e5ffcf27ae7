from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from pinward.auth.dependencies import CurrentUser
from pinward.dependencies import TransactionDep
from pinward.pins.schemas import Pin
from pinward.rounds import detail, lifecycle, pins, planning, scores, shots
from pinward.rounds.requests import (
    MAX_NINES,
    GuestWrite,
    HoleNumber,
    NineWrite,
    ParWrite,
    RoundStart,
    ScoresWrite,
    ShotsWrite,
    StampedWrite,
)
from pinward.rounds.schemas import ActiveRound, RoundDetail, ScoreUpdate, ShotUpdate
from pinward.schemas import Id

router = APIRouter(prefix="/rounds", tags=["rounds"])


@router.post("", status_code=HTTPStatus.CREATED)
def start_round(transaction: TransactionDep, user: CurrentUser, start: RoundStart) -> RoundDetail:
    return lifecycle.start_round(transaction, user, start)


@router.get("/active")
def get_active_round(transaction: TransactionDep, user: CurrentUser) -> ActiveRound:
    return detail.get_active_round(transaction, user)


@router.get("/{round_id}")
def get_round(transaction: TransactionDep, user: CurrentUser, round_id: str) -> RoundDetail:
    return detail.get_round_detail(transaction, user, round_id)


@router.delete("/{round_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_round(transaction: TransactionDep, user: CurrentUser, round_id: Id) -> None:
    """Delete the round for every player. Owner only."""
    lifecycle.delete_round(transaction, user, round_id)


@router.put("/{round_id}/scores")
def save_scores(
    transaction: TransactionDep, user: CurrentUser, round_id: str, write: ScoresWrite
) -> ScoreUpdate:
    return scores.save_scores(transaction, user, round_id, write)


@router.post("/{round_id}/shots")
def save_shots(
    transaction: TransactionDep, user: CurrentUser, round_id: str, write: ShotsWrite
) -> ShotUpdate:
    return shots.save_shots(transaction, user, round_id, write)


@router.post("/{round_id}/finish")
def finish_round(
    transaction: TransactionDep, user: CurrentUser, round_id: str, write: StampedWrite
) -> RoundDetail:
    """Owner only, or any player once the owner's account is deleted."""
    return lifecycle.finish_round(transaction, user, round_id, write)


@router.post("/{round_id}/leave")
def leave_round(transaction: TransactionDep, user: CurrentUser, round_id: str) -> RoundDetail:
    """End the round for the caller only, who keeps their card."""
    return lifecycle.leave_round(transaction, user, round_id)


@router.put("/{round_id}/nines/{index}")
def save_nine(
    transaction: TransactionDep,
    user: CurrentUser,
    round_id: str,
    index: Annotated[int, Path(ge=0, lt=MAX_NINES)],
    write: NineWrite,
) -> RoundDetail:
    """Replace a nine, or add the second one. Owner only."""
    return planning.save_nine(transaction, user, round_id, index, write)


@router.put("/{round_id}/pars/{hole}")
def save_par(
    transaction: TransactionDep, user: CurrentUser, round_id: str, hole: HoleNumber, write: ParWrite
) -> RoundDetail:
    """Owner only."""
    return planning.save_par(transaction, user, round_id, hole, write)


@router.put("/{round_id}/guests/{guest_id}")
def save_guest(
    transaction: TransactionDep, user: CurrentUser, round_id: str, guest_id: Id, write: GuestWrite
) -> RoundDetail:
    """Add or rename a guest. Owner only."""
    return planning.save_guest(transaction, user, round_id, guest_id, write)


@router.delete("/{round_id}/guests/{guest_id}")
def remove_guest(
    transaction: TransactionDep, user: CurrentUser, round_id: str, guest_id: str
) -> RoundDetail:
    """Remove a guest and their scores. Owner only."""
    return planning.remove_guest(transaction, user, round_id, guest_id)


@router.get("/{round_id}/pins")
def list_round_pins(transaction: TransactionDep, user: CurrentUser, round_id: str) -> list[Pin]:
    """Every pin that was in effect at some moment of the round, oldest first."""
    return pins.list_round_pins(transaction, user, round_id)
