"""Worker jobs that render queued videos and delete expired ones."""

from datetime import timedelta
from pathlib import Path

import structlog
from sqlalchemy import delete, select, update

from pinward.assets.files import ensure_asset
from pinward.rendering.video.fonts import Fonts
from pinward.rendering.video.movie import render_video
from pinward.runtime import Runtime
from pinward.storage import Storage
from pinward.users.models import User
from pinward.videos.models import VIDEO_DIRECTORY, VideoExport
from pinward.videos.storyboards import build_storyboard, compute_storyboard_digest

LEASE_DURATION = timedelta(seconds=60)
MAX_ATTEMPT_COUNT = 3

logger = structlog.get_logger()


class ClaimLostError(Exception):
    """The export was cancelled, or another worker has taken it over."""


def render_queued_videos(runtime: Runtime) -> None:
    storage = runtime.storage
    while export := claim_export(storage):
        try:
            _render_export(runtime, export)
        except ClaimLostError:
            storage.media.delete_file(export.path)
        except Exception:
            logger.exception("video export failed", video_id=export.id)
            storage.media.delete_file(export.path)
            _update_claimed_export(storage, export, state="failed")


def claim_export(storage: Storage) -> VideoExport | None:
    """Take the oldest export that is queued, or whose worker has stopped reporting."""
    with storage.open_transaction() as transaction:
        statement = (
            select(VideoExport)
            .where(
                VideoExport.state.in_(["queued", "rendering"]),
                VideoExport.claimable_at <= transaction.now,
            )
            .order_by(VideoExport.claimable_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        while export := transaction.session.scalar(statement):
            if export.attempt_count >= MAX_ATTEMPT_COUNT:
                export.state = "failed"
                continue
            export.state, export.progress = "rendering", 0
            export.attempt_count += 1
            export.claimable_at = transaction.now + LEASE_DURATION
            return export
    return None


def delete_obsolete_videos(runtime: Runtime) -> None:
    """Delete expired exports, and the files of exports that no longer exist."""
    media = runtime.storage.media
    # Files are listed first: any of them that is still in use then has a row.
    paths = set(media.get_path(VIDEO_DIRECTORY).glob("*.mp4"))
    with runtime.storage.open_transaction() as transaction:
        session = transaction.session
        session.execute(delete(VideoExport).where(VideoExport.expires_at <= transaction.now))
        paths -= {media.get_path(export.path) for export in session.scalars(select(VideoExport))}
    for path in paths:
        path.unlink(missing_ok=True)


def _render_export(runtime: Runtime, export: VideoExport) -> None:
    storage = runtime.storage
    with storage.open_transaction() as transaction:
        user = transaction.session.get_one(User, export.player_id)
        storyboard, renderer = build_storyboard(transaction, user, export.round_id, export.options)

    def report_progress(progress: float) -> None:
        claimable_at = storage.clock() + LEASE_DURATION
        if not _update_claimed_export(
            storage, export, progress=progress, claimable_at=claimable_at
        ):
            raise ClaimLostError

    def find_image(url: str) -> Path:
        return ensure_asset(storage.media, url, renderer.render_functions[url])

    # The round may have been edited since the request.
    _update_claimed_export(storage, export, storyboard_digest=compute_storyboard_digest(storyboard))
    # Drawing missing images first keeps their memory apart from the encoder's.
    for hole in storyboard.holes:
        report_progress(0)
        find_image(hole.fairway_image.url)
        find_image(hole.green_image.url)
    path = storage.media.get_path(export.path)
    path.parent.mkdir(parents=True, exist_ok=True)
    render_video(
        storyboard, Fonts(runtime.settings.font_directory), find_image, path, report_progress
    )
    if not _update_claimed_export(storage, export, state="ready", progress=1):
        raise ClaimLostError


def _update_claimed_export(storage: Storage, export: VideoExport, **values: object) -> bool:
    """Return whether this worker still holds `export`."""
    statement = update(VideoExport).filter_by(id=export.id, attempt_count=export.attempt_count)
    with storage.open_transaction() as transaction:
        return transaction.session.connection().execute(statement.values(values)).rowcount > 0
