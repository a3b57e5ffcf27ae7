from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event

from pinward.database import generate_id
from tests.support.factories import PARS, build_layout_plan, create_course, get_course_position
from tests.support.rounds import build_nine_choice

SCORE_ONLY_NINE = {"layoutId": None, "pars": [4] * 9}


def test_start_copies_the_layouts_in_the_chosen_order(phone, course):
    nines = [build_nine_choice(layout) for layout in reversed(course.layouts)]

    started = phone.request_start(course, nines=nines).json()

    assert started["nines"][0] == {
        "layoutId": course.layouts[1].id,
        "name": "In",
        "pars": PARS,
        "strokeIndexes": list(range(2, 19, 2)),
        "courseRating": 36.5,
        "slopeRating": 125,
        "isAdded": False,
    }


def test_started_round_is_active_on_a_second_device(tablet, round_id):
    assert tablet.get_active_round_id() == round_id


@pytest.mark.parametrize(("west_m", "expected_status"), [(79, 201), (81, 422)])
def test_start_allows_30_m_outside_the_boundary(phone, course, west_m, expected_status):
    position = get_course_position(-west_m, 0).model_dump()

    assert phone.request_start(course, position=position).status_code == expected_status


def test_course_without_layouts_starts_a_score_only_round(phone, storage):
    course = create_course(storage, "Unmapped", layouts=[], boundary=None)
    position = get_course_position(1400, 0).model_dump()

    started = phone.request_start(course, nines=[SCORE_ONLY_NINE], tee=None, position=position)

    assert started.json()["nines"][0]["pars"] == [4] * 9


def test_layout_of_another_course_is_not_copied(phone, course, storage):
    nines = [build_nine_choice(create_course(storage, "Elsewhere").layouts[0])]

    assert phone.request_start(course, nines=nines).json()["nines"][0]["name"] is None


def test_course_that_was_never_published_is_not_found(phone, storage):
    draft = create_course(storage, is_published=False)

    assert phone.request_start(draft).json()["code"] == "course_not_found"


def test_start_hole_beyond_the_last_hole_is_refused(phone, course):
    assert phone.request_start(course, nines=[SCORE_ONLY_NINE], startHole=10).status_code == 422


def test_reimporting_the_course_leaves_the_round_unchanged(phone, round_id, storage):
    expected = phone.get_round(round_id)
    layout = build_layout_plan("Out")
    layout.holes[0].par = 5

    create_course(storage, layouts=[layout])

    assert phone.get_round(round_id) == expected


def test_repeated_start_does_not_reopen_a_finished_round(phone, course, round_id):
    phone.finish_round(round_id)

    assert phone.request_start(course, id=round_id).json()["state"] == "finished"


def test_id_of_another_users_round_is_refused(non_player, course, round_id):
    assert non_player.request_start(course, id=round_id).status_code == 409


def test_later_start_abandons_the_previous_round(phone, course, round_id, clock):
    clock.advance(minutes=1)

    later_round_id = phone.start_round(course)

    assert phone.get_active_round_id() == later_round_id
    assert phone.get_round(round_id)["state"] == "abandoned"


def test_earlier_start_that_arrives_late_is_stored_as_abandoned(phone, tablet, course, clock):
    offline_stamp = tablet.create_stamp()
    clock.advance(hours=1)
    round_id = phone.start_round(course)

    assert tablet.request_start(course, stamp=offline_stamp).json()["state"] == "abandoned"
    assert phone.get_active_round_id() == round_id


def test_concurrent_starts_leave_one_active_round(phone, course):
    with ThreadPoolExecutor(4) as pool:
        round_ids = list(pool.map(lambda _: phone.start_round(course), range(4)))

    states = sorted(phone.get_round(round_id)["state"] for round_id in round_ids)
    assert states == ["abandoned", "abandoned", "abandoned", "active"]


def test_concurrent_copies_of_one_start_make_one_active_round(phone, course):
    round_id = generate_id()

    with ThreadPoolExecutor(4) as pool:
        list(pool.map(lambda _: phone.start_round(course, id=round_id), range(4)))

    assert phone.get_active_round_id() == round_id


def test_start_succeeds_when_the_previous_round_is_deleted_during_it(
    phone, invitee, round_id, course, storage
):
    pending_round_ids = [round_id]

    def delete_round_after_its_lookup(connection, cursor, statement, *_):
        if "WHERE round_players.active_user_id" in statement and pending_round_ids:
            phone.delete_round(pending_round_ids.pop()).raise_for_status()

    event.listen(storage.engine, "after_cursor_execute", delete_round_after_its_lookup)

    response = invitee.request_start(course)

    assert (pending_round_ids, response.status_code) == ([], 201)
