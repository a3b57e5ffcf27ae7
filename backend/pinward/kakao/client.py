"""OpenID Connect with Kakao. Call these methods from a request's worker thread."""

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
        raise KakaoUnavailableError("the OpenID provider gave no valid response") from error


class KakaoClient:
    def __init__(self, settings: Settings) -> None:
        issuer = str(settings.kakao_issuer).rstrip("/")
        self._redirect_uri = settings.build_public_url(CALLBACK_PATH)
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
