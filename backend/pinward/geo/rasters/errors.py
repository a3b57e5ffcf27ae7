from pinward.errors import InvalidRequestError


class RasterError(InvalidRequestError):
    """A terrain, orthophoto or green scan file cannot be used. The message tells staff why."""

    code = "unusable_raster"
