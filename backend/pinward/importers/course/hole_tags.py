"""What the tags of a hole say: its label, par and stroke index."""

import re
import unicodedata
from collections import Counter
from dataclasses import dataclass

from pinward.courses.plans import MAX_PAR, MIN_PAR
from pinward.importers.maps.features import Tags

MAX_STROKE_INDEX = 18
# A label on fewer holes is a hole's own name, or a course name that most of its holes lack.
MIN_GROUP_SIZE = 5
# The longest hole of each par for men, in metres: 250, 470 and 690 yards.
_MAX_LENGTH_M_BY_PAR = {3: 229, 4: 430, 5: 631}

_COURSE_NAME_KEYS = ("golf:course:name", "course:name", "golf:course_name", "course")
_HOLE_WORDS = re.compile(r"\b(hole|no|nr|trou|loch|hoyo)(?![a-z])|번|홀|番|ホール|(?<=\d)h$", re.I)
# A nine that is played twice has refs such as `1;10`.
_SECOND_NUMBER = re.compile(r"(?<=\d)\s*[;/]\s*\d+$")
_LAST_NUMBER = re.compile(r"(.*?)(?<!\d)(\d{1,2})(?:st|nd|rd|th)?(\D*)")


@dataclass(frozen=True)
class HoleLabel:
    """A hole number and the name of the group that it counts within: `西9` is 9 in `西`."""

    group: str = ""
    number: int | None = None

    def __str__(self) -> str:
        return f"{self.group} {self.number or 'without a number'}".strip()


def parse_label(text: str) -> HoleLabel:
    text = _SECOND_NUMBER.sub("", _HOLE_WORDS.sub("", unicodedata.normalize("NFKC", text)).strip())
    match = _LAST_NUMBER.fullmatch(text)
    if match is None or int(match[2]) == 0:
        return HoleLabel()
    return HoleLabel(f"{match[1]} {match[3]}".strip(" -_#.:,()"), int(match[2]))


def read_label(tags: Tags) -> HoleLabel:
    ref = parse_label(tags.get("ref", tags.get("hole", "")))
    name = parse_label(tags.get("name", ""))
    number = ref.number or name.number
    name_group = name.group if name.number == number else ""
    course_name = next((tags[key] for key in _COURSE_NAME_KEYS if key in tags), "")
    return HoleLabel(course_name or ref.group or name_group, number)


def build_group_keys(labels: list[HoleLabel]) -> dict[HoleLabel, str]:
    """Return each label's group in lower case, or "" if it is too rare to name a layout."""
    keys = {label: label.group.casefold() for label in labels}
    sizes = Counter(keys[label] for label in labels)
    return {label: key if sizes[key] >= MIN_GROUP_SIZE else "" for label, key in keys.items()}


def read_par(tags: Tags, length_m: float) -> tuple[int, str | None]:
    """Return the par, and a warning unless the tags state exactly that par."""
    keys = ["par", "par:men", *sorted(key for key in tags if key.startswith("par:"))]
    text = next((tags[key] for key in keys if key in tags), "")
    numbers = [int(number) for number in re.findall(r"(?<![\d.])\d{1,2}(?!\d)", text)]
    if numbers and MIN_PAR <= numbers[0] <= MAX_PAR:
        is_ambiguous = len(set(numbers)) > 1
        return numbers[0], f"par is '{text}'; used {numbers[0]}" if is_ambiguous else None
    par = next((par for par, max_m in _MAX_LENGTH_M_BY_PAR.items() if length_m <= max_m), MAX_PAR)
    cause = f"par '{text}' is not {MIN_PAR} to {MAX_PAR}" if text else "no par tag"
    return par, f"{cause}; derived par {par} from the length of {length_m:.0f} m"


def read_stroke_index(tags: Tags) -> int | None:
    text = tags.get("handicap:men", tags.get("handicap", ""))
    is_valid = re.fullmatch(r"\d{1,2}", text) and 1 <= int(text) <= MAX_STROKE_INDEX
    return int(text) if is_valid else None
