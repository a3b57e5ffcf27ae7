"""Validates or derives the country and the time zone of imported courses."""

from zoneinfo import available_timezones

from pinward.courses.countries import (
    Bounds,
    find_countries,
    find_nearest_city,
    is_outside_country,
    list_time_zones,
)
from pinward.geo.schemas import Position
from pinward.importers.errors import ImportFileError

# Small towns name many US zones, so the nearest such town is often in the wrong one.
# The first match decides.
_US_TIME_ZONE_BOUNDS = (
    ("America/Phoenix", Bounds(-114.5, 31.3, -109.05, 37.0)),
    ("America/Los_Angeles", Bounds(-125.0, 24.0, -114.1, 49.5)),
    ("America/Denver", Bounds(-114.1, 24.0, -103.0, 49.5)),
    ("America/Chicago", Bounds(-103.0, 24.0, -85.4, 37.5)),
    ("America/Chicago", Bounds(-103.0, 37.5, -87.0, 49.5)),
    ("America/New_York", Bounds(-87.0, 24.0, -66.0, 49.5)),
)


def parse_country(text: str) -> str:
    country = text.strip().upper()
    if not list_time_zones(country):
        raise ImportFileError(f"--country '{text}' is not an ISO 3166-1 code such as KR or JP.")
    return country


def parse_time_zone(text: str) -> str:
    if text not in available_timezones():
        raise ImportFileError(f"--time-zone '{text}' is not an IANA name such as Asia/Seoul.")
    return text


def check_inside_country(position: Position, country: str) -> None:
    if is_outside_country(position, country):
        raise ImportFileError(
            f"The course is at {position.lat:.4f}, {position.lng:.4f}, which is outside {country}. "
            "Check --country."
        )


def derive_country(position: Position) -> tuple[str, bool]:
    """Return the likeliest country, and whether it is the only one whose bounds fit."""
    countries = find_countries(position)
    return find_nearest_city(position, countries).country, len(countries) == 1


def derive_time_zone(position: Position | None, country: str) -> str:
    time_zones = list_time_zones(country)
    if position is None or len(time_zones) == 1:
        return time_zones[0]
    zones = (zone for zone, bounds in _US_TIME_ZONE_BOUNDS if bounds.contains(position))
    nearest_zone = find_nearest_city(position, [country]).time_zone
    return next(zones, nearest_zone) if country == "US" else nearest_zone
