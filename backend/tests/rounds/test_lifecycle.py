from datetime import datetime

import pytest
from sqlalchemy import select

from pinward.accounts.deletion import purge_deleted_accounts
from pinward.database import generate_id
from pinward.rounds.lifecycle import abandon_idle_rounds
from pinward.rounds.models import Round
from tests.support.sockets import open_socket, receive_pending_events


def delete_account(runtime, device):
    device.send("DELETE", "/me").raise_for_status()
    purge_deleted_accounts(runtime)


def test_finish_ends_the_round_for_every_player(phone, invitee, round_id):
    phone.finish_round(round_id)

    assert (phone.get_active_round_id(), invitee.get_active_round_id()) == (None, None)


def test_queued_finish_keeps_the_time_of_the_confirmation(phone, round_id, clock):
    clock.advance(hours=4)
    stamp, expected = phone.create_stamp(), clock.now
    clock.advance(hours=2)

    finished = phone.finish_round(round_id, stamp).json()

    assert datetime.fromisoformat(finished["finishedAt"]) == expected


@pytest.mark.parametrize(("idle_minutes", "expected"), [(719, "active"), (720, "abandoned")])
def test_round_is_abandoned_12_hours_after_its_last_score(
    phone, round_id, clock, runtime, idle_minutes, expected
):
    clock.advance(hours=3)
    phone.save_score(round_id, 1, 4)
    clock.advance(minutes=idle_minutes)

    abandon_idle_rounds(runtime)

    assert phone.get_round(round_id)["state"] == expected


def test_abandoned_round_accepts_a_queued_score_and_finish(phone, round_id, clock, runtime):
    clock.advance(hours=13)
    abandon_idle_rounds(runtime)

    phone.save_score(round_id, 1, 4)
    finished = phone.finish_round(round_id).json()

    assert (finished["state"], len(finished["scores"])) == ("finished", 1)


def test_invitee_who_leaves_ends_the_round_only_for_themselves(phone, invitee, round_id):
    left = invitee.send("POST", f"/rounds/{round_id}/leave").json()

    assert (left["state"], phone.get_round(round_id)["state"]) == ("abandoned", "active")


def test_invitees_own_start_leaves_the_owners_round_active(phone, invitee, course, round_id):
    own_round_id = invitee.start_round(course)

    assert (invitee.get_active_round_id(), phone.get_active_round_id()) == (own_round_id, round_id)


def test_delete_reaches_an_invitees_socket(client, phone, invitee, round_id):
    with open_socket(client, invitee.user, f"user:{invitee.user.id}") as socket:
        phone.delete_round(round_id)

        assert [event["type"] for event in receive_pending_events(socket)] == ["round.deleted"]


def test_queued_writes_do_not_restore_a_deleted_round(phone, course, round_id):
    phone.save_score(round_id, 1, 4)
    phone.delete_round(round_id)

    responses = [phone.request_start(course, id=round_id), phone.save_score(round_id, 1, 4)]

    assert [response.json()["code"] for response in responses] == ["round_deleted"] * 2


def test_repeated_delete_succeeds(phone, round_id):
    assert [phone.delete_round(round_id).status_code for _ in range(2)] == [204, 204]


def test_delete_that_overtakes_the_start_prevents_the_round(phone, course):
    round_id = generate_id()
    phone.delete_round(round_id)

    assert phone.request_start(course, id=round_id).status_code == 410


def test_partner_keeps_their_card_when_the_owners_account_is_deleted(
    phone, invitee, round_id, runtime
):
    phone.save_guest(round_id, "Jun")
    phone.save_score(round_id, 1, 4)
    invitee.save_score(round_id, 1, 5)

    delete_account(runtime, phone)

    kept = invitee.get_round(round_id)
    assert [player["id"] for player in kept["players"]] == [invitee.user.id]
    assert [score["strokes"] for score in kept["scores"]] == [5]


def test_partner_finishes_the_round_after_the_owners_account_is_deleted(
    phone, invitee, round_id, runtime
):
    delete_account(runtime, phone)

    assert invitee.finish_round(round_id).json()["state"] == "finished"


def test_round_without_an_owner_cannot_be_deleted_by_a_partner(phone, invitee, round_id, runtime):
    delete_account(runtime, phone)

    assert invitee.delete_round(round_id).json()["code"] == "not_round_owner"


def test_round_without_partners_is_deleted_with_the_account(phone, round_id, runtime, storage):
    phone.save_guest(round_id, "Jun")

    delete_account(runtime, phone)

    with storage.open_transaction() as transaction:
        assert transaction.session.scalars(select(Round.id)).all() == []
