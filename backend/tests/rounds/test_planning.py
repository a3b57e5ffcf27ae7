import pytest

from pinward.database import generate_id
from pinward.rounds.schemas import Nine
from tests.support.rounds import build_nine_choice


def list_player_names(device, round_id):
    return [player["name"] for player in device.get_round(round_id)["players"]]


def test_guests_follow_the_owner_in_the_order_added(phone, round_id):
    for name in ["Jun", " 민지 "]:
        phone.save_guest(round_id, name)

    assert list_player_names(phone, round_id) == ["Golfer", "Jun", "민지"]


def test_fifth_player_is_refused(phone, round_id):
    responses = [phone.save_guest(round_id, name) for name in "ABCD"]

    assert responses[-1].json()["code"] == "round_full"


def test_renamed_guest_keeps_their_scores(phone, round_id):
    guest_id = generate_id()
    phone.save_guest(round_id, "Jnu", guest_id)
    phone.save_score(round_id, 1, 5, playerId=guest_id)

    renamed = phone.save_guest(round_id, "Jun", guest_id).json()

    assert (renamed["players"][1]["name"], renamed["scores"][0]["strokes"]) == ("Jun", 5)


def test_queued_write_does_not_restore_a_removed_guest(phone, round_id):
    guest_id = generate_id()
    phone.save_guest(round_id, "Jun", guest_id)
    phone.save_score(round_id, 1, 5, playerId=guest_id)
    phone.send("DELETE", f"/rounds/{round_id}/guests/{guest_id}")

    phone.save_guest(round_id, "Jun", guest_id)

    assert list_player_names(phone, round_id) == ["Golfer"]


def test_invitee_cannot_be_removed_as_a_guest(phone, invitee, round_id):
    assert phone.send("DELETE", f"/rounds/{round_id}/guests/{invitee.user.id}").status_code == 409


def test_changing_the_second_nine_keeps_every_score(phone, course, round_id):
    phone.save_score(round_id, 10, 5)

    changed = phone.send(
        "PUT", f"/rounds/{round_id}/nines/1", **build_nine_choice(course.layouts[0])
    ).json()

    assert [nine["name"] for nine in changed["nines"]] == ["Out", "Out"]
    assert len(changed["scores"]) == 1


def test_nine_hole_round_gains_a_second_nine(phone, course):
    first, second = map(build_nine_choice, course.layouts)
    round_id = phone.start_round(course, nines=[first])

    phone.send("PUT", f"/rounds/{round_id}/nines/1", **second)

    assert phone.save_score(round_id, 18, 4).status_code == 200


@pytest.mark.parametrize(("started_nine_count", "expected"), [(1, True), (2, False)])
def test_changed_second_nine_is_added_only_if_the_round_started_without_one(
    phone, course, started_nine_count, expected
):
    nines = [build_nine_choice(layout) for layout in course.layouts]
    round_id = phone.start_round(course, nines=nines[:started_nine_count])
    phone.send("PUT", f"/rounds/{round_id}/nines/1", **nines[1])

    changed = phone.send("PUT", f"/rounds/{round_id}/nines/1", **nines[0]).json()

    assert [nine["isAdded"] for nine in changed["nines"]] == [False, expected]


def test_nine_stored_by_release_1_0_0_is_not_added():
    stored = """{"layoutId": null, "name": null, "pars": [4], "strokeIndexes": [null],
        "courseRating": null, "slopeRating": null}"""

    assert Nine.model_validate_json(stored).is_added is False


def test_earlier_par_edit_that_arrives_late_loses(phone, tablet, round_id, clock):
    offline_stamp = tablet.create_stamp()
    clock.advance(minutes=5)
    phone.send("PUT", f"/rounds/{round_id}/pars/10", par=5)

    response = tablet.send("PUT", f"/rounds/{round_id}/pars/10", offline_stamp, par=3)

    assert response.json()["nines"][1]["pars"][0] == 5


def test_guest_cannot_take_the_id_of_a_user_who_may_join_later(phone, round_id, other_golfer):
    response = phone.save_guest(round_id, "Jun", guest_id=other_golfer.id)

    assert response.status_code == 409
