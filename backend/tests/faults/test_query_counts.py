"""Every GET route makes as many queries for a large result as for a small one."""

import itertools
from datetime import timedelta

import pytest
from sqlalchemy import event

from pinward.courses.saving import save_course_plan
from pinward.courses.service import WITH_GEOMETRY, load_course
from pinward.database import generate_id
from tests.support.factories import build_course_plan, build_layout_plan, create_course, sign_in
from tests.support.rounds import Device, join_round
from tests.support.scenario import schedule_pin, send_json, store_article, store_restaurant

SMALL_RECORD_COUNT = 1
ADDED_RECORD_COUNT = 5


@pytest.fixture
def add_records(client, runtime, clock, course, scenario):
    """Add `count` items to every list that the owner can read."""
    owner, storage = scenario.owner, runtime.storage
    phone = Device(client, owner)
    round_id = scenario.values_by_name["round_id"]
    numbers = itertools.count(2)

    def add_round(number, new_course, partner):
        earlier_stamp = phone.create_stamp() | {"editedAt": "2027-04-01T00:00:00Z"}
        earlier_round_id = phone.start_round(new_course, stamp=earlier_stamp)
        join_round(storage, earlier_round_id, partner)
        for played_id, north_m in itertools.product([round_id, earlier_round_id], [0, 150]):
            shot = phone.build_shot(north_m, hole=number, club="7i")
            phone.save_shot(played_id, shot).raise_for_status()
            phone.save_score(played_id, number, 4).raise_for_status()
        phone.finish_round(earlier_round_id).raise_for_status()

    def add_numbered_records(number):
        new_course = create_course(storage, f"Course {number}")
        user = sign_in(runtime, f"golfer{number}@example.com")
        add_round(number, new_course, user)
        for author, course_id in [(user, course.id), (owner, new_course.id)]:
            path = f"/courses/{course_id}/reviews/mine"
            review = send_json(client, author, "PUT", path, rating=3, text="Fair")
        client.post(
            f"/reviews/{review['id']}/reports", json={"reason": "spam"}, headers=user.headers
        )
        client.put(f"/me/favourites/{new_course.id}", headers=owner.headers).raise_for_status()
        for author in (user, owner):
            send_json(client, author, "PUT", f"/support/messages/{generate_id()}", text="Hello")
        schedule_pin(client, owner, course, timedelta(days=number))
        store_article(storage, f"Article {number}")
        store_restaurant(storage, course, f"Restaurant {number}")

    def add_next_records(count):
        for number in itertools.islice(numbers, count):
            add_numbered_records(number)

    return add_next_records


@pytest.fixture
def fetch_results(storage, application):
    """Return the response and the query count of each GET route."""
    scenario, operations = application
    statements = []
    event.listen(storage.engine, "before_cursor_execute", lambda *call: statements.append(call[2]))

    def fetch_result(operation):
        request = scenario.build_request(operation)
        if "text" in request["query"]:
            request["query"]["text"] = ""
        # The first request fills the caches of search, weather and images.
        scenario.send_request(operation, request)
        statements.clear()
        return scenario.send_request(operation, request), len(statements)

    return lambda: {item.name: fetch_result(item) for item in operations if item.method == "GET"}


def test_query_count_does_not_grow_with_the_result(add_records, fetch_results):
    add_records(SMALL_RECORD_COUNT)
    expected_counts = {route: count for route, (_, count) in fetch_results().items()}

    add_records(ADDED_RECORD_COUNT)

    assert {route: count for route, (_, count) in fetch_results().items()} == expected_counts


@pytest.mark.parametrize("application", ["api"], indirect=True)
def test_added_records_reach_every_paginated_list(add_records, fetch_results):
    add_records(2)

    item_counts = {
        route: len(response.json()["items"])
        for route, (response, _) in fetch_results().items()
        if '"nextCursor"' in response.text
    }

    assert min(item_counts.values()) >= 2, item_counts


def test_query_count_of_a_course_does_not_grow_with_its_layouts(storage, course, fetch_results):
    layouts = [build_layout_plan(f"Nine {index}", index) for index in range(4)]
    expected_counts = {route: count for route, (_, count) in fetch_results().items()}

    plan = build_course_plan(course.name, layouts=[build_layout_plan("Out"), *layouts])
    with storage.open_transaction() as transaction:
        save_course_plan(transaction, plan, load_course(transaction, course.id, *WITH_GEOMETRY))

    assert {route: count for route, (_, count) in fetch_results().items()} == expected_counts
