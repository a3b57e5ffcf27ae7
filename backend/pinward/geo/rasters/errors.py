"""Reasons for refusing a terrain, orthophoto or green scan file."""


class RasterError(ValueError):
    """The file cannot be used. The message tells staff why."""
