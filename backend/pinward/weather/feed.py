"""Client of an Open-Meteo forecast server."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Literal

import httpx
from pydantic import BaseModel, Field, NaiveDatetime, ValidationError

from pinward.geo.schemas import Position
from pinward.schemas import MAX_YEAR, MIN_YEAR
from pinward.weather.schemas import Condition, WeatherSlot

FORECAST_PATH = "/v1/forecast"
TIMEOUT_SECONDS = 4
# The feed counts days from midnight GMT, so seven local days need one more on each side.
PAST_DAY_COUNT = 1
FORECAST_DAY_COUNT = 8
METRES_PER_SECOND_BY_UNIT = {"m/s": 1, "km/h": 1 / 3.6, "mp/h": 0.44704, "kn": 0.514444}
CONDITION_RANGES: tuple[tuple[int, Condition], ...] = (
    (1, "clear"),
    (2, "partly_cloudy"),
    (3, "cloudy"),
    (49, "fog"),
    (69, "rain"),
    (79, "snow"),
    (82, "rain"),
    (86, "snow"),
    (99, "thunderstorm"),
)


class WeatherFeedError(Exception):
    """The feed is unreachable or its response is unusable."""


class _HourlyUnits(BaseModel):
    temperature_2m: Literal["°C"]
    wind_speed_10m: Literal["m/s", "km/h", "mp/h", "kn"]


class _HourlyValues(BaseModel):
    time: list[NaiveDatetime]
    temperature_2m: list[Annotated[float, Field(ge=-90, le=60)] | None]
    wind_speed_10m: list[Annotated[float, Field(ge=0, le=500)] | None]
    wind_direction_10m: list[Annotated[float, Field(ge=0, le=360)] | None]
    precipitation_probability: list[Annotated[float, Field(ge=0, le=100)] | None]
    weather_code: list[Annotated[int, Field(ge=0, le=99)] | None]


class _Forecast(BaseModel):
    utc_offset_seconds: int = Field(ge=-86_400, le=86_400)
    hourly_units: _HourlyUnits
    hourly: _HourlyValues


HOURLY_VARIABLES = [name for name in _HourlyValues.model_fields if name != "time"]


class WeatherFeed:
    """`url` is the server's root or its forecast endpoint. Its query, such as `apikey`, is kept."""

    def __init__(self, url: str, transport: httpx.BaseTransport | None = None) -> None:
        self._url = httpx.URL(url)
        if self._url.path == "/":
            self._url = self._url.copy_with(path=FORECAST_PATH)
        self._client = httpx.Client(timeout=TIMEOUT_SECONDS, transport=transport)

    def fetch_slots(self, position: Position) -> list[WeatherSlot]:
        parameters: dict[str, str | float] = {
            "latitude": round(position.lat, 4),
            "longitude": round(position.lng, 4),
            "hourly": ",".join(HOURLY_VARIABLES),
            "wind_speed_unit": "ms",
            "past_days": PAST_DAY_COUNT,
            "forecast_days": FORECAST_DAY_COUNT,
        }
        # The messages omit the URL, which can contain an API key.
        try:
            response = self._client.get(self._url.copy_merge_params(parameters))
        except httpx.HTTPError as error:
            raise WeatherFeedError(f"request failed with {type(error).__name__}") from error
        if not response.is_success:
            raise WeatherFeedError(f"response has status {response.status_code}")
        return parse_slots(response.content)


def parse_slots(body: bytes) -> list[WeatherSlot]:
    """Return the hours of `body` that have a temperature and a wind, in UTC and m/s."""
    try:
        forecast = _Forecast.model_validate_json(body)
    except ValidationError as error:
        raise WeatherFeedError(f"response body is invalid: {error.errors()[0]['msg']}") from error
    columns = [forecast.hourly.time, *(getattr(forecast.hourly, name) for name in HOURLY_VARIABLES)]
    if len({len(column) for column in columns}) != 1:
        raise WeatherFeedError("hourly arrays differ in length")
    if not all(MIN_YEAR <= time.year <= MAX_YEAR for time in forecast.hourly.time):
        raise WeatherFeedError(f"a time is outside the years {MIN_YEAR} to {MAX_YEAR}")

    utc_offset = timedelta(seconds=forecast.utc_offset_seconds)
    wind_factor = METRES_PER_SECOND_BY_UNIT[forecast.hourly_units.wind_speed_10m]
    rows: list[tuple[datetime, float | None, float | None, float | None, float | None, int | None]]
    rows = list(zip(*columns, strict=True))
    slots = [
        WeatherSlot(
            time=local_time.replace(tzinfo=UTC) - utc_offset,
            temp_c=temp_c,
            wind_ms=round(wind * wind_factor, 2),
            wind_dir_deg=round(direction_deg) % 360,
            rain_pct=None if rain_pct is None else round(rain_pct),
            condition=None if code is None else classify_weather_code(code),
        )
        for local_time, temp_c, wind, direction_deg, rain_pct, code in rows
        if temp_c is not None and wind is not None and direction_deg is not None
    ]
    if not slots:
        raise WeatherFeedError("no hour has both a temperature and a wind")
    return slots


def classify_weather_code(code: int) -> Condition:
    """Group the WMO weather interpretation codes."""
    return next(condition for last_code, condition in CONDITION_RANGES if code <= last_code)
