"""Links Kakao subjects to accounts, and unlinks those of deleted accounts."""

from datetime import timedelta

from sqlalchemy import delete, select

from pinward.kakao.client import KakaoUnavailableError
from pinward.kakao.models import ExternalIdentity, PendingUnlink
from pinward.runtime import Runtime
from pinward.storage import Transaction
from pinward.users.models import User
from pinward.users.schemas import Locale

PROVIDER = "kakao"
# The subject is personal data, so it must go within 30 days even if Kakao keeps refusing.
UNLINK_RETRY_PERIOD = timedelta(days=14)


def get_or_create_kakao_user(transaction: Transaction, subject: str, locale: Locale) -> User:
    session = transaction.session
    if identity := session.get(ExternalIdentity, (PROVIDER, subject)):
        return session.get_one(User, identity.user_id)
    # The new account needs the link that the deletion of an earlier one would remove.
    _delete_pending_unlink(transaction, subject)
    user = User(locale=locale, created_at=transaction.now)
    session.add(user)
    session.flush()
    session.add(ExternalIdentity(provider=PROVIDER, subject=subject, user_id=user.id))
    return user


def remove_identities(transaction: Transaction, user: User) -> None:
    """The worker tells Kakao, so that an outage there cannot block an account's deletion."""
    session = transaction.session
    expires_at = transaction.now + UNLINK_RETRY_PERIOD
    for identity in session.scalars(select(ExternalIdentity).filter_by(user_id=user.id)).all():
        session.delete(identity)
        session.add(PendingUnlink(subject=identity.subject, expires_at=expires_at))


def send_pending_unlinks(runtime: Runtime) -> None:
    with runtime.storage.open_transaction() as transaction:
        session = transaction.session
        session.execute(delete(PendingUnlink).where(PendingUnlink.expires_at <= transaction.now))
        subjects = session.scalars(select(PendingUnlink.subject)).all()
    client = runtime.services.kakao_client
    if client is None:
        return
    for subject in subjects:
        try:
            client.unlink_subject(subject)
        except KakaoUnavailableError:
            continue
        with runtime.storage.open_transaction() as transaction:
            _delete_pending_unlink(transaction, subject)


def _delete_pending_unlink(transaction: Transaction, subject: str) -> None:
    transaction.session.execute(delete(PendingUnlink).filter_by(subject=subject))
