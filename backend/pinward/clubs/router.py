from fastapi import APIRouter

from pinward.auth.dependencies import CurrentUser
from pinward.clubs import service
from pinward.clubs.schemas import Bag, ClubId, ClubsWrite
from pinward.dependencies import TransactionDep

router = APIRouter(prefix="/me/clubs", tags=["clubs"])


@router.get("")
def get_bag(transaction: TransactionDep, user: CurrentUser) -> Bag:
    return service.get_bag(transaction, user)


@router.post("")
def save_clubs(transaction: TransactionDep, user: CurrentUser, write: ClubsWrite) -> Bag:
    """Add the clubs, or change their typed distances. Other clubs are kept."""
    service.save_clubs(transaction, user, write.clubs)
    return service.get_bag(transaction, user)


@router.delete("/{club_id}")
def remove_club(transaction: TransactionDep, user: CurrentUser, club_id: ClubId) -> Bag:
    service.remove_club(transaction, user, club_id)
    return service.get_bag(transaction, user)
