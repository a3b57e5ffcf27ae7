"""Proposes the course, layout and number of each hole. Staff can change the proposal."""

from collections import Counter
from dataclasses import dataclass

from pydantic import Field

from pinward.courses.plans import (
    HOLES_PER_LAYOUT,
    MAX_LAYOUT_NAME_LENGTH,
    MAX_NAME_LENGTH,
    MAX_PAR,
    MIN_PAR,
)
from pinward.importers.course.candidates import MIN_HOLE_LENGTH_M, HoleCandidate
from pinward.importers.course.routings import Routing, fill_gaps, find_routings
from pinward.importers.course.sites import Site
from pinward.schemas import Schema

# A nine with fewer mapped holes is more likely the edge of a neighbouring course.
MIN_HOLES_PER_LAYOUT = 7
NINE_NAMES = ("Out", "In")


class HoleAssignment(Schema):
    """Where a hole belongs. `course`, `layout` and `number` are required unless it is skipped."""

    hole_id: str
    course: str = Field(default="", max_length=MAX_NAME_LENGTH)
    layout: str = Field(default="", max_length=MAX_LAYOUT_NAME_LENGTH)
    number: int | None = Field(default=None, ge=1, le=HOLES_PER_LAYOUT)
    par: int = Field(ge=MIN_PAR, le=MAX_PAR)
    is_reversed: bool = Field(default=False, description="The line was drawn from the green.")
    is_skipped: bool = False


@dataclass(frozen=True)
class Nine:
    """`course_name` is empty where the nine belongs to the course that its site names."""

    course_name: str
    layout_name: str
    holes: dict[int, HoleCandidate]
    is_inferred: bool


def find_nines(site: Site, is_beside_outlined_course: bool) -> tuple[list[Nine], dict[str, str]]:
    """Return the site's nines in playing order, and the reason for each hole id left out."""
    holes = [hole for hole in site.holes if hole.line.length >= MIN_HOLE_LENGTH_M]
    skip_reasons = {hole.id: f"shorter than {MIN_HOLE_LENGTH_M} m" for hole in site.holes}
    skip_reasons |= {hole.id: "no number in its ref or name tag" for hole in holes}
    unnumbered = [hole for hole in holes if hole.label.number is None]

    accepted = []
    for routing in sorted(find_routings(holes), key=_get_sort_key):
        fill_gaps(routing, unnumbered)
        complete_nines = {}
        for index, nine in _split_routing(routing).items():
            if reason := _find_rejection_reason(nine, routing):
                skip_reasons |= {hole.id: reason for hole in nine.values()}
            else:
                complete_nines[index] = nine
        if complete_nines:
            accepted.append((routing, complete_nines))

    # An export of one course's bounding box includes the nearest holes of its neighbours.
    has_first_nine = any(len(nines.get(0, {})) == HOLES_PER_LAYOUT for _, nines in accepted)
    if accepted and is_beside_outlined_course and not has_first_nine:
        reason = "outside every outline, and holes 1 to 9 of its course are incomplete"
        return [], dict.fromkeys(skip_reasons, reason)

    nines = _name_nines(accepted, has_outline=bool(site.outlines))
    placed_ids = {hole.id for nine in nines for hole in nine.holes.values()}
    return nines, {key: reason for key, reason in skip_reasons.items() if key not in placed_ids}


def _get_sort_key(routing: Routing) -> tuple[int, int, bool, str]:
    """Order by first number, then 18 holes before nine, then by name with "In" after "Out"."""
    is_in_nine = routing.name.casefold() == "in"
    return (
        (min(routing.holes) - 1) // HOLES_PER_LAYOUT,
        -_count_nines(routing),
        is_in_nine,
        routing.name,
    )


def _count_nines(routing: Routing) -> int:
    return round(len(routing.holes) / HOLES_PER_LAYOUT)


def _split_routing(routing: Routing) -> dict[int, dict[int, HoleCandidate]]:
    """Return the holes by the index of their nine, then by their number 1 to 9 within it."""
    nines: dict[int, dict[int, HoleCandidate]] = {}
    for number, hole in sorted(routing.holes.items()):
        index, offset = divmod(number - 1, HOLES_PER_LAYOUT)
        nines.setdefault(index, {})[offset + 1] = hole
    return nines


def _find_rejection_reason(nine: dict[int, HoleCandidate], routing: Routing) -> str | None:
    if routing.is_inferred and len(nine) < HOLES_PER_LAYOUT:
        return "the ref is repeated, and no complete nine can be walked through this hole"
    if len(nine) < MIN_HOLES_PER_LAYOUT:
        return f"only {len(nine)} of the {HOLES_PER_LAYOUT} holes of its nine are mapped"
    return None


def _name_nines(
    accepted: list[tuple[Routing, dict[int, dict[int, HoleCandidate]]]], has_outline: bool
) -> list[Nine]:
    name_counts = Counter(routing.name for routing, _ in accepted)
    ordinals: Counter[str] = Counter()
    nines = []
    for routing, routing_nines in accepted:
        name = routing.name[: MAX_LAYOUT_NAME_LENGTH // 2]
        if name_counts[routing.name] > 1:
            ordinals[name] += 1
            name = f"{name or 'Course'} {ordinals[name]}"
        # Without an outline, nothing says that a named 18 shares a club with its neighbours.
        is_own_course = bool(routing.name) and not has_outline and len(routing_nines) > 1
        for index, holes in routing_nines.items():
            if is_own_course or not name:
                layout_name = _name_nine(index)
            else:
                layout_name = f"{name} {_name_nine(index)}" if len(routing_nines) > 1 else name
            nines.append(
                Nine(name if is_own_course else "", layout_name, holes, routing.is_inferred)
            )
    return sorted(nines, key=lambda nine: not nine.course_name)


def _name_nine(index: int) -> str:
    if index < len(NINE_NAMES):
        return NINE_NAMES[index]
    return f"{index * HOLES_PER_LAYOUT + 1}–{(index + 1) * HOLES_PER_LAYOUT}"
