"""Recognises entries that are not playable golf courses."""

import re

from pinward.importers.maps.features import Tags

_CLOSED_STATUS = re.compile(
    r"폐업|휴업|취소|말소|만료|정지|중지|폐쇄|閉鎖|閉業|廃業|休業|closed|suspended|cancell?ed|inactive",
    re.IGNORECASE,
)
_CLOSED_NAME = re.compile(
    r"폐업|폐장|閉鎖|閉業|閉場|廃業|跡地|[(（](permanently )?closed[)）]", re.I
)
# Only full courses have a members' or public licence, whatever their names suggest.
_COURSE_LICENCE = re.compile("회원|대중")
_NON_COURSE_NAMES = {
    "a driving range": r"연습장|아카데미|練習場|打ちっ放し|打ちっぱなし"
    r"|レンジ(?<!オレンジ)(?<!チャレンジ)"
    r"|driving\s*range|golf\s*range|golf\s*academy|sân tập|ไดร์ฟ|ไดรฟ์",
    "indoor golf": r"스크린|실내|골프존(?!\s*카운티)|골프\s*(스쿨|스튜디오|피팅)"
    r"|インドア|screen\s*golf|indoor|simulator",
    # Full courses end in 파크골프장 too, but they state their membership type or are a 클럽.
    "park golf or miniature golf": r"파크\s*골프(?!\s*클럽|.*(회원|대중))"
    r"|그라운드\s*골프|미니\s*골프|게이트볼|론볼"
    r"|パーク\s*ゴルフ(?!\s*(倶楽部|クラブ|コース))|パターゴルフ|マレット|グラウンド.?ゴルフ"
    r"|mini(ature)?[\s-]*golf|(disc|foot|crazy)[\s-]*golf",
}
_NON_COURSE_PATTERNS = {kind: re.compile(text, re.I) for kind, text in _NON_COURSE_NAMES.items()}
_NON_COURSE_GOLF_TAGS = {"driving_range", "training", "practice", "park_golf", "miniature"}


def find_exclusion_reason(name: str, tags: Tags, status: str = "", licence: str = "") -> str | None:
    """`tags` are OpenStreetMap tags; `status` and `licence` are columns of a business register."""
    if _CLOSED_STATUS.search(status):
        return f"'{name}' is not operating (status '{status}')"
    if _CLOSED_NAME.search(name) or "yes" in (tags.get("disused"), tags.get("abandoned")):
        return f"'{name}' is closed"
    if tags.get("golf") in _NON_COURSE_GOLF_TAGS:
        return f"'{name}' is tagged golf={tags['golf']}"
    if "golf" not in tags.get("sport", "golf").split(";"):
        return f"'{name}' is tagged sport={tags['sport']}"
    if _COURSE_LICENCE.search(licence):
        return None
    for kind, pattern in _NON_COURSE_PATTERNS.items():
        if pattern.search(name):
            return f"'{name}' is {kind}"
    return None
