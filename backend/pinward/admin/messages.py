"""Validation errors and importer messages, in the words of the staff tool's forms."""

import re
from collections.abc import Mapping
from typing import Any

from pinward.admin.i18n import gettext, gettext_noop

REQUIRED_MESSAGE = gettext_noop("Fill this in.")
VALIDATION_MESSAGES = {
    "missing": REQUIRED_MESSAGE,
    "string_too_short": REQUIRED_MESSAGE,
    "string_too_long": gettext_noop("Use at most %(max_length)s characters."),
    "string_pattern_mismatch": gettext_noop("This is not in the expected format."),
    "too_long": gettext_noop("Use at most %(max_length)s entries."),
    "greater_than_equal": gettext_noop("Enter %(ge)s or more."),
    "less_than_equal": gettext_noop("Enter %(le)s or less."),
    "int_parsing": gettext_noop("Enter a whole number."),
    "float_parsing": gettext_noop("Enter a number."),
    "literal_error": gettext_noop("Choose one of the options."),
}
FIELD_LABELS_BY_OPTION = {
    "--column": "“Other column names”",
    "--country": "“Country”",
    "--course": "“Course to import”",
    "--crs": "“Coordinate system”",
    "--encoding": "“Encoding”",
    "--name": "the “Course” column",
    "--time-zone": "“Time zone” on the course’s Details tab",
}


def describe_validation_error(error: Mapping[str, Any]) -> str:
    if error.get("input") == "":
        return gettext(REQUIRED_MESSAGE)
    if error["loc"][-1:] == ("email",):
        return gettext("Enter an e-mail address such as name@example.com.")
    if template := VALIDATION_MESSAGES.get(error["type"]):
        limits = error.get("ctx", {}).items()
        return gettext(template) % {name: str(value).removesuffix(".0") for name, value in limits}
    return reword_message(error["msg"].removeprefix("Value error, "))


def reword_message(message: str) -> str:
    """Return a sentence that names form fields in place of command-line options."""
    text = re.sub(r"\b[Pp]ass (?=--)", "Set ", message)
    text = re.sub(r"--[a-z-]+", lambda match: FIELD_LABELS_BY_OPTION.get(match[0], match[0]), text)
    return text[:1].upper() + text[1:].removesuffix(".") + "."
