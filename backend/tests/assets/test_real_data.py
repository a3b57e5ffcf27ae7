import json

import numpy as np
import pytest
import shapely
from scipy import ndimage

from pinward.assets.grids import build_slope_grid, measure_slope_coverage
from pinward.assets.renderer import CourseRenderer
from pinward.assets.service import attach_terrain
from pinward.courses.saving import save_course_plan
from pinward.courses.shapes import to_polygon, to_position
from pinward.geo.frames import create_projection, list_cell_centres
from pinward.geo.rasters.orthophoto import Orthophoto
from pinward.geo.rasters.scans import read_green_scan
from pinward.geo.schemas import Frame
from pinward.importers.course.plans import CourseOptions, build_course_plans
from pinward.importers.course.survey import survey_course_file

pytestmark = pytest.mark.real_data


def read_plan(path):
    survey = survey_course_file(path.read_bytes(), path.name)
    return build_course_plans(survey, CourseOptions(is_dry_run=True)).plans[0]


@pytest.mark.parametrize("hole_number", [1, 2, 3])
def test_a_fox_hollow_green_has_the_fall_of_its_raw_scan(real_data_directory, hole_number):
    plan = read_plan(real_data_directory / "courses/us_fox_hollow.overpass.json")
    (green,) = plan.layouts[0].holes[hole_number - 1].geometry.greens
    path = real_data_directory / f"greens/us_fox_hollow_hole{hole_number}_epsg32618.xyz"
    points = read_green_scan(path, 32618)

    grid = build_slope_grid(green, points)

    assert measure_slope_coverage(green, grid) == 1
    cells = list_cell_centres(grid.frame, grid.column_count, grid.row_count).reshape(-1, 2)
    lng_lat = create_projection(grid.frame).unproject_coordinates(cells)
    outline = to_polygon(green.outline)
    elevations_m = np.array(grid.elevations_m, dtype=float)[shapely.contains_xy(outline, lng_lat)]
    expected_m = points[shapely.contains_xy(outline, points[:, :2]), 2]
    percentiles = [5, 50, 95]
    assert np.percentile(elevations_m, percentiles) == pytest.approx(
        np.percentile(expected_m, percentiles), abs=0.05
    )


@pytest.mark.parametrize("bearing_deg", [0, 130])
def test_the_omberg_green_outline_lies_on_the_green_in_its_orthophoto(
    real_data_directory, bearing_deg
):
    photo = Orthophoto(real_data_directory / "imagery/se_omberg.tif")
    coverage = shapely.geometry.shape(photo.measure_coverage().model_dump())
    features = json.loads((real_data_directory / "courses/se_omberg.geojson").read_text())[
        "features"
    ]
    greens = [
        shapely.geometry.shape(item["geometry"])
        for item in features
        if "green" in item["properties"].values()
    ]
    (green,) = filter(coverage.contains, greens)
    frame = Frame(
        centre=to_position(green.centroid), bearing_deg=bearing_deg, width_m=80, height_m=80
    )
    outline = create_projection(frame).project_geometry(green)
    is_green = shapely.contains_xy(outline, *np.moveaxis(list_cell_centres(frame, 160, 160), -1, 0))

    pixels = np.array(photo.cut_image(frame, (160, 160)))[..., :3].astype(float)

    # A putting surface is the most uniform area, so any shift takes in more varied ground.
    def measure_variation(shift):
        return pixels[ndimage.shift(is_green, shift, order=0)].std(axis=0).sum()

    shifts = [(row, column) for row in range(-20, 21, 2) for column in range(-20, 21, 2)]
    offset_m = np.hypot(*min(shifts, key=measure_variation)) * frame.width_m / 160
    assert offset_m <= 2


def test_all_files_of_deer_run_are_under_eight_megabytes(real_data_directory, storage):
    with storage.open_transaction() as transaction:
        course = save_course_plan(
            transaction, read_plan(real_data_directory / "courses/us_deer_run.osm")
        )
        attach_terrain(transaction, course, real_data_directory / "terrain/us_deer_run.tif")
        renderer = CourseRenderer(transaction, course)

    sizes = [len(render()) for render in renderer.render_functions.values()]

    assert len(sizes) == 3 + 18 * 4
    assert sum(sizes) < 8_000_000
