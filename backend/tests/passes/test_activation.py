from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from pinward.database import generate_id
from tests.support.factories import sign_in
from tests.support.passes import ANNUAL, ONE_DAY_PASS
from tests.support.rounds import Device, join_round


@pytest.fixture
def start_round(client, runtime, buyer, course):
    def sign_in_and_start():
        # A session does not last as long as the clock advances in these tests.
        buyer.user = sign_in(runtime, "golfer@example.com")
        return Device(client, buyer.user).start_round(course)

    return sign_in_and_start


def test_a_day_pass_runs_24_hours_from_the_round_start_when_the_watch_joins_later(
    buyer, start_round, clock
):
    buyer.buy_pass()
    round_id = start_round()
    clock.advance(hours=2)

    assert buyer.cover_round(round_id).json() == {
        "latestPass": {
            "type": "day",
            "activatedAt": "2027-05-01T00:00:00Z",
            "expiresAt": "2027-05-02T00:00:00Z",
        },
        "unusedDayPassCount": 0,
    }


@pytest.mark.parametrize("has_deletion_arrived", [False, True])
def test_a_round_played_and_deleted_offline_uses_a_day_pass_from_its_start(
    client, buyer, clock, has_deletion_arrived
):
    buyer.buy_pass()
    round_id, started_at = generate_id(), clock.now
    clock.advance(hours=5)
    if has_deletion_arrived:
        Device(client, buyer.user).delete_round(round_id)

    status = buyer.cover_round(round_id, started_at).json()

    assert status["latestPass"]["expiresAt"] == "2027-05-02T00:00:00Z"


def test_a_reported_start_in_the_future_counts_as_now(buyer, clock):
    buyer.buy_pass()

    status = buyer.cover_round(generate_id(), clock.now + timedelta(days=30)).json()

    assert status["latestPass"]["activatedAt"] == "2027-05-01T00:00:00Z"


def test_a_stored_rounds_start_outranks_the_reported_one(buyer, start_round, clock):
    buyer.buy_pass()

    status = buyer.cover_round(start_round(), clock.now - timedelta(days=3)).json()

    assert status["latestPass"]["activatedAt"] == "2027-05-01T00:00:00Z"


def test_a_phone_only_round_uses_no_pass(buyer, start_round):
    buyer.buy_pass()
    start_round()

    assert buyer.get_status() == ONE_DAY_PASS


def test_an_unused_day_pass_does_not_expire(buyer, start_round, clock):
    buyer.buy_pass()
    clock.advance(days=1000)

    assert buyer.cover_round(start_round()).status_code == 200


def test_without_a_pass_the_round_is_refused(buyer, start_round):
    assert buyer.cover_round(start_round()).json()["code"] == "watch_pass_required"


@pytest.mark.parametrize(("seconds", "expected_unused_count"), [(-1, 1), (0, 0)])
def test_a_second_day_pass_is_used_only_after_24_hours(
    buyer, start_round, clock, seconds, expected_unused_count
):
    buyer.buy_pass()
    buyer.buy_pass()
    buyer.cover_round(start_round())
    clock.advance(hours=24, seconds=seconds)

    assert buyer.cover_round(start_round()).json()["unusedDayPassCount"] == expected_unused_count


@pytest.mark.parametrize(("seconds", "expected_status"), [(-1, 200), (0, 402)])
def test_an_annual_pass_covers_rounds_for_365_days(
    buyer, start_round, clock, seconds, expected_status
):
    buyer.buy_pass(ANNUAL)
    clock.advance(days=365, seconds=seconds)

    assert buyer.cover_round(start_round()).status_code == expected_status


def test_no_day_pass_is_used_while_an_annual_pass_is_valid(buyer, start_round):
    buyer.buy_pass()
    buyer.buy_pass(ANNUAL)

    assert buyer.cover_round(start_round()).json()["unusedDayPassCount"] == 1


def test_a_pass_that_expires_during_a_round_still_covers_it(buyer, start_round, clock):
    buyer.buy_pass()
    buyer.cover_round(start_round())
    clock.advance(hours=23)
    round_id = start_round()
    clock.advance(hours=3)

    assert buyer.cover_round(round_id).status_code == 200


def test_concurrent_requests_for_one_round_use_one_day_pass(buyer, start_round):
    buyer.buy_pass()
    buyer.buy_pass()
    round_id = start_round()

    with ThreadPoolExecutor(6) as pool:
        responses = list(pool.map(buyer.cover_round, [round_id] * 6))

    assert [response.json()["unusedDayPassCount"] for response in responses] == [1] * 6


def test_another_golfers_round_uses_no_pass(other_buyer, start_round):
    other_buyer.buy_pass()

    assert other_buyer.cover_round(start_round()).status_code == 404
    assert other_buyer.get_status() == ONE_DAY_PASS


def test_the_owners_pass_does_not_cover_a_partner(buyer, other_buyer, start_round, storage):
    buyer.buy_pass(ANNUAL)
    round_id = start_round()
    join_round(storage, round_id, other_buyer.user)

    assert other_buyer.cover_round(round_id).json()["code"] == "watch_pass_required"
