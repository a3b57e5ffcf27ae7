"""The development entry point: `python -m dev.backend` in the repository's root."""

import logging
import signal
import sys
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.backend.databases import create_database, drop_database, get_database_url
from dev.backend.seeding import seed_database
from dev.backend.server import create_dev_app
from pinward.logs import configure_logging
from pinward.migration import migrate_database
from pinward.settings import KEEP_ALIVE_SECONDS
from pinward.worker import schedule_jobs

DEFAULT_MEDIA_DIRECTORY = Path(__file__).parent.parent / "data" / "media"
# Long enough to finish the hole images that requests are waiting for.
SHUTDOWN_TIMEOUT_SECONDS = 60


def run_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    public_url: str | None = None,
    media_directory: Path = DEFAULT_MEDIA_DIRECTORY,
    temporary_database: Annotated[
        str | None,
        typer.Option(help="Use an empty database of this name, and drop it on exit."),
    ] = None,
) -> None:
    """Prepare the database, then run the server, the worker's jobs and the stand-ins."""
    configure_logging(logging.WARNING)
    database_url = get_database_url(temporary_database)
    _prepare_database(database_url, is_temporary=temporary_database is not None)
    app = create_dev_app(database_url, media_directory, public_url or f"http://127.0.0.1:{port}")
    seed_database(app.state.runtime)
    scheduler = BackgroundScheduler()
    schedule_jobs(scheduler, app.state.runtime)
    scheduler.start()
    # Uvicorn raises the stop signal again after it shuts down; exiting runs the clean-up below.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    try:
        uvicorn.run(
            app,
            host=host,
            port=port,
            log_level="warning",
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
    finally:
        # Waits for the running jobs, which need the database.
        scheduler.shutdown()
        if temporary_database:
            drop_database(database_url)


def _prepare_database(database_url: str, is_temporary: bool) -> None:
    try:
        if is_temporary:
            drop_database(database_url)
        create_database(database_url)
    except OperationalError as error:
        raise SystemExit(
            f"Cannot use MySQL at {make_url(database_url)}: {error.orig}. "
            "Start MySQL 8.4, or set DATABASE_URL."
        ) from None
    migrate_database(database_url)


if __name__ == "__main__":
    typer.run(run_server)
