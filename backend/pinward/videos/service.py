"""Requesting, following and cancelling video exports."""

from datetime import timedelta
from pathlib import Path

from sqlalchemy import Select, select

from pinward.errors import NotFoundError
from pinward.rate_limits.service import enforce_rate_limit
from pinward.rounds.access import load_round
from pinward.storage import Transaction
from pinward.users.models import User
from pinward.videos.models import VideoExport
from pinward.videos.schemas import VideoOptions
from pinward.videos.storyboards import build_storyboard, compute_storyboard_digest

VIDEO_LIFETIME = timedelta(days=7)
MAX_EXPORTS_PER_HOUR = 20


class VideoNotFoundError(NotFoundError):
    code = "video_not_found"


def request_video(
    transaction: Transaction, user: User, round_id: str, options: VideoOptions
) -> VideoExport:
    """Queue an export, unless one with the same content is finished or under way."""
    load_round(transaction, user, round_id, for_update=True)
    storyboard, _ = build_storyboard(transaction, user, round_id, options)
    digest = compute_storyboard_digest(storyboard)
    exports = transaction.session.scalars(
        _select_exports(transaction, user).filter_by(round_id=round_id, storyboard_digest=digest)
    )
    export = next((item for item in exports.all() if _is_reusable(transaction, item)), None)
    if export is None:
        enforce_rate_limit(
            transaction, f"video:{user.id}", MAX_EXPORTS_PER_HOUR, timedelta(hours=1)
        )
        export = VideoExport(
            round_id=round_id,
            player_id=user.id,
            options=options,
            storyboard_digest=digest,
            claimable_at=transaction.now,
        )
        transaction.session.add(export)
    export.expires_at = transaction.now + VIDEO_LIFETIME
    transaction.session.flush()
    return export


def load_export(transaction: Transaction, user: User, video_id: str) -> VideoExport:
    export = transaction.session.scalar(_select_exports(transaction, user).filter_by(id=video_id))
    if export is None:
        raise VideoNotFoundError(f"the user has no video with the id {video_id!r}")
    return export


def get_video_path(transaction: Transaction, user: User, video_id: str) -> Path:
    export = load_export(transaction, user, video_id)
    if not _has_file(transaction, export):
        raise VideoNotFoundError(f"video {video_id!r} has no file in the state {export.state!r}")
    return transaction.media.get_path(export.path)


def delete_video(transaction: Transaction, user: User, video_id: str) -> None:
    """A worker that is rendering the video stops at its next progress report."""
    transaction.session.delete(load_export(transaction, user, video_id))


def _has_file(transaction: Transaction, export: VideoExport) -> bool:
    """A row outlives its file when the database is restored without the media directory."""
    return export.state == "ready" and transaction.media.get_path(export.path).exists()


def _is_reusable(transaction: Transaction, export: VideoExport) -> bool:
    return export.state in ("queued", "rendering") or _has_file(transaction, export)


def _select_exports(transaction: Transaction, user: User) -> Select[tuple[VideoExport]]:
    return select(VideoExport).where(
        VideoExport.player_id == user.id, VideoExport.expires_at > transaction.now
    )
