"""GeoTIFF files and scans over the factory course."""

import io

import numpy as np
import tifffile
from PIL import Image
from pyproj import CRS, Transformer

from pinward.geo.frames import create_projection
from pinward.geo.projection import LocalProjection
from tests.support.factories import COURSE_ORIGIN

COURSE_BOUNDS_M = (-150, -150, 1200, 450)
KOREAN_EPSG_CODE = 5186


def write_geotiff(
    path,
    compute_values,
    *,
    origin=COURSE_ORIGIN,
    bounds_m=COURSE_BOUNDS_M,
    epsg_code=KOREAN_EPSG_CODE,
    cell_size=5,
    nodata=None,
    extra_tags=(),
    **options,
):
    """`compute_values` takes each cell's metres east and north of `origin`."""
    projection = LocalProjection(origin)
    transformer = Transformer.from_crs(4326, epsg_code, always_xy=True)
    corners = projection.unproject_coordinates(np.reshape(bounds_m, (2, 2)).astype(float))
    (west, east), (south, north) = transformer.transform(*corners.T)
    x, y = np.meshgrid(np.arange(west, east, cell_size), np.arange(north, south, -cell_size))
    lng_lat = transformer.transform(x + cell_size / 2, y - cell_size / 2, direction="INVERSE")
    xy = projection.project_coordinates(np.stack(lng_lat, axis=-1))
    key = 3072 if CRS.from_epsg(epsg_code).is_projected else 2048
    tags = [
        (33550, "d", 3, (cell_size, cell_size, 0)),
        (33922, "d", 6, (0, 0, 0, west, north, 0)),
        (34735, "H", 8, (1, 1, 0, 1, key, 0, 1, epsg_code)),
        *extra_tags,
    ]
    if nodata is not None:
        tags.append((42113, "s", 0, str(nodata)))
    tifffile.imwrite(path, compute_values(xy[..., 0], xy[..., 1]), extratags=tags, **options)
    return path


def compute_north_rise(east_m, north_m):
    """A plane that is 50 m high at the origin and rises 2% toward the north."""
    return (50 + 0.02 * north_m).astype(np.float32)


def compute_red_disc(east_m, north_m):
    """A blue photo with a red disc on the first green."""
    is_disc = np.hypot(east_m, north_m - 300) < 6
    return np.where(is_disc[..., None], [255, 0, 0], [0, 0, 255]).astype(np.uint8)


def build_scan_points(centre, compute_elevations=compute_north_rise, radius_m=22, spacing_m=1):
    offsets_m = np.arange(-radius_m, radius_m, spacing_m)
    xy = np.stack(np.meshgrid(offsets_m, offsets_m), axis=-1).reshape(-1, 2).astype(float)
    lng_lat = LocalProjection(centre).unproject_coordinates(xy)
    return np.column_stack([lng_lat, compute_elevations(*xy.T)])


def decode_image(content):
    return Image.open(io.BytesIO(content)).convert("RGB")


def locate_pixel(image, frame, position):
    x, y = create_projection(frame).project_position(position)
    return (0.5 + x / frame.width_m) * image.width, (0.5 - y / frame.height_m) * image.height


def get_colour(image, frame, position):
    return image.getpixel(tuple(map(int, locate_pixel(image, frame, position))))
