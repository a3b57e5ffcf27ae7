from tests.support.maps import (
    build_area,
    build_hole,
    build_holes,
    build_line,
    get_first_hole,
    get_hole_ends,
    has_warning,
    import_features,
    to_metres,
)

# Hole 1 runs from (0, 0) to (0, 350).
OTHER_HOLES = build_holes(range(2, 10))
TEE = build_area((0, 0), 8, golf="tee")
GREEN = build_area((0, 350), 24, golf="green")
HOLE_TAGS = {"golf": "hole", "ref": "1", "par": "4"}


def import_first_hole(*features):
    result = import_features([*features, *OTHER_HOLES])
    return get_first_hole(result).geometry, result


def list_green_centres(geometry):
    return [to_metres(green.centre) for green in geometry.greens]


def list_tees(geometry):
    return [(tee.name, to_metres(tee)) for tee in geometry.tees]


def build_forward_tees(numbers, **tags):
    starts = [get_hole_ends(number)[0] for number in numbers]
    return [build_area((x, 40 if y == 0 else y - 40), 8, golf="tee", **tags) for x, y in starts]


def test_line_drawn_from_the_green_is_reversed():
    geometry, result = import_first_hole(build_line([(0, 350), (0, 0)], **HOLE_TAGS), TEE, GREEN)

    assert to_metres(geometry.line_of_play[0]) == (0, 0)
    assert has_warning(result, "reversed it")


def test_reversed_line_without_a_tee_is_not_matched_to_a_practice_green():
    practice_green = build_area((-35, 0), 20, golf="green")

    geometry, _ = import_first_hole(
        build_line([(0, 350), (0, 0)], **HOLE_TAGS), GREEN, practice_green
    )

    assert list_green_centres(geometry) == [(0, 350)]


def test_segments_and_side_tee_lines_of_one_hole_are_merged():
    segments = [[(20, 200), (0, 350)], [(0, 0), (20, 200)], [(30, 50), (20, 200)]]

    geometry, _ = import_first_hole(*(build_line(s, **HOLE_TAGS) for s in segments), TEE, GREEN)

    assert [to_metres(point) for point in geometry.line_of_play] == [(0, 0), (20, 200), (0, 350)]


def test_line_that_ends_between_two_greens_has_both_from_left_to_right():
    ends = [get_hole_ends(number)[1] for number in range(1, 10)]
    greens = [build_area((x + dx, y), 20, golf="green") for x, y in ends for dx in (18, -22)]

    result = import_features([*build_holes(has_green=False), *greens])

    assert list_green_centres(get_first_hole(result).geometry) == [(-22, 350), (18, 350)]


def test_one_line_to_each_green_gives_two_greens():
    lines = [build_line([(0, 0), (x, 350)], **HOLE_TAGS) for x in (-30, 30)]
    greens = [build_area((x, 350), 20, golf="green") for x in (-30, 30)]

    geometry, _ = import_first_hole(*lines, *greens, TEE)

    assert list_green_centres(geometry) == [(-30, 350), (30, 350)]


def test_spare_green_on_a_one_green_course_is_a_practice_green():
    geometry, result = import_first_hole(*build_hole(1), build_area((-35, 350), 20, golf="green"))

    assert list_green_centres(geometry) == [(0, 350)]
    assert has_warning(result, "practice green")


def test_two_holes_that_end_on_one_green_share_its_key():
    double_green = build_area((100, 350), 230, 24, golf="green")
    holes = [*build_holes([1, 3], has_green=False), *build_holes([2, 4, 5, 6, 7, 8, 9])]

    first, _, third, *_ = import_features([double_green, *holes]).plans[0].layouts[0].holes

    assert first.geometry.greens[0].key == third.geometry.greens[0].key


def test_hole_without_green_or_tee_uses_the_ends_of_its_line():
    geometry, result = import_first_hole(*build_hole(1, has_tee=False, has_green=False))

    assert (list_tees(geometry), list_green_centres(geometry)) == (
        [("Regular", (0, 0))],
        [(0, 350)],
    )
    assert has_warning(result, "no green is mapped")


def test_hole_drawn_as_an_outline_runs_from_its_tee_through_its_fairway():
    outline = build_area((0, 175), 90, 400, **HOLE_TAGS)
    fairway = build_area((25, 220), 30, 120, golf="fairway")

    geometry, _ = import_first_hole(outline, fairway, TEE, GREEN)

    assert [to_metres(point)[0] for point in geometry.line_of_play] == [0, 25, 0]


def test_hole_outline_without_a_green_is_left_unmapped():
    geometry, result = import_first_hole(build_area((0, 175), 90, 400, **HOLE_TAGS), TEE)

    assert geometry is None
    assert has_warning(result, "no green is mapped inside its outline")


def test_untagged_tees_are_named_by_length():
    geometry, _ = import_first_hole(*build_hole(1), *build_forward_tees(range(1, 10)))

    assert list_tees(geometry) == [("Back", (0, 0)), ("Front", (0, 40))]


def test_hole_with_fewer_tees_than_the_others_still_has_every_name():
    geometry, _ = import_first_hole(*build_hole(1), *build_forward_tees(range(2, 10)))

    assert list_tees(geometry) == [("Back", (0, 0)), ("Front", (0, 0))]


def test_colour_tags_name_the_tees():
    starts = [get_hole_ends(number)[0] for number in range(1, 10)]
    back_tees = [build_area(start, 8, golf="tee", tee="blue;white") for start in starts]
    forward_tees = build_forward_tees(range(1, 10), tee="red")

    result = import_features([*build_holes(has_tee=False), *forward_tees, *back_tees])

    expected = [("Blue", (0, 0)), ("White", (0, 0)), ("Red", (0, 40))]
    assert list_tees(get_first_hole(result).geometry) == expected


def test_hole_has_only_its_own_hazards_in_playing_order():
    geometry, _ = import_first_hole(
        *build_hole(1),
        build_area((-20, 330), 10, golf="bunker"),
        build_area((0, 150), 30, natural="water"),
        build_area((85, 200), 10, golf="bunker"),
        build_area((0, -20), 10, golf="bunker"),
    )

    hazards = [(hazard.type, to_metres(hazard)) for hazard in geometry.hazards]
    assert hazards == [("water", (0, 150)), ("bunker", (-20, 330))]


def test_pond_that_is_mapped_twice_is_one_hazard():
    ponds = [
        build_area((0, 150), 30, natural="water"),
        build_area((0, 150), 32, golf="water_hazard"),
    ]

    geometry, _ = import_first_hole(*build_hole(1), *ponds)

    assert len(geometry.hazards) == 1


def test_scenery_has_the_surroundings_and_nothing_far_away():
    _, result = import_first_hole(
        *build_hole(1),
        build_area((-80, 100), 40, landuse="forest"),
        build_area((-5000, 100), 20, building="yes"),
        build_line([(20, 0), (20, 350)], golf="cartpath"),
    )

    scenery = result.plans[0].scenery
    assert {surface.kind for surface in scenery.surfaces} == {"wood", "tee", "green"}
    assert len(scenery.paths) == 1
