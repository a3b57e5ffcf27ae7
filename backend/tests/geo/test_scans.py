import pytest

from pinward.geo.rasters.errors import RasterError
from pinward.geo.rasters.scans import read_green_scan
from tests.support.rasters import compute_north_rise, write_geotiff

UTM_52N = 32652


@pytest.fixture
def path(tmp_path):
    return tmp_path / "scan"


@pytest.mark.parametrize(
    "text",
    [
        "500000 0 12.5\n",
        "x,y,z,intensity\r\n500000, 0, 12.5, 7\r\n\r\n",
        "Easting;Northing;Height\n500000,0;0,0;12,5\n;;\n",
        "동\t북\t높이\n500000,0\t0,0\t12,5\n",
        "500000,\t0,\t12.5\n",
        '"500000","0","12.5"\n,,\n',
    ],
)
@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp949"])
def test_xyz_text_is_read_as_longitude_latitude_and_elevation(path, text, encoding):
    path.write_text(text, encoding=encoding)

    assert read_green_scan(path, UTM_52N).tolist() == [pytest.approx([129, 0, 12.5])]


def test_a_geotiff_scan_needs_no_epsg_code(path):
    write_geotiff(path, compute_north_rise, bounds_m=(-10, -10, 10, 10), cell_size=0.5)

    assert read_green_scan(path).mean(axis=0) == pytest.approx([127.2, 37.2, 50], abs=0.01)


@pytest.mark.parametrize(
    ("text", "epsg_code", "message"),
    [
        ("1 2 3", None, "needs the EPSG code"),
        ("1 2 3", 99, "EPSG:99 is not a known"),
        ("1 2 3", 5703, "not a horizontal"),
        ("500000 4000000 3", 4326, "not valid in EPSG:4326"),
        ("1 2 3\n1 2\n", UTM_52N, "Line 2"),
        ("1 2 3\n1 2 nan\n", UTM_52N, "Line 2"),
        ("x y z\n", UTM_52N, "no points"),
    ],
)
def test_an_unusable_scan_is_refused_with_its_cause(path, text, epsg_code, message):
    path.write_text(text)

    with pytest.raises(RasterError, match=message):
        read_green_scan(path, epsg_code)
