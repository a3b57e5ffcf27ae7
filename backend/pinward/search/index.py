"""An immutable in-memory index of every course's names, region, country and location."""

from array import array
from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from pinward.geo.projection import EARTH_RADIUS_M, FloatArray
from pinward.geo.schemas import Position
from pinward.search.substrings import IntArray, MatchRank, SubstringIndex
from pinward.search.text import normalize_text, remove_club_terms, remove_partial_club_term

# A score is 0-3 for a name and 4-7 for a region; a match of separate words adds 8.
REGION_PENALTY = len(MatchRank)
SEPARATE_WORDS_PENALTY = 2 * len(MatchRank)
NO_MATCH = 100
MAX_WORD_COUNT = 5

# A sort key packs the score, the distance in metres and the course's index into one integer.
INDEX_BITS = 20
DISTANCE_BITS = 25


class IndexedCourse(NamedTuple):
    id: str
    name: str
    alternate_names: list[str]
    region: str
    country: str
    lat: float
    lng: float


@dataclass(frozen=True)
class SearchFilter:
    text: str = ""
    country: str | None = None
    near: Position | None = None


class SearchHit(NamedTuple):
    sort_key: int
    course_id: str


class CourseIndex:
    """Orders by match quality, then by distance, then by the order of `courses`."""

    def __init__(self, courses: Iterable[IndexedCourse]) -> None:
        # One pass into flat arrays: an object for each course and text raises the peak memory.
        self._ids: list[str] = []
        countries, texts = [], []
        coordinates, course_indexes, penalties = array("d"), array("i"), array("i")
        for index, course in enumerate(courses):
            self._ids.append(course.id)
            countries.append(course.country)
            coordinates.extend((course.lat, course.lng))
            for text, penalty in _list_search_texts(course):
                texts.append(text)
                course_indexes.append(index)
                penalties.append(penalty)
        self._countries = np.array(countries, dtype="U2")
        self._unit_vectors = _convert_to_unit_vectors(np.array(coordinates).reshape(-1, 2))
        self._substrings = SubstringIndex(texts)
        self._course_indexes = np.array(course_indexes)
        self._penalties = np.array(penalties)

    def __len__(self) -> int:
        return len(self._ids)

    def find_hits(self, search: SearchFilter, after_key: int, limit: int) -> list[SearchHit]:
        """Return the first `limit` hits whose `sort_key` is greater than `after_key`."""
        scores = self._score_query(normalize_text(search.text))
        indexes = np.flatnonzero(scores < NO_MATCH)
        if search.country is not None:
            indexes = indexes[self._countries[indexes] == search.country]
        keys = (scores[indexes].astype(np.int64) << DISTANCE_BITS + INDEX_BITS) | indexes
        if search.near is not None:
            keys |= self._measure_distances_m(search.near, indexes) << INDEX_BITS
        keys = keys[keys > after_key]
        if len(keys) > limit:
            keys = np.partition(keys, limit)[:limit]
        return [SearchHit(key, self._ids[key % 2**INDEX_BITS]) for key in sorted(keys.tolist())]

    def _score_query(self, query: str) -> IntArray:
        if not query:
            return np.zeros(len(self._ids), dtype=np.int32)
        # Doubling leaves the odd scores for matches that needed a club term removed.
        scores = self._score_phrase(query) * 2
        core = remove_partial_club_term(remove_club_terms(query))
        if core and core != query:
            scores = np.minimum(scores, self._score_phrase(core) * 2 + 1)
        words = core.split()
        if 1 < len(words) <= MAX_WORD_COUNT:
            worst_scores = np.max([self._score_phrase(word) for word in words], axis=0)
            scores = np.minimum(scores, (worst_scores + SEPARATE_WORDS_PENALTY) * 2)
        return scores

    def _score_phrase(self, phrase: str) -> IntArray:
        text_indexes, ranks = self._substrings.find_matches(phrase)
        scores = np.full(len(self._ids), NO_MATCH, dtype=np.int32)
        match_scores = ranks + self._penalties[text_indexes]
        np.minimum.at(scores, self._course_indexes[text_indexes], match_scores)
        return scores

    def _measure_distances_m(
        self, origin: Position, indexes: NDArray[np.intp]
    ) -> NDArray[np.int64]:
        direction = _convert_to_unit_vectors(np.array([origin.lat, origin.lng]))
        cosines = np.einsum("ij,i->j", self._unit_vectors, direction)[indexes]
        distances_m: FloatArray = EARTH_RADIUS_M * np.arccos(np.clip(cosines, -1, 1))
        return distances_m.astype(np.int64)


def _list_search_texts(course: IndexedCourse) -> list[tuple[str, int]]:
    """Return each text by which `course` can be found, with the penalty for matching it."""
    names = {normalize_text(name) for name in (course.name, *course.alternate_names)}
    names |= {remove_club_terms(name) for name in names}
    return [*((name, 0) for name in names), (normalize_text(course.region), REGION_PENALTY)]


def _convert_to_unit_vectors(lat_lng: FloatArray) -> FloatArray:
    lat, lng = np.radians(lat_lng).T
    return np.array([np.cos(lat) * np.cos(lng), np.cos(lat) * np.sin(lng), np.sin(lat)])
