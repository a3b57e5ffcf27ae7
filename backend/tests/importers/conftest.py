import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from pinward.cli import app
from pinward.courses.models import Course
from pinward.courses.service import WITH_GEOMETRY
from tests.support.maps import encode_geojson


@pytest.fixture
def run_command(monkeypatch, tmp_path):
    """Run `pinward` without any setting."""
    monkeypatch.chdir(tmp_path)
    monkeypatch.delenv("DATABASE_URL", raising=False)
    return lambda *arguments: CliRunner().invoke(
        app, list(map(str, arguments)), catch_exceptions=False
    )


@pytest.fixture
def run_import(run_command, settings, monkeypatch):
    """Run `pinward` on the test database."""
    monkeypatch.setenv("DATABASE_URL", str(settings.database_url))
    monkeypatch.setenv("MEDIA_DIRECTORY", str(settings.media_directory))
    return run_command


@pytest.fixture
def list_courses(storage):
    def list_stored_courses():
        with storage.open_transaction() as transaction:
            statement = select(Course).options(*WITH_GEOMETRY).order_by(Course.name)
            return list(transaction.session.scalars(statement))

    return list_stored_courses


@pytest.fixture
def import_map(run_import, tmp_path):
    def import_file(features, *options):
        path = tmp_path / "alder_park.geojson"
        path.write_bytes(encode_geojson(features))
        return run_import("import-course", path, *options)

    return import_file


@pytest.fixture
def import_list(run_import, tmp_path):
    def import_file(*rows, options=()):
        path = tmp_path / "courses.csv"
        path.write_text("\n".join(["name,region,holes,lat,lng", *rows]), encoding="utf-8")
        return run_import("import-catalogue", path, "--country", "KR", *options)

    return import_file
