"""Periodic jobs. Several workers may run at once, so each job is safe to repeat."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.base import BaseScheduler

from pinward.accounts.deletion import purge_deleted_accounts
from pinward.admin.uploads import delete_stale_uploads
from pinward.assets.jobs import delete_unreferenced_assets, render_pending_assets
from pinward.auth.sessions import delete_expired_credentials
from pinward.kakao.identities import send_pending_unlinks
from pinward.kakao.service import delete_expired_logins
from pinward.passes.jobs import consume_play_purchases, revoke_voided_play_purchases
from pinward.rate_limits.service import delete_expired_counters
from pinward.rounds.lifecycle import abandon_idle_rounds
from pinward.runtime import Runtime
from pinward.videos.jobs import delete_obsolete_videos, render_queued_videos
from pinward.weather.refresh import refresh_due_forecasts

VIDEO_EXECUTOR = "video"
JOB_INTERVALS: dict[Callable[[Runtime], object], timedelta] = {
    abandon_idle_rounds: timedelta(minutes=5),
    consume_play_purchases: timedelta(minutes=10),
    delete_expired_counters: timedelta(hours=1),
    delete_expired_credentials: timedelta(hours=1),
    delete_expired_logins: timedelta(hours=1),
    delete_obsolete_videos: timedelta(minutes=1),
    delete_stale_uploads: timedelta(hours=1),
    delete_unreferenced_assets: timedelta(days=1),
    purge_deleted_accounts: timedelta(minutes=1),
    render_pending_assets: timedelta(seconds=30),
    render_queued_videos: timedelta(seconds=1),
    refresh_due_forecasts: timedelta(minutes=1),
    revoke_voided_play_purchases: timedelta(hours=1),
    send_pending_unlinks: timedelta(minutes=5),
}


def schedule_jobs(scheduler: BaseScheduler, runtime: Runtime) -> None:
    """Run each job now and then at its interval. A job never overlaps itself."""
    # The C allocator keeps freed memory for each thread, so every video uses the same thread.
    scheduler.add_executor(ThreadPoolExecutor(max_workers=1), VIDEO_EXECUTOR)
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            job,
            "interval",
            args=[runtime],
            executor=VIDEO_EXECUTOR if job is render_queued_videos else "default",
            seconds=interval.total_seconds(),
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
