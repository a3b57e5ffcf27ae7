import pytest
from typer.testing import CliRunner

from pinward.cli import app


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
