"""Turns exceptions into `ErrorResponse` bodies."""

from collections.abc import Awaitable, Callable, Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from pinward.errors import (
    ConcurrentChangeError,
    ErrorResponse,
    InvalidRequestError,
    PinwardError,
    UnavailableError,
)

MAX_REPORTED_FIELD_COUNT = 10

logger = structlog.get_logger()


def _build_response(
    status: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(PinwardError)
    async def handle_expected_error(request: Request, error: PinwardError) -> JSONResponse:
        return _build_response(error.status, error.code, str(error), error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        )
        return await handle_expected_error(request, InvalidRequestError(message))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return _build_response(error.status_code, code, error.detail, error.headers)

    register_database_error_handler(app, handle_expected_error)


def register_database_error_handler(
    app: FastAPI, handle_expected_error: Callable[[Request, PinwardError], Awaitable[Response]]
) -> None:
    """Answer 503 to the database errors after which the same request can succeed."""

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.InterfaceError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_outage(request: Request, error: exc.SQLAlchemyError) -> Response:
        logger.error("database_unavailable", error=str(error))
        return await handle_expected_error(request, UnavailableError("the database is unavailable"))

    @app.exception_handler(exc.IntegrityError)
    @app.exception_handler(StaleDataError)
    async def handle_race(request: Request, error: exc.SQLAlchemyError) -> Response:
        # The message of an IntegrityError holds the duplicate value, which can be personal.
        logger.error("concurrent_change", error_type=type(error).__name__)
        message = "another request changed the same rows; send this one again"
        return await handle_expected_error(request, ConcurrentChangeError(message))
