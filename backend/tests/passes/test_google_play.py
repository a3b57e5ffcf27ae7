import pytest
from sqlalchemy import select

from pinward.passes.jobs import consume_play_purchases, revoke_voided_play_purchases
from pinward.passes.models import PendingConsumption
from tests.support.passes import ANNUAL, DAY, NO_PASSES, ONE_DAY_PASS


@pytest.fixture
def purchase_token(buyer, google_play):
    return google_play.add_purchase(DAY, buyer.user.id)


def submit_token(buyer, purchase_token, product_id=DAY):
    return buyer.submit_receipt(purchase_token, product_id, store="googlePlay").json()


def test_a_purchase_token_makes_one_pass(buyer, purchase_token):
    submit_token(buyer, purchase_token)

    assert submit_token(buyer, purchase_token) == ONE_DAY_PASS


def test_an_annual_pass_starts_at_the_purchase_time(buyer, google_play, clock):
    purchase_token = google_play.add_purchase(ANNUAL, buyer.user.id)
    clock.advance(hours=5)

    latest_pass = submit_token(buyer, purchase_token, ANNUAL)["latestPass"]

    assert latest_pass["activatedAt"] == "2027-05-01T00:00:00Z"


def test_a_day_pass_token_makes_no_annual_pass(buyer, purchase_token):
    assert submit_token(buyer, purchase_token, ANNUAL)["code"] == "receipt_invalid"


def test_a_token_with_path_characters_is_refused(buyer):
    assert submit_token(buyer, "token/other")["code"] == "invalid_request"


def test_another_accounts_purchase_leaves_no_pass(buyer, other_buyer, google_play):
    purchase_token = google_play.add_purchase(DAY, other_buyer.user.id)

    assert submit_token(buyer, purchase_token)["code"] == "purchase_other_account"
    assert buyer.get_status() == NO_PASSES


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"purchaseState": 1}, "purchase_refunded"),
        ({"purchaseState": 2}, "purchase_pending"),
        ({"purchaseType": 0}, "receipt_invalid"),
        ({"purchaseState": None}, "store_unavailable"),
    ],
)
def test_a_refused_purchase_leaves_no_pass(buyer, google_play, fields, expected_code):
    purchase_token = google_play.add_purchase(DAY, buyer.user.id, **fields)

    assert submit_token(buyer, purchase_token)["code"] == expected_code
    assert buyer.get_status() == NO_PASSES


@pytest.mark.parametrize("status", [401, 403, 409, 500])
def test_a_store_failure_leaves_the_token_redeemable(buyer, google_play, purchase_token, status):
    google_play.failure_status = status
    assert submit_token(buyer, purchase_token)["code"] == "store_unavailable"

    google_play.failure_status = None
    assert submit_token(buyer, purchase_token) == ONE_DAY_PASS


def test_the_access_token_is_reused_until_it_nears_expiry(
    buyer, google_play, purchase_token, clock
):
    for minutes in (0, 54, 1):
        clock.advance(minutes=minutes)
        submit_token(buyer, purchase_token)

    assert google_play.access_token_count == 2


def test_only_a_redeemed_purchase_is_consumed(buyer, google_play, purchase_token, runtime):
    google_play.add_purchase(DAY, buyer.user.id)
    submit_token(buyer, purchase_token)

    consume_play_purchases(runtime)

    assert [item["consumptionState"] for item in google_play.purchases.values()] == [1, 0]


def test_a_failed_consumption_is_retried(buyer, google_play, purchase_token, runtime):
    submit_token(buyer, purchase_token)
    google_play.failure_status = 500
    consume_play_purchases(runtime)

    google_play.failure_status = None
    consume_play_purchases(runtime)

    assert google_play.purchases[DAY, purchase_token]["consumptionState"] == 1


def test_the_token_of_a_purchase_that_the_app_consumed_is_deleted(
    buyer, google_play, purchase_token, runtime
):
    submit_token(buyer, purchase_token)
    google_play.purchases[DAY, purchase_token]["consumptionState"] = 1

    consume_play_purchases(runtime)

    with runtime.storage.open_transaction() as transaction:
        assert transaction.session.scalar(select(PendingConsumption)) is None


def test_a_voided_purchase_on_a_later_page_revokes_its_pass(
    buyer, google_play, purchase_token, runtime
):
    submit_token(buyer, purchase_token)
    google_play.voided_tokens = ["unknown", purchase_token]

    revoke_voided_play_purchases(runtime)

    assert buyer.get_status() == NO_PASSES
