"""The countries that courses are in: the app's markets, rough bounds and time zones."""

import re
from dataclasses import dataclass
from functools import cache
from importlib import resources
from typing import NamedTuple

from pinward.geo.projection import measure_distance_m
from pinward.geo.schemas import Position

DOMESTIC_COUNTRY = "KR"
# Guam and Saipan (Northern Mariana Islands) have ISO 3166-1 codes of their own.
OVERSEAS_COUNTRIES = ("JP", "TH", "VN", "PH", "GU", "MP", "LA", "MY")


class Bounds(NamedTuple):
    west: float
    south: float
    east: float
    north: float

    def contains(self, position: Position) -> bool:
        return self.west <= position.lng <= self.east and self.south <= position.lat <= self.north


# Each country lies within its boxes. The boxes of countries with a land border overlap.
COUNTRY_BOUNDS: dict[str, tuple[Bounds, ...]] = {
    "KR": (
        Bounds(124.5, 33.0, 128.4, 38.7),
        Bounds(128.4, 34.4, 129.0, 38.7),
        Bounds(129.0, 34.9, 131.9, 38.7),
    ),
    "JP": (
        Bounds(122.8, 23.9, 143.0, 32.9),
        Bounds(128.5, 32.9, 142.0, 34.3),
        Bounds(129.1, 34.3, 142.0, 34.8),
        Bounds(132.0, 34.8, 146.0, 45.7),
    ),
    "TH": (Bounds(97.3, 5.6, 105.7, 20.5),),
    "VN": (Bounds(102.1, 8.3, 109.6, 23.4),),
    "PH": (Bounds(116.8, 4.5, 126.7, 21.2),),
    "GU": (Bounds(144.5, 13.2, 145.1, 13.8),),
    "MP": (Bounds(144.8, 14.0, 146.2, 20.6),),
    "LA": (Bounds(100.0, 13.9, 107.7, 22.6),),
    "MY": (Bounds(99.6, 1.2, 104.6, 6.8), Bounds(109.5, 0.8, 119.3, 7.4)),
    "AU": (Bounds(112.8, -43.8, 159.2, -9.9),),
    "GB": (Bounds(-8.7, 49.8, 1.8, 60.9),),
    "SE": (Bounds(10.9, 55.3, 24.2, 69.1),),
    "US": (
        Bounds(-124.9, 24.4, -66.9, 49.4),
        Bounds(-179.2, 51.2, -129.9, 71.5),
        Bounds(-160.6, 18.9, -154.7, 22.3),
    ),
}


@dataclass(frozen=True)
class TimeZoneCity:
    country: str
    time_zone: str
    position: Position


def _parse_angle(text: str, degree_digit_count: int) -> float:
    """Parse the degrees and minutes of an ISO 6709 angle such as `+3733` or `-1181434`."""
    digits = text[1:]
    angle = int(digits[:degree_digit_count]) + int(digits[degree_digit_count:][:2]) / 60
    return -angle if text.startswith("-") else angle


def _parse_position(text: str) -> Position:
    lat, lng = re.findall(r"[+-]\d+", text)
    return Position(lat=_parse_angle(lat, 2), lng=_parse_angle(lng, 3))


@cache
def _load_time_zone_cities() -> tuple[TimeZoneCity, ...]:
    table = resources.files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8")
    rows = [line.split("\t") for line in table.splitlines() if not line.startswith("#")]
    return tuple(TimeZoneCity(row[0], row[2], _parse_position(row[1])) for row in rows)


def list_time_zones(country: str) -> list[str]:
    """Return the IANA time zones of `country`, main zone first; none for an unknown code."""
    return [city.time_zone for city in _load_time_zone_cities() if city.country == country]


def find_nearest_city(position: Position, countries: list[str] | None = None) -> TimeZoneCity:
    """Return the nearest city that names a time zone, in `countries` if any are given."""
    cities = [
        city for city in _load_time_zone_cities() if not countries or city.country in countries
    ]
    return min(cities, key=lambda city: measure_distance_m(position, city.position))


def is_outside_country(position: Position, country: str) -> bool:
    """Return whether `position` is certainly outside `country`; false without known bounds."""
    boxes = COUNTRY_BOUNDS.get(country)
    return boxes is not None and not any(box.contains(position) for box in boxes)


def find_countries(position: Position) -> list[str]:
    """Return the countries with known bounds that `position` can be in."""
    return [country for country in COUNTRY_BOUNDS if not is_outside_country(position, country)]
