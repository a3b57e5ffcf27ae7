"""When forecasts are fetched from the feed, and how they are stored."""

import threading
from collections.abc import Sequence
from datetime import datetime, timedelta

import structlog
from sqlalchemy import ColumnElement, delete, func, or_, select, union
from sqlalchemy.dialects.mysql import insert

from pinward.courses.models import Course
from pinward.favourites.models import Favourite
from pinward.rounds.models import Round
from pinward.runtime import Runtime
from pinward.storage import Transaction
from pinward.weather.feed import WeatherFeed, WeatherFeedError
from pinward.weather.models import Forecast, ForecastSlot
from pinward.weather.schemas import WeatherSlot

ACTIVE_ROUND_MAX_AGE = timedelta(hours=1)
WATCHED_MAX_AGE = timedelta(hours=6)
RETRY_INTERVAL = timedelta(minutes=5)
RECENT_VIEW_PERIOD = timedelta(days=3)
VIEW_RECORDING_INTERVAL = timedelta(hours=1)
PAST_SLOT_RETENTION = timedelta(days=2)
MAX_COURSES_PER_RUN = 200
# A request that waits for a slow feed holds one of its process's 16 transaction slots.
FIRST_VIEW_FETCHES = threading.BoundedSemaphore(4)

logger = structlog.get_logger()


def record_view(transaction: Transaction, feed: WeatherFeed | None, course: Course) -> None:
    """Note that `course` is being viewed, and refresh it now if the worker was not doing so."""
    now = transaction.now
    viewed_at = transaction.session.scalar(
        select(Forecast.viewed_at).where(Forecast.course_id == course.id)
    )
    if not _is_older(viewed_at, now, VIEW_RECORDING_INTERVAL):
        return
    forecast = _lock_forecast(transaction, course.id)
    is_first_view = _is_older(forecast.viewed_at, now, RECENT_VIEW_PERIOD)
    forecast.viewed_at = now
    is_due = is_first_view and _is_older(forecast.fetched_at, now, WATCHED_MAX_AGE)
    # Without a free fetch, the worker's next run refreshes the course, as it is now viewed.
    if feed and is_due and FIRST_VIEW_FETCHES.acquire(blocking=False):
        try:
            _refresh_forecast(transaction, feed, forecast)
        finally:
            FIRST_VIEW_FETCHES.release()


def refresh_due_forecasts(runtime: Runtime) -> None:
    feed = runtime.services.weather_feed
    if feed is None:
        return
    with runtime.storage.open_transaction() as transaction:
        course_ids = _list_due_course_ids(transaction)
    for course_id in course_ids:
        with runtime.storage.open_transaction() as transaction:
            forecast = _lock_forecast(transaction, course_id)
            # Another worker can have taken the course since it was listed.
            if _is_older(forecast.attempted_at, transaction.now, RETRY_INTERVAL):
                _refresh_forecast(transaction, feed, forecast)


def _is_older(time: datetime | None, now: datetime, age: timedelta) -> bool:
    return time is None or time <= now - age


def _list_due_course_ids(transaction: Transaction) -> Sequence[str]:
    now = transaction.now
    active_ids = select(Round.course_id).where(Round.state == "active")
    candidates = union(
        select(Forecast.course_id).where(Forecast.viewed_at > now - RECENT_VIEW_PERIOD),
        select(Favourite.course_id),
        active_ids,
    ).subquery()
    is_active = candidates.c.course_id.in_(active_ids)

    def is_fetched_before(age: timedelta) -> ColumnElement[bool]:
        return or_(Forecast.fetched_at.is_(None), Forecast.fetched_at <= now - age)

    statement = (
        select(Course.id)
        .join(candidates, candidates.c.course_id == Course.id)
        .outerjoin(Forecast, Forecast.course_id == Course.id)
        .where(
            Course.is_published,
            or_(Forecast.attempted_at.is_(None), Forecast.attempted_at <= now - RETRY_INTERVAL),
            is_fetched_before(WATCHED_MAX_AGE)
            | (is_active & is_fetched_before(ACTIVE_ROUND_MAX_AGE)),
        )
        .order_by(is_active.desc(), Forecast.attempted_at)
        .limit(MAX_COURSES_PER_RUN)
    )
    return transaction.session.scalars(statement).all()


def _lock_forecast(transaction: Transaction, course_id: str) -> Forecast:
    """The upsert takes the row's lock, so concurrent callers fetch a forecast only once."""
    statement = insert(Forecast).values(course_id=course_id)
    transaction.session.execute(statement.on_duplicate_key_update(course_id=course_id))
    return transaction.session.get_one(Forecast, course_id)


def _refresh_forecast(transaction: Transaction, feed: WeatherFeed, forecast: Forecast) -> None:
    course = transaction.session.get_one(Course, forecast.course_id)
    forecast.attempted_at = transaction.now
    try:
        slots = feed.fetch_slots(course.location)
    except WeatherFeedError as error:
        logger.warning("weather_refresh_failed", course_id=course.id, reason=str(error))
        return
    _store_slots(transaction, course.id, slots)
    forecast.fetched_at = transaction.now


def _store_slots(transaction: Transaction, course_id: str, slots: list[WeatherSlot]) -> None:
    """An hour or a value that `slots` lacks keeps what was stored."""
    statement = insert(ForecastSlot)
    assignments = {
        name: func.coalesce(statement.inserted[name], getattr(ForecastSlot, name))
        for name in WeatherSlot.model_fields
        if name != "time"
    }
    rows = [{"course_id": course_id, **dict(slot)} for slot in slots]
    transaction.session.execute(statement.values(rows).on_duplicate_key_update(assignments))
    transaction.session.execute(
        delete(ForecastSlot).where(
            ForecastSlot.course_id == course_id,
            ForecastSlot.time < transaction.now - PAST_SLOT_RETENTION,
        )
    )
