from http import HTTPStatus

from pinward.errors import (
    ConflictError,
    ForbiddenError,
    InvalidRequestError,
    NotFoundError,
    PinwardError,
)


class RoundNotFoundError(NotFoundError):
    code = "round_not_found"


class RoundDeletedError(PinwardError):
    status = HTTPStatus.GONE
    code = "round_deleted"


class NotRoundOwnerError(ForbiddenError):
    code = "not_round_owner"


class PlayerNotFoundError(NotFoundError):
    code = "player_not_found"


class RoundFullError(ConflictError):
    code = "round_full"


class OutsideCourseError(InvalidRequestError):
    code = "outside_course"


class HoleNotInRoundError(InvalidRequestError):
    code = "hole_not_in_round"


class TooManyShotsError(InvalidRequestError):
    code = "too_many_shots"
