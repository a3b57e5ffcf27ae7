"""One-time sign-in codes, sent by e-mail."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.mysql import insert

from pinward.auth.models import SignInCode
from pinward.auth.schemas import CODE_LENGTH, CodeReceipt, CodeRequest, CodeVerification
from pinward.errors import PinwardError
from pinward.rate_limits.service import count_hit, enforce_rate_limit
from pinward.runtime import Runtime
from pinward.settings import Settings
from pinward.storage import Transaction
from pinward.users.models import User
from pinward.users.schemas import Locale
from pinward.users.service import get_or_create_user

CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
MAX_ATTEMPT_COUNT = 5
RESEND_AFTER_SECONDS = 30
RATE_LIMIT_WINDOW = timedelta(hours=1)

SUBJECTS: dict[Locale, str] = {
    "en": "{code} is your Pinward sign-in code",
    "ko": "Pinward 로그인 인증번호 {code}",
}
BODIES: dict[Locale, str] = {
    "en": (
        "Your Pinward sign-in code is {code}.\n\n"
        "It works once, for the next {minutes} minutes. "
        "If you did not ask for it, you can ignore this message.\n"
    ),
    "ko": (
        "Pinward 로그인 인증번호는 {code}입니다.\n\n"
        "{minutes}분 안에 한 번만 사용할 수 있습니다. "
        "직접 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.\n"
    ),
}


class WrongCodeError(PinwardError):
    code = "wrong_code"


class ExpiredCodeError(PinwardError):
    code = "expired_code"


def send_code(
    transaction: Transaction, runtime: Runtime, request: CodeRequest, client_address: str
) -> CodeReceipt:
    """Replace the address's code and mail it. Accounts are not read, so none is revealed."""
    settings = runtime.settings
    limits_by_key = {
        f"sign-in-client:{client_address}": settings.sign_in_codes_per_client_per_hour,
        f"sign-in-address:{request.email}": settings.sign_in_codes_per_address_per_hour,
    }
    for key, limit in limits_by_key.items():
        enforce_rate_limit(transaction, key, limit, RATE_LIMIT_WINDOW)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    statement = insert(SignInCode).values(
        email=request.email,
        code_hash=_hash_code(settings, request.email, code),
        locale=request.locale,
        expires_at=transaction.now + CODE_LIFETIME,
    )
    transaction.session.execute(statement.on_duplicate_key_update(statement.inserted))

    subject = SUBJECTS[request.locale].format(code=code)
    body = BODIES[request.locale].format(code=code, minutes=CODE_LIFETIME_MINUTES)
    transaction.run_after_commit(
        lambda: runtime.services.mailer.send_mail(request.email, subject, body)
    )
    return CodeReceipt(resend_after_seconds=RESEND_AFTER_SECONDS)


def redeem_code(
    transaction: Transaction, settings: Settings, verification: CodeVerification
) -> User:
    """Consume the code and return its address's account, which is created if it is new."""
    stored = transaction.session.get(SignInCode, verification.email, with_for_update=True)
    if stored is None or stored.expires_at <= transaction.now:
        raise ExpiredCodeError("email has no valid code; request a new one")
    attempts = count_hit(transaction, f"sign-in-attempt:{stored.code_hash}", CODE_LIFETIME)
    if attempts.hit_count > MAX_ATTEMPT_COUNT:
        raise ExpiredCodeError(f"code was tried {MAX_ATTEMPT_COUNT} times; request a new one")
    code_hash = _hash_code(settings, verification.email, verification.code)
    if not hmac.compare_digest(stored.code_hash, code_hash):
        raise WrongCodeError("code does not match the latest one sent to email")
    transaction.session.delete(stored)
    return get_or_create_user(transaction, verification.email, stored.locale)


def _hash_code(settings: Settings, email: str, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed by trying them all.
    secret = settings.session_secret.get_secret_value().encode()
    return hmac.new(secret, f"{email}:{code}".encode(), "sha256").hexdigest()
