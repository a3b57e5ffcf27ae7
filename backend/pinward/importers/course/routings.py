"""Sorts the holes of a site into routings: sequences in which each number occurs once."""

import math
from collections import defaultdict
from dataclasses import dataclass

import numpy as np
import shapely

from pinward.courses.plans import HOLES_PER_LAYOUT
from pinward.importers.course.candidates import HoleCandidate
from pinward.importers.course.hole_tags import MIN_GROUP_SIZE, build_group_keys

MAX_WALK_M = 250
# Applies between nines, past the clubhouse, and to a hole whose number is not repeated.
MAX_LONG_WALK_M = 500
MAX_GAP_WALK_M = 150


@dataclass
class Routing:
    name: str
    holes: dict[int, HoleCandidate]
    # Whether repeated numbers were told apart by the walk from each green to the next tee.
    is_inferred: bool = False


def find_routings(holes: list[HoleCandidate]) -> list[Routing]:
    """Return the routings of the holes that have a number. `holes` run from tee to green."""
    numbered = [hole for hole in holes if hole.label.number]
    group_keys = build_group_keys([hole.label for hole in numbered])
    groups: defaultdict[str, list[HoleCandidate]] = defaultdict(list)
    for hole in numbered:
        groups[group_keys[hole.label]].append(hole)

    routings = []
    for key, members in groups.items():
        name = members[0].label.group if key else ""
        by_number: defaultdict[int, list[HoleCandidate]] = defaultdict(list)
        for hole in members:
            by_number[hole.label.number or 0].append(hole)
        if len(by_number) == len(members):
            routings.append(Routing(name, {number: hole for number, [hole] in by_number.items()}))
        else:
            routings += [Routing(name, chain, True) for chain in _chain_holes(by_number)]
    return routings


def _chain_holes(by_number: dict[int, list[HoleCandidate]]) -> list[dict[int, HoleCandidate]]:
    """Link each hole to a hole with the next number, so that the total walk is shortest."""
    # SciPy takes half a second to import, and few files repeat numbers within one outline.
    from scipy.optimize import linear_sum_assignment

    chains: list[dict[int, HoleCandidate]] = []
    for number, holes in sorted(by_number.items()):
        open_chains = [chain for chain in chains if number - 1 in chain]
        ends = np.array([chain[number - 1].end for chain in open_chains], dtype=object)
        walks_m = shapely.distance(ends[:, np.newaxis], [hole.start for hole in holes])
        can_be_long = number % HOLES_PER_LAYOUT == 1 or len(holes) == 1
        max_walk_m = MAX_LONG_WALK_M if can_be_long else MAX_WALK_M
        unlinked = dict(enumerate(holes))
        for row, column in zip(*linear_sum_assignment(walks_m.clip(max=max_walk_m)), strict=True):
            if walks_m[row, column] < max_walk_m or walks_m.size == 1:
                open_chains[row][number] = unlinked.pop(column)
        chains += [{number: hole} for hole in unlinked.values()]
    return chains


def fill_gaps(routing: Routing, unnumbered: list[HoleCandidate]) -> None:
    """Move into `routing` each hole of `unnumbered` that alone fits between its neighbours."""
    if len(routing.holes) < MIN_GROUP_SIZE:
        return
    # Only tagged neighbours count, so that one derived number never supports another.
    tagged = dict(routing.holes)
    last_number = math.ceil(max(routing.holes) / HOLES_PER_LAYOUT) * HOLES_PER_LAYOUT
    for number in range(1, last_number + 1):
        previous, following = tagged.get(number - 1), tagged.get(number + 1)
        if number in routing.holes or not (previous or following):
            continue
        fitting = [
            hole
            for hole in unnumbered
            if (not previous or previous.end.dwithin(hole.start, MAX_GAP_WALK_M))
            and (not following or hole.end.dwithin(following.start, MAX_GAP_WALK_M))
        ]
        if len(fitting) == 1:
            routing.holes[number] = fitting[0]
            unnumbered.remove(fitting[0])
