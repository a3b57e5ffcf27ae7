"""Today's pins at a demo course, and those of the days on which the demo golfer played it."""

from collections.abc import Iterator
from datetime import datetime

from numpy.random import Generator

from pinward.courses.geometry import Green
from pinward.courses.models import Course
from pinward.geo.projection import LocalProjection, measure_bearing_deg
from pinward.geo.schemas import Position
from pinward.pins.models import PinPosition
from pinward.pins.schemas import PinPlacement, PinPublication
from pinward.pins.service import publish_pins
from pinward.storage import Transaction
from pinward.users.models import User

# The remaining layouts show how the app falls back to the centre of the green.
PINNED_LAYOUT_COUNT = 2


def publish_demo_pins(
    transaction: Transaction, staff: User, course: Course, rng: Generator
) -> None:
    placements = [placement for placement, _ in _choose_placements(course, rng)]
    publish_pins(transaction, staff, course.id, PinPublication(placements=placements))


def build_past_pins(course: Course, effective_from: datetime, rng: Generator) -> list[PinPosition]:
    """Build the rows directly, because `publish_pins` moves a past time to the present."""
    return [
        PinPosition(
            **dict(placement),
            course_id=course.id,
            green_key=green.key,
            elev_m=green.centre.elev_m,
            effective_from=effective_from,
            published_at=effective_from,
        )
        for placement, green in _choose_placements(course, rng)
    ]


def _choose_placements(course: Course, rng: Generator) -> Iterator[tuple[PinPlacement, Green]]:
    for layout in course.layouts[:PINNED_LAYOUT_COUNT]:
        for hole in layout.holes:
            if hole.geometry:
                green = hole.geometry.greens[0]
                position = dict(_choose_position(green, hole.number, rng))
                yield PinPlacement(layout_id=layout.id, hole_number=hole.number, **position), green


def _choose_position(green: Green, hole_number: int, rng: Generator) -> Position:
    """Rotate through front, middle and back, as a greenkeeper does."""
    depth_m = (-7, 8, -3)[hole_number % 3] + rng.uniform(-1, 1)
    projection = LocalProjection(green.centre, measure_bearing_deg(green.front, green.back))
    return projection.unproject_position(rng.uniform(-4, 4), depth_m)
