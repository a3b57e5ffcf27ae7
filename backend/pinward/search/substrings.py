"""Ranked substring matching over many short texts, vectorised with NumPy."""

from collections.abc import Sequence
from enum import IntEnum

import numpy as np
from numpy.typing import NDArray

IntArray = NDArray[np.int32]

TERMINATOR = "\n"
FIRST_SYLLABLE = ord("가")
LAST_SYLLABLE = ord("힣")
SYLLABLES_PER_INITIAL = 588
FIRST_INITIAL = 0x1100


class MatchRank(IntEnum):
    """Lower is better."""

    EXACT = 0
    PREFIX = 1
    WORD_PREFIX = 2
    INFIX = 3


def _encode_text(text: str) -> IntArray:
    return np.frombuffer(text.encode("utf-32-le"), dtype="<i4")


def _convert_to_initials(codes: IntArray) -> IntArray:
    """Replace each Hangul syllable with its initial consonant."""
    is_syllable = (codes >= FIRST_SYLLABLE) & (codes <= LAST_SYLLABLE)
    initials = codes.copy()
    initials[is_syllable] = (
        FIRST_INITIAL + (codes[is_syllable] - FIRST_SYLLABLE) // SYLLABLES_PER_INITIAL
    )
    return initials


class SubstringIndex:
    """The concatenated `texts` without spaces, and the offsets at which each character occurs.

    Texts and queries come from `normalize_text`.
    """

    def __init__(self, texts: Sequence[str]) -> None:
        codes = _encode_text("".join(text + TERMINATOR for text in texts))
        is_text_start = np.roll(codes == ord(TERMINATOR), 1)
        is_space = codes == ord(" ")
        ranks = np.full(len(codes), MatchRank.INFIX, dtype=np.int8)
        ranks[np.roll(is_space, 1)] = MatchRank.WORD_PREFIX
        ranks[is_text_start] = MatchRank.PREFIX
        is_kept = ~is_space
        self._codes = codes[is_kept]
        self._initials = _convert_to_initials(self._codes)
        self._ranks = ranks[is_kept]
        self._text_indexes = np.cumsum(is_text_start, dtype=np.int32)[is_kept] - 1
        self._sorted_offsets = np.argsort(self._initials, kind="stable").astype(np.int32)
        self._sorted_initials = self._initials[self._sorted_offsets]

    def find_matches(self, query: str) -> tuple[IntArray, NDArray[np.int8]]:
        """Return the text index and the `MatchRank` of each occurrence of a non-empty `query`.

        A bare initial consonant in `query` matches every syllable that starts with it.
        """
        codes = _encode_text(query.replace(" ", ""))
        initials = _convert_to_initials(codes)
        start = np.searchsorted(self._sorted_initials, initials[0], side="left")
        end = np.searchsorted(self._sorted_initials, initials[0], side="right")
        offsets = self._sorted_offsets[start:end]
        # No query contains the terminator, so a candidate is dropped before it passes the end.
        for step, (code, initial) in enumerate(zip(codes, initials, strict=True)):
            characters = self._initials if code == initial else self._codes
            offsets = offsets[characters[offsets + step] == code]
        ranks = self._ranks[offsets]
        ends_text = self._codes[offsets + len(codes)] == ord(TERMINATOR)
        ranks[(ranks == MatchRank.PREFIX) & ends_text] = MatchRank.EXACT
        return self._text_indexes[offsets], ranks
