"""Finds the stored layouts and greens that a plan describes, whatever it calls them."""

from pinward.courses.geometry import Green, HoleGeometry
from pinward.courses.models import Layout
from pinward.courses.plans import LayoutPlan
from pinward.geo.projection import measure_distance_m

# Redrawing a green moves its centre less than this, and two greens are farther apart.
MAX_SAME_GREEN_DISTANCE_M = 10
# A line of play can end this far from the centre of its green.
MAX_SAME_HOLE_DISTANCE_M = 45


def match_layouts(layouts: list[Layout], plans: list[LayoutPlan]) -> dict[str, Layout]:
    """Return the stored layout of each plan name: the one with its holes, else with its name."""
    matches: dict[str, Layout] = {}
    for is_match in (_has_same_holes, _has_same_name):
        for plan in plans:
            unmatched = (layout for layout in layouts if layout not in matches.values())
            layout = next((layout for layout in unmatched if is_match(layout, plan)), None)
            if layout and plan.name not in matches:
                matches[plan.name] = layout
    return matches


def is_same_hole(first: HoleGeometry, second: HoleGeometry) -> bool:
    return any(
        measure_distance_m(green.centre, other.centre) <= MAX_SAME_HOLE_DISTANCE_M
        for green in first.greens
        for other in second.greens
    )


def choose_green_key(green: Green, stored_greens: list[Green]) -> str:
    """Pins and scans refer to keys, but a file without ids numbers its greens by their order."""
    for stored in stored_greens:
        if measure_distance_m(stored.centre, green.centre) <= MAX_SAME_GREEN_DISTANCE_M:
            return stored.key
    if any(stored.key == green.key for stored in stored_greens):
        return f"{green.centre.lat:.6f},{green.centre.lng:.6f}"
    return green.key


def _has_same_holes(layout: Layout, plan: LayoutPlan) -> bool:
    """Return whether most of the holes that both have mapped end at the same green."""
    planned = {hole.number: hole.geometry for hole in plan.holes}
    results = [
        is_same_hole(hole.geometry, geometry)
        for hole in layout.holes
        if hole.geometry and (geometry := planned[hole.number])
    ]
    return sum(results) * 2 > len(results)


def _has_same_name(layout: Layout, plan: LayoutPlan) -> bool:
    return plan.name in (layout.source_name, layout.name)
