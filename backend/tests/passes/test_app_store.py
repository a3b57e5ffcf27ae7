from concurrent.futures import ThreadPoolExecutor

import pytest
from cryptography.hazmat.primitives.serialization import Encoding
from sqlalchemy import delete

from dev.fakes.store import FakeAppStore, Signer
from pinward.passes.signed_data import LEAF_MARKER_OID
from pinward.passes.stores import Stores, create_stores
from pinward.settings import ProductionSettings
from pinward.users.models import User
from tests.support.passes import ANNUAL, DAY, NO_PASSES, ONE_DAY_PASS


def send_notification(client, signed_payload):
    return client.post("/passes/app-store/notifications", json={"signedPayload": signed_payload})


def test_a_day_pass_receipt_makes_an_unused_pass(buyer):
    assert buyer.submit_receipt(buyer.sign_receipt()).json() == ONE_DAY_PASS


def test_an_annual_pass_runs_365_days_from_the_purchase(buyer, clock):
    receipt = buyer.sign_receipt(ANNUAL)
    clock.advance(days=2)

    assert buyer.submit_receipt(receipt, ANNUAL).json()["latestPass"] == {
        "type": "annual",
        "activatedAt": "2027-05-01T00:00:00Z",
        "expiresAt": "2028-04-30T00:00:00Z",
    }


def test_a_repeated_receipt_makes_no_second_pass(buyer):
    assert buyer.submit_receipt(buyer.buy_pass()).json() == ONE_DAY_PASS


def test_concurrent_requests_of_two_accounts_make_one_pass(buyer, other_buyer, app_store):
    receipt = app_store.sign_transaction(DAY, account_id=None)

    with ThreadPoolExecutor(8) as pool:
        responses = pool.map(lambda each: each.submit_receipt(receipt), [buyer, other_buyer] * 4)

    assert sorted(response.status_code for response in responses) == [200] * 4 + [409] * 4
    assert sum(each.get_status()["unusedDayPassCount"] for each in (buyer, other_buyer)) == 1


def test_a_purchase_for_another_account_stays_redeemable_by_it(buyer, other_buyer):
    receipt = buyer.sign_receipt()

    assert other_buyer.submit_receipt(receipt).json()["code"] == "purchase_other_account"
    assert buyer.submit_receipt(receipt).json() == ONE_DAY_PASS


def test_an_undelivered_purchase_of_a_deleted_account_is_redeemable(buyer, other_buyer, storage):
    receipt = buyer.sign_receipt()
    with storage.open_transaction() as transaction:
        transaction.session.execute(delete(User).filter_by(id=buyer.user.id))

    assert other_buyer.submit_receipt(receipt).json() == ONE_DAY_PASS


def test_an_upper_case_account_token_matches(buyer):
    receipt = buyer.sign_receipt(appAccountToken=buyer.user.id.upper())

    assert buyer.submit_receipt(receipt).json() == ONE_DAY_PASS


def test_a_used_receipt_stays_used_after_account_deletion(buyer, other_buyer, app_store, storage):
    receipt = app_store.sign_transaction(DAY, account_id=None)
    buyer.submit_receipt(receipt)
    with storage.open_transaction() as transaction:
        transaction.session.execute(delete(User).filter_by(id=buyer.user.id))

    assert other_buyer.submit_receipt(receipt).json()["code"] == "receipt_used"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"bundleId": "com.example.other"}, "receipt_invalid"),
        ({"environment": "Xcode"}, "receipt_invalid"),
        ({"productId": ANNUAL}, "receipt_invalid"),
        ({"transactionId": None}, "receipt_invalid"),
        ({"signedDate": 1_000_000_000_000}, "receipt_invalid"),
        ({"signedDate": "yesterday"}, "receipt_invalid"),
        ({"revocationDate": 1_809_129_600_000, "revocationReason": 0}, "purchase_refunded"),
    ],
)
def test_a_refused_receipt_leaves_no_pass(buyer, fields, expected_code):
    assert buyer.submit_receipt(buyer.sign_receipt(**fields)).json()["code"] == expected_code
    assert buyer.get_status() == NO_PASSES


