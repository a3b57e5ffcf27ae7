"""EPSG coordinate reference systems."""

from functools import lru_cache

import numpy as np
from pyproj import CRS, Transformer
from pyproj.exceptions import CRSError

from pinward.geo.projection import FloatArray
from pinward.geo.rasters.errors import RasterError

WGS_84_EPSG_CODE = 4326


class ReferenceSystem:
    """Converts [lng, lat] pairs to and from [easting, northing] pairs on an array's last axis."""

    def __init__(self, crs: CRS) -> None:
        self._transformer = Transformer.from_crs(WGS_84_EPSG_CODE, crs.to_2d(), always_xy=True)
        # Without a vertical axis, surveys in a system measured in feet give heights in feet too.
        has_linear_axis = crs.is_projected or crs.is_compound
        self.metres_per_height_unit = (
            crs.axis_info[-1].unit_conversion_factor if has_linear_axis else 1.0
        )

    def project_coordinates(self, lng_lat: FloatArray) -> FloatArray:
        return np.stack(self._transformer.transform(lng_lat[..., 0], lng_lat[..., 1]), axis=-1)

    def unproject_coordinates(self, xy: FloatArray) -> FloatArray:
        lng_lat = self._transformer.transform(xy[..., 0], xy[..., 1], direction="INVERSE")
        return np.stack(lng_lat, axis=-1)


@lru_cache(maxsize=32)
def load_reference_system(epsg_code: int) -> ReferenceSystem:
    try:
        crs = CRS.from_epsg(epsg_code)
    except CRSError as error:
        raise RasterError(f"EPSG:{epsg_code} is not a known coordinate system.") from error
    if not (crs.is_projected or crs.is_geographic):
        raise RasterError(f"EPSG:{epsg_code} ({crs.name}) is not a horizontal coordinate system.")
    return ReferenceSystem(crs)
