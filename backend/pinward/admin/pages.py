"""HTML rendering."""

from datetime import datetime
from http import HTTPStatus
from typing import Any
from zoneinfo import ZoneInfo

from babel.dates import format_datetime
from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from pinward.admin.i18n import get_locale, gettext, list_script_translations, ngettext
from pinward.admin.security import get_csrf_token
from pinward.courses.countries import DOMESTIC_COUNTRY, list_time_zones
from pinward.importers.limits import MEGABYTE
from pinward.media import get_public_url

ADMIN_PATH = "/admin"
# The time zone of everything that belongs to no course.
OFFICE_TIME_ZONE = list_time_zones(DOMESTIC_COUNTRY)[0]


def format_time(time: datetime, time_zone: str = OFFICE_TIME_ZONE) -> str:
    return format_datetime(time, gettext("d MMM y, HH:mm"), ZoneInfo(time_zone), get_locale())


def format_input_time(time: datetime | None, time_zone: str = OFFICE_TIME_ZONE) -> str:
    """Return the value of a datetime-local input."""
    return f"{time.astimezone(ZoneInfo(time_zone)):%Y-%m-%dT%H:%M}" if time else ""


TEMPLATES = Environment(
    loader=PackageLoader("pinward.admin"),
    extensions=["jinja2.ext.i18n"],
    autoescape=True,
    undefined=StrictUndefined,
    finalize=lambda value: "" if value is None else value,
    trim_blocks=True,
    lstrip_blocks=True,
)
TEMPLATES.install_gettext_callables(gettext, ngettext, newstyle=True)  # type: ignore[attr-defined]
TEMPLATES.filters.update(
    time=format_time, input_time=format_input_time, grouped="{:,}".format, public_url=get_public_url
)
TEMPLATES.globals.update(MEGABYTE=MEGABYTE, OFFICE_TIME_ZONE=OFFICE_TIME_ZONE)


def render_page(
    request: Request, template_name: str, status: int = HTTPStatus.OK, **context: Any
) -> HTMLResponse:
    content = TEMPLATES.get_template(template_name).render(
        request=request,
        locale=get_locale(),
        script_translations=list_script_translations(get_locale()),
        csrf_token=get_csrf_token(request),
        staff=getattr(request.state, "staff", None),
        **context,
    )
    return HTMLResponse(content, status)
