"""Sessions. A token is a signed reference to a row, so deleting the row revokes it."""

from datetime import timedelta

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import joinedload

from pinward.auth.models import SignInCode, UserSession
from pinward.auth.schemas import SessionGrant
from pinward.errors import UnauthenticatedError
from pinward.realtime.schemas import SessionEnded, get_session_topic
from pinward.runtime import Runtime
from pinward.settings import Settings
from pinward.storage import Transaction
from pinward.users.models import User
from pinward.users.schemas import Profile

SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"  # noqa: S105
TOKEN_AUDIENCE = "pinward-app"  # noqa: S105

SELECT_SESSION = (
    select(UserSession)
    .options(joinedload(UserSession.user, innerjoin=True))
    .where(UserSession.id == bindparam("session_id"))
)


def start_session(transaction: Transaction, settings: Settings, user: User) -> SessionGrant:
    user_session = UserSession(
        user_id=user.id, created_at=transaction.now, expires_at=transaction.now + SESSION_LIFETIME
    )
    transaction.session.add(user_session)
    transaction.session.flush()
    claims = {"sub": user.id, "sid": user_session.id, "aud": TOKEN_AUDIENCE}
    token = jwt.encode(claims, settings.session_secret.get_secret_value(), TOKEN_ALGORITHM)
    return SessionGrant(token=token, user=Profile.model_validate(user))


def decode_token(settings: Settings, token: str) -> dict[str, str] | None:
    """Return the claims of `token`, or None if it is not a session token of this server."""
    try:
        return jwt.decode(
            token,
            settings.session_secret.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            audience=TOKEN_AUDIENCE,
        )
    except jwt.InvalidTokenError:
        return None


def authenticate_token(transaction: Transaction, settings: Settings, token: str) -> UserSession:
    """Return the token's session and extend it, so that only an unused session expires."""
    claims = decode_token(settings, token)
    if claims is None:
        raise UnauthenticatedError("token is not a session token of this server")
    user_session = transaction.session.scalar(SELECT_SESSION, {"session_id": claims["sid"]})
    if user_session is None or user_session.expires_at <= transaction.now:
        raise UnauthenticatedError("the session has ended")
    renewed_expiry = transaction.now + SESSION_LIFETIME
    if renewed_expiry - user_session.expires_at >= RENEWAL_INTERVAL:
        user_session.expires_at = renewed_expiry
    return user_session


def end_session(transaction: Transaction, user_session: UserSession) -> None:
    """Revoke the session and close its sockets."""
    transaction.session.delete(user_session)
    transaction.publish_event(SessionEnded(topic=get_session_topic(user_session.id)))


def end_all_sessions(transaction: Transaction, user: User) -> None:
    statement = select(UserSession).where(UserSession.user_id == user.id)
    for user_session in transaction.session.scalars(statement).all():
        end_session(transaction, user_session)


def delete_expired_credentials(runtime: Runtime) -> None:
    with runtime.storage.open_transaction() as transaction:
        session, now = transaction.session, transaction.now
        session.execute(delete(UserSession).where(UserSession.expires_at <= now))
        session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
