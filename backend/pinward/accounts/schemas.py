from pydantic import Field

from pinward.schemas import Schema

MAX_TOKEN_LENGTH = 1000


class AccountStatusRequest(Schema):
    token: str = Field(max_length=MAX_TOKEN_LENGTH, description="Its session can have ended.")


class AccountStatus(Schema):
    is_deleted: bool
