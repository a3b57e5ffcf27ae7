"""The fields of a course's Details form."""

from functools import cache

from babel import Locale
from pydantic import Field

from pinward.admin.forms import FieldError, Form, attribute_errors_to
from pinward.admin.i18n import get_locale, gettext
from pinward.courses.countries import (
    DOMESTIC_COUNTRY,
    OVERSEAS_COUNTRIES,
    is_outside_country,
    list_time_zones,
)
from pinward.courses.geometry import Scenery
from pinward.courses.models import Course
from pinward.courses.plans import MAX_NAME_LENGTH
from pinward.courses.saving import record_course_change
from pinward.database import generate_id
from pinward.geo.schemas import Position
from pinward.importers.catalogue.rows import MAX_HOLES_PER_COURSE
from pinward.importers.identity import are_near
from pinward.importers.locations import derive_time_zone, parse_country, parse_time_zone
from pinward.schemas import Latitude, Longitude
from pinward.storage import Transaction

STAFF_SOURCE = "Staff"


class CourseDetailsForm(Form):
    revision: str = ""
    name: str = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    alternate_names: str = Field(default="", max_length=2000, description="One name a line.")
    country: str
    region: str = Field(default="", max_length=MAX_NAME_LENGTH)
    time_zone: str | None = Field(default=None, max_length=64)
    lat: Latitude | None = None
    lng: Longitude | None = None
    hole_count: int | None = Field(default=None, ge=1, le=MAX_HOLES_PER_COURSE)
    booking_url: str | None = Field(default=None, max_length=500, pattern=r"^https?://\S+$")
    booking_phone: str | None = Field(default=None, pattern=r"^\+?[0-9(][0-9 ().-]{4,37}$")
    trip_notes: str | None = Field(default=None, max_length=5000)
    attribution: str = Field(default="", max_length=MAX_NAME_LENGTH)


DETAIL_FIELDS = [name for name in CourseDetailsForm.model_fields if name != "revision"]


def get_country_names() -> dict[str, str]:
    """Return names by ISO 3166-1 code in the request's language, the app's countries first."""
    return _load_country_names(get_locale())


@cache
def _load_country_names(locale: str) -> dict[str, str]:
    names = {
        code: name for code, name in Locale(locale).territories.items() if list_time_zones(code)
    }
    codes = [DOMESTIC_COUNTRY, *OVERSEAS_COUNTRIES, *sorted(names, key=names.__getitem__)]
    return {code: names[code] for code in codes}


def read_details(course: Course) -> dict[str, object]:
    details = {name: getattr(course, name) for name in DETAIL_FIELDS}
    details["alternate_names"] = "\n".join(course.alternate_names)
    if course.layouts:
        del details["hole_count"]
    return details


def build_draft_course() -> Course:
    course_id = generate_id()
    return Course(
        id=course_id,
        source=STAFF_SOURCE,
        source_key=f"staff:{course_id}",
        country=DOMESTIC_COUNTRY,
        alternate_names=[],
        is_published=False,
        has_gps_maps=False,
        version=0,
        boundary=None,
        scenery=Scenery(),
        layouts=[],
    )


def save_details(transaction: Transaction, course: Course, form: CourseDetailsForm) -> None:
    with attribute_errors_to("country"):
        country = parse_country(form.country)
    location = _read_location(course, form, country)
    with attribute_errors_to("time_zone"):
        time_zone = parse_time_zone(form.time_zone or derive_time_zone(location, country))
    names = (name.strip() for name in form.alternate_names.splitlines())
    values = {name: getattr(form, name) for name in DETAIL_FIELDS} | {
        "alternate_names": list(dict.fromkeys(filter(None, names))),
        "country": country,
        "time_zone": time_zone,
    }
    for name, value in values.items():
        setattr(course, name, value)
    transaction.session.add(course)
    record_course_change(transaction, course)


def _read_location(course: Course, form: CourseDetailsForm, country: str) -> Position | None:
    has_map = course.has_gps_maps or course.boundary is not None
    if form.lat is None and form.lng is None and not course.is_published and not has_map:
        return None
    if form.lat is None or form.lng is None:
        raise FieldError("lat" if form.lat is None else "lng", gettext("Enter both coordinates."))
    location = Position(lat=form.lat, lng=form.lng)
    if is_outside_country(location, country):
        message = gettext("This position is outside %(country)s.")
        raise FieldError("lat", message % {"country": get_country_names()[country]})
    if has_map and not are_near(location, course.location):
        raise FieldError("lat", gettext("This position is too far from the course’s mapped holes."))
    return location
