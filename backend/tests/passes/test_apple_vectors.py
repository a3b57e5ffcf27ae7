"""The test payloads and certificates of Apple's app-store-server-library-python."""

from datetime import UTC, datetime

import pytest
from cryptography import x509

from pinward.passes.app_store import AppStore, NotificationPayload, TransactionPayload
from pinward.passes.signed_data import SignedDataError, SignedDataVerifier
from pinward.passes.stores import create_stores
from pinward.settings import ProductionSettings
from tests.support.passes import DAY

pytestmark = pytest.mark.real_data

NOW = datetime(2027, 5, 1, tzinfo=UTC)


@pytest.fixture
def directory(real_data_directory):
    return real_data_directory / "app-store"


def load_certificate(path):
    return x509.load_der_x509_certificate(path.read_bytes())


def verify_file(
    directory,
    name,
    root="testCA.der",
    is_strict=False,
    bundle_id="com.example",
    app_apple_id=1234,
    environment="Sandbox",
):
    verifier = SignedDataVerifier(load_certificate(directory / root), is_strict=is_strict)
    store = AppStore(verifier, bundle_id, app_apple_id, frozenset([environment]))
    verify = store.verify_transaction if "transaction" in name else store.verify_notification
    return verify((directory / name).read_text().strip(), NOW)


def verify_apple_chain(directory, timestamp):
    return SignedDataVerifier(load_certificate(directory / "apple_root_ca_g3.der")).verify_chain(
        load_certificate(directory / "apple_signing_leaf.der"),
        load_certificate(directory / "apple_intermediate.der"),
        datetime.fromtimestamp(timestamp, UTC),
    )


def test_the_signed_transaction_is_accepted(directory):
    expected = TransactionPayload(bundle_id="com.example", environment="Sandbox")

    assert verify_file(directory, "transactionInfo") == expected


def test_the_test_notification_is_accepted(directory):
    notification = verify_file(directory, "testNotification")

    assert notification.notification_type == "TEST"
    assert notification.signed_date.timestamp() == 1681314324


@pytest.mark.parametrize(
    ("name", "configuration", "expected_reason"),
    [
        ("transactionInfo", {"bundle_id": "com.examplex"}, "INVALID_APP_IDENTIFIER"),
        ("transactionInfo", {"environment": "Production"}, "INVALID_ENVIRONMENT"),
        ("transactionInfo", {"is_strict": True}, "VERIFICATION_FAILURE"),
        ("transactionInfo", {"root": "apple_root_ca_g3.der"}, "VERIFICATION_FAILURE"),
        ("testNotification", {"environment": "Production"}, "INVALID_ENVIRONMENT"),
        (
            "testNotification",
            {"environment": "Production", "app_apple_id": 1235},
            "INVALID_APP_IDENTIFIER",
        ),
        ("wrongBundleId", {}, "INVALID_APP_IDENTIFIER"),
        ("missingX5CHeaderClaim", {}, "VERIFICATION_FAILURE"),
        ("xcode-signed-transaction", {}, "INVALID_CHAIN_LENGTH"),
        ("xcode-signed-transaction", {"environment": "Production"}, "INVALID_CHAIN_LENGTH"),
    ],
)
def test_a_payload_is_rejected_for_its_stated_reason(
    directory, name, configuration, expected_reason
):
    with pytest.raises(SignedDataError) as caught:
        verify_file(directory, name, **configuration)

    assert caught.value.reason == expected_reason


def test_apples_own_chain_is_valid_under_strict_checks(directory):
    assert verify_apple_chain(directory, 1761962975).curve.name == "secp256r1"


def test_apples_own_chain_is_rejected_after_the_leaf_expires(directory):
    with pytest.raises(SignedDataError):
        verify_apple_chain(directory, 2280946846)


def test_a_revoked_transaction_is_parsed(directory):
    content = (directory / "signedTransactionWithRevocation.json").read_bytes()

    payload = TransactionPayload.model_validate_json(content)

    assert (payload.transaction_id, payload.revocation_date.timestamp()) == ("23456", 1698148950)


def test_a_subscription_notification_is_parsed(directory):
    content = (directory / "signedNotification.json").read_bytes()

    payload = NotificationPayload.model_validate_json(content)

    assert (payload.notification_type, payload.data.app_apple_id) == ("SUBSCRIBED", 41234)


def test_production_refuses_the_fake_stores_receipt(directory, app_store, clock):
    settings = ProductionSettings.model_construct(
        app_store_root_certificate=directory / "apple_root_ca_g3.der",
        app_store_app_id=1,
        accept_test_purchases=True,
    )
    production_store = create_stores(settings, clock).require_app_store()

    with pytest.raises(SignedDataError, match="not a trusted chain"):
        production_store.verify_purchase(app_store.sign_transaction(DAY, None), clock())
