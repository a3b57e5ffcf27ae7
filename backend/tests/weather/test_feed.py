import json
from datetime import UTC, datetime

import httpx
import pytest

from pinward.geo.schemas import Position
from pinward.weather.feed import WeatherFeed, WeatherFeedError, classify_weather_code, parse_slots


def encode_forecast(wind_unit="m/s", **hourly):
    values = {
        "time": ["2027-05-01T09:00"],
        "temperature_2m": [18.5],
        "wind_speed_10m": [18],
        "wind_direction_10m": [360],
        "precipitation_probability": [10],
        "weather_code": [2],
    }
    forecast = {
        "utc_offset_seconds": 32_400,
        "hourly_units": {"temperature_2m": "°C", "wind_speed_10m": wind_unit},
        "hourly": values | hourly,
    }
    return json.dumps(forecast).encode()


def test_local_time_becomes_utc():
    assert parse_slots(encode_forecast())[0].time == datetime(2027, 5, 1, 0, tzinfo=UTC)


@pytest.mark.parametrize(("unit", "expected_ms"), [("m/s", 18), ("km/h", 5), ("kn", 9.26)])
def test_wind_becomes_metres_per_second(unit, expected_ms):
    assert parse_slots(encode_forecast(unit))[0].wind_ms == expected_ms


def test_wind_from_360_degrees_becomes_0():
    assert parse_slots(encode_forecast())[0].wind_dir_deg == 0


def test_null_rain_chance_is_not_zero():
    assert parse_slots(encode_forecast(precipitation_probability=[None]))[0].rain_pct is None


@pytest.mark.parametrize(
    "body",
    [
        encode_forecast()[:-20],
        encode_forecast(temperature_2m=[None]),
        encode_forecast(temperature_2m=[]),
        encode_forecast(temperature_2m=[float("nan")]),
        encode_forecast(time=["0001-01-01T00:00"]),
        encode_forecast(wind_unit="furlongs"),
    ],
    ids=["truncated", "null", "short array", "not finite", "time out of range", "unknown unit"],
)
def test_unusable_body_is_an_error(body):
    with pytest.raises(WeatherFeedError):
        parse_slots(body)


@pytest.mark.parametrize(
    ("code", "expected"),
    [(0, "clear"), (3, "cloudy"), (45, "fog"), (81, "rain"), (85, "snow"), (95, "thunderstorm")],
)
def test_weather_code_has_a_condition(code, expected):
    assert classify_weather_code(code) == expected


@pytest.mark.parametrize("path", ["", "/v1/forecast"])
def test_request_uses_the_forecast_endpoint_and_keeps_the_key(feed_server, path):
    transport = httpx.MockTransport(feed_server.handle_request)
    feed = WeatherFeed(f"https://feed.example{path}?apikey=secret", transport)

    feed.fetch_slots(Position(lat=37, lng=127))

    url = feed_server.requests[0].url
    assert (url.path, url.params["apikey"]) == ("/v1/forecast", "secret")
