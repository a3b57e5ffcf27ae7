"""What forms share. `static/forms.js` posts a form as JSON and shows the result in place."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import ConfigDict, Field, NaiveDatetime

from pinward.admin.i18n import gettext
from pinward.assets.urls import compute_digest
from pinward.errors import ConflictError, InvalidRequestError
from pinward.schemas import MAX_YEAR, MIN_YEAR, Schema

LocalTime = Annotated[
    NaiveDatetime,
    Field(
        ge=datetime.fromisoformat(f"{MIN_YEAR}-01-02"),
        le=datetime.fromisoformat(f"{MAX_YEAR}-01-01"),
    ),
]


class Form(Schema):
    model_config = ConfigDict(str_strip_whitespace=True)


class FormResult(Schema):
    """The browser opens `location`, or without one refreshes the page's live regions."""

    message: str = ""
    location: str | None = None
    revision: str | None = None


class FormFailure(Schema):
    code: str
    message: str
    fields: dict[str, str] = {}
    revision: str | None = None


class FieldError(InvalidRequestError):
    """`message` is shown beside the input named `field`."""

    def __init__(self, field: str, message: str) -> None:
        super().__init__(message)
        self.field = field


class EditConflictError(ConflictError):
    code = "edit_conflict"

    def __init__(self, revision: str) -> None:
        super().__init__(
            gettext(
                "Someone else changed this after you opened it, so nothing was saved. Open this "
                "page in a new tab to see their version, or save again to replace it with yours."
            )
        )
        self.revision = revision


def require_revision(revision: str, stored_values: object) -> None:
    """`revision` is the digest of the values that the form showed when it was opened."""
    stored_revision = compute_digest(stored_values)
    if revision != stored_revision:
        raise EditConflictError(stored_revision)


@contextmanager
def attribute_errors_to(field: str) -> Iterator[None]:
    try:
        yield
    except InvalidRequestError as error:
        raise FieldError(field, str(error)) from error


def convert_local_time(field: str, local_time: datetime | None, time_zone: str) -> datetime:
    if local_time is None:
        raise FieldError(field, gettext("Choose a date and a time."))
    zone = ZoneInfo(time_zone)
    time = local_time.replace(tzinfo=zone).astimezone(UTC)
    if time.astimezone(zone).replace(tzinfo=None) != local_time:
        raise FieldError(field, gettext("The clocks skip this time on that day. Choose another."))
    return time
