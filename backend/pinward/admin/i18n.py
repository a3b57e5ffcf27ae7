"""Translation with gettext, into the language that the request's Accept-Language header prefers."""

import io
from contextvars import ContextVar
from functools import cache
from gettext import GNUTranslations
from pathlib import Path
from typing import cast, get_args

from babel import negotiate_locale
from babel.messages import Catalog
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from pinward.users.schemas import Locale

SOURCE_LOCALE: Locale = "en"
LOCALE_DIRECTORY = Path(__file__).parent / "locales"

_request_locale: ContextVar[Locale] = ContextVar("request_locale", default=SOURCE_LOCALE)


class LocaleMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # Browsers list languages in order of preference, so the q weights can be ignored.
        header = Headers(scope=scope).get("Accept-Language", "")
        tags = [item.partition(";")[0].strip().lower() for item in header.split(",")]
        locale = negotiate_locale(tags, get_args(Locale), sep="-")
        _request_locale.set(cast(Locale, locale or SOURCE_LOCALE))
        await self._app(scope, receive, send)


def get_locale() -> Locale:
    return _request_locale.get()


def gettext(message: str) -> str:
    return _load_translations(get_locale()).gettext(message)


def ngettext(singular: str, plural: str, count: int) -> str:
    return _load_translations(get_locale()).ngettext(singular, plural, count)


def gettext_noop(message: str) -> str:
    """Mark a constant for extraction. The caller passes it to `gettext` during a request."""
    return message


@cache
def load_catalog(locale: Locale) -> Catalog:
    if locale == SOURCE_LOCALE:
        return Catalog(locale=locale)
    with (LOCALE_DIRECTORY / f"{locale}.po").open("rb") as file:
        return read_po(file)


@cache
def list_script_translations(locale: Locale) -> dict[str, str]:
    """Return the translations that `static/i18n.js` needs, by message or by its singular."""
    translations = {}
    for message in load_catalog(locale):
        if any(path.endswith(".js") for path, _ in message.locations):
            source = message.id if isinstance(message.id, str) else message.id[0]
            translations[source] = _load_translations(locale).gettext(source)
    return translations


@cache
def _load_translations(locale: Locale) -> GNUTranslations:
    # Compiling in memory keeps a generated .mo file out of the repository and the install steps.
    compiled = io.BytesIO()
    write_mo(compiled, load_catalog(locale))
    compiled.seek(0)
    return GNUTranslations(compiled)
