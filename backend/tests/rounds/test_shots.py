import pytest

from pinward.rounds import shots as shot_service


@pytest.fixture
def shots(phone, round_id, clock):
    """Three marks, at 0, 200 and 290 m, which the server receives in reverse order."""
    marks = []
    for north_m in (0, 200, 290):
        clock.advance(minutes=3)
        marks.append(phone.build_shot(north_m))
    for mark in reversed(marks):
        phone.save_shot(round_id, mark)
    return marks


def list_measurements(device, round_id):
    return [
        (shot["hole"], shot["seq"], shot["distanceM"] and round(shot["distanceM"]))
        for shot in device.get_round(round_id)["shots"]
    ]


@pytest.mark.usefixtures("shots")
def test_distance_is_to_the_next_mark_whatever_the_arrival_order(phone, round_id):
    assert list_measurements(phone, round_id) == [(1, 1, 200), (1, 2, 90), (1, 3, None)]


@pytest.mark.parametrize("time", ["2000-01-01T00:00:00+09:00", "2999-12-31T23:00:00-09:00"])
def test_time_that_is_out_of_range_only_in_utc_is_refused(phone, round_id, time):
    assert phone.save_shot(round_id, phone.build_shot(0, recordedAt=time)).status_code == 422


def test_moving_a_shot_changes_both_distances(phone, round_id, shots):
    phone.save_shot(round_id, shots[1] | {"lat": phone.build_shot(150)["lat"]})

    assert list_measurements(phone, round_id) == [(1, 1, 150), (1, 2, 140), (1, 3, None)]


def test_reassigned_shot_leaves_its_old_hole(phone, round_id, shots):
    phone.save_shot(round_id, shots[2] | {"hole": 2})

    assert list_measurements(phone, round_id) == [(1, 1, 200), (1, 2, None), (2, 1, None)]


def test_older_edit_does_not_restore_a_deleted_shot(phone, round_id, shots):
    older_stamp = phone.create_stamp()
    phone.save_shot(round_id, shots[1] | {"isDeleted": True})

    phone.save_shot(round_id, shots[1], older_stamp)

    assert list_measurements(phone, round_id) == [(1, 1, 290), (1, 2, None)]


def test_shot_sent_twice_is_stored_once(phone, round_id, shots):
    phone.save_shot(round_id, shots[0])

    assert len(phone.get_round(round_id)["shots"]) == 3


def test_shot_beyond_the_limit_is_refused(phone, round_id, shots, monkeypatch):
    monkeypatch.setattr(shot_service, "MAX_SHOTS_PER_PLAYER", len(shots))

    assert phone.save_shot(round_id, phone.build_shot(295)).json()["code"] == "too_many_shots"
