"""Worker jobs that render files before they are requested and delete unreferenced ones."""

import shutil
from collections.abc import Iterator
from datetime import timedelta

import structlog
from sqlalchemy import select

from pinward.assets.files import ensure_asset, get_asset_path, load_renderer
from pinward.assets.sources import SOURCE_DIRECTORY
from pinward.assets.urls import ASSET_DIRECTORY, OVERVIEW_NAME, build_asset_directory
from pinward.courses.models import Course, GreenScan
from pinward.runtime import Runtime
from pinward.storage import Storage

# About three holes, which leaves most of the worker's time to video exports.
MAX_FILES_PER_RUN = 12
COMPLETION_MARKER_NAME = ".complete"
# A file can be newer than the commit that refers to it, or in a phone's unfinished download.
MIN_UNREFERENCED_AGE = timedelta(days=7)

logger = structlog.get_logger()


def render_pending_assets(runtime: Runtime) -> None:
    """Render some missing files of published courses, the most reviewed course first."""
    rendered_count = 0
    for map_digest in _list_incomplete_digests(runtime.storage):
        try:
            for _ in _render_missing_assets(runtime.storage, map_digest):
                rendered_count += 1
                if rendered_count == MAX_FILES_PER_RUN:
                    return
        except Exception:
            # One course's failure must not block the courses after it.
            logger.exception("asset rendering failed", map_digest=map_digest)


def delete_unreferenced_assets(runtime: Runtime) -> None:
    media = runtime.storage.media
    with runtime.storage.open_transaction() as transaction:
        referenced = set(transaction.session.scalars(select(GreenScan.path)))
        columns = select(Course.map_digest, Course.terrain_path, Course.orthophoto_path)
        for map_digest, terrain_path, orthophoto_path in transaction.session.execute(columns):
            referenced |= {build_asset_directory(map_digest), terrain_path, orthophoto_path}
    root = media.get_path(".")
    cutoff = (transaction.now - MIN_UNREFERENCED_AGE).timestamp()
    for path in [*root.glob(f"{ASSET_DIRECTORY}/*/*"), *root.glob(f"{SOURCE_DIRECTORY}/*")]:
        if path.relative_to(root).as_posix() in referenced or path.stat().st_mtime > cutoff:
            continue
        if path.is_dir():
            shutil.rmtree(path, ignore_errors=True)
        else:
            path.unlink(missing_ok=True)


def _list_incomplete_digests(storage: Storage) -> list[str]:
    with storage.open_transaction() as transaction:
        statement = select(Course.map_digest).where(Course.is_published, Course.has_gps_maps)
        digests = transaction.session.scalars(statement.order_by(Course.review_count.desc())).all()
    return [
        digest
        for digest in digests
        if digest and not storage.media.get_path(_build_marker_path(digest)).exists()
    ]


def _render_missing_assets(storage: Storage, map_digest: str) -> Iterator[str]:
    """Yield the URL of each file after rendering it, then mark the course as complete."""
    renderer = load_renderer(storage, map_digest)
    for url, render in renderer.render_functions.items() if renderer else []:
        is_for_golfers = not url.endswith(OVERVIEW_NAME)
        if is_for_golfers and not get_asset_path(storage.media, url).exists():
            ensure_asset(storage.media, url, render)
            yield url
    storage.media.write_file(_build_marker_path(map_digest), b"")


def _build_marker_path(map_digest: str) -> str:
    return f"{build_asset_directory(map_digest)}/{COMPLETION_MARKER_NAME}"
