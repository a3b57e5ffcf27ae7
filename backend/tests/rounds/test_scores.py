from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from pinward.rounds.models import RoundPlayer
from tests.support.rounds import Device, build_nine_choice
from tests.support.sockets import open_socket, receive_pending_events


def list_strokes(device, round_id):
    return [score["strokes"] for score in device.get_round(round_id)["scores"]]


def load_player(storage, round_id, user):
    with storage.open_transaction() as transaction:
        return transaction.session.get_one(RoundPlayer, (round_id, user.id))


def test_saved_score_has_its_green_in_regulation(phone, round_id):
    phone.save_score(round_id, 1, 4, putts=2)

    assert phone.get_round(round_id)["scores"][0]["gir"] is True


@pytest.mark.parametrize(
    "values",
    [
        {"strokes": 0},
        {"strokes": 16},
        {"strokes": 15, "putts": 11},
        {"strokes": 15, "penalties": 6},
        {"strokes": 4, "putts": 3, "penalties": 1},
        {"strokes": 4, "fairwayHit": "yes", "missDirection": "left"},
    ],
)
def test_impossible_score_is_refused(phone, round_id, values):
    assert phone.save_score(round_id, 1, **values).status_code == 422


def test_hole_outside_a_nine_hole_round_is_refused(phone, course):
    round_id = phone.start_round(course, nines=[build_nine_choice(course.layouts[0])])

    assert phone.save_score(round_id, 10, 4).json()["code"] == "hole_not_in_round"


def test_earlier_edit_that_arrives_late_loses(phone, tablet, round_id, clock):
    offline_stamp = tablet.create_stamp()
    clock.advance(hours=1)
    phone.save_score(round_id, 1, 5)

    response = tablet.save_score(round_id, 1, 4, offline_stamp)

    assert response.json()["scores"][0]["strokes"] == 5


def test_edits_of_one_device_keep_their_order_when_its_clock_goes_back(phone, round_id):
    first_stamp = phone.create_stamp()
    phone.clock_offset = timedelta(seconds=-30)
    phone.save_score(round_id, 1, 5)

    phone.save_score(round_id, 1, 4, first_stamp)

    assert list_strokes(phone, round_id) == [5]


@pytest.mark.parametrize("offset_days", [3650, -20_000])
def test_device_with_a_wrong_clock_neither_blocks_nor_loses_edits(
    client, phone, round_id, clock, offset_days
):
    skewed = Device(client, phone.user, timedelta(days=offset_days))
    history = []
    for device, strokes in [(skewed, 4), (phone, 5), (skewed, 6)]:
        clock.advance(seconds=1)
        device.save_score(round_id, 1, strokes)
        history += list_strokes(phone, round_id)

    assert history == [4, 5, 6]


def test_retry_from_a_clock_far_ahead_does_not_replace_a_later_edit(client, phone, round_id, clock):
    skewed = Device(client, phone.user, timedelta(days=3650))
    stamp = skewed.create_stamp()
    skewed.save_score(round_id, 1, 4, stamp)
    clock.advance(minutes=1)
    phone.save_score(round_id, 1, 5)
    clock.advance(minutes=1)

    skewed.save_score(round_id, 1, 4, stamp)

    assert list_strokes(phone, round_id) == [5]


def test_repeated_write_publishes_one_event(client, phone, round_id):
    stamp = phone.create_stamp()
    with open_socket(client, phone.user, f"user:{phone.user.id}") as socket:
        phone.save_score(round_id, 1, 4, stamp)
        phone.save_score(round_id, 1, 4, stamp)

        assert [event["type"] for event in receive_pending_events(socket)] == ["score.updated"]


def test_concurrent_writes_are_all_in_the_card_summary(phone, round_id, storage):
    with ThreadPoolExecutor(6) as pool:
        list(pool.map(lambda hole: phone.save_score(round_id, hole, 5), range(1, 19)))

    assert load_player(storage, round_id, phone.user).strokes == 90


def test_cleared_score_leaves_the_card_summary(phone, round_id, storage):
    phone.save_score(round_id, 1, 5)

    phone.save_score(round_id, 1, None)

    assert load_player(storage, round_id, phone.user).scored_hole_count == 0


def test_par_edit_updates_the_card_summary(phone, round_id, storage):
    phone.save_score(round_id, 1, 4)

    phone.send("PUT", f"/rounds/{round_id}/pars/1", par=5)

    assert load_player(storage, round_id, phone.user).to_par == -1


def test_score_stays_editable_after_finishing(phone, round_id):
    phone.finish_round(round_id)

    phone.save_score(round_id, 1, 4)

    assert list_strokes(phone, round_id) == [4]
