import os
from pathlib import Path

import pytest
from fastapi.testclient import TestClient

from dev.backend.databases import create_database, drop_database, get_database_url
from dev.backend.fonts import FONT_DIRECTORY
from pinward.app import create_app
from pinward.database import Base
from pinward.migration import migrate_database
from pinward.realtime.bus import InProcessEventBus
from pinward.runtime import Services
from pinward.settings import Settings
from pinward.storage import create_database_engine
from tests.support.factories import create_course, sign_in
from tests.support.fakes import FakeClock, FakeMailer


@pytest.fixture(scope="session")
def database_url():
    """A database of this test process, built by the migrations."""
    url = get_database_url(f"pinward_test_{os.getpid()}")
    create_database(url)
    migrate_database(url)
    yield url
    drop_database(url)


@pytest.fixture
def empty_database_url(database_url):
    """The test database, which is emptied after the test."""
    yield database_url
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    engine.dispose()


@pytest.fixture
def settings(empty_database_url, tmp_path):
    return Settings(
        _env_file=None,
        database_url=empty_database_url,
        media_directory=tmp_path / "media",
        public_url="https://pinward.example",
        session_secret="test-secret-" * 4,
        font_directory=FONT_DIRECTORY,
        smtp_host="127.0.0.1",
        mail_sender="Pinward <no-reply@pinward.example>",
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def services(clock, mailer):
    return Services(clock=clock, event_bus=InProcessEventBus(), mailer=mailer)


@pytest.fixture
def client(settings, services):
    with TestClient(create_app(settings, services)) as client:
        yield client


@pytest.fixture
def runtime(client):
    return client.app.state.runtime


@pytest.fixture
def storage(runtime):
    return runtime.storage


@pytest.fixture
def golfer(runtime):
    return sign_in(runtime, "golfer@example.com")


@pytest.fixture
def other_golfer(runtime):
    return sign_in(runtime, "other@example.com")


@pytest.fixture
def administrator(runtime):
    return sign_in(runtime, "administrator@example.com", staff_course_ids=[None])


@pytest.fixture
def course(storage):
    """A published course with two layouts, loaded with its geometry."""
    return create_course(storage)


@pytest.fixture(scope="session")
def real_data_directory():
    return Path(os.environ["REAL_DATA_DIRECTORY"])
