import csv
import io

import pytest

from pinward.accounts.export import escape_cell
from tests.support.factories import create_course
from tests.support.rounds import Device, join_round


@pytest.fixture
def device(client, golfer):
    return Device(client, golfer)


def read_rows(device, name):
    content = device.get(f"/me/export/{name}.csv").content
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))


def test_each_hole_has_a_row_and_an_unscored_one_is_empty(device, course):
    device.save_score(device.start_round(course), 1, 5, putts=2)

    rows = read_rows(device, "rounds")

    assert len(rows) == 18
    assert [(row["par"], row["strokes"], row["putts"]) for row in rows[:2]] == [
        ("4", "5", "2"),
        ("3", "", ""),
    ]


def test_times_are_local_to_the_course(device, course):
    device.start_round(course)

    assert read_rows(device, "rounds")[0]["started_at"] == "2027-05-01T09:00:00+09:00"


def test_shots_are_exported_with_their_distances(device, clock, course):
    round_id = device.start_round(course)
    device.save_shot(round_id, device.build_shot(0))
    clock.advance(minutes=3)
    device.save_shot(round_id, device.build_shot(200))

    rows = read_rows(device, "shots")

    assert [(row["shot"], row["distance_m"]) for row in rows] == [("1", "200.0"), ("2", "")]


def test_a_partners_scores_and_shots_are_left_out(client, storage, device, other_golfer, course):
    round_id = device.start_round(course)
    join_round(storage, round_id, other_golfer)
    partner = Device(client, other_golfer)
    partner.save_score(round_id, 1, 7)
    partner.save_shot(round_id, partner.build_shot(0))

    assert {row["strokes"] for row in read_rows(device, "rounds")} == {""}
    assert read_rows(device, "shots") == []


def test_a_course_name_stays_text(device, storage):
    device.start_round(create_course(storage, '=SUM(1,"솔")'))

    assert read_rows(device, "rounds")[0]["course"] == '\'=SUM(1,"솔")'


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@A1", "\t=1", "\r=1", " =1", "＝1"])
def test_formula_text_gets_a_leading_apostrophe(text):
    assert escape_cell(text) == f"'{text}"


@pytest.mark.parametrize("cell", [-33.89, "Pine Lake", None])
def test_numbers_and_plain_text_are_unchanged(cell):
    assert escape_cell(cell) == cell
