"""Signing in. Every address gets a code, so only its owner learns whether it belongs to staff."""

import re
from contextlib import suppress
from http import HTTPStatus
from urllib.parse import urlencode

from fastapi import APIRouter, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import Field

from pinward.admin.access import authenticate_staff, find_staff
from pinward.admin.forms import FieldError, Form, FormResult
from pinward.admin.i18n import get_locale, gettext
from pinward.admin.pages import ADMIN_PATH, render_page
from pinward.auth import codes, sessions
from pinward.auth.schemas import CODE_LENGTH, CodeRequest, CodeVerification
from pinward.dependencies import ClientAddress, RuntimeDep, TransactionDep
from pinward.errors import UnauthenticatedError
from pinward.users.schemas import Email

LOCAL_PATH = re.compile(rf"{ADMIN_PATH}/[\w/?=&%+-]*")

router = APIRouter()


class EmailForm(Form):
    email: Email
    next: str = ""


class CodeForm(Form):
    code: str = Field(max_length=100)
    next: str = ""


def _choose_destination(next_path: str) -> str:
    return next_path if LOCAL_PATH.fullmatch(next_path) else f"{ADMIN_PATH}/"


@router.get("/sign-in")
def show_email_form(request: Request, runtime: RuntimeDep, next: str = "") -> Response:
    """A bookmark or the back button can open this page with a valid session."""
    try:
        authenticate_staff(request, runtime)
    except UnauthenticatedError:
        return render_page(request, "sign_in.html", is_code_sent=False)
    return RedirectResponse(_choose_destination(next), HTTPStatus.SEE_OTHER)


@router.post("/sign-in")
def send_code(
    request: Request,
    transaction: TransactionDep,
    runtime: RuntimeDep,
    client_address: ClientAddress,
    form: EmailForm,
) -> FormResult:
    code_request = CodeRequest(email=form.email, locale=get_locale())
    codes.send_code(transaction, runtime, code_request, client_address)
    request.session["email"] = form.email
    return FormResult(location=f"{ADMIN_PATH}/sign-in/code?{urlencode({'next': form.next})}")


@router.get("/sign-in/code")
def show_code_form(request: Request) -> Response:
    if "email" not in request.session:
        return RedirectResponse(f"{ADMIN_PATH}/sign-in", HTTPStatus.SEE_OTHER)
    minute_count = codes.CODE_LIFETIME_MINUTES
    return render_page(request, "sign_in.html", is_code_sent=True, minute_count=minute_count)


@router.post("/sign-in/code")
def verify_code(
    request: Request, transaction: TransactionDep, runtime: RuntimeDep, form: CodeForm
) -> FormResult:
    if "email" not in request.session:
        raise FieldError("code", gettext("Ask for a new code."))
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", form.code):
        message = gettext("Enter the %(length)s digits from the e-mail.")
        raise FieldError("code", message % {"length": CODE_LENGTH})
    verification = CodeVerification(email=request.session["email"], code=form.code)
    try:
        user = codes.redeem_code(transaction, runtime.settings, verification)
    except codes.WrongCodeError:
        raise FieldError(
            "code", gettext("That code is not right. Check the latest e-mail.")
        ) from None
    except codes.ExpiredCodeError:
        raise FieldError("code", gettext("That code has expired. Ask for a new one.")) from None
    if find_staff(transaction, user) is None:
        raise FieldError(
            "code", gettext("This address has no staff access. Ask an administrator for it.")
        )
    # Replaces the CSRF token that was issued before signing in.
    request.session.clear()
    request.session["token"] = sessions.start_session(transaction, runtime.settings, user).token
    return FormResult(location=_choose_destination(form.next))


@router.post("/sign-out")
def sign_out(request: Request, transaction: TransactionDep, runtime: RuntimeDep) -> FormResult:
    with suppress(UnauthenticatedError):
        token = request.session.get("token", "")
        user_session = sessions.authenticate_token(transaction, runtime.settings, token)
        sessions.end_session(transaction, user_session)
    request.session.clear()
    return FormResult(location=f"{ADMIN_PATH}/sign-in", message=gettext("You are signed out."))
