"""Typefaces from FONT_DIRECTORY, with a fallback for each character."""

import unicodedata
from functools import lru_cache
from itertools import groupby
from pathlib import Path
from typing import Literal

from PIL import ImageFont

Face = Literal["numeral", "text", "label"]
TextRun = tuple[str, ImageFont.FreeTypeFont]

FACE_FILES: dict[Face, str] = {
    "numeral": "fraunces/700Bold/Fraunces_700Bold.ttf",
    "text": "inter/600SemiBold/Inter_600SemiBold.ttf",
    "label": "inter/800ExtraBold/Inter_800ExtraBold.ttf",
}
# The Japanese font precedes the Korean one, whose Han characters have Korean forms.
FALLBACK_FILES = (
    FACE_FILES["text"],
    "noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf",
    "noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf",
    "noto-sans-thai/700Bold/NotoSansThai_700Bold.ttf",
)
UNASSIGNED_CHARACTER = "\U0010ffff"
GLYPH_TEST_SIZE = 24


class Fonts:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        for name in [*FACE_FILES.values(), *FALLBACK_FILES]:
            if not (directory / name).is_file():
                raise FileNotFoundError(f"FONT_DIRECTORY {directory} lacks {name}")

    def split_runs(self, text: str, face: Face, size: int) -> list[TextRun]:
        """Return `text` in runs of one font. Characters that no font has are left out."""
        paths = [self._directory / name for name in (FACE_FILES[face], *FALLBACK_FILES)]

        def find_font_path(character: str) -> Path | None:
            return next((path for path in paths if _has_glyph(path, character)), None)

        normalised = unicodedata.normalize("NFC", " ".join(text.split()))
        return [
            ("".join(characters), _load_font(path, size))
            for path, characters in groupby(normalised, find_font_path)
            if path is not None
        ]


@lru_cache(maxsize=128)
def _load_font(
    path: Path, size: int, layout: ImageFont.Layout | None = None
) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(path, size, layout_engine=layout)


@lru_cache(maxsize=4096)
def _has_glyph(path: Path, character: str) -> bool:
    """Pillow does not expose the character map, so compare with the font's missing-glyph box."""
    font = _load_font(path, GLYPH_TEST_SIZE, ImageFont.Layout.BASIC)
    glyph, missing = (bytes(font.getmask(item)) for item in (character, UNASSIGNED_CHARACTER))
    return character == " " or glyph != missing
