"""Content addresses of rendered files. A file's URL is also its path in the media store."""

import hashlib

from pydantic_core import to_json

from pinward.courses.models import Course
from pinward.media import get_public_url

# Increment this whenever the same inputs would render differently.
RENDERER_VERSION = 2
ASSET_DIRECTORY = "assets"
DIGEST_LENGTH = 32
THUMBNAIL_NAME = "thumbnail.webp"
COVER_NAME = "cover.webp"
OVERVIEW_NAME = "overview.webp"


def compute_digest(value: object) -> str:
    return hashlib.sha256(to_json(value)).hexdigest()[:DIGEST_LENGTH]


def compute_map_digest(course: Course) -> str:
    """Hash everything that images depend on. `course` must be loaded `WITH_GEOMETRY`."""
    holes = [[(hole.par, hole.geometry) for hole in layout.holes] for layout in course.layouts]
    rasters = [course.terrain_path, course.orthophoto_path]
    return compute_digest([course.lat, course.lng, course.boundary, course.scenery, holes, rasters])


def build_asset_directory(map_digest: str | None, renderer_version: int = RENDERER_VERSION) -> str:
    return f"{ASSET_DIRECTORY}/{renderer_version}/{map_digest}"


def build_asset_url(course: Course, name: str) -> str:
    return f"/{build_asset_directory(course.map_digest)}/{name}"


def build_picture_url(course: Course, name: str) -> str | None:
    """Return the course's photo, else the drawn picture `name` if the course is mapped."""
    if course.photo_path:
        return get_public_url(course.photo_path)
    return build_asset_url(course, name) if course.has_gps_maps else None
