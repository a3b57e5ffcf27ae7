import threading
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import UTC, datetime

import httpx
import pytest
from sqlalchemy import update

from pinward.courses.models import Course
from pinward.weather.refresh import refresh_due_forecasts
from tests.support.factories import create_course
from tests.support.rounds import Device


def raise_timeout(_forecast):
    raise httpx.ReadTimeout("timed out")


def respond_with_nulls(variable):
    def respond(forecast):
        forecast["hourly"][variable] = [None] * len(forecast["hourly"]["time"])
        return httpx.Response(200, json=forecast)

    return respond


@pytest.fixture
def count_fetches_after(runtime, clock, feed_server):
    """Advance the clock, run the worker's job and return the number of requests that it made."""

    def count_fetches(**duration):
        feed_server.requests.clear()
        clock.advance(**duration)
        refresh_due_forecasts(runtime)
        return len(feed_server.requests)

    return count_fetches


def test_first_view_has_seven_days_from_local_midnight(get_weather):
    weather = get_weather()

    assert (weather["slots"][0]["time"], len(weather["slots"])) == ("2027-04-30T15:00:00Z", 168)
    assert [day["date"] for day in weather["days"]] == [f"2027-05-0{day}" for day in range(1, 8)]


def test_concurrent_first_views_share_one_request(get_weather, feed_server):
    with ThreadPoolExecutor(4) as executor:
        slot_counts = set(executor.map(lambda _: len(get_weather()["slots"]), range(4)))

    assert (slot_counts, len(feed_server.requests)) == ({168}, 1)


def test_first_view_beyond_the_fetch_limit_is_left_to_the_worker(
    get_weather, count_fetches_after, monkeypatch
):
    monkeypatch.setattr("pinward.weather.refresh.FIRST_VIEW_FETCHES", threading.Semaphore(0))

    assert get_weather()["slots"] == []
    assert count_fetches_after(minutes=1) == 1


def test_forecast_is_empty_without_a_feed(runtime, get_weather):
    runtime.services = replace(runtime.services, weather_feed=None)

    weather = get_weather()

    assert (weather["updatedAt"], weather["slots"]) == (None, [])


def test_failed_first_view_is_retried_after_five_minutes(
    get_weather, feed_server, count_fetches_after
):
    feed_server.respond = raise_timeout
    get_weather()

    assert [count_fetches_after(minutes=4), count_fetches_after(minutes=1)] == [0, 1]


def test_viewed_course_is_refreshed_after_six_hours(get_weather, count_fetches_after):
    get_weather()

    assert [count_fetches_after(hours=5), count_fetches_after(hours=1)] == [0, 1]


def test_course_with_an_active_round_is_refreshed_hourly(
    client, golfer, course, count_fetches_after
):
    Device(client, golfer).start_round(course)
    count_fetches_after(minutes=0)

    assert [count_fetches_after(minutes=59), count_fetches_after(minutes=1)] == [0, 1]


def test_course_unviewed_for_three_days_is_not_refreshed(get_weather, count_fetches_after):
    get_weather()

    assert count_fetches_after(days=3) == 0


def test_view_after_three_days_refreshes_at_once(get_weather, clock):
    get_weather()
    clock.advance(days=3)

    assert get_weather()["updatedAt"] == "2027-05-04T00:00:00Z"


def test_favourite_is_refreshed_without_a_view(client, golfer, course, count_fetches_after):
    client.put(f"/me/favourites/{course.id}", headers=golfer.headers)

    assert count_fetches_after(days=10) == 1


def test_unpublished_favourite_without_a_location_does_not_stop_the_others(
    client, storage, golfer, course, count_fetches_after
):
    for course_id in (course.id, create_course(storage, "Oak").id):
        client.put(f"/me/favourites/{course_id}", headers=golfer.headers)
    with storage.open_transaction() as transaction:
        statement = update(Course).filter_by(id=course.id)
        transaction.session.execute(statement.values(is_published=False, lat=None, lng=None))

    assert count_fetches_after(minutes=1) == 1


@pytest.mark.parametrize(
    "respond",
    [
        raise_timeout,
        lambda _: httpx.Response(503, json={"error": True, "reason": "overloaded"}),
        lambda _: httpx.Response(200, content=b'{"utc_offset_seconds": 0, "hou'),
        respond_with_nulls("temperature_2m"),
    ],
    ids=["timeout", "outage", "truncated", "nulls"],
)
def test_failed_refresh_keeps_the_slots_and_their_age(
    get_weather, feed_server, count_fetches_after, respond
):
    expected = get_weather()
    feed_server.respond = respond

    assert count_fetches_after(hours=6) == 1
    assert get_weather() == expected


def test_null_rain_chance_keeps_the_stored_one(get_weather, feed_server, count_fetches_after):
    expected = get_weather()["slots"]
    feed_server.respond = respond_with_nulls("precipitation_probability")

    assert count_fetches_after(hours=6) == 1
    assert get_weather()["slots"] == expected


@pytest.mark.real_data
def test_recorded_response_is_stored_in_utc(real_data_directory, clock, feed_server, get_weather):
    body = (real_data_directory / "weather" / "open_meteo_hourly_paju_kr.json").read_bytes()
    feed_server.respond = lambda _: httpx.Response(200, content=body)
    clock.now = datetime(2026, 7, 31, 8, 30, tzinfo=UTC)

    slots = get_weather()["slots"]

    assert len(slots) == 72
    assert slots[0] == {
        "time": "2026-07-30T15:00:00Z",
        "tempC": 23.0,
        "windMs": 1.6,
        "windDirDeg": 184,
        "rainPct": 0,
        "condition": "clear",
    }
