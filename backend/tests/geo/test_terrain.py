import numpy as np
import pytest
import tifffile

from pinward.geo.projection import LocalProjection
from pinward.geo.rasters import geotiff
from pinward.geo.rasters.errors import RasterError
from pinward.geo.rasters.terrain import Terrain
from pinward.geo.schemas import Position
from tests.support.factories import COURSE_ORIGIN
from tests.support.rasters import compute_north_rise, compute_red_disc, write_geotiff


@pytest.fixture
def path(tmp_path):
    return tmp_path / "terrain.tif"


def sample_elevation_m(path, east_m, north_m, origin=COURSE_ORIGIN):
    lng_lat = LocalProjection(origin).unproject_coordinates(np.array([[east_m, north_m]]))
    return Terrain(path).sample_elevations_m(lng_lat)[0]


@pytest.mark.parametrize(
    ("origin", "epsg_code", "cell_size"),
    [
        (COURSE_ORIGIN, 5186, 5),
        (COURSE_ORIGIN, 4326, 0.00005),
        (COURSE_ORIGIN, 3857, 5),
        (Position(lat=-33.89, lng=151.28), 32756, 5),
    ],
)
def test_elevation_is_interpolated_in_any_coordinate_system(path, origin, epsg_code, cell_size):
    write_geotiff(path, compute_north_rise, origin=origin, epsg_code=epsg_code, cell_size=cell_size)

    assert sample_elevation_m(path, 400, 123, origin) == pytest.approx(52.46, abs=0.005)


@pytest.mark.parametrize(
    "options",
    [{"tile": (16, 32)}, {"rowsperstrip": 7}, {"compression": "lzw", "byteorder": ">"}],
)
def test_tiles_and_strips_give_the_same_elevation(path, options):
    write_geotiff(path, compute_north_rise, **options)

    assert sample_elevation_m(path, 1190, -130) == pytest.approx(47.4, abs=0.005)


def test_heights_in_a_system_measured_in_feet_are_converted(path):
    denver = Position(lat=39.65, lng=-104.86)
    write_geotiff(path, compute_north_rise, origin=denver, epsg_code=2232, cell_size=20)

    assert sample_elevation_m(path, 0, 0, denver) == pytest.approx(15.24, abs=0.005)


@pytest.mark.parametrize(("value", "nodata"), [(0, 0), (-9999, None), (np.nan, "nan")])
def test_a_cell_without_data_has_no_elevation(path, value, nodata):
    write_geotiff(path, lambda x, y: np.full(x.shape, value, np.float32), nodata=nodata)

    assert np.isnan(sample_elevation_m(path, 0, 0))


def test_sea_level_is_an_elevation_when_no_nodata_value_is_declared(path):
    write_geotiff(path, lambda x, y: np.zeros(x.shape, np.int16))

    assert sample_elevation_m(path, 0, 0) == 0


def test_scaled_integers_are_converted_to_metres(path):
    metadata = '<GDALMetadata><Item name="SCALE" sample="0" role="scale">0.01</Item></GDALMetadata>'
    write_geotiff(
        path, lambda x, y: np.full(x.shape, 4250, np.int16), extra_tags=[(42112, "s", 0, metadata)]
    )

    assert sample_elevation_m(path, 0, 0) == pytest.approx(42.5)


def test_a_position_outside_the_file_has_no_elevation(path):
    write_geotiff(path, compute_north_rise)

    assert np.isnan(sample_elevation_m(path, 0, 460))


@pytest.mark.parametrize("content", [b"", b"elevation,1\n", b"II*\0\xff\xff\xff\x7f"])
def test_a_file_that_is_not_a_tiff_is_refused(path, content):
    path.write_bytes(content)

    with pytest.raises(RasterError, match="not a readable GeoTIFF"):
        Terrain(path)


def test_a_tiff_without_georeferencing_is_refused(path):
    tifffile.imwrite(path, np.zeros((8, 8), np.float32))

    with pytest.raises(RasterError, match="not georeferenced"):
        Terrain(path)


def test_a_photo_is_refused_as_terrain(path):
    write_geotiff(path, compute_red_disc)

    with pytest.raises(RasterError, match="one band"):
        Terrain(path)


def test_a_truncated_file_fails_verification(path):
    write_geotiff(path, compute_north_rise, compression="zlib", tile=(32, 32))
    path.write_bytes(path.read_bytes()[:-2000])

    with pytest.raises(RasterError, match="not a readable GeoTIFF"):
        Terrain(path).verify_pixels()


def test_too_many_pixels_are_refused_from_the_header(path):
    write_geotiff(path, compute_north_rise)
    with tifffile.TiffFile(path, mode="r+b") as tiff:
        tiff.pages.first.tags["ImageWidth"].overwrite(2_000_000)

    with pytest.raises(RasterError, match="the limit is 150 million"):
        Terrain(path)


def test_a_file_over_the_size_limit_is_refused(path):
    with path.open("wb") as file:
        file.truncate(geotiff.MAX_GEOTIFF_BYTES + 1)

    with pytest.raises(RasterError, match="larger than 500 MB"):
        Terrain(path)
