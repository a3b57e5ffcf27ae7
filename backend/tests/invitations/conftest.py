import pytest

from tests.support.rounds import Device


@pytest.fixture
def code():
    return "ABCDE12345"


@pytest.fixture
def owner(client, golfer):
    return Device(client, golfer)


@pytest.fixture
def invitee(client, other_golfer):
    return Device(client, other_golfer)


@pytest.fixture
def round_id(owner, course, code):
    return owner.start_round(course, inviteCode=code)
