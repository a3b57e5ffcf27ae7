"""The words and number formats of a video."""

from dataclasses import dataclass
from datetime import date

from pinward.rendering.video.storyboard import CardHole, DistanceUnit, Rate
from pinward.users.schemas import Locale

YARDS_PER_METRE = 1.0936
UNIT_SYMBOLS: dict[DistanceUnit, str] = {"metres": "m", "yards": "yd"}
NO_VALUE = "—"


@dataclass(frozen=True)
class Texts:
    date_format: str
    round_title: str
    hole_title: str
    hole: str
    par: str
    score: str
    shot: str
    putt: str
    nine_totals: tuple[str, str]
    fairways: str
    greens: str
    putts: str
    hole_in_one: str
    score_names: dict[int, str]

    def format_date(self, value: date) -> str:
        return self.date_format.format(value)

    def format_score_name(self, hole: CardHole, strokes: int) -> str:
        to_par = strokes - hole.par
        if strokes == 1:
            return self.hole_in_one
        return self.score_names.get(to_par, format_to_par(to_par))


TEXTS: dict[Locale, Texts] = {
    "en": Texts(
        date_format="{0.day} {0:%B} {0.year}",
        round_title="ROUND REPLAY",
        hole_title="HOLE {0} REPLAY",
        hole="HOLE",
        par="PAR",
        score="SCORE",
        shot="SHOT {0}",
        putt="PUTT",
        nine_totals=("OUT", "IN"),
        fairways="FAIRWAYS",
        greens="GREENS",
        putts="PUTTS",
        hole_in_one="HOLE IN ONE",
        score_names={
            -3: "ALBATROSS",
            -2: "EAGLE",
            -1: "BIRDIE",
            0: "PAR",
            1: "BOGEY",
            2: "DOUBLE BOGEY",
            3: "TRIPLE BOGEY",
        },
    ),
    "ko": Texts(
        date_format="{0.year}년 {0.month}월 {0.day}일",
        round_title="라운드 리플레이",
        hole_title="{0}번 홀 리플레이",
        hole="홀",
        par="파",
        score="타수",
        shot="{0}번째 샷",
        putt="퍼트",
        nine_totals=("전반", "후반"),
        fairways="페어웨이",
        greens="그린 적중",
        putts="퍼트",
        hole_in_one="홀인원",
        score_names={
            -3: "앨버트로스",
            -2: "이글",
            -1: "버디",
            0: "파",
            1: "보기",
            2: "더블 보기",
            3: "트리플 보기",
        },
    ),
}


def format_distance(distance_m: float, unit: DistanceUnit) -> str:
    # Halves round up, as in the app; `round` would take them to the even number.
    return str(int(distance_m * (YARDS_PER_METRE if unit == "yards" else 1) + 0.5))


def format_length(distance_m: float, unit: DistanceUnit) -> str:
    return f"{format_distance(distance_m, unit)} {UNIT_SYMBOLS[unit]}"


def format_to_par(to_par: int) -> str:
    return "E" if to_par == 0 else f"{to_par:+}".replace("-", "−")


def format_count(count: int | None) -> str:
    return NO_VALUE if count is None else str(count)


def format_rate(rate: Rate) -> str:
    return f"{rate.hit_count}/{rate.attempt_count}" if rate.attempt_count else NO_VALUE
