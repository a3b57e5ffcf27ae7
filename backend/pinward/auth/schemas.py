from typing import Annotated

from pydantic import StringConstraints

from pinward.schemas import Schema
from pinward.users.schemas import Email, Locale, Profile

CODE_LENGTH = 6


class CodeRequest(Schema):
    email: Email
    locale: Locale = "en"


class CodeReceipt(Schema):
    resend_after_seconds: int


class CodeVerification(Schema):
    email: Email
    code: Annotated[str, StringConstraints(pattern=rf"^[0-9]{{{CODE_LENGTH}}}$")]


class SessionGrant(Schema):
    token: str
    user: Profile
