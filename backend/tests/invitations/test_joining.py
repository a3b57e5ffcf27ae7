from concurrent.futures import ThreadPoolExecutor

import pytest

from pinward.invitations.service import ATTEMPT_WINDOW, MAX_ATTEMPTS
from tests.support.factories import sign_in
from tests.support.rounds import Device

UNKNOWN_CODE = "0000000000"

pytestmark = pytest.mark.usefixtures("round_id")


def accept_invitation(device, code):
    return device.client.post(f"/invitations/{code}/accept", headers=device.user.headers)


def get_invitation(device, code):
    return device.get(f"/invitations/{code}").json()


def test_open_invitation_names_the_owner_and_course_but_not_the_round(invitee, code):
    invitation = get_invitation(invitee, code)

    assert (invitation["status"], invitation["roundId"]) == ("open", None)
    assert (invitation["ownerName"], invitation["courseName"]) == ("Golfer", "Cedar Hill")


def test_accepting_makes_the_round_active_for_the_invitee(invitee, code, round_id):
    accept_invitation(invitee, code)

    assert invitee.get_active_round_id() == round_id
    assert get_invitation(invitee, code)["status"] == "joined"


def test_accepting_twice_adds_one_player(invitee, code):
    accept_invitation(invitee, code)

    assert len(accept_invitation(invitee, code).json()["players"]) == 2


def test_accepting_abandons_the_previous_round_and_keeps_its_scores(invitee, course, code):
    previous_id = invitee.start_round(course)
    invitee.save_score(previous_id, hole=1, strokes=5)

    accept_invitation(invitee, code)

    previous = invitee.get_round(previous_id)
    assert (previous["state"], len(previous["scores"])) == ("abandoned", 1)


def test_invitee_who_left_rejoins_with_their_scores(invitee, code, round_id):
    accept_invitation(invitee, code)
    invitee.save_score(round_id, hole=1, strokes=5)
    invitee.send("POST", f"/rounds/{round_id}/leave")

    detail = accept_invitation(invitee, code).json()

    assert (detail["state"], len(detail["scores"])) == ("active", 1)


def test_finished_round_cannot_be_joined(owner, invitee, code, round_id):
    owner.finish_round(round_id)

    assert get_invitation(invitee, code)["status"] == "finished"
    assert accept_invitation(invitee, code).json()["code"] == "round_finished"


def test_round_of_four_cannot_be_joined(owner, invitee, code, round_id):
    for name in ("Mina", "Joon", "Alex"):
        owner.save_guest(round_id, name)

    assert get_invitation(invitee, code)["status"] == "full"
    assert accept_invitation(invitee, code).json()["code"] == "round_full"


def test_refused_invitee_keeps_their_active_round(owner, invitee, course, code, round_id):
    for name in ("Mina", "Joon", "Alex"):
        owner.save_guest(round_id, name)
    own_round_id = invitee.start_round(course)

    accept_invitation(invitee, code)

    assert invitee.get_active_round_id() == own_round_id


def test_five_simultaneous_invitees_give_three_joins(client, runtime, code):
    devices = [Device(client, sign_in(runtime, f"{index}@example.com")) for index in range(5)]

    with ThreadPoolExecutor() as executor:
        statuses = list(
            executor.map(lambda device: accept_invitation(device, code).status_code, devices)
        )

    assert sorted(statuses) == [200, 200, 200, 409, 409]


def test_owners_who_accept_each_other_at_once_end_in_one_round(owner, invitee, course, code):
    invitee.start_round(course, inviteCode="ZZZZZ12345")

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(accept_invitation, [owner, invitee], ["ZZZZZ12345", code]))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert owner.get_active_round_id() == invitee.get_active_round_id()


def test_unknown_code_is_not_found(invitee):
    assert accept_invitation(invitee, UNKNOWN_CODE).json()["code"] == "invitation_not_found"


def test_lookup_requires_sign_in(client, code):
    assert client.get(f"/invitations/{code}").status_code == 401


def test_attempts_past_the_limit_are_refused_until_the_window_ends(invitee, clock, code):
    for _ in range(MAX_ATTEMPTS):
        get_invitation(invitee, UNKNOWN_CODE)

    assert accept_invitation(invitee, code).status_code == 429
    clock.advance(seconds=ATTEMPT_WINDOW.total_seconds())
    assert accept_invitation(invitee, code).status_code == 200
