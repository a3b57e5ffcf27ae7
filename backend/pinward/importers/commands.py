"""The import commands. They import what they use, so that a dry run loads no database code."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TYPE_CHECKING, Annotated, Any

import typer

from pinward.courses.plans import MAX_NAME_LENGTH
from pinward.errors import PinwardError
from pinward.importers import output
from pinward.importers.errors import ImportFileError
from pinward.importers.limits import read_limited_file

if TYPE_CHECKING:
    from pinward.courses.plans import CoursePlan
    from pinward.storage import Transaction


def _check_attribution(text: str | None) -> str | None:
    if text and len(text) > MAX_NAME_LENGTH:
        raise typer.BadParameter(f"must have at most {MAX_NAME_LENGTH} characters")
    return text


def _declare_geotiff(description: str) -> Any:
    return typer.Option(metavar="GEOTIFF", exists=True, dir_okay=False, help=description)


InputFile = Annotated[Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False)]
TimeZone = Annotated[str | None, typer.Option(help="IANA name. Default: from the position.")]
Attribution = Annotated[
    str | None, typer.Option(callback=_check_attribution, help="Credit that the app shows.")
]
Publish = Annotated[bool, typer.Option("--publish", help="Publish instead of saving drafts.")]
DryRun = Annotated[bool, typer.Option("--dry-run", help="Save nothing. Needs no database.")]
AsJson = Annotated[bool, typer.Option("--json", help="Print the result as JSON.")]


def import_course(
    path: InputFile,
    terrain: Annotated[Path | None, _declare_geotiff("Elevations in metres.")] = None,
    imagery: Annotated[Path | None, _declare_geotiff("An RGB orthophoto.")] = None,
    imagery_attribution: Attribution = None,
    name: Annotated[str | None, typer.Option(help="The name to give the course.")] = None,
    course: Annotated[str | None, typer.Option(help="Import only the course of this name.")] = None,
    country: Annotated[str | None, typer.Option(metavar="CODE", help="Such as KR.")] = None,
    time_zone: TimeZone = None,
    should_publish: Publish = False,
    is_dry_run: DryRun = False,
    as_json: AsJson = False,
) -> None:
    """Import the courses in an OSM XML, Overpass JSON or GeoJSON file."""
    from pinward.importers.course.plans import CourseOptions, build_course_plans
    from pinward.importers.course.survey import survey_course_file

    options = CourseOptions(name, course, country, time_zone, is_dry_run)
    with _exit_on_import_error():
        result = build_course_plans(survey_course_file(read_limited_file(path), path.name), options)
        plans = _apply_rasters(result.plans, terrain, imagery)
        outcomes = ["Dry run: nothing was saved."]
        if not is_dry_run:
            from pinward.importers.course.saving import Attachments, save_imported_plans

            attachments = Attachments(terrain, imagery, imagery_attribution)
            with _open_transaction() as transaction:
                saved = save_imported_plans(
                    transaction, plans, options, attachments, should_publish
                )
            outcomes = [
                f"Saved {item.name} as {item.id}, version {item.version}: "
                + ("published." if item.is_published else "a draft. Add --publish to publish it.")
                for item in saved
            ]

    if as_json:
        _print_json(output.describe_courses(plans, result.warnings))
    else:
        warnings = [f"Warning: {warning}" for warning in result.warnings]
        typer.echo("\n".join([*map(output.summarise_course, plans), *warnings, *outcomes]))


def _apply_rasters(
    plans: list["CoursePlan"], terrain_path: Path | None, imagery_path: Path | None
) -> list["CoursePlan"]:
    """Check that the orthophoto is readable, and return `plans` with the terrain's elevations."""
    if imagery_path:
        from pinward.geo.rasters.orthophoto import Orthophoto

        Orthophoto(imagery_path)
    if terrain_path is None:
        return plans
    from pinward.assets.elevations import fill_plan_elevations
    from pinward.geo.rasters.terrain import Terrain

    terrain = Terrain(terrain_path)
    return [fill_plan_elevations(plan, terrain) for plan in plans]


def import_catalogue(
    path: InputFile,
    country: Annotated[str, typer.Option(metavar="CODE", help="Such as KR.")],
    crs: Annotated[
        str | None, typer.Option(metavar="EPSG", help="Of a CSV file's coordinates.")
    ] = None,
    column_mappings: Annotated[
        list[str] | None,
        typer.Option("--column", metavar="FIELD=HEADER", help="Map a column. Repeatable."),
    ] = None,
    encoding: Annotated[str | None, typer.Option(help="Of a CSV file, such as cp874.")] = None,
    attribution: Attribution = None,
    time_zone: TimeZone = None,
    should_publish: Publish = False,
    is_dry_run: DryRun = False,
    as_json: AsJson = False,
) -> None:
    """Import a list of courses, without holes, from CSV or Overpass JSON."""
    from pinward.importers.catalogue.reader import read_catalogue
    from pinward.importers.locations import parse_time_zone

    with _exit_on_import_error():
        content = read_limited_file(path)
        catalogue = read_catalogue(content, country, crs, column_mappings or [], encoding)
        time_zone = time_zone and parse_time_zone(time_zone)
        outcome = f"Dry run: read {len(catalogue.entries)} courses and saved nothing."
        if not is_dry_run:
            from pinward.importers.catalogue.saving import CatalogueOptions, save_catalogue

            options = CatalogueOptions(attribution, time_zone, should_publish)
            with _open_transaction() as transaction:
                result = save_catalogue(transaction, catalogue, options)
            outcome = (
                f"Courses: {result.added_count} added, {result.updated_count} updated, "
                f"{result.unchanged_count} unchanged."
            )
            if result.draft_count:
                remedy = "have no coordinates" if should_publish else "need --publish"
                outcome += f" {result.draft_count} are drafts that {remedy}."

    if as_json:
        _print_json(output.describe_catalogue(catalogue))
    else:
        reasons = [f"Skipped row {item.row}: {item.reason}." for item in catalogue.skipped]
        typer.echo("\n".join([*reasons, outcome]))


@contextmanager
def _exit_on_import_error() -> Iterator[None]:
    try:
        yield
    except PinwardError as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from None


@contextmanager
def _open_transaction() -> Iterator["Transaction"]:
    from sqlalchemy.exc import DBAPIError

    from pinward.settings import StorageSettings, load_settings
    from pinward.storage import Storage

    try:
        with Storage(load_settings(StorageSettings)).open_transaction() as transaction:
            yield transaction
    except DBAPIError as error:
        raise ImportFileError(f"Nothing was saved. The database reported: {error.orig}") from error


def _print_json(document: dict[str, Any]) -> None:
    typer.echo(json.dumps(document, ensure_ascii=False, indent=2).encode())
