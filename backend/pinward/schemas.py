"""Base class and field types shared by every API schema."""

from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")

MIN_YEAR = 2000
MAX_YEAR = 2999


class Schema(BaseModel):
    """A model with camelCase JSON names, whose response fields are all required in OpenAPI."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class Page(Schema, Generic[ItemT]):
    """One page of a list. `next_cursor` is null on the last page."""

    items: list[ItemT]
    next_cursor: str | None


def _convert_to_utc(value: datetime) -> datetime:
    # The bounds are in UTC, so that the converted value passes this check too.
    if not datetime(MIN_YEAR, 1, 1, tzinfo=UTC) <= value < datetime(MAX_YEAR + 1, 1, 1, tzinfo=UTC):
        raise ValueError(f"year in UTC must be between {MIN_YEAR} and {MAX_YEAR}, got {value}")
    return value.astimezone(UTC)


Timestamp = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]

ID_PATTERN = r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"
Id = Annotated[str, Field(pattern=ID_PATTERN)]
