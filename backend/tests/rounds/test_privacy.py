import pytest

from pinward.database import generate_id
from tests.support.sockets import open_socket, receive_pending_events


def list_scored_player_ids(message):
    return [score["playerId"] for score in message["scores"]]


def test_invitee_reads_only_their_own_scores(phone, invitee, round_id):
    phone.save_score(round_id, 1, 4)
    invitee.save_score(round_id, 1, 5)

    assert list_scored_player_ids(invitee.get_round(round_id)) == [invitee.user.id]


def test_owner_reads_and_writes_an_invitees_score(phone, invitee, round_id):
    phone.save_score(round_id, 1, 6, playerId=invitee.user.id)

    assert list_scored_player_ids(phone.get_round(round_id)) == [invitee.user.id]


def test_invitee_cannot_write_another_players_score(phone, invitee, round_id):
    response = invitee.save_score(round_id, 1, 9, playerId=phone.user.id)

    assert response.json()["code"] == "not_round_owner"
    assert phone.get_round(round_id)["scores"] == []


def test_invitees_socket_carries_only_their_own_scores(client, phone, invitee, round_id):
    with open_socket(client, invitee.user, f"user:{invitee.user.id}") as socket:
        phone.save_score(round_id, 1, 4)
        phone.save_shot(round_id, phone.build_shot(0))
        phone.save_score(round_id, 1, 5, playerId=invitee.user.id)

        events = receive_pending_events(socket)

    assert [list_scored_player_ids(event) for event in events] == [[invitee.user.id]]


def test_owners_socket_carries_an_invitees_score(client, phone, invitee, round_id):
    with open_socket(client, phone.user, f"user:{phone.user.id}") as socket:
        invitee.save_score(round_id, 1, 5)

        assert list_scored_player_ids(receive_pending_events(socket)[0]) == [invitee.user.id]


def test_owner_does_not_get_an_invitees_shots(phone, invitee, round_id):
    invitee.save_shot(round_id, invitee.build_shot(0))

    assert phone.get_round(round_id)["shots"] == []


def test_invitee_does_not_get_the_invite_code(invitee, round_id):
    assert invitee.get_round(round_id)["inviteCode"] is None


OWNER_REQUESTS = [
    ("POST", "/finish", {}),
    ("DELETE", "", {}),
    ("PUT", "/pars/1", {"par": 5}),
    ("PUT", "/nines/1", {"layoutId": None, "pars": [4] * 9}),
    ("PUT", "/guests/{guest_id}", {"name": "Jun"}),
    ("DELETE", "/guests/{guest_id}", {}),
]


@pytest.mark.parametrize(("method", "path", "body"), OWNER_REQUESTS)
def test_invitee_cannot_make_an_owners_change(invitee, round_id, method, path, body):
    url = f"/rounds/{round_id}{path.format(guest_id=generate_id())}"

    assert invitee.send(method, url, **body).json()["code"] == "not_round_owner"


@pytest.mark.parametrize(
    ("method", "path", "body"), [*OWNER_REQUESTS, ("GET", "", {}), ("POST", "/leave", {})]
)
def test_non_player_does_not_find_the_round(non_player, round_id, method, path, body):
    url = f"/rounds/{round_id}{path.format(guest_id=generate_id())}"

    assert non_player.send(method, url, **body).json()["code"] == "round_not_found"


def test_non_player_cannot_write_a_score(non_player, round_id):
    assert non_player.save_score(round_id, 1, 4).json()["code"] == "round_not_found"
