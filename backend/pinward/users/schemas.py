from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from pinward.schemas import Schema

MAX_DISPLAY_NAME_LENGTH = 40
MAX_EMAIL_LENGTH = 254

Locale = Literal["en", "ko"]
Email = Annotated[EmailStr, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(str.lower)]
DisplayName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH),
]


class Profile(Schema):
    id: str
    email: str | None
    display_name: str | None = Field(description="Null until the user has chosen one.")
    locale: Locale
    created_at: datetime


class ProfileUpdate(Schema):
    display_name: DisplayName | None = None
    locale: Locale | None = None
