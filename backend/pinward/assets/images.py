"""WebP images of a course, cut from its orthophoto or drawn from its geometry."""

import io

import numpy as np
import shapely
from PIL import Image, ImageChops, ImageFilter

from pinward.courses.geometry import HoleGeometry
from pinward.geo.projection import LocalProjection
from pinward.geo.rasters.orthophoto import Orthophoto
from pinward.geo.schemas import Frame, MultiPolygon
from pinward.rendering.framing import list_hole_positions
from pinward.rendering.map_image import CourseMap, draw_map, fit_image_size

# At this density, 18 holes and their grids download in under 8 MB.
MAX_BYTES_PER_PIXEL = 0.078
MIN_BYTE_LIMIT = 40_000
WEBP_QUALITIES = (82, 58, 36, 16)
WEBP_METHOD = 2
COVERED_MARGIN_M = 10
PHOTO_FEATHER_M = 4


def is_hole_covered(hole: HoleGeometry, coverage: MultiPolygon | None) -> bool:
    if coverage is None:
        return False
    projection = LocalProjection(hole.tees[0])
    area = projection.project_geometry(shapely.geometry.shape(coverage.model_dump()))
    line = shapely.LineString(projection.project_positions(hole.line_of_play))
    points = shapely.MultiPoint(projection.project_positions(list_hole_positions(hole)))
    return bool(area.buffer(0).covers(line.union(points).buffer(COVERED_MARGIN_M, quad_segs=2)))


def render_image(
    course_map: CourseMap,
    frame: Frame,
    pixel_count: int,
    focus: HoleGeometry | None,
    orthophoto: Orthophoto | None,
) -> bytes:
    """Return `frame` from `orthophoto`; what that leaves uncovered is drawn."""
    size = fit_image_size(frame, pixel_count)
    if orthophoto is None:
        return _encode_webp(draw_map(course_map, frame, size, focus))
    photo = orthophoto.cut_image(frame, size)
    coverage = photo.getchannel("A")
    image = photo.convert("RGB")
    if np.asarray(coverage).min() < 255:
        # The blur's inner half fades the photo out before its edge.
        blurred = coverage.filter(ImageFilter.BoxBlur(PHOTO_FEATHER_M * size[0] / frame.width_m))
        mask = ImageChops.darker(coverage, blurred.point(lambda value: max(0, 2 * value - 255)))
        image = Image.composite(image, draw_map(course_map, frame, size, focus), mask)
    return _encode_webp(image)


def _encode_webp(image: Image.Image) -> bytes:
    """Use the highest quality that fits the byte limit: woods and photos cost more than grass."""
    byte_limit = max(MIN_BYTE_LIMIT, MAX_BYTES_PER_PIXEL * image.width * image.height)
    for quality in WEBP_QUALITIES:
        output = io.BytesIO()
        image.save(output, "WEBP", quality=quality, method=WEBP_METHOD)
        if output.tell() <= byte_limit:
            break
    return output.getvalue()
