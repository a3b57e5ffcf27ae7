import pytest

from tests.support.rounds import Device, join_round


@pytest.fixture
def phone(client, golfer):
    return Device(client, golfer)


@pytest.fixture
def tablet(client, golfer):
    """The same golfer's second device."""
    return Device(client, golfer)


@pytest.fixture
def round_id(phone, course):
    return phone.start_round(course)


@pytest.fixture
def non_player(client, other_golfer):
    return Device(client, other_golfer)


@pytest.fixture
def invitee(storage, round_id, non_player):
    join_round(storage, round_id, non_player.user)
    return non_player
