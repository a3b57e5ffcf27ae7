"""The declarative base and the column types shared by every table."""

import uuid
from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import TypeAdapter
from sqlalchemy import Dialect, Double, MetaData, String, Table, TypeDecorator
from sqlalchemy.dialects.mysql import DATETIME, LONGTEXT
from sqlalchemy.orm import DeclarativeBase, mapped_column


def generate_id() -> str:
    return str(uuid.uuid4())


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored in UTC with microseconds."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


class PydanticJson(TypeDecorator[Any]):
    """A column that holds `value_type` as JSON. Assign a new value: mutation is not tracked."""

    # MySQL's JSON type changes the last digit of some floats.
    impl = LONGTEXT
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter: TypeAdapter[Any] = TypeAdapter(value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.dump_json(value).decode()

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.validate_json(value)


ID_TYPE = String(36)
PrimaryId = Annotated[str, mapped_column(ID_TYPE, primary_key=True, default=generate_id)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {datetime: UtcDateTime, float: Double}
    # A row that a concurrent request has already deleted is the intended outcome.
    __mapper_args__ = {"confirm_deleted_rows": False}

    @classmethod
    def __table_cls__(cls, *arguments: Any, **options: Any) -> Table:
        # MySQL's default collation ignores case and accents, which would let two different
        # e-mail addresses or tokens compare equal.
        return Table(*arguments, mysql_charset="utf8mb4", mysql_collate="utf8mb4_bin", **options)
