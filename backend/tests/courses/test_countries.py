import pytest

from pinward.courses.countries import (
    DOMESTIC_COUNTRY,
    OVERSEAS_COUNTRIES,
    find_countries,
    find_nearest_city,
    list_time_zones,
)
from pinward.geo.schemas import Position


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        pytest.param(35.18, 129.08, ["KR"], id="Busan"),
        pytest.param(33.40, 126.55, ["KR"], id="Jeju"),
        pytest.param(33.59, 130.40, ["JP"], id="Fukuoka"),
        pytest.param(13.47, 144.75, ["GU"], id="Guam"),
        pytest.param(15.19, 145.75, ["MP"], id="Saipan"),
        pytest.param(48.14, 11.58, [], id="Munich"),
    ],
)
def test_position_is_in_the_countries_whose_bounds_contain_it(lat, lng, expected):
    assert find_countries(Position(lat=lat, lng=lng)) == expected


@pytest.mark.parametrize("country", [DOMESTIC_COUNTRY, *OVERSEAS_COUNTRIES])
def test_every_market_has_a_time_zone(country):
    assert list_time_zones(country)


def test_nearest_city_is_limited_to_the_given_countries():
    san_diego = Position(lat=32.9, lng=-117.25)

    assert find_nearest_city(san_diego, ["US"]).time_zone == "America/Los_Angeles"
