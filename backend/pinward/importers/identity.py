"""Decides whether two sources describe the same course."""

import re

from pinward.geo.projection import measure_distance_m
from pinward.geo.schemas import Position
from pinward.search.text import normalize_text, remove_club_terms

# One source gives the clubhouse or the office, another the middle of the land.
MAX_SAME_COURSE_DISTANCE_M = 3_000

_KOREAN_COMPANY_MARK = re.compile(r"\(주\)|㈜|주식회사")
_KOREAN_PROVINCE = re.compile(r"(.)[상청라]([남북])도")


def build_name_key(name: str) -> str:
    """Return one key for `Pine Lake CC` and `Pinelake Country Club`."""
    text = normalize_text(_KOREAN_COMPANY_MARK.sub("", name))
    return (remove_club_terms(text) or text).replace(" ", "")


def build_region_key(region: str) -> str:
    """Return one key for the long and short names of a Korean province: 경상북도 and 경북."""
    text = _KOREAN_PROVINCE.sub(r"\1\2", normalize_text(region))
    return re.sub(r"(?<=..)(특별자치|특별|광역)?[도시]$", "", text)


def can_be_same_region(first: str, second: str) -> bool:
    return not first or not second or build_region_key(first) == build_region_key(second)


def are_near(first: Position, second: Position) -> bool:
    return measure_distance_m(first, second) <= MAX_SAME_COURSE_DISTANCE_M
