"""The day's pins at a demo course."""

from numpy.random import Generator

from pinward.courses.geometry import Green
from pinward.courses.models import Course
from pinward.geo.projection import LocalProjection, measure_bearing_deg
from pinward.geo.schemas import Position
from pinward.pins.schemas import PinPlacement, PinPublication
from pinward.pins.service import publish_pins
from pinward.storage import Transaction
from pinward.users.models import User

# The remaining layouts show how the app falls back to the centre of the green.
PINNED_LAYOUT_COUNT = 2


def publish_demo_pins(
    transaction: Transaction, staff: User, course: Course, rng: Generator
) -> None:
    placements = [
        PinPlacement(
            layout_id=layout.id,
            hole_number=hole.number,
            **dict(_choose_position(hole.geometry.greens[0], hole.number, rng)),
        )
        for layout in course.layouts[:PINNED_LAYOUT_COUNT]
        for hole in layout.holes
        if hole.geometry
    ]
    publish_pins(transaction, staff, course.id, PinPublication(placements=placements))


def _choose_position(green: Green, hole_number: int, rng: Generator) -> Position:
    """Rotate through front, middle and back, as a greenkeeper does."""
    depth_m = (-7, 8, -3)[hole_number % 3] + rng.uniform(-1, 1)
    projection = LocalProjection(green.centre, measure_bearing_deg(green.front, green.back))
    return projection.unproject_position(rng.uniform(-4, 4), depth_m)
