from typing import Annotated

from pydantic import Field, StringConstraints

from pinward.schemas import Schema
from pinward.users.schemas import Locale

CODE_CHALLENGE_LENGTH = 43


class SignInProviders(Schema):
    kakao: bool


class KakaoStart(Schema):
    code_challenge: str = Field(
        pattern=rf"^[A-Za-z0-9_-]{{{CODE_CHALLENGE_LENGTH}}}$", description="PKCE, method S256."
    )
    locale: Locale = "en"


class KakaoAuthorization(Schema):
    url: str = Field(description="To open in the system browser.")
    return_uri: str = Field(description="Where the browser ends, with `code` or `error` added.")


class KakaoExchange(Schema):
    code: Annotated[str, StringConstraints(max_length=128)]
    code_verifier: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]
