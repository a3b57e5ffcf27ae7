"""The pins that a round was played to."""

from datetime import timedelta

from pinward.pins.schemas import Pin
from pinward.pins.service import list_pins_during
from pinward.rounds.access import load_round
from pinward.rounds.shots import list_shots
from pinward.storage import Transaction
from pinward.users.models import User

# Covers the shots that are still in the phone's sync queue.
MAX_ROUND_DURATION = timedelta(hours=12)


def list_round_pins(transaction: Transaction, user: User, round_id: str) -> list[Pin]:
    golf_round = load_round(transaction, user, round_id)
    times = [
        golf_round.started_at,
        min(golf_round.started_at + MAX_ROUND_DURATION, transaction.now),
        *(shot.recorded_at for shot in list_shots(transaction, round_id, user.id)),
    ]
    pins = list_pins_during(transaction, golf_round.course_id, times)
    return [Pin.model_validate(pin) for pin in pins]
