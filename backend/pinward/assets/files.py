"""Rendered files in the media store. Each is rendered once, by whichever process needs it first."""

from collections.abc import Callable
from pathlib import Path

from filelock import FileLock
from sqlalchemy import select

from pinward.assets.renderer import CourseRenderer
from pinward.courses.models import Course
from pinward.courses.service import WITH_GEOMETRY
from pinward.errors import NotFoundError
from pinward.media import MediaStore
from pinward.storage import Storage


def get_asset_path(media: MediaStore, url: str) -> Path:
    return media.get_path(url.removeprefix("/"))


def load_renderer(storage: Storage, map_digest: str) -> CourseRenderer | None:
    with storage.open_transaction() as transaction:
        statement = select(Course).filter_by(map_digest=map_digest).options(*WITH_GEOMETRY)
        course = transaction.session.scalar(statement.limit(1))
        return None if course is None else CourseRenderer(transaction, course)


def render_requested_asset(storage: Storage, map_digest: str, url: str) -> None:
    renderer = load_renderer(storage, map_digest)
    if renderer is None or url not in renderer.render_functions:
        raise NotFoundError(f"no course has the file {url!r}")
    ensure_asset(storage.media, url, renderer.render_functions[url])


def ensure_asset(media: MediaStore, url: str, render: Callable[[], bytes]) -> Path:
    """Return the path of the file at `url`, rendering it unless it exists."""
    path = get_asset_path(media, url)
    with FileLock(path.with_name(f".{path.name}.lock")):
        if not path.exists():
            media.write_file(url.removeprefix("/"), render())
    return path
