import pytest

from pinward.importers.course.hole_tags import HoleLabel, read_label, read_par, read_stroke_index


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"ref": "07"}, HoleLabel("", 7)),
        ({"ref": "西９"}, HoleLabel("西", 9)),
        ({"ref": "Par3-1"}, HoleLabel("Par3", 1)),
        ({"ref": "4 (North)"}, HoleLabel("North", 4)),
        ({"ref": "1;10"}, HoleLabel("", 1)),
        ({"name": "Hole 12"}, HoleLabel("", 12)),
        ({"name": "3rd hole"}, HoleLabel("", 3)),
        ({"ref": "5", "name": "레이크 5번홀"}, HoleLabel("레이크", 5)),
        ({"ref": "5", "name": "Route 66"}, HoleLabel("", 5)),
        ({"ref": "2", "course:name": "Old"}, HoleLabel("Old", 2)),
        ({"name": "Punch Bowl"}, HoleLabel("", None)),
    ],
)
def test_label_is_read_from_ref_name_and_course_tags(tags, expected):
    assert read_label(tags) == expected


@pytest.mark.parametrize(("length_m", "expected"), [(229, 3), (230, 4), (431, 5), (632, 6)])
def test_missing_par_is_derived_from_the_length_with_a_warning(length_m, expected):
    par, warning = read_par({}, length_m)

    assert par == expected
    assert "derived" in warning


def test_first_of_two_pars_is_used_with_a_warning():
    assert read_par({"par": "4/5"}, 500) == (4, "par is '4/5'; used 4")


def test_par_of_a_tee_colour_is_used_without_a_general_par():
    assert read_par({"par:white": "5"}, 100) == (5, None)


@pytest.mark.parametrize(
    ("tags", "expected"),
    [({"handicap": "2", "handicap:men": "7"}, 7), ({"handicap": "19"}, None), ({}, None)],
)
def test_stroke_index_is_the_handicap_tag_within_its_range(tags, expected):
    assert read_stroke_index(tags) == expected
