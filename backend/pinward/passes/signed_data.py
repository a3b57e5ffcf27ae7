"""Offline verification of the App Store's JWS values, in the order of Apple's own library."""

import base64
from datetime import datetime
from typing import Any, Literal

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification
from pydantic import AwareDatetime, TypeAdapter

from pinward.passes.errors import InvalidReceiptError

CHAIN_LENGTH = 3
LEAF_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

RejectionReason = Literal[
    "VERIFICATION_FAILURE", "INVALID_CHAIN_LENGTH", "INVALID_APP_IDENTIFIER", "INVALID_ENVIRONMENT"
]

_TIME_ADAPTER: TypeAdapter[datetime] = TypeAdapter(AwareDatetime)


class SignedDataError(InvalidReceiptError):
    def __init__(self, reason: RejectionReason, detail: str) -> None:
        super().__init__(f"{reason}: {detail}")
        self.reason = reason


class SignedDataVerifier:
    """`is_strict` requires the key identifiers that Apple's certificates have and that its
    published test certificates lack."""

    def __init__(self, root: x509.Certificate, *, is_strict: bool = True) -> None:
        self._store = verification.Store([root])
        policy = verification.ExtensionPolicy.permit_all()
        agnostic = verification.Criticality.AGNOSTIC
        self._ca_policy = policy.require_present(x509.BasicConstraints, agnostic, None)
        self._leaf_policy = (
            policy.require_present(x509.AuthorityKeyIdentifier, agnostic, None)
            if is_strict
            else policy
        )

    def decode_payload(self, token: str, now: datetime) -> dict[str, Any]:
        try:
            unverified = jwt.decode_complete(token, options={"verify_signature": False})
            leaf, intermediate = _load_chain(unverified["header"].get("x5c"))
            # A transaction stays valid after the certificate that signed it expires.
            signed_at = _TIME_ADAPTER.validate_python(unverified["payload"].get("signedDate", now))
            public_key = self.verify_chain(leaf, intermediate, signed_at)
            return jwt.decode(token, public_key, algorithms=["ES256"])
        except (jwt.PyJWTError, TypeError, ValueError) as error:
            raise SignedDataError("VERIFICATION_FAILURE", "the JWS is invalid") from error

    def verify_chain(
        self, leaf: x509.Certificate, intermediate: x509.Certificate, signed_at: datetime
    ) -> EllipticCurvePublicKey:
        """Return the leaf's key. The root that a JWS carries is never trusted."""
        builder = verification.PolicyBuilder().store(self._store).time(signed_at)
        builder = builder.extension_policies(ca_policy=self._ca_policy, ee_policy=self._leaf_policy)
        try:
            chain = builder.build_client_verifier().verify(leaf, [intermediate]).chain
            leaf.extensions.get_extension_for_oid(LEAF_MARKER_OID)
            chain[1].extensions.get_extension_for_oid(INTERMEDIATE_MARKER_OID)
        except (verification.VerificationError, x509.ExtensionNotFound, IndexError) as error:
            raise SignedDataError("VERIFICATION_FAILURE", "x5c is not a trusted chain") from error
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise SignedDataError("VERIFICATION_FAILURE", "the leaf's key is not an EC key")
        return public_key


def _load_chain(x5c: object) -> list[x509.Certificate]:
    if not isinstance(x5c, list) or not x5c:
        raise SignedDataError("VERIFICATION_FAILURE", "the header has no x5c")
    if len(x5c) != CHAIN_LENGTH:
        raise SignedDataError(
            "INVALID_CHAIN_LENGTH", f"x5c must have {CHAIN_LENGTH} entries, got {len(x5c)}"
        )
    return [x509.load_der_x509_certificate(base64.b64decode(entry)) for entry in x5c[:2]]
