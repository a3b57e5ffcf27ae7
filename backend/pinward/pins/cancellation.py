"""Withdraws the pins that a change of a hole's map leaves off its greens."""

from sqlalchemy import select

from pinward.courses.models import Hole
from pinward.geo.schemas import Position
from pinward.pins.models import PinPosition
from pinward.pins.schemas import PinCancelled
from pinward.pins.service import is_on_green
from pinward.realtime.schemas import get_course_topic
from pinward.storage import Transaction


def cancel_pins_off_green(transaction: Transaction, hole: Hole) -> None:
    greens = {green.key: green for green in (hole.geometry.greens if hole.geometry else [])}
    statement = (
        select(PinPosition)
        .filter_by(layout_id=hole.layout_id, hole_number=hole.number, cancelled_at=None)
        .order_by(PinPosition.effective_from, PinPosition.published_at)
    )
    pins = transaction.session.scalars(statement).all()
    past_pins = [pin for pin in pins if pin.effective_from <= transaction.now]
    for pin in [*past_pins[-1:], *pins[len(past_pins) :]]:
        green = greens.get(pin.green_key)
        if green and is_on_green(green, Position.model_validate(pin)):
            continue
        # Cancelling only the pin in effect would bring an earlier day's pin back.
        for cancelled_pin in past_pins if pin in past_pins else [pin]:
            cancelled_pin.cancelled_at = transaction.now
        topic = get_course_topic(pin.course_id)
        transaction.publish_event(PinCancelled(topic=topic, id=pin.id, course_id=pin.course_id))
