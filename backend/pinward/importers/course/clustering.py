from collections.abc import Callable, Sequence
from itertools import combinations
from typing import TypeVar

ItemT = TypeVar("ItemT")


def cluster_items(
    items: Sequence[ItemT], are_linked: Callable[[ItemT, ItemT], bool]
) -> list[list[ItemT]]:
    """Return the connected components of `items`, each in the order of `items`."""
    labels = list(range(len(items)))
    for first, second in combinations(range(len(items)), 2):
        if labels[first] != labels[second] and are_linked(items[first], items[second]):
            labels = [labels[first] if label == labels[second] else label for label in labels]
    clusters: dict[int, list[ItemT]] = {}
    for label, item in zip(labels, items, strict=True):
        clusters.setdefault(label, []).append(item)
    return list(clusters.values())