@pytest.mark.parametrize("receipt", ["receipt", "a.b.c", "e30.e30.e30"])
def test_text_that_is_no_signed_transaction_is_refused(buyer, receipt):
    assert buyer.submit_receipt(receipt).json()["code"] == "receipt_invalid"


def test_a_payload_under_another_signature_is_refused(buyer):
    header, _, signature = buyer.sign_receipt().split(".")
    payload = buyer.sign_receipt(ANNUAL).split(".")[1]

    response = buyer.submit_receipt(f"{header}.{payload}.{signature}", ANNUAL)

    assert response.json()["code"] == "receipt_invalid"


def test_a_receipt_under_another_root_is_refused(buyer, clock):
    receipt = FakeAppStore(clock).sign_transaction(DAY, buyer.user.id)

    assert buyer.submit_receipt(receipt).json()["code"] == "receipt_invalid"


def test_a_leaf_without_the_store_marker_is_refused(buyer, app_store):
    app_store.leaf = Signer("Other leaf", app_store.intermediate, None, is_ca=False)

    assert buyer.submit_receipt(buyer.sign_receipt()).json()["code"] == "receipt_invalid"


def test_an_intermediate_without_the_store_marker_is_refused(buyer, app_store):
    app_store.intermediate = Signer("Other CA", app_store.root, None, is_ca=True)
    app_store.leaf = Signer("Leaf", app_store.intermediate, LEAF_MARKER_OID, is_ca=False)

    assert buyer.submit_receipt(buyer.sign_receipt()).json()["code"] == "receipt_invalid"


@pytest.mark.parametrize("stores", [Stores()])
@pytest.mark.parametrize("store", ["appStore", "googlePlay"])
def test_a_store_that_is_not_configured_is_refused(buyer, store):
    response = buyer.submit_receipt(buyer.sign_receipt(), store=store)

    assert (response.status_code, response.json()["code"]) == (503, "store_not_configured")


def test_production_does_not_start_with_the_fake_stores_root(app_store, clock, tmp_path):
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(app_store.root.certificate.public_bytes(Encoding.DER))
    settings = ProductionSettings.model_construct(app_store_root_certificate=root_path)

    with pytest.raises(SystemExit, match="must be Apple Root CA - G3"):
        create_stores(settings, clock)


def test_a_refund_revokes_the_pass(client, buyer, app_store):
    send_notification(client, app_store.sign_notification("REFUND", buyer.buy_pass(ANNUAL)))

    assert buyer.get_status() == NO_PASSES


def test_a_receipt_refunded_before_its_submission_makes_no_pass(client, buyer, app_store):
    receipt = buyer.sign_receipt()
    send_notification(client, app_store.sign_notification("REFUND", receipt))

    assert buyer.submit_receipt(receipt).json()["code"] == "purchase_refunded"


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0), (0, 1, 0)])
def test_a_reversed_refund_reinstates_the_pass(client, buyer, app_store, clock, arrival_order):
    receipt = buyer.buy_pass()
    refund = app_store.sign_notification("REFUND", receipt)
    clock.advance(hours=1)
    notifications = [refund, app_store.sign_notification("REFUND_REVERSED", receipt)]

    for index in arrival_order:
        send_notification(client, notifications[index])

    assert buyer.get_status() == ONE_DAY_PASS


@pytest.mark.parametrize("notification_type", ["CONSUMPTION_REQUEST", "REFUND_DECLINED", "NEW"])
def test_other_notifications_keep_the_pass(client, buyer, app_store, notification_type):
    notification = app_store.sign_notification(notification_type, buyer.buy_pass())

    assert send_notification(client, notification).status_code == 204
    assert buyer.get_status() == ONE_DAY_PASS


def test_a_notification_under_another_root_keeps_the_pass(client, buyer, clock):
    notification = FakeAppStore(clock).sign_notification("REFUND", buyer.buy_pass())

    assert send_notification(client, notification).status_code == 422
    assert buyer.get_status() == ONE_DAY_PASS
