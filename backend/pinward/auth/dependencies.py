from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pinward.auth.models import UserSession
from pinward.auth.sessions import authenticate_token
from pinward.dependencies import RuntimeDep, TransactionDep
from pinward.errors import UnauthenticatedError
from pinward.users.models import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_current_session(
    transaction: TransactionDep, runtime: RuntimeDep, credentials: BearerCredentials
) -> UserSession:
    if credentials is None:
        raise UnauthenticatedError("the Authorization header has no bearer token")
    return authenticate_token(transaction, runtime.settings, credentials.credentials)


CurrentSession = Annotated[UserSession, Depends(get_current_session)]


async def get_current_user(user_session: CurrentSession) -> User:
    return user_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]
REQUIRE_SIGN_IN = Depends(get_current_session)


def load_detached_user(runtime: RuntimeDep, credentials: BearerCredentials) -> User:
    with runtime.storage.open_transaction() as transaction:
        return get_current_session(transaction, runtime, credentials).user


# `CurrentUser` for a route that opens its own transactions.
DetachedUser = Annotated[User, Depends(load_detached_user)]
