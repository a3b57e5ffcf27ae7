from itertools import accumulate

import pytest

from tests.support.rounds import Device


def save_club(client, user, club_id="7i", distance_m=130):
    body = {"clubs": [{"id": club_id, "typedDistanceM": distance_m}]}
    return client.post("/me/clubs", json=body, headers=user.headers)


def list_clubs(client, user):
    return client.get("/me/clubs", headers=user.headers).json()["clubs"]


@pytest.fixture
def mark_shots(client, clock, golfer, course):
    """Marks 7-iron shots of the given lengths on one hole, and a last mark where they end."""

    def save_marks(*distances_m):
        device = Device(client, golfer)
        round_id = device.start_round(course)
        for north_m in accumulate(distances_m, initial=0):
            clock.advance(minutes=1)
            device.save_shot(round_id, device.build_shot(north_m, club="7i"))
        return round_id

    return save_marks


def test_clubs_are_listed_longest_first(client, golfer):
    for club_id in ("pw", "driver", "7i"):
        save_club(client, golfer, club_id)

    assert [club["id"] for club in list_clubs(client, golfer)] == ["driver", "7i", "pw"]


def test_saving_a_club_again_changes_its_distance(client, golfer):
    save_club(client, golfer, distance_m=130)

    clubs = save_club(client, golfer, distance_m=140).json()["clubs"]

    assert [club["distanceM"] for club in clubs] == [140]


@pytest.mark.parametrize(("club_id", "distance_m"), [("7i", 9), ("7i", 401), ("spoon", 100)])
def test_an_unknown_club_or_implausible_distance_is_refused(client, golfer, club_id, distance_m):
    assert save_club(client, golfer, club_id, distance_m).status_code == 422


def test_a_removed_club_is_not_listed(client, golfer):
    save_club(client, golfer)

    assert client.delete("/me/clubs/7i", headers=golfer.headers).json()["clubs"] == []


def test_the_last_mark_is_not_counted_so_four_shots_keep_the_typed_distance(
    client, golfer, mark_shots
):
    mark_shots(120, 120, 120, 120)

    [club] = save_club(client, golfer).json()["clubs"]

    assert (club["distanceM"], club["isMeasured"], club["shotCount"]) == (130, False, 4)


def test_five_full_shots_replace_the_typed_distance(client, golfer, mark_shots):
    mark_shots(118, 124, 35, 121, 119, 126)

    [club] = save_club(client, golfer).json()["clubs"]

    assert (round(club["distanceM"]), club["isMeasured"], club["shotCount"]) == (121, True, 5)


def test_the_shots_of_a_deleted_round_are_not_counted(client, golfer, mark_shots):
    Device(client, golfer).delete_round(mark_shots(120, 120, 120, 120, 120))

    [club] = save_club(client, golfer).json()["clubs"]

    assert club["shotCount"] == 0


def test_removing_a_club_keeps_another_golfers(client, golfer, other_golfer):
    save_club(client, golfer)

    client.delete("/me/clubs/7i", headers=other_golfer.headers)

    assert len(list_clubs(client, golfer)) == 1
