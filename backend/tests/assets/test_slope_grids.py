import numpy as np
import pytest

from pinward.assets.grids import build_slope_grid, measure_slope_coverage
from pinward.courses.shapes import build_green
from pinward.geo.projection import LocalProjection
from pinward.geo.schemas import Position
from tests.support.factories import COURSE_ORIGIN
from tests.support.rasters import build_scan_points, compute_north_rise

SYDNEY = Position(lat=-33.89, lng=151.28)


def build_rotated_green(centre=COURSE_ORIGIN, bearing_deg=57):
    projection = LocalProjection(centre, bearing_deg)
    corners = [(-9, -13), (9, -13), (9, 13), (-9, 13)]
    outline = [projection.unproject_position(*corner) for corner in corners]
    return build_green("green", outline, projection.unproject_position(0, -150))


@pytest.mark.parametrize("spacing_m", [0.1, 1])
@pytest.mark.parametrize(("centre", "bearing_deg"), [(COURSE_ORIGIN, 57), (SYDNEY, 230)])
def test_a_two_percent_plane_reads_two_percent_downhill_in_every_cell(
    centre, bearing_deg, spacing_m
):
    green = build_rotated_green(centre, bearing_deg)

    grid = build_slope_grid(green, build_scan_points(centre, spacing_m=spacing_m))

    assert set(grid.slope_percents) == {2.0}
    assert set(grid.downhill_bearings_deg) == {180}


def test_the_first_row_is_the_back_of_the_green():
    grid = build_slope_grid(build_rotated_green(bearing_deg=0), build_scan_points(COURSE_ORIGIN))

    assert (grid.elevations_m[0], grid.elevations_m[-1]) == pytest.approx((50.3, 49.7), abs=0.01)


def test_lidar_noise_moves_the_typical_slope_by_under_half_a_percent():
    def compute_noisy_rise(east_m, north_m):
        noise_m = np.random.default_rng(1).normal(0, 0.03, east_m.shape)
        return compute_north_rise(east_m, north_m) + noise_m

    points = build_scan_points(COURSE_ORIGIN, compute_noisy_rise)

    grid = build_slope_grid(build_rotated_green(), points)

    assert np.median(np.abs(np.array(grid.slope_percents) - 2)) < 0.5


def test_cells_far_from_every_point_have_no_data():
    green, points = build_rotated_green(bearing_deg=0), build_scan_points(COURSE_ORIGIN)

    grid = build_slope_grid(green, points[points[:, 1] < COURSE_ORIGIN.lat])

    assert measure_slope_coverage(green, grid) == pytest.approx(0.54, abs=0.03)
