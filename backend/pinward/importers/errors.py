from pinward.errors import InvalidRequestError


class ImportFileError(InvalidRequestError):
    """A file or an option cannot be imported. The message names the cause and the fix."""

    code = "invalid_import"
