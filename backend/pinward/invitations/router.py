from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.responses import FileResponse, HTMLResponse

from pinward.auth.dependencies import CurrentUser
from pinward.dependencies import ClientAddress, RuntimeDep, TransactionDep
from pinward.invitations import app_links, page, service
from pinward.invitations.schemas import Invitation
from pinward.rounds.requests import InviteCode
from pinward.rounds.schemas import RoundDetail

PREVIEW_IMAGE_PATH = Path(__file__).with_name("static") / "preview.jpg"

router = APIRouter(tags=["invitations"])


@router.get("/invitations/{code}")
def get_invitation(transaction: TransactionDep, user: CurrentUser, code: InviteCode) -> Invitation:
    return service.get_invitation(transaction, user, code)


@router.post("/invitations/{code}/accept")
def accept_invitation(
    transaction: TransactionDep, user: CurrentUser, code: InviteCode
) -> RoundDetail:
    """Make the round the caller's active one. They keep their card in the round that they leave."""
    return service.accept_invitation(transaction, user, code)


@router.get("/invite/{code}", include_in_schema=False)
def get_invitation_page(
    transaction: TransactionDep,
    runtime: RuntimeDep,
    client_address: ClientAddress,
    code: str,
    lang: str = "",
    accept_language: Annotated[str, Header()] = "",
) -> HTMLResponse:
    language = page.choose_language(lang, accept_language)
    return page.render_page(transaction, runtime.settings, client_address, code, language)


@router.get(page.PREVIEW_IMAGE_URL, include_in_schema=False)
def get_invitation_preview_image() -> FileResponse:
    return FileResponse(PREVIEW_IMAGE_PATH, headers={"Cache-Control": "public, max-age=86400"})


@router.get("/.well-known/apple-app-site-association", include_in_schema=False)
def get_apple_association(runtime: RuntimeDep) -> dict[str, object]:
    return app_links.build_apple_association(runtime.settings)


@router.get("/.well-known/assetlinks.json", include_in_schema=False)
def get_android_association(runtime: RuntimeDep) -> list[dict[str, object]]:
    return app_links.build_android_association(runtime.settings)
