"""Kakao login. The browser hands the app a single-use code, which is worthless without the PKCE
verifier that stayed in the app, so the session token never appears in a URL.

No transaction is open during a call to Kakao.
"""

import hashlib
import hmac
import secrets
from datetime import timedelta

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete, select

from pinward.auth.codes import RATE_LIMIT_WINDOW
from pinward.errors import NotFoundError, PinwardError
from pinward.kakao.client import KakaoClient, KakaoUnavailableError
from pinward.kakao.identities import get_or_create_kakao_user
from pinward.kakao.models import KakaoLogin
from pinward.kakao.schemas import KakaoAuthorization, KakaoExchange, KakaoStart
from pinward.rate_limits.service import enforce_rate_limit
from pinward.runtime import Runtime
from pinward.storage import Transaction
from pinward.users.models import User

APP_RETURN_URI = "pinward://sign-in"
CANCELLED_URL = f"{APP_RETURN_URI}?error=cancelled"
FAILED_URL = f"{APP_RETURN_URI}?error=failed"
LOGIN_LIFETIME = timedelta(minutes=15)
APP_CODE_LIFETIME = timedelta(minutes=2)


class KakaoLoginError(PinwardError):
    code = "kakao_login_failed"


def start_login(runtime: Runtime, start: KakaoStart, client_address: str) -> KakaoAuthorization:
    request = _get_client(runtime).create_authorization_request()
    with runtime.storage.open_transaction() as transaction:
        limit = runtime.settings.sign_in_codes_per_client_per_hour
        enforce_rate_limit(transaction, f"kakao:{client_address}", limit, RATE_LIMIT_WINDOW)
        login = KakaoLogin(
            state=request.state,
            nonce=request.nonce,
            provider_code_verifier=request.code_verifier,
            app_code_challenge=start.code_challenge,
            locale=start.locale,
            expires_at=transaction.now + LOGIN_LIFETIME,
        )
        transaction.session.add(login)
    return KakaoAuthorization(url=request.url, return_uri=APP_RETURN_URI)


def handle_callback(runtime: Runtime, state: str, code: str | None, error: str | None) -> str:
    """Return the app URL to redirect to. It is never taken from the request."""
    with runtime.storage.open_transaction() as transaction:
        login = transaction.session.get(KakaoLogin, state)
    if error == "access_denied":
        return CANCELLED_URL
    if not code or login is None or login.subject or login.expires_at <= transaction.now:
        return FAILED_URL
    try:
        subject = _get_client(runtime).fetch_subject(
            code, login.provider_code_verifier, login.nonce
        )
    except KakaoUnavailableError:
        return FAILED_URL
    app_code = secrets.token_urlsafe()
    with runtime.storage.open_transaction() as transaction:
        transaction.session.add(login)
        login.subject = subject
        login.app_code_hash = _hash_code(app_code)
        login.expires_at = transaction.now + APP_CODE_LIFETIME
    return f"{APP_RETURN_URI}?code={app_code}"


def redeem_code(transaction: Transaction, exchange: KakaoExchange) -> User:
    statement = select(KakaoLogin).where(KakaoLogin.app_code_hash == _hash_code(exchange.code))
    login = transaction.session.scalar(statement.with_for_update())
    if login is None or login.subject is None or login.expires_at <= transaction.now:
        raise KakaoLoginError("code is unknown, used or expired")
    code_challenge = create_s256_code_challenge(exchange.code_verifier)
    if not hmac.compare_digest(code_challenge, login.app_code_challenge):
        raise KakaoLoginError("codeVerifier does not match the login's codeChallenge")
    transaction.session.delete(login)
    return get_or_create_kakao_user(transaction, login.subject, login.locale)


def delete_expired_logins(runtime: Runtime) -> None:
    with runtime.storage.open_transaction() as transaction:
        statement = delete(KakaoLogin).where(KakaoLogin.expires_at <= transaction.now)
        transaction.session.execute(statement)


def _get_client(runtime: Runtime) -> KakaoClient:
    if runtime.services.kakao_client is None:
        raise NotFoundError("Kakao login is not configured; set KAKAO_CLIENT_ID")
    return runtime.services.kakao_client


def _hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()
