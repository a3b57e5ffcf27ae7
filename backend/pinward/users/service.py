from sqlalchemy import select

from pinward.storage import Transaction
from pinward.users.models import User
from pinward.users.schemas import Locale, ProfileUpdate


def get_or_create_user(transaction: Transaction, email: str, locale: Locale = "en") -> User:
    """`email` must already be normalised by the `Email` type."""
    user = transaction.session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email, locale=locale, created_at=transaction.now)
        transaction.session.add(user)
        transaction.session.flush()
    return user


def lock_user(transaction: Transaction, user: User) -> None:
    """Serialise the user's requests until the commit. Call it before locking any round."""
    transaction.session.execute(select(User.id).where(User.id == user.id).with_for_update())


def update_profile(user: User, update: ProfileUpdate) -> User:
    user.display_name = update.display_name or user.display_name
    user.locale = update.locale or user.locale
    return user
