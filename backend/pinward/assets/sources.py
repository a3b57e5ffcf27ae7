"""Uploaded terrain, orthophotos and green scans, stored under the hash of their content."""

import hashlib
import io

import numpy as np

from pinward.assets.urls import DIGEST_LENGTH
from pinward.courses.models import Course
from pinward.geo.projection import FloatArray
from pinward.geo.rasters.terrain import Terrain
from pinward.media import MediaStore
from pinward.storage import Transaction

SOURCE_DIRECTORY = "rasters"


def open_terrain(media: MediaStore, course: Course) -> Terrain | None:
    return Terrain(media.get_path(course.terrain_path)) if course.terrain_path else None


def store_scan_points(transaction: Transaction, points: FloatArray) -> str:
    file = io.BytesIO()
    np.save(file, points)
    return store_source(transaction, file.getvalue(), ".npy")


def load_scan_points(media: MediaStore, relative_path: str) -> FloatArray:
    points: FloatArray = np.load(media.get_path(relative_path))
    return points


def store_source(transaction: Transaction, content: bytes, suffix: str) -> str:
    """Write `content` to the media store and return its path. A rollback removes a new file."""
    digest = hashlib.sha256(content).hexdigest()[:DIGEST_LENGTH]
    relative_path = f"{SOURCE_DIRECTORY}/{digest}{suffix}"
    media = transaction.media
    if not media.get_path(relative_path).exists():
        transaction.run_after_rollback(lambda: media.delete_file(relative_path))
    media.write_file(relative_path, content)
    return relative_path
