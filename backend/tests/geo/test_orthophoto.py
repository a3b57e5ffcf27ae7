import numpy as np
import pytest
import shapely

from pinward.geo.projection import LocalProjection
from pinward.geo.rasters.errors import RasterError
from pinward.geo.rasters.orthophoto import Orthophoto
from pinward.geo.schemas import Frame, Position
from tests.support.factories import COURSE_ORIGIN, get_course_position
from tests.support.rasters import compute_north_rise, compute_red_disc, locate_pixel, write_geotiff

BOUNDS_M = (-60, 220, 60, 360)


@pytest.fixture
def path(tmp_path):
    return tmp_path / "photo.tif"


@pytest.mark.parametrize("size", [(400, 400), (80, 80)])
@pytest.mark.parametrize(
    ("origin", "epsg_code"), [(COURSE_ORIGIN, 5186), (Position(lat=-33.89, lng=151.28), 32756)]
)
def test_a_rotated_cut_shows_a_feature_at_its_position(path, origin, epsg_code, size):
    write_geotiff(
        path, compute_red_disc, origin=origin, bounds_m=BOUNDS_M, epsg_code=epsg_code, cell_size=0.3
    )
    projection = LocalProjection(origin)
    frame = Frame(
        centre=projection.unproject_position(15, 280), bearing_deg=125, width_m=80, height_m=80
    )

    image = Orthophoto(path).cut_image(frame, size)

    rows, columns = np.nonzero(np.array(image)[..., 0] > 127)
    expected = locate_pixel(image, frame, projection.unproject_position(0, 300))
    tolerance = 0.25 * size[0] / frame.width_m
    assert (columns.mean() + 0.5, rows.mean() + 0.5) == pytest.approx(expected, abs=tolerance)


def test_bands_stored_as_separate_planes_keep_their_colours(path):
    write_geotiff(
        path,
        lambda x, y: np.moveaxis(compute_red_disc(x, y), -1, 0),
        bounds_m=BOUNDS_M,
        cell_size=1,
        photometric="rgb",
        planarconfig="separate",
    )
    frame = Frame(centre=get_course_position(0, 300), bearing_deg=0, width_m=40, height_m=40)

    image = Orthophoto(path).cut_image(frame, (40, 40))

    assert [image.getpixel((x, 20)) for x in (2, 20)] == [(0, 0, 255, 255), (255, 0, 0, 255)]


def test_coverage_leaves_out_a_black_border(path):
    write_geotiff(
        path,
        lambda x, y: compute_red_disc(x, y) * (x < 0)[..., None],
        bounds_m=BOUNDS_M,
        cell_size=1,
    )

    coverage = shapely.geometry.shape(Orthophoto(path).measure_coverage().model_dump())

    area_m2 = LocalProjection(COURSE_ORIGIN).project_geometry(coverage).area
    assert area_m2 == pytest.approx(60 * 140, rel=0.05)


def test_terrain_is_refused_as_a_photo(path):
    write_geotiff(path, compute_north_rise)

    with pytest.raises(RasterError, match="red, green and blue"):
        Orthophoto(path)
