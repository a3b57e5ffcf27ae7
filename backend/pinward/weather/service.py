"""Reading a course's stored forecast."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from pinward.courses.service import load_published_course
from pinward.storage import Transaction
from pinward.weather.days import summarize_days
from pinward.weather.feed import WeatherFeed
from pinward.weather.models import Forecast, ForecastSlot
from pinward.weather.refresh import record_view
from pinward.weather.schemas import CourseWeather, WeatherAttribution, WeatherSlot

FORECAST_PERIOD = timedelta(days=7)
# The data's licence, CC BY 4.0, requires this credit.
ATTRIBUTION = WeatherAttribution(name="Open-Meteo.com", url="https://open-meteo.com/")


def get_course_weather(
    transaction: Transaction, feed: WeatherFeed | None, course_id: str
) -> CourseWeather:
    course = load_published_course(transaction, course_id)
    record_view(transaction, feed, course)
    zone = ZoneInfo(course.time_zone)
    midnight = datetime.combine(transaction.now.astimezone(zone).date(), time.min, zone)
    rows = transaction.session.execute(
        select(ForecastSlot.__table__)
        .where(
            ForecastSlot.course_id == course.id,
            ForecastSlot.time >= midnight,
            ForecastSlot.time < midnight + FORECAST_PERIOD,
        )
        .order_by(ForecastSlot.time)
    )
    slots = [WeatherSlot(**row) for row in rows.mappings()]
    return CourseWeather(
        time_zone=course.time_zone,
        updated_at=transaction.session.get_one(Forecast, course.id).fetched_at,
        days=summarize_days(slots, zone),
        slots=slots,
        attribution=ATTRIBUTION,
    )
