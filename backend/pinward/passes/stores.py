"""The stores that this server is configured for."""

from dataclasses import dataclass

import httpx
from cryptography import x509
from cryptography.hazmat.primitives import hashes

from pinward.clock import Clock
from pinward.passes.app_store import PRODUCTION, SANDBOX, AppStore
from pinward.passes.errors import StoreNotConfiguredError
from pinward.passes.google_play import GooglePlay, ServiceAccount
from pinward.passes.signed_data import SignedDataVerifier
from pinward.settings import ProductionSettings

APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
GOOGLE_PLAY_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class Stores:
    app_store: AppStore | None = None
    google_play: GooglePlay | None = None

    def require_app_store(self) -> AppStore:
        if self.app_store is None:
            raise StoreNotConfiguredError("APP_STORE_ROOT_CERTIFICATE is not set")
        return self.app_store

    def require_google_play(self) -> GooglePlay:
        if self.google_play is None:
            raise StoreNotConfiguredError("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE is not set")
        return self.google_play


def create_stores(settings: ProductionSettings, clock: Clock) -> Stores:
    return Stores(_create_app_store(settings), _create_google_play(settings, clock))


def _create_app_store(settings: ProductionSettings) -> AppStore | None:
    if settings.app_store_root_certificate is None:
        return None
    root = x509.load_der_x509_certificate(settings.app_store_root_certificate.read_bytes())
    # Any other root would let its owner issue passes.
    if root.fingerprint(hashes.SHA256()).hex() != APPLE_ROOT_CA_G3_SHA256:
        raise SystemExit("APP_STORE_ROOT_CERTIFICATE must be Apple Root CA - G3")
    if settings.app_store_app_id is None:
        raise SystemExit("APP_STORE_APP_ID is required with APP_STORE_ROOT_CERTIFICATE")
    environments = [PRODUCTION, SANDBOX] if settings.accept_test_purchases else [PRODUCTION]
    return AppStore(
        verifier=SignedDataVerifier(root),
        bundle_id=settings.store_application_id,
        app_apple_id=settings.app_store_app_id,
        environments=frozenset(environments),
    )


def _create_google_play(settings: ProductionSettings, clock: Clock) -> GooglePlay | None:
    if settings.google_play_service_account_file is None:
        return None
    return GooglePlay(
        httpx.Client(timeout=GOOGLE_PLAY_TIMEOUT_SECONDS),
        clock,
        ServiceAccount.model_validate_json(settings.google_play_service_account_file.read_bytes()),
        settings.store_application_id,
        accepts_test_purchases=settings.accept_test_purchases,
    )
