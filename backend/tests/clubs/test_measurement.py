from pinward.clubs.measurement import RECENT_SHOT_COUNT, select_full_shots


def test_mishits_are_ignored_even_when_they_are_half_of_the_shots():
    assert select_full_shots([135, 40, 130, 62, 140, 85, 133, 20]) == [130, 133, 135, 140]


def test_a_distance_that_spans_a_missed_mark_is_ignored():
    assert select_full_shots([135, 130, 260, 140, 133]) == [130, 133, 135, 140]


def test_repeated_marks_at_one_position_are_not_shots():
    assert select_full_shots([0, 1, 0, 2, 1]) == []


def test_only_the_newest_shots_count():
    newest_m = [140] * RECENT_SHOT_COUNT

    assert select_full_shots([*newest_m, 130, 130]) == newest_m
