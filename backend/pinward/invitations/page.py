"""The web page of an invitation link, for messenger previews and for phones without the app."""

import re
from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from pinward.invitations.app_links import list_store_links
from pinward.invitations.schemas import Invitation
from pinward.invitations.service import InvitationNotFoundError, get_public_invitation
from pinward.invitations.texts import TEXTS
from pinward.rate_limits.service import RateLimitedError
from pinward.rounds.requests import INVITE_CODE_PATTERN
from pinward.settings import Settings
from pinward.storage import Transaction
from pinward.users.schemas import Locale

PREVIEW_IMAGE_URL = "/invitation-preview.jpg"
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
}

templates = Environment(
    loader=PackageLoader("pinward.invitations"), autoescape=True, undefined=StrictUndefined
)


def choose_language(requested_language: str, accept_language: str) -> Locale:
    """Take the first supported language of the link, or else of the browser."""
    for tag in (requested_language, *accept_language.split(",")):
        for language in TEXTS:
            if tag.strip().lower().startswith(language):
                return language
    return "en"


def _find_invitation(transaction: Transaction, client_address: str, code: str) -> Invitation | None:
    """A link can be shared before its round starts, and a messenger's crawlers share addresses.
    Both cases get the page without details, which reveals nothing about the code."""
    try:
        return get_public_invitation(transaction, client_address, code)
    except (InvitationNotFoundError, RateLimitedError):
        return None


def render_page(
    transaction: Transaction, settings: Settings, client_address: str, code: str, language: Locale
) -> HTMLResponse:
    is_valid = re.fullmatch(INVITE_CODE_PATTERN, code) is not None
    html = templates.get_template("invitation.html").render(
        code=code if is_valid else None,
        invitation=_find_invitation(transaction, client_address, code) if is_valid else None,
        language=language,
        texts_by_language=TEXTS,
        store_links=list_store_links(settings),
        preview_image_url=PREVIEW_IMAGE_URL,
        build_public_url=settings.build_public_url,
    )
    return HTMLResponse(html, HTTPStatus.OK if is_valid else HTTPStatus.NOT_FOUND, PAGE_HEADERS)
