"""Expected failures. Each has an HTTP status and a stable `code` that clients branch on."""

from http import HTTPStatus

from pinward.schemas import Schema


class ErrorResponse(Schema):
    code: str
    message: str


class PinwardError(Exception):
    status = HTTPStatus.BAD_REQUEST
    code: str

    def __init__(self, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.headers = headers


class UnauthenticatedError(PinwardError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"


class ForbiddenError(PinwardError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(PinwardError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(PinwardError):
    status = HTTPStatus.CONFLICT
    code = "conflict"


class InvalidRequestError(PinwardError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"


class UnavailableError(PinwardError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "unavailable"


class ConcurrentChangeError(UnavailableError):
    code = "concurrent_change"
