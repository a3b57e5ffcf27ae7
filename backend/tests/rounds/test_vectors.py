import json
from dataclasses import asdict
from pathlib import Path

import pytest
from pydantic.alias_generators import to_snake

from pinward.courses.models import Course
from pinward.geo.schemas import MultiPolygon, Position
from pinward.rounds.boundary import is_on_course
from pinward.rounds.models import HoleScore
from pinward.rounds.statistics import summarize_card

VECTOR_DIRECTORY = Path(__file__).parents[3] / "test-vectors"
BOUNDARY_VECTORS = json.loads((VECTOR_DIRECTORY / "boundary.json").read_text())
CARD_CASES = json.loads((VECTOR_DIRECTORY / "card-summary.json").read_text())


def convert_keys(values):
    return {to_snake(name): value for name, value in values.items() if name != "par"}


@pytest.mark.parametrize("case", BOUNDARY_VECTORS["cases"], ids=lambda case: case["name"])
def test_boundary_rule_matches_the_shared_vectors(case):
    area = BOUNDARY_VECTORS["courses"][case["course"]]
    boundary = area["boundary"] and MultiPolygon(**area["boundary"])
    course = Course(lat=area["lat"], lng=area["lng"], boundary=boundary)

    assert is_on_course(Position(**case["position"]), course) == case["expected"]


@pytest.mark.parametrize("case", CARD_CASES, ids=lambda case: case["name"])
def test_card_summary_matches_the_shared_vectors(case):
    card = case["card"]
    scores = [HoleScore(hole=index + 1, **convert_keys(hole)) for index, hole in enumerate(card)]

    summary = summarize_card(scores, [hole["par"] for hole in card])

    assert asdict(summary) == convert_keys(case["expected"])
