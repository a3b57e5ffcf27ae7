from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from pinward.weather.days import summarize_days
from pinward.weather.schemas import WeatherSlot


def summarize_day(overrides_by_hour):
    values = {"temp_c": 15, "wind_ms": 2, "wind_dir_deg": 0, "rain_pct": 0, "condition": "clear"}
    slots = [
        WeatherSlot(
            time=datetime(2027, 5, 1, hour, tzinfo=UTC), **values | overrides_by_hour.get(hour, {})
        )
        for hour in range(24)
    ]
    return summarize_days(slots, ZoneInfo("UTC"))[0]


def test_temperatures_cover_the_whole_day():
    day = summarize_day({4: {"temp_c": 6}, 14: {"temp_c": 21}})

    assert (day.min_temp_c, day.max_temp_c) == (6, 21)


def test_rain_chance_ignores_the_night():
    assert summarize_day({2: {"rain_pct": 90}, 12: {"rain_pct": 30}}).rain_pct == 30


@pytest.mark.parametrize(
    ("condition", "hours", "expected"),
    [("rain", [12], "clear"), ("rain", [12, 13], "rain"), ("thunderstorm", [15], "thunderstorm")],
)
def test_bad_weather_describes_the_day_when_it_lasts(condition, hours, expected):
    assert summarize_day({hour: {"condition": condition} for hour in hours}).condition == expected
