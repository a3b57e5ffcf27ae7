"""Daily summaries of hourly slots."""

from collections import Counter
from collections.abc import Sequence
from datetime import date
from itertools import groupby
from zoneinfo import ZoneInfo

from pinward.weather.schemas import Condition, WeatherDay, WeatherSlot

PLAYING_HOURS = range(6, 20)
# The hours of each kind of bad weather that characterise a day, most severe first.
MIN_HOURS_BY_CONDITION: dict[Condition, int] = {"thunderstorm": 1, "snow": 2, "rain": 2}


def summarize_days(slots: Sequence[WeatherSlot], zone: ZoneInfo) -> list[WeatherDay]:
    """Summarise chronological `slots` by local day, omitting days without an hour of play."""
    days = []
    for day, group in groupby(slots, key=lambda slot: slot.time.astimezone(zone).date()):
        day_slots = list(group)
        playing_slots = [
            slot for slot in day_slots if slot.time.astimezone(zone).hour in PLAYING_HOURS
        ]
        if playing_slots:
            days.append(_summarize_day(day, day_slots, playing_slots))
    return days


def _summarize_day(
    day: date, slots: list[WeatherSlot], playing_slots: list[WeatherSlot]
) -> WeatherDay:
    rain_pcts = [slot.rain_pct for slot in playing_slots if slot.rain_pct is not None]
    return WeatherDay(
        date=day,
        max_temp_c=max(slot.temp_c for slot in slots),
        min_temp_c=min(slot.temp_c for slot in slots),
        max_wind_ms=max(slot.wind_ms for slot in playing_slots),
        rain_pct=max(rain_pcts, default=None),
        condition=_choose_condition(playing_slots),
    )


def _choose_condition(slots: list[WeatherSlot]) -> Condition | None:
    hour_counts = Counter(slot.condition for slot in slots if slot.condition is not None)
    for condition, min_hour_count in MIN_HOURS_BY_CONDITION.items():
        if hour_counts[condition] >= min_hour_count:
            return condition
    return max(hour_counts, key=hour_counts.__getitem__, default=None)
