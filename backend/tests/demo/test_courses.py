from itertools import pairwise

import pytest
import shapely

from dev.backend.demo.catalogue import COURSES, OVERSEAS_COURSES, WILLOW_BEND
from dev.backend.demo.course_plans import build_course_plan
from dev.backend.demo.grounds import build_grounds
from pinward.courses.countries import OVERSEAS_COUNTRIES

MAPPED_COURSES = [spec for spec in COURSES if spec.design]


@pytest.fixture(scope="module", params=MAPPED_COURSES, ids=lambda spec: spec.source_key)
def grounds(request):
    return build_grounds(request.param.design, request.param.create_rng("grounds"))


def list_surfaces(grounds):
    return [
        *(area for loop in grounds.loops for hole in loop.holes for area in hole.playing_surfaces),
        *(pond for loop in grounds.loops for pond in loop.ponds.values()),
    ]


def test_surfaces_do_not_overlap(grounds):
    surfaces = list_surfaces(grounds)

    assert shapely.union_all(surfaces).area == pytest.approx(sum(shapely.area(surfaces)), abs=1)


def test_cart_paths_cross_no_surface(grounds):
    paths = shapely.union_all([loop.cart_path for loop in grounds.loops])

    assert not shapely.intersects(paths, list_surfaces(grounds)).any()


def test_each_tee_is_a_short_walk_from_the_previous_green(grounds):
    walks_m = [
        shapely.union_all(previous.greens).distance(hole.tee_pads[0])
        for loop in grounds.loops
        for previous, hole in pairwise(loop.holes)
    ]

    assert max(walks_m) < 60


def test_plan_is_the_same_on_every_run():
    assert build_course_plan(WILLOW_BEND) == build_course_plan(WILLOW_BEND)


def test_each_overseas_market_has_a_course():
    assert {spec.country for spec in OVERSEAS_COURSES} == set(OVERSEAS_COUNTRIES)
