import json
from pathlib import Path

import pytest

from pinward.assets.elevations import estimate_elevation_m, fill_plan_elevations
from pinward.courses.geometry import HoleGeometry
from pinward.geo.rasters.errors import RasterError
from pinward.geo.rasters.terrain import Terrain
from pinward.geo.schemas import Position
from tests.support.factories import build_course_plan
from tests.support.rasters import compute_north_rise, write_geotiff

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors/elevation.json").read_text())
CASES_WITHOUT_TERRAIN = [
    case for case in VECTORS["cases"] if VECTORS["holes"][case["hole"]]["terrainGrid"] is None
]


@pytest.mark.parametrize("case", CASES_WITHOUT_TERRAIN, ids=lambda case: case["name"])
def test_interpolation_without_terrain_matches_the_shared_vectors(case):
    hole = VECTORS["holes"][case["hole"]]
    line_of_play = [hole["tees"][0], hole["green"]["centre"]]
    geometry = HoleGeometry(line_of_play=line_of_play, tees=hole["tees"], greens=[hole["green"]])

    elevation_m = estimate_elevation_m(
        Position(**case["position"]), geometry, geometry.greens[0], None
    )

    assert elevation_m == pytest.approx(case["expectedM"], abs=VECTORS["toleranceM"])


def test_a_plan_takes_its_elevations_from_the_terrain(tmp_path):
    terrain = Terrain(write_geotiff(tmp_path / "terrain.tif", compute_north_rise))

    geometry = fill_plan_elevations(build_course_plan(), terrain).layouts[1].holes[8].geometry

    assert [tee.elev_m for tee in geometry.tees] == [50, 50.4]
    assert (geometry.greens[0].front.elev_m, geometry.greens[0].back.elev_m) == (55.7, 56.3)


def test_terrain_that_misses_a_hole_is_refused_with_the_hole_name(tmp_path):
    path = write_geotiff(tmp_path / "terrain.tif", compute_north_rise, bounds_m=(-50, -50, 90, 400))

    with pytest.raises(RasterError, match="Out hole 3"):
        fill_plan_elevations(build_course_plan(), Terrain(path))
