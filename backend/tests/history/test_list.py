from tests.support.pages import collect_pages
from tests.support.rounds import Device, join_round


def list_rounds(device, **parameters):
    return collect_pages(device.client, device.user, "/me/rounds", **parameters)


def test_pages_list_each_round_once_newest_first(phone, play_round):
    round_ids = [play_round(hole_count=1) for _ in range(5)]

    assert [item["id"] for item in list_rounds(phone, limit=2)] == round_ids[::-1]


def test_round_has_its_nines_and_totals(phone, play_round):
    play_round(hole_count=3, over_par=2)

    [item] = list_rounds(phone)

    assert item["nines"] == [{"name": "Out"}, {"name": "In"}]
    assert (item["scoredHoleCount"], item["strokes"], item["toPar"]) == (3, 18, 6)


def test_active_round_is_not_listed(phone, play_round):
    play_round(is_finished=False)

    assert list_rounds(phone) == []


def test_round_replaced_by_a_new_start_is_listed_as_abandoned(phone, play_round):
    play_round(is_finished=False)
    play_round()

    assert [item["state"] for item in list_rounds(phone)] == ["finished", "abandoned"]


def test_deleted_round_is_not_listed(phone, play_round):
    phone.delete_round(play_round())

    assert list_rounds(phone) == []


def test_other_user_sees_no_rounds(client, other_golfer, play_round):
    play_round()

    assert list_rounds(Device(client, other_golfer)) == []


def test_invitee_who_left_sees_an_abandoned_round_with_only_their_strokes(
    client, storage, other_golfer, play_round
):
    round_id = play_round(is_finished=False)
    invitee = Device(client, other_golfer)
    join_round(storage, round_id, other_golfer)
    invitee.save_score(round_id, hole=1, strokes=7)
    invitee.send("POST", f"/rounds/{round_id}/leave")

    [item] = list_rounds(invitee)

    assert (item["state"], item["strokes"]) == ("abandoned", 7)
