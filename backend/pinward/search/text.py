"""Normalises course names and queries so that equivalent spellings compare equal."""

import re
import unicodedata

KATAKANA_TO_HIRAGANA = {code: code - 0x60 for code in range(ord("ァ"), ord("ヶ") + 1)}
# Unicode does not decompose these into a base letter and an accent.
STROKED_LETTERS = str.maketrans("đøłħ", "dolh")
# A Korean keyboard joins some pairs of consonants that are typed in a row.
CONSONANT_CLUSTERS = str.maketrans(
    dict(
        zip(
            "ㄳㄵㄶㄺㄻㄼㄽㄾㄿㅀㅄ",
            [
                "ㄱㅅ",
                "ㄴㅈ",
                "ㄴㅎ",
                "ㄹㄱ",
                "ㄹㅁ",
                "ㄹㅂ",
                "ㄹㅅ",
                "ㄹㅌ",
                "ㄹㅍ",
                "ㄹㅎ",
                "ㅂㅅ",
            ],
            strict=True,
        )
    )
)
LETTER_VARIANTS = KATAKANA_TO_HIRAGANA | STROKED_LETTERS

# Only Latin accents are dropped: Thai vowels and Japanese voicing marks change the word.
IGNORED_PATTERN = re.compile(r"[\u0300-\u036f.'’\ud800-\udfff]")
SEPARATOR_PATTERN = re.compile(r"[\s\x00-\x1f,()\[\]/·・-]+")


def normalize_text(text: str) -> str:
    """Fold case, accents, width and kana script. Words are separated by single spaces."""
    decomposed = unicodedata.normalize("NFKD", text.translate(CONSONANT_CLUSTERS)).casefold()
    composed = unicodedata.normalize("NFC", IGNORED_PATTERN.sub("", decomposed))
    return SEPARATOR_PATTERN.sub(" ", composed.translate(LETTER_VARIANTS)).strip()


CLUB_TERMS = tuple(
    normalize_text(term)
    for term in (
        "golf & country club",
        "golf and country club",
        "country club",
        "golf club",
        "golf course",
        "컨트리 클럽",
        "칸트리 클럽",
        "골프 클럽",
        "골프장",
        "カントリー クラブ",
        "カントリー 倶楽部",
        "ゴルフ クラブ",
        "ゴルフ 倶楽部",
        "ゴルフ場",
    )
)
CLUB_TERM_PATTERN = re.compile(
    "|".join(
        [*(term.replace(" ", " ?") for term in CLUB_TERMS), "(?<![a-z])[cg]c(?![a-z])", "[cg]c$"]
    )
)
CLUB_TERM_PREFIXES = frozenset(
    term[:length].replace(" ", "") for term in CLUB_TERMS for length in range(2, len(term))
)


def remove_club_terms(normalized: str) -> str:
    """Remove "CC", "country club" and their equivalents from the output of `normalize_text`."""
    return " ".join(CLUB_TERM_PATTERN.sub(" ", normalized).split())


def remove_partial_club_term(normalized: str) -> str:
    """Remove trailing words that start a club term, as in a half-typed "pine lake country c"."""
    words = normalized.split()
    for start in range(1, len(words)):
        if "".join(words[start:]) in CLUB_TERM_PREFIXES:
            return " ".join(words[:start])
    return normalized
