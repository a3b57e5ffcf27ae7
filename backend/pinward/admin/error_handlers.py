"""Turns exceptions into an error page for a page request, and a `FormFailure` for a form."""

from http import HTTPStatus
from urllib.parse import urlencode

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, RedirectResponse
from starlette.exceptions import HTTPException

from pinward.admin.forms import EditConflictError, FieldError, FormFailure
from pinward.admin.i18n import gettext, gettext_noop
from pinward.admin.messages import describe_validation_error, reword_message
from pinward.admin.pages import ADMIN_PATH, render_page
from pinward.error_handlers import register_database_error_handler
from pinward.errors import InvalidRequestError, PinwardError, UnavailableError

MAX_REPORTED_FIELD_COUNT = 50
SESSION_ENDED_MESSAGE = gettext_noop(
    "Your session has ended. Sign in from another tab, then try again here."
)
MESSAGES_BY_CODE = {
    "invalid_csrf_token": SESSION_ENDED_MESSAGE,
    "mail_unavailable": gettext_noop("The code could not be sent. Try again in a minute."),
    "pin_in_effect": gettext_noop("This pin is already in play. Publish a new position instead."),
}
MESSAGES_BY_STATUS: dict[int, str] = {
    HTTPStatus.UNAUTHORIZED: SESSION_ENDED_MESSAGE,
    HTTPStatus.FORBIDDEN: gettext_noop(
        "Your account has no access to this. An administrator can grant it."
    ),
    HTTPStatus.NOT_FOUND: gettext_noop("This does not exist, or someone has removed it."),
    HTTPStatus.TOO_MANY_REQUESTS: gettext_noop("Too many attempts. Try again later."),
    HTTPStatus.SERVICE_UNAVAILABLE: gettext_noop(
        "The server is unavailable. Try again in a minute."
    ),
    HTTPStatus.INTERNAL_SERVER_ERROR: gettext_noop(
        "The server could not finish this. Try again in a minute."
    ),
}


def _build_response(request: Request, status: int, failure: FormFailure) -> Response:
    if request.method != "GET":
        return JSONResponse(failure.model_dump(), status)
    if status == HTTPStatus.UNAUTHORIZED:
        query = urlencode({"next": f"{request.url.path}?{request.url.query}".removesuffix("?")})
        return RedirectResponse(f"{ADMIN_PATH}/sign-in?{query}", HTTPStatus.SEE_OTHER)
    return render_page(request, "error.html", status, status_code=status, message=failure.message)


def _describe_error(error: PinwardError) -> FormFailure:
    template = MESSAGES_BY_CODE.get(error.code) or MESSAGES_BY_STATUS.get(error.status)
    message = gettext(template) if template else reword_message(str(error))
    failure = FormFailure(code=error.code, message=message)
    if isinstance(error, FieldError):
        failure.fields = {error.field: failure.message}
    if isinstance(error, EditConflictError):
        failure.revision = error.revision
    return failure


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(PinwardError)
    async def handle_expected_error(request: Request, error: PinwardError) -> Response:
        return _build_response(request, error.status, _describe_error(error))

    register_database_error_handler(app, handle_expected_error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(request: Request, error: RequestValidationError) -> Response:
        fields = {
            ".".join(map(str, item["loc"][1:])): describe_validation_error(item)
            for item in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        }
        if request.method == "GET":
            message = gettext("This address is not valid.")
        else:
            message = gettext("Nothing was saved. Check the marked fields.")
        failure = FormFailure(code=InvalidRequestError.code, message=message, fields=fields)
        return _build_response(request, InvalidRequestError.status, failure)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        status = HTTPStatus(error.status_code)
        message = gettext(MESSAGES_BY_STATUS.get(status, error.detail))
        failure = FormFailure(code=status.name.lower(), message=message)
        return _build_response(request, status, failure)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        status = HTTPStatus.INTERNAL_SERVER_ERROR
        failure = FormFailure(
            code=UnavailableError.code, message=gettext(MESSAGES_BY_STATUS[status])
        )
        return _build_response(request, status, failure)
