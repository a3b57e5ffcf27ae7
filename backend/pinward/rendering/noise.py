"""Random values that depend only on a position on the course, so that any two images agree."""

import numpy as np
from numpy.typing import NDArray

IntegerArray = NDArray[np.int64]


def hash_lattice(columns: IntegerArray, rows: IntegerArray, seed: int) -> NDArray[np.float32]:
    """Return a value in [0, 1] for each lattice point; `columns` and `rows` are broadcast."""
    state = columns.astype(np.uint32) * np.uint32(0x9E3779B1) + np.uint32(seed * 0x632BE5AB % 2**32)
    state = state ^ (rows.astype(np.uint32) * np.uint32(0x85EBCA77))
    for multiplier in (0x7FEB352D, 0x846CA68B):
        state ^= state >> 15
        state *= np.uint32(multiplier)
    return state.astype(np.float32) / np.float32(2**32)
