"""Decodes the text files that spreadsheets save."""

import unicodedata
from collections.abc import Sequence

import charset_normalizer

from pinward.importers.errors import ImportFileError

_UTF_16_ENCODINGS = ("utf-16", "utf-16-le", "utf-16-be")
# A country's Windows code page, and Korean for a list that was saved in the home market. EUC-KR
# is the common subset of CP949, which would also accept most short CP932 files.
_LEGACY_ENCODINGS_BY_COUNTRY = {
    "KR": ("cp949", "cp1252"),
    "JP": ("cp932", "euc-kr", "cp1252"),
    "TH": ("cp874", "euc-kr"),
    "VN": ("cp1258", "euc-kr"),
}
_DEFAULT_LEGACY_ENCODINGS = ("cp1252", "euc-kr")


def list_legacy_encodings(country: str) -> Sequence[str]:
    return _LEGACY_ENCODINGS_BY_COUNTRY.get(country, _DEFAULT_LEGACY_ENCODINGS)


def decode_text(content: bytes, legacy_encodings: Sequence[str]) -> str:
    """Decode UTF-8 or UTF-16, or else the one of `legacy_encodings` that fits best."""
    encodings = legacy_encodings
    if b"\0" in content:
        encodings = _UTF_16_ENCODINGS
    # The detector can prefer a legacy encoding for valid UTF-8 that has many accents.
    elif content.decode(errors="ignore").encode() == content:
        encodings = ["utf-8"]
    match = charset_normalizer.from_bytes(content, cp_isolation=list(encodings), threshold=1).best()
    if match is None:
        names = ", ".join(dict.fromkeys(["utf-8", "utf-16", *legacy_encodings])).upper()
        raise ImportFileError(f"The file is not text in any of {names}. Save it as CSV UTF-8.")
    return unicodedata.normalize("NFC", str(match))
