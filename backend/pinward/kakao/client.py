"""Kakao's OpenID Connect and unlink APIs. Call the login methods from a request's worker thread."""

import warnings
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import httpx
import structlog
from anyio import from_thread
from authlib.common.errors import AuthlibBaseError
from authlib.deprecate import AuthlibDeprecationWarning
from joserfc.errors import JoseError

from pinward.errors import UnavailableError
from pinward.settings import Settings

# Authlib prefers httpx2 and warns on import; the rest of the server uses httpx.
with warnings.catch_warnings(action="ignore", category=AuthlibDeprecationWarning):
    from authlib.integrations.starlette_client import OAuth

CALLBACK_PATH = "/auth/kakao/callback"
UNLINK_PATH = "/v1/user/unlink"
# Kakao's error codes for an account that is not linked, and for a dormant or deleted one.
NOTHING_TO_UNLINK_CODES = (-101, -103)
TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


class KakaoUnavailableError(UnavailableError):
    code = "kakao_unavailable"


@dataclass(frozen=True)
class AuthorizationRequest:
    url: str
    state: str
    nonce: str
    code_verifier: str


@contextmanager
def _convert_provider_errors() -> Iterator[None]:
    try:
        yield
    # A malformed response raises KeyError or ValueError.
    except (AuthlibBaseError, JoseError, httpx.HTTPError, KeyError, ValueError) as error:
        logger.error("kakao_failed", error_type=type(error).__name__)
        raise KakaoUnavailableError("Kakao gave no valid response") from error


class KakaoClient:
    def __init__(self, settings: Settings) -> None:
        issuer = str(settings.kakao_issuer).rstrip("/")
        self._redirect_uri = settings.build_public_url(CALLBACK_PATH)
        self._unlink_url = str(settings.kakao_api_url).rstrip("/") + UNLINK_PATH
        self._admin_key = settings.kakao_admin_key
        self._client = OAuth().register(
            "kakao",
            client_id=settings.kakao_client_id,
            client_secret=settings.kakao_client_secret.get_secret_value(),
            server_metadata_url=f"{issuer}/.well-known/openid-configuration",
            client_kwargs={
                # No e-mail address is requested, so no account can be merged by one.
                "scope": "openid",
                "code_challenge_method": "S256",
                "token_endpoint_auth_method": "client_secret_post",
                "timeout": TIMEOUT_SECONDS,
            },
        )

    def create_authorization_request(self) -> AuthorizationRequest:
        with _convert_provider_errors():
            values = from_thread.run(self._client.create_authorization_url, self._redirect_uri)
        return AuthorizationRequest(**values)

    def fetch_subject(self, code: str, code_verifier: str, nonce: str) -> str:
        """Exchange `code` and return the `sub` claim of the validated ID token."""
        with _convert_provider_errors():
            token = from_thread.run(
                lambda: self._client.fetch_access_token(
                    self._redirect_uri, code=code, code_verifier=code_verifier
                )
            )
            return str(from_thread.run(self._client.parse_id_token, token, nonce)["sub"])

    def unlink_subject(self, subject: str) -> None:
        """Remove the app from the connected services of the Kakao account `subject`."""
        with _convert_provider_errors():
            response = httpx.post(
                self._unlink_url,
                headers={"Authorization": f"KakaoAK {self._admin_key.get_secret_value()}"},
                data={"target_id_type": "user_id", "target_id": subject},
                timeout=TIMEOUT_SECONDS,
            )
            if not response.is_success and response.json()["code"] not in NOTHING_TO_UNLINK_CODES:
                response.raise_for_status()
