"""Cursor pagination. A cursor is the sort key of a page's last row, opaque to clients."""

import base64
from collections.abc import Callable, Sequence
from typing import Annotated, Any, TypeVar

from fastapi import Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute, Session

from pinward.errors import InvalidRequestError
from pinward.schemas import Id, Page, Timestamp

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]
Cursor = Annotated[str | None, Query(max_length=2000)]

RowT = TypeVar("RowT")
ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")

TIME_AND_ID_KEY = TypeAdapter(tuple[Timestamp, Id])


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidRequestError("cursor is not a nextCursor of this list") from None


def order_newest_first(
    statement: Select[tuple[RowT]],
    time_column: InstrumentedAttribute[Any],
    id_column: InstrumentedAttribute[str],
    cursor: str | None,
) -> Select[tuple[RowT]]:
    """Order `statement` and start it after `cursor`, whose sort key is (time, id)."""
    if cursor:
        time, row_id = decode_cursor(cursor, TIME_AND_ID_KEY)
        statement = statement.where(
            (time_column < time) | ((time_column == time) & (id_column < row_id))
        )
    return statement.order_by(time_column.desc(), id_column.desc())


def build_page(
    rows: Sequence[RowT],
    limit: int,
    build_item: Callable[[RowT], ItemT],
    get_sort_key: Callable[[RowT], Any],
) -> Page[ItemT]:
    """Build a page from a query for `limit` + 1 rows; the extra row shows that more follow."""
    next_cursor = None
    if len(rows) > limit:
        next_cursor = base64.urlsafe_b64encode(to_json(get_sort_key(rows[limit - 1]))).decode()
    return Page(items=[build_item(row) for row in rows[:limit]], next_cursor=next_cursor)


def load_newest_first(
    session: Session,
    statement: Select[tuple[RowT]],
    sort_columns: tuple[InstrumentedAttribute[Any], InstrumentedAttribute[str]],
    cursor: str | None,
    limit: int,
    build_item: Callable[[RowT], ItemT],
) -> Page[ItemT]:
    """Load one page of the model that `statement` selects. `sort_columns` are its time and id."""
    statement = order_newest_first(statement, *sort_columns, cursor).limit(limit + 1)
    return build_page(
        session.scalars(statement).all(),
        limit,
        build_item,
        lambda row: [getattr(row, column.key) for column in sort_columns],
    )
