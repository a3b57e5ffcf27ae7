"""A stand-in App Store. It signs with its own certificate chain, which only the development
server and the tests trust, so the server's real verification runs on its receipts."""

import base64
import uuid
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from fastapi import APIRouter

from pinward.clock import Clock
from pinward.passes.app_store import SANDBOX, AppStore
from pinward.passes.signed_data import INTERMEDIATE_MARKER_OID, LEAF_MARKER_OID, SignedDataVerifier
from pinward.schemas import Schema

BUNDLE_ID = "com.pinward.app"
APP_APPLE_ID = 1
DER_NULL = b"\x05\x00"


class Signer:
    def __init__(
        self,
        name: str,
        issuer: "Signer | None",
        marker_oid: x509.ObjectIdentifier | None,
        *,
        is_ca: bool,
    ) -> None:
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
        issuer = issuer or self
        issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer.key.public_key())
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
            .not_valid_after(datetime(2049, 1, 1, tzinfo=UTC))
            .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
            .add_extension(issuer_key_id, critical=False)
        )
        if marker_oid:
            marker = x509.UnrecognizedExtension(marker_oid, DER_NULL)
            builder = builder.add_extension(marker, critical=False)
        self.certificate = builder.sign(issuer.key, hashes.SHA256())


class FakeAppStore:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self.root = Signer("Fake store root", None, None, is_ca=True)
        self.intermediate = Signer("Fake store CA", self.root, INTERMEDIATE_MARKER_OID, is_ca=True)
        self.leaf = Signer("Fake store", self.intermediate, LEAF_MARKER_OID, is_ca=False)

    def create_trusting_client(self) -> AppStore:
        verifier = SignedDataVerifier(self.root.certificate)
        return AppStore(verifier, BUNDLE_ID, APP_APPLE_ID, frozenset([SANDBOX]))

    def sign_transaction(self, product_id: str, account_id: str | None, **fields: object) -> str:
        transaction = {
            "bundleId": BUNDLE_ID,
            "environment": SANDBOX,
            "transactionId": str(uuid.uuid4()),
            "productId": product_id,
            "purchaseDate": self._get_now_ms(),
            "appAccountToken": account_id,
        }
        return self._sign_payload(transaction | fields)

    def sign_notification(self, notification_type: str, signed_transaction: str) -> str:
        data = {
            "bundleId": BUNDLE_ID,
            "environment": SANDBOX,
            "signedTransactionInfo": signed_transaction,
        }
        return self._sign_payload({"notificationType": notification_type, "data": data})

    def _sign_payload(self, payload: dict[str, object]) -> str:
        x5c = [
            base64.b64encode(signer.certificate.public_bytes(serialization.Encoding.DER)).decode()
            for signer in (self.leaf, self.intermediate, self.root)
        ]
        claims = {"signedDate": self._get_now_ms(), **payload}
        return jwt.encode(claims, self.leaf.key, "ES256", headers={"x5c": x5c})

    def _get_now_ms(self) -> int:
        return round(self._clock().timestamp() * 1000)


class ReceiptRequest(Schema):
    product_id: str
    account_id: str


def create_store_router(store: FakeAppStore) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.post("/dev/store/receipts")
    def issue_receipt(request: ReceiptRequest) -> dict[str, str]:
        return {"receipt": store.sign_transaction(request.product_id, request.account_id)}

    return router
