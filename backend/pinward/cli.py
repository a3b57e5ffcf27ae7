"""The `pinward` command. Commands import what they use, so that the others start quickly."""

import json
from pathlib import Path
from typing import Annotated

import typer

from pinward.importers.commands import import_catalogue, import_course
from pinward.settings import KEEP_ALIVE_SECONDS, ProductionSettings, StorageSettings, load_settings

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command("import-course")(import_course)
app.command("import-catalogue")(import_catalogue)


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of server processes.")] = 1,
) -> None:
    """Serve the API, the socket and the staff tool."""
    import uvicorn

    from pinward.realtime.connection import MAX_MESSAGE_BYTES

    load_settings(ProductionSettings)
    uvicorn.run(
        "pinward.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        log_level="warning",
        ws_max_size=MAX_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


@app.command("worker")
def run_worker() -> None:
    """Run the background jobs."""
    from apscheduler.schedulers.blocking import BlockingScheduler

    from pinward.logs import configure_logging
    from pinward.production import create_production_services
    from pinward.runtime import Runtime
    from pinward.worker import schedule_jobs

    configure_logging()
    settings = load_settings(ProductionSettings)
    scheduler = BlockingScheduler()
    schedule_jobs(scheduler, Runtime(settings, create_production_services(settings)))
    scheduler.start()


@app.command("migrate")
def apply_migrations() -> None:
    """Bring the database at DATABASE_URL up to date."""
    from pinward.migration import migrate_database

    migrate_database(str(load_settings(StorageSettings).database_url))


@app.command("grant-staff")
def grant_staff(
    email: str,
    course_ids: Annotated[
        list[str] | None,
        typer.Option("--course", metavar="ID", help="Limit access to this course. Repeatable."),
    ] = None,
) -> None:
    """Make EMAIL an administrator, or an operator of the given courses."""
    from pydantic import TypeAdapter, ValidationError

    from pinward.errors import PinwardError
    from pinward.staff.service import grant_staff_access
    from pinward.storage import Storage
    from pinward.users.schemas import Email
    from pinward.users.service import get_or_create_user

    try:
        address = TypeAdapter(Email).validate_python(email)
    except ValidationError:
        raise typer.BadParameter(f"{email!r} is not an e-mail address") from None
    try:
        with Storage(load_settings(StorageSettings)).open_transaction() as transaction:
            user = get_or_create_user(transaction, address)
            if not course_ids:
                grant_staff_access(transaction, user, course_id=None)
            for course_id in course_ids or []:
                grant_staff_access(transaction, user, course_id)
    except PinwardError as error:
        raise typer.BadParameter(str(error)) from None
    typer.echo(f"{address} is now {'an operator' if course_ids else 'an administrator'}.")


@app.command("export-openapi")
def export_openapi(path: Annotated[Path | None, typer.Argument()] = None) -> None:
    """Write the OpenAPI description to PATH, or print it."""
    from pinward.app import build_api

    text = json.dumps(build_api().openapi(), indent=2, ensure_ascii=False) + "\n"
    if path is None:
        typer.echo(text, nl=False)
    else:
        path.write_text(text, encoding="utf-8")
