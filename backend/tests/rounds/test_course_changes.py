"""Writes that wait in a phone's queue while staff change the course."""

import pytest

from pinward.courses.saving import set_course_publication
from pinward.courses.service import WITH_GEOMETRY, load_course
from tests.support.factories import PARS
from tests.support.rounds import build_nine_choice


def unpublish_course(transaction, course):
    set_course_publication(transaction, course, is_published=False)


def remove_location(transaction, course):
    unpublish_course(transaction, course)
    course.boundary = course.lat = course.lng = None


def move_course(transaction, course):
    course.boundary = None
    course.lat += 1


def delete_layouts(transaction, course):
    course.layouts.clear()


def apply_change(storage, course, change):
    with storage.open_transaction() as transaction:
        change(transaction, load_course(transaction, course.id, *WITH_GEOMETRY))


@pytest.mark.parametrize("change", [unpublish_course, remove_location, move_course, delete_layouts])
def test_queued_round_keeps_its_scores(phone, storage, course, clock, change):
    stamp = phone.create_stamp()
    clock.advance(hours=4)
    apply_change(storage, course, change)

    round_id = phone.start_round(course, stamp=stamp)
    phone.save_score(round_id, 18, 5)

    assert [score["strokes"] for score in phone.get_round(round_id)["scores"]] == [5]


def test_downloaded_course_can_be_played_after_it_is_unpublished(phone, storage, course):
    apply_change(storage, course, remove_location)

    assert phone.request_start(course).status_code == 201


def test_queued_second_nine_keeps_the_id_and_pars_of_a_deleted_layout(phone, storage, course):
    first, second = map(build_nine_choice, course.layouts)
    round_id = phone.start_round(course, nines=[first])
    apply_change(storage, course, delete_layouts)

    nine = phone.send("PUT", f"/rounds/{round_id}/nines/1", **second).json()["nines"][1]

    assert (nine["layoutId"], nine["pars"]) == (second["layoutId"], PARS)
