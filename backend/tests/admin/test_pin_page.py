from datetime import UTC, datetime

import pytest

from pinward.admin.forms import FieldError, convert_local_time
from pinward.geo.projection import measure_distance_m
from pinward.geo.schemas import Position
from tests.support.factories import get_course_position
from tests.support.staff import build_pin_fields


def publish_pin(browser, course, x=0, y=0, **options):
    pin = build_pin_fields(x, y)
    layout_id = course.layouts[0].id
    return browser.post(f"/courses/{course.id}/pins", layout_id=layout_id, pins=[pin], **options)


def list_pins(client, golfer, course):
    return client.get(f"/courses/{course.id}/pins", headers=golfer.headers).json()["pins"]


def test_tap_up_and_right_is_a_pin_at_the_back_right(operator, client, golfer, course):
    publish_pin(operator, course, x=4, y=-10)

    [pin] = list_pins(client, golfer, course)
    assert measure_distance_m(Position(**pin), get_course_position(4, 310)) < 0.01


def test_pin_outside_the_green_is_refused(operator, course):
    response = publish_pin(operator, course, x=13)

    assert response.json()["message"] == "The pin of hole 1 is outside its green."


def test_scheduled_time_is_read_in_the_time_zone_of_the_course(operator, client, golfer, course):
    publish_pin(operator, course, is_scheduled=True, local_time="2027-05-02T06:00")

    assert list_pins(client, golfer, course)[0]["effectiveFrom"] == "2027-05-01T21:00:00Z"


def test_pin_scheduled_again_for_the_same_time_replaces_the_first(operator, client, golfer, course):
    for x in (-4, 4):
        publish_pin(operator, course, x, is_scheduled=True, local_time="2027-05-02T06:00")

    [pin] = list_pins(client, golfer, course)
    assert measure_distance_m(Position(**pin), get_course_position(4, 300)) < 0.01


def test_pins_scheduled_for_different_times_are_both_kept(operator, client, golfer, course):
    for local_time in ("2027-05-02T06:00", "2027-05-02T12:00"):
        publish_pin(operator, course, is_scheduled=True, local_time=local_time)

    assert len(list_pins(client, golfer, course)) == 2


@pytest.mark.parametrize(
    ("hours", "expected"), [(19, "2027-05-02T05:00"), (20, "2027-05-03T05:00")]
)
def test_suggested_time_is_the_next_dawn_at_the_course(operator, clock, course, hours, expected):
    clock.advance(hours=hours)

    assert f'value="{expected}"' in operator.get(f"/courses/{course.id}/pins").text


@pytest.mark.parametrize(("hours", "expected"), [(14, "Set today, 09:00"), (15, "Set 1 May 2027")])
def test_pin_counts_as_set_today_until_midnight_at_the_course(
    operator, clock, course, hours, expected
):
    publish_pin(operator, course)

    clock.advance(hours=hours)

    assert expected in operator.get(f"/courses/{course.id}/pins").text


@pytest.mark.parametrize("local_time", [None, "2027-05-01T08:59", "0001-01-01T00:00"])
def test_missing_or_past_time_is_refused(operator, course, local_time):
    response = publish_pin(operator, course, is_scheduled=True, local_time=local_time)

    assert list(response.json()["fields"]) == ["local_time"]


def test_time_that_the_clocks_skip_is_refused():
    skipped_time = datetime(2027, 3, 28, 1, 30, tzinfo=UTC).replace(tzinfo=None)

    with pytest.raises(FieldError):
        convert_local_time("local_time", skipped_time, "Europe/London")


def test_cancelled_pin_is_withdrawn_and_listed_in_the_history(operator, client, golfer, course):
    publish_pin(operator, course, is_scheduled=True, local_time="2027-05-02T06:00")
    [pin] = list_pins(client, golfer, course)

    operator.post(f"/courses/{course.id}/pins/{pin['id']}/cancel")

    assert list_pins(client, golfer, course) == []
    assert "Cancelled" in operator.get(f"/courses/{course.id}/pins").text


def test_pin_published_through_the_api_is_in_the_activity_list(
    operator, client, administrator, course
):
    placement = {"layoutId": course.layouts[0].id, "holeNumber": 1}
    body = {"placements": [placement | dict(get_course_position(0, 300))]}

    client.post(f"/courses/{course.id}/pins", json=body, headers=administrator.headers)

    page = operator.get(f"/courses/{course.id}/activity").text
    assert "Published the pin of Out 1" in page
    assert "administrator@example.com" in page
