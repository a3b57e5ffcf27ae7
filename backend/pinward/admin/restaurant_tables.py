"""Restaurants from a CSV file."""

from pydantic import ValidationError

from pinward.admin.i18n import gettext
from pinward.admin.messages import describe_validation_error
from pinward.courses.models import Course
from pinward.geo.projection import measure_distance_m
from pinward.geo.schemas import Position
from pinward.importers.csv_tables import TableRow, parse_number, read_table
from pinward.importers.encodings import list_legacy_encodings
from pinward.importers.errors import ImportFileError
from pinward.restaurants.schemas import RestaurantDraft
from pinward.restaurants.service import (
    MAX_DISTANCE_M,
    RestaurantTooFarError,
    list_restaurants,
    save_restaurant,
)
from pinward.storage import Transaction

COLUMN_NAMES = {
    "name": ["name", "restaurant", "상호", "상호명", "업소명", "사업장명", "이름"],
    "category": ["category", "cuisine", "type", "업종", "업태", "업태구분명", "분류"],
    "lat": ["latitude", "lat", "위도"],
    "lng": ["longitude", "lng", "lon", "경도"],
    "phone": ["phone", "telephone", "tel", "전화번호", "연락처"],
}
REQUIRED_FIELDS = ["name", "category", "lat", "lng"]
MAX_ROW_COUNT = 500
# A restaurant of the same name within this distance is the same one.
MAX_MATCH_DISTANCE_M = 100


def describe_distance_limit() -> str:
    message = gettext("This position is more than %(limit)s km from the course.")
    return message % {"limit": MAX_DISTANCE_M // 1000}


def import_restaurants(transaction: Transaction, course: Course, content: bytes) -> int:
    """Add or update every row, or raise for the first bad one. Return the number of rows."""
    rows = read_table(content, COLUMN_NAMES, REQUIRED_FIELDS, list_legacy_encodings(course.country))
    if not 1 <= len(rows) <= MAX_ROW_COUNT:
        message = gettext("The file must list 1 to %(limit)s restaurants.")
        raise ImportFileError(message % {"limit": MAX_ROW_COUNT})
    stored = [
        (item.id, item.name, Position(lat=item.lat, lng=item.lng))
        for item in list_restaurants(transaction, course)
    ]
    for row in rows:
        draft = _convert_row(row)
        matching_ids = (
            restaurant_id
            for restaurant_id, name, position in stored
            if name == draft.name and measure_distance_m(position, draft) <= MAX_MATCH_DISTANCE_M
        )
        try:
            restaurant = save_restaurant(transaction, course, draft, next(matching_ids, None))
        except RestaurantTooFarError:
            raise _build_row_error(row, "lat", describe_distance_limit()) from None
        stored.append((restaurant.id, draft.name, draft))
    return len(rows)


def _convert_row(row: TableRow) -> RestaurantDraft:
    values: dict[str, object] = {**row.values, "phone": row.values["phone"] or None}
    for field in ("lat", "lng"):
        values[field] = parse_number(row.values[field]) or row.values[field]
    try:
        return RestaurantDraft.model_validate(values)
    except ValidationError as error:
        item = error.errors()[0]
        raise _build_row_error(row, str(item["loc"][0]), describe_validation_error(item)) from None


def _build_row_error(row: TableRow, field: str, reason: str) -> ImportFileError:
    values = {"row": row.number, "column": COLUMN_NAMES[field][0], "reason": reason}
    return ImportFileError(gettext("Row %(row)s, %(column)s: %(reason)s") % values)
