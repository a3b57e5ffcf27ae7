import pytest

from pinward.history.schemas import CardTotals
from pinward.rounds.models import TOTALS_INDEX_NAME, RoundPlayer


def get_statistics(phone):
    return phone.get("/me/statistics").raise_for_status().json()


def test_totals_index_covers_every_summed_column():
    (index,) = (item for item in RoundPlayer.__table__.indexes if item.name == TOTALS_INDEX_NAME)

    assert set(CardTotals.model_fields) <= set(index.columns.keys())


def test_user_without_rounds_has_no_averages(phone):
    statistics = get_statistics(phone)

    assert statistics["eighteenHoles"]["averageStrokes"] is None
    assert statistics["handicap"]["missingRoundCount"] == 3


def test_nine_hole_and_partial_rounds_leave_the_18_hole_figures_unchanged(phone, play_round):
    play_round(over_par=1)
    play_round(over_par=2)
    play_round(hole_count=9)
    play_round(hole_count=17, over_par=0)

    eighteen = get_statistics(phone)["eighteenHoles"]

    assert (eighteen["averageStrokes"], eighteen["bestStrokes"]) == (99, 90)
    assert [item["totals"]["strokes"] for item in eighteen["trend"]] == [90, 108]


def test_nine_hole_rounds_have_their_own_average(phone, play_round):
    play_round()
    play_round(hole_count=9)

    assert get_statistics(phone)["nineHoles"]["averageStrokes"] == 45


def test_totals_include_the_holes_of_partial_rounds(phone, play_round):
    play_round(over_par=1)
    play_round(hole_count=4, over_par=0)

    totals = get_statistics(phone)["totals"]

    assert (totals["bogeyCount"], totals["greenHitCount"], totals["puttedHoleCount"]) == (18, 4, 22)


def test_active_round_is_not_counted(phone, play_round):
    play_round(is_finished=False)

    assert get_statistics(phone)["roundCount"] == 0


def test_three_rated_rounds_give_the_lowest_differential_less_two(phone, play_round):
    for strokes in (9, 14, 9):
        play_round(first_hole_strokes=strokes)

    handicap = get_statistics(phone)["handicap"]

    assert [item["differential"] for item in handicap["rounds"]] == [19.0, 19.0, 19.0]
    assert handicap["index"] == 17.0


def test_lowest_differential_is_marked_as_averaged(phone, play_round):
    for over_par in (2, 1, 2):
        play_round(over_par=over_par)

    rounds = get_statistics(phone)["handicap"]["rounds"]

    assert [item["isAveraged"] for item in rounds] == [False, True, False]


@pytest.mark.parametrize("options", [{"tee": "Blue"}, {"hole_count": 17}])
def test_unrated_or_incomplete_round_does_not_count_for_the_handicap(phone, play_round, options):
    play_round()
    play_round(**options)

    assert get_statistics(phone)["handicap"]["missingRoundCount"] == 2


def test_score_edited_after_finishing_changes_the_differential(phone, play_round):
    phone.save_score(play_round(), hole=1, strokes=9)

    assert get_statistics(phone)["handicap"]["rounds"][0]["differential"] == 19.0
