import pytest

from pinward.importers.course.plans import CourseOptions, build_course_plans
from pinward.importers.errors import ImportFileError
from tests.support.maps import (
    build_area,
    build_hole,
    build_holes,
    build_line,
    build_outline,
    get_first_hole,
    has_warning,
    import_features,
    list_layout_names,
    survey_features,
    to_metres,
)

EIGHTEEN = range(1, 19)


def build_two_courses():
    return [
        *(build_outline("Alder"), *build_holes()),
        *(build_outline("Birch", north_m=500), *build_holes(north_m=500)),
    ]


def list_tee_positions(layout):
    return [to_metres(hole.geometry.tees[0]) for hole in layout.holes]


def test_well_formed_course_has_two_layouts_and_no_warning():
    result = import_features([build_outline(), *build_holes(EIGHTEEN)])

    assert list_layout_names(result) == [("Alder Golf Club", ["Out", "In"])]
    assert result.warnings == []


def test_holes_are_in_playing_order_whatever_the_order_of_the_file():
    result = import_features([build_outline(), *build_holes(reversed(EIGHTEEN))])

    tees = [tee for layout in result.plans[0].layouts for tee in list_tee_positions(layout)]
    assert [x for x, _ in tees] == list(range(0, 1800, 100))


def test_two_outlines_with_the_same_refs_are_two_courses():
    result = import_features(build_two_courses())

    assert list_layout_names(result) == [("Alder", ["Out"]), ("Birch", ["Out"])]


def test_outline_around_two_courses_is_not_a_third_course():
    resort = build_area((850, 400), 3000, leisure="golf_course", name="Resort")

    assert len(import_features([resort, *build_two_courses()]).plans) == 2


def test_ref_prefixes_name_the_layouts():
    holes = [
        feature
        for prefix, north_m in (("A", 0), ("B", 400))
        for number in range(1, 10)
        for feature in build_hole(number, north_m, ref=f"{prefix}-{number}")
    ]

    assert list_layout_names(import_features(holes)) == [("Alder Park", ["A", "B"])]


def test_named_eighteen_without_an_outline_is_its_own_course():
    holes = [*build_holes(north_m=400), *build_holes(EIGHTEEN, **{"course:name": "Old"})]

    names = list_layout_names(import_features(holes))

    assert names == [("Old", ["Out", "In"]), ("Alder Park", ["Out"])]


def test_repeated_refs_are_told_apart_by_the_walk_to_the_next_tee():
    holes = [f for n in range(1, 10) for y in ((0, 400), (400, 0))[n % 2] for f in build_hole(n, y)]

    result = import_features(holes)

    tee_rows = [{y for _, y in list_tee_positions(item)} for item in result.plans[0].layouts]
    assert sorted(tee_rows, key=min) == [{0, 350}, {400, 750}]
    assert has_warning(result, "shortest walks")


def test_long_walk_to_an_unrepeated_number_does_not_break_the_nine():
    neighbour = build_holes([1, 2], north_m=-600)
    course = [*build_holes([1, 2]), *build_holes(range(3, 10), north_m=300)]

    assert list_layout_names(import_features(course + neighbour)) == [("Alder Park", ["Out"])]


def test_lettered_lines_from_one_tee_are_one_hole_with_two_greens():
    alternative = [
        build_line([(0, 0), (-100, 300)], golf="hole", ref="1b"),
        build_area((-100, 300), 24, golf="green"),
    ]

    result = import_features([*build_hole(1, ref="1a"), *alternative, *build_holes(range(2, 10))])

    assert len(get_first_hole(result).geometry.greens) == 2


def test_partial_neighbour_of_an_outlined_course_is_skipped_with_the_reason():
    neighbour = build_holes(range(1, 8), north_m=500)

    result = import_features([build_outline(), *build_holes(), *neighbour])

    assert list_layout_names(result) == [("Alder Golf Club", ["Out"])]
    assert has_warning(result, "outside every outline")


def test_holes_outside_the_outline_that_complete_the_numbering_extend_the_boundary():
    outline = build_area((400, 175), 900, 450, leisure="golf_course", name="Alder")

    result = import_features([outline, *build_holes(EIGHTEEN)])

    assert list_layout_names(result) == [("Alder", ["Out", "In"])]
    assert has_warning(result, "extended the boundary to 9 hole(s)")


def test_hole_without_a_ref_takes_the_number_between_its_neighbours():
    holes = [*build_holes([1, 2, 3, 5, 6, 7, 8, 9]), *build_hole(4, ref="")]

    result = import_features(holes)

    assert list_tee_positions(result.plans[0].layouts[0])[3] == (300, 350)
    assert has_warning(result, "Out hole 4: no ref tag")


def test_missing_hole_is_left_unmapped_with_a_warning():
    result = import_features(build_holes(range(2, 10)))

    assert get_first_hole(result).geometry is None
    assert has_warning(result, "Out hole 1: not in the file")


def test_fragment_of_a_nine_is_skipped_with_the_reason():
    result = import_features(build_holes(range(1, 13)))

    assert list_layout_names(result) == [("Alder Park", ["Out"])]
    assert has_warning(result, "only 3 of the 9 holes")


def test_outline_without_hole_lines_is_a_course_without_holes():
    result = import_features([build_outline(), build_area((0, 0), 24, golf="green")])

    assert list_layout_names(result) == [("Alder Golf Club", [])]
    assert has_warning(result, "no golf=hole lines")


def test_missing_outline_gives_a_derived_boundary_and_a_warning():
    result = import_features(build_holes())

    assert result.plans[0].boundary is not None
    assert has_warning(result, "derived the boundary from the holes")


def test_course_option_selects_one_course_and_name_option_renames_it():
    result = import_features(build_two_courses(), course="birch", name="Silver Birch")

    assert list_layout_names(result) == [("Silver Birch", ["Out"])]


def test_country_and_time_zone_are_derived_from_the_position():
    result = import_features(build_holes(), country=None)

    assert (result.plans[0].country, result.plans[0].time_zone) == ("KR", "Asia/Seoul")
    assert has_warning(result, "--country")


@pytest.mark.parametrize(
    ("options", "message"),
    [
        ({"country": "JP"}, "outside JP"),
        ({"country": "Korea"}, "ISO 3166"),
        ({"time_zone": "Seoul"}, "IANA"),
        ({"course": "Cedar"}, "'Alder', 'Birch'"),
        ({"name": " "}, "--name"),
    ],
)
def test_invalid_option_is_refused(options, message):
    with pytest.raises(ImportFileError, match=message):
        import_features(build_two_courses(), **options)


def test_changed_assignments_replace_the_proposal():
    survey = survey_features(build_holes())
    first, second = (hole.assignment for hole in survey.holes[:2])
    changes = [
        first.model_copy(update={"is_skipped": True}),
        second.model_copy(update={"number": 1, "par": 5, "is_reversed": True}),
    ]

    hole = get_first_hole(build_course_plans(survey, CourseOptions(), changes))

    assert (hole.par, to_metres(hole.geometry.line_of_play[0])) == (5, (100, 0))


def test_two_holes_assigned_to_one_number_are_refused():
    survey = survey_features(build_holes())
    duplicate = survey.holes[1].assignment.model_copy(update={"number": 1})

    with pytest.raises(ImportFileError, match="2 holes are assigned to Alder Park, Out 1"):
        build_course_plans(survey, CourseOptions(), [duplicate])
