"""The regular golfer's clubs, with the optimistic distances that golfers type."""

from dev.backend.demo.hole_simulation import CLUB_DISTANCES_M
from pinward.clubs.schemas import CLUB_IDS, ClubInput
from pinward.clubs.service import save_clubs
from pinward.storage import Transaction
from pinward.users.models import User

OVERESTIMATE_M = 4


def create_clubs(transaction: Transaction, user: User) -> None:
    clubs = [
        ClubInput(id=club_id, typed_distance_m=CLUB_DISTANCES_M[club_id] + OVERESTIMATE_M)
        for club_id in CLUB_IDS
        if club_id in CLUB_DISTANCES_M
    ]
    save_clubs(transaction, user, clubs)
