import pytest

from pinward.users.models import User
from pinward.videos.schemas import VideoOptions
from pinward.videos.storyboards import build_storyboard
from tests.support.factories import get_course_position
from tests.support.rounds import build_nine_choice


@pytest.fixture
def load_storyboard(storage, golfer):
    def run_load(round_id, hole=None):
        options = VideoOptions(hole=hole, unit="metres", locale="en")
        with storage.open_transaction() as transaction:
            user = transaction.session.get_one(User, golfer.id)
            return build_storyboard(transaction, user, round_id, options)[0]

    return run_load


def test_without_a_pin_the_last_mark_joins_the_green_centre(load_storyboard, round_id):
    (hole,) = load_storyboard(round_id).holes

    ends = [shot.end for shot in hole.shots]

    assert ends == [get_course_position(0, 200), get_course_position(0, 300)]


def test_the_last_mark_joins_the_pin_in_effect_then(
    load_storyboard, client, administrator, course, clock, round_id, mark_shots
):
    def publish_pin(north_m):
        clock.advance(minutes=1)
        position = get_course_position(0, north_m).model_dump()
        body = {"placements": [{"layoutId": course.layouts[0].id, "holeNumber": 1, **position}]}
        client.post(f"/courses/{course.id}/pins", json=body, headers=administrator.headers)

    publish_pin(290)
    mark_shots(round_id, [270])
    publish_pin(310)
    mark_shots(round_id, [0], hole=2)

    assert load_storyboard(round_id).holes[0].shots[-1].end == get_course_position(0, 290)


def test_only_a_shot_on_the_green_is_a_putt(load_storyboard, round_id, mark_shots):
    mark_shots(round_id, [292])

    shots = load_storyboard(round_id).holes[0].shots

    assert [shot.is_putt for shot in shots] == [False, False, True]


def test_holes_and_the_running_score_follow_the_order_of_play(
    load_storyboard, phone, course, mark_shots
):
    round_id = phone.start_round(course, startHole=10)
    mark_shots(round_id, [0], hole=10)
    mark_shots(round_id, [0], hole=1)
    phone.save_score(round_id, 10, 6)

    holes = load_storyboard(round_id).holes

    assert [(hole.number, hole.previous_to_par) for hole in holes] == [(10, None), (1, 2)]


def test_an_added_nine_follows_the_whole_first_nine(load_storyboard, phone, course, mark_shots):
    first, second = map(build_nine_choice, course.layouts)
    round_id = phone.start_round(course, nines=[first], startHole=2)
    phone.send("PUT", f"/rounds/{round_id}/nines/1", **second)
    for hole in (1, 2, 10):
        mark_shots(round_id, [0], hole=hole)

    holes = load_storyboard(round_id).holes

    assert [hole.number for hole in holes] == [2, 1, 10]


def test_a_one_hole_video_keeps_the_whole_card(load_storyboard, round_id, mark_shots):
    mark_shots(round_id, [0], hole=2)

    storyboard = load_storyboard(round_id, hole=2)

    assert ([hole.number for hole in storyboard.holes], len(storyboard.card)) == ([2], 18)


def test_an_unscored_round_has_no_totals(load_storyboard, round_id):
    storyboard = load_storyboard(round_id)

    assert (storyboard.strokes, storyboard.to_par, storyboard.putts) == (None, None, None)
