from datetime import timedelta

import pytest

from tests.support.factories import create_course, get_course_position, sign_in
from tests.support.rounds import Device
from tests.support.sockets import open_socket, receive_pending_events


@pytest.fixture
def publish_pin(client, course, administrator):
    def post_pin(north_m=300, effective_from=None, user=administrator):
        placement = {
            "layoutId": course.layouts[0].id,
            "holeNumber": 1,
            **get_course_position(0, north_m).model_dump(),
        }
        body = {
            "placements": [placement],
            "effectiveFrom": effective_from and effective_from.isoformat(),
        }
        return client.post(f"/courses/{course.id}/pins", json=body, headers=user.headers)

    return post_pin


@pytest.fixture
def list_pin_ids(client, course, golfer):
    def list_ids():
        response = client.get(f"/courses/{course.id}/pins", headers=golfer.headers)
        return [pin["id"] for pin in response.json()["pins"]]

    return list_ids


def test_schedule_holds_only_the_newest_pin_in_effect(clock, publish_pin, list_pin_ids):
    publish_pin(290)
    clock.advance(minutes=1)
    [newest] = publish_pin(310).json()

    assert list_pin_ids() == [newest["id"]]


def test_schedule_delivers_later_pins_in_advance(clock, publish_pin, list_pin_ids):
    [current] = publish_pin(290).json()
    [scheduled] = publish_pin(310, clock.now + timedelta(hours=3)).json()

    assert list_pin_ids() == [current["id"], scheduled["id"]]


def test_pin_dated_in_the_past_replaces_the_current_pin(clock, publish_pin, list_pin_ids):
    publish_pin(290)
    clock.advance(minutes=1)
    [backdated] = publish_pin(310, clock.now - timedelta(hours=3)).json()

    assert list_pin_ids() == [backdated["id"]]


def test_pin_outside_the_green_is_refused(publish_pin):
    assert publish_pin(316).json()["code"] == "pin_outside_green"


def test_golfer_cannot_publish(publish_pin, golfer):
    assert publish_pin(user=golfer).status_code == 403


def test_operator_of_another_course_cannot_publish(publish_pin, runtime, storage):
    other_course = create_course(storage, "Other Course")
    operator = sign_in(runtime, "operator@example.com", staff_course_ids=[other_course.id])

    assert publish_pin(user=operator).status_code == 403


def test_subscriber_receives_the_published_pin(client, golfer, course, publish_pin):
    topic = f"course:{course.id}"
    with open_socket(client, golfer, topic) as socket:
        [pin] = publish_pin().json()

        assert socket.receive_json() == {"type": "pin.updated", "topic": topic, **pin}


def test_refused_pin_sends_no_event(client, golfer, course, publish_pin):
    with open_socket(client, golfer, f"course:{course.id}") as socket:
        publish_pin(316)

        assert receive_pending_events(socket) == []


def test_cancelled_pin_leaves_the_schedule(
    client, clock, course, administrator, publish_pin, list_pin_ids
):
    [pin] = publish_pin(effective_from=clock.now + timedelta(hours=1)).json()

    client.delete(f"/courses/{course.id}/pins/{pin['id']}", headers=administrator.headers)

    assert list_pin_ids() == []


def test_repeated_cancellation_sends_no_event(client, clock, course, administrator, publish_pin):
    [pin] = publish_pin(effective_from=clock.now + timedelta(hours=1)).json()
    path = f"/courses/{course.id}/pins/{pin['id']}"
    client.delete(path, headers=administrator.headers)

    with open_socket(client, administrator, f"course:{course.id}") as socket:
        client.delete(path, headers=administrator.headers).raise_for_status()

        assert receive_pending_events(socket) == []


def test_pin_in_effect_cannot_be_cancelled(client, course, administrator, publish_pin):
    [pin] = publish_pin().json()

    response = client.delete(
        f"/courses/{course.id}/pins/{pin['id']}", headers=administrator.headers
    )

    assert response.json()["code"] == "pin_in_effect"


def test_a_round_has_the_pins_of_its_own_time_only(client, clock, golfer, course, publish_pin):
    publish_pin(290)
    clock.advance(minutes=1)
    [before_start] = publish_pin(295).json()
    clock.advance(minutes=1)
    device = Device(client, golfer)
    round_id = device.start_round(course)
    clock.advance(hours=2)
    [during_round] = publish_pin(300).json()
    clock.advance(days=1)
    publish_pin(305)

    assert device.get(f"/rounds/{round_id}/pins").json() == [before_start, during_round]


def test_pin_that_takes_effect_at_the_start_is_listed_once(client, golfer, course, publish_pin):
    [pin] = publish_pin().json()
    device = Device(client, golfer)

    assert device.get(f"/rounds/{device.start_round(course)}/pins").json() == [pin]


def test_the_pins_of_another_users_round_are_not_found(client, golfer, other_golfer, course):
    round_id = Device(client, golfer).start_round(course)

    assert Device(client, other_golfer).get(f"/rounds/{round_id}/pins").status_code == 404
