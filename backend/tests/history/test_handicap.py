import pytest

from pinward.history.handicap import (
    RatedCard,
    calculate_course_handicap,
    calculate_differential,
    calculate_hole_limit,
    calculate_index,
    post_scores,
    rank_stroke_indexes,
)


def build_card(first_hole_strokes=4, course_rating=72.0, slope_rating=113):
    strokes = [first_hole_strokes] + [4] * 17
    return RatedCard(strokes, [4] * 18, list(range(1, 19)), course_rating, slope_rating)


def test_94_on_73_and_125_gives_a_differential_of_19():
    assert calculate_differential(94, 73.0, 125) == 19.0


def test_course_handicap_adds_the_rating_less_par_to_the_scaled_index():
    assert calculate_course_handicap(12.4, build_card(course_rating=73.0, slope_rating=125)) == 15


@pytest.mark.parametrize(
    ("stroke_index", "course_handicap", "expected_limit"),
    [(10, 15, 7), (15, 15, 7), (16, 15, 6), (2, 20, 8), (17, -2, 5), (16, -2, 6), (1, 60, 9)],
)
def test_par_4_is_limited_to_net_double_bogey(stroke_index, course_handicap, expected_limit):
    assert calculate_hole_limit(4, stroke_index, course_handicap) == expected_limit


def test_hole_is_limited_to_par_plus_five_without_an_index():
    assert calculate_hole_limit(4, 10, None) == 9


@pytest.mark.parametrize(
    ("score_counts", "expected_index"),
    [
        ([1, 2], None),
        ([3], 8.0),
        ([4], 9.0),
        ([5], 10.0),
        ([6], 9.5),
        ([7, 8], 10.5),
        ([9, 10, 11], 11.0),
        ([12, 13, 14], 11.5),
        ([15, 16], 12.0),
        ([17, 18], 12.5),
        ([19], 13.0),
        ([20], 13.5),
    ],
)
def test_index_of_differentials_counting_from_10_follows_the_table(score_counts, expected_index):
    assert {calculate_index(range(10, 10 + count)) for count in score_counts} == {expected_index}


def test_differential_before_the_latest_20_is_ignored():
    assert calculate_index([0.0] + [20.0] * 20) == 20.0


def test_index_is_at_most_54():
    assert calculate_index([70.0] * 5) == 54.0


def test_average_that_ends_in_five_hundredths_is_rounded_up():
    assert calculate_index([10.2, 10.3] + [20.0] * 5) == 10.3


def test_two_nines_indexed_1_to_9_get_the_odd_and_the_even_indexes():
    assert rank_stroke_indexes([*range(1, 10)] * 2) == [*range(1, 18, 2), *range(2, 19, 2)]


def test_holes_without_indexes_are_ranked_in_scorecard_order():
    assert rank_stroke_indexes([None] * 18) == [*range(1, 19)]


def test_limit_becomes_net_double_bogey_once_an_index_exists():
    scores = post_scores([build_card(first_hole_strokes=12)] * 4)

    assert [score.adjusted_strokes for score in scores] == [77, 77, 77, 75]
