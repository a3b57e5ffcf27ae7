"""Account deletion: the request closes the account at once, and the worker removes its data."""

from sqlalchemy import delete, select

from pinward.auth.models import SignInCode
from pinward.auth.sessions import decode_token, end_all_sessions
from pinward.kakao.identities import remove_identities
from pinward.reviews.service import delete_user_reviews
from pinward.rounds.lifecycle import remove_user_from_rounds
from pinward.runtime import Runtime
from pinward.settings import Settings
from pinward.staff.models import StaffGrant
from pinward.storage import Transaction
from pinward.users.models import User
from pinward.users.service import lock_user


def request_deletion(transaction: Transaction, user: User) -> None:
    """Remove every way into the account, so that a later sign-in creates a new one."""
    session = transaction.session
    lock_user(transaction, user)
    end_all_sessions(transaction, user)
    delete_user_reviews(transaction, user.id)
    remove_identities(transaction, user)
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    session.execute(delete(StaffGrant).where(StaffGrant.user_id == user.id))
    user.email = None
    user.display_name = None
    user.deletion_requested_at = transaction.now


def is_account_deleted(transaction: Transaction, settings: Settings, token: str) -> bool:
    """`token` can be that of an ended session. One that this server did not sign gives False."""
    claims = decode_token(settings, token)
    if claims is None:
        return False
    user = transaction.session.get(User, claims["sub"])
    return user is None or user.deletion_requested_at is not None


def purge_deleted_accounts(runtime: Runtime) -> None:
    """Delete each closed account in its own transaction. Most of its rows go by cascade."""
    statement = select(User).where(User.deletion_requested_at.is_not(None)).limit(1)
    while True:
        with runtime.storage.open_transaction() as transaction:
            user = transaction.session.scalar(statement.with_for_update(skip_locked=True))
            if user is None:
                return
            # A request that was in flight when the account closed can have added a review.
            delete_user_reviews(transaction, user.id)
            remove_user_from_rounds(transaction, user.id)
            transaction.session.delete(user)
