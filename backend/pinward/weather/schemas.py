"""Forecast responses."""

from datetime import date, datetime
from typing import Literal

from pydantic import Field

from pinward.schemas import Schema

Condition = Literal["clear", "partly_cloudy", "cloudy", "fog", "rain", "snow", "thunderstorm"]


class WeatherSlot(Schema):
    time: datetime
    temp_c: float
    wind_ms: float
    wind_dir_deg: int = Field(description="The direction that the wind comes from.")
    rain_pct: int | None
    condition: Condition | None


class WeatherDay(Schema):
    """A course-local day. Wind, rain and condition cover the hours of play only."""

    date: date
    max_temp_c: float
    min_temp_c: float
    max_wind_ms: float
    rain_pct: int | None
    condition: Condition | None


class WeatherAttribution(Schema):
    name: str
    url: str


class CourseWeather(Schema):
    """Hourly slots from the course's last midnight, for up to seven days."""

    time_zone: str
    updated_at: datetime | None = Field(description="Null when no forecast is stored.")
    days: list[WeatherDay]
    slots: list[WeatherSlot]
    attribution: WeatherAttribution = Field(description="Show it beside every forecast.")
