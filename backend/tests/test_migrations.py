import os
from datetime import UTC, datetime

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import insert, select

from dev.backend.databases import create_database, drop_database, get_database_url
from pinward.courses.models import Course
from pinward.database import Base
from pinward.migration import migrate_database
from pinward.staff.models import AuditEntry
from pinward.storage import create_database_engine


@pytest.fixture
def unmigrated_engine():
    url = get_database_url(f"pinward_test_{os.getpid()}_migrations")
    create_database(url)
    engine = create_database_engine(url)
    yield engine
    engine.dispose()
    drop_database(url)


def test_migrations_match_the_models(storage):
    with storage.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_0002_takes_the_time_of_unpublishing_from_the_audit_log(unmigrated_engine):
    url = unmigrated_engine.url.render_as_string(hide_password=False)
    time = datetime(2027, 1, 1, tzinfo=UTC)
    required_texts = dict.fromkeys(["name", "country", "time_zone", "source", "attribution"], "")
    summaries_by_course_id = {"1": "Unpublished the course", "2": "Uploaded a photo"}
    migrate_database(url, "0001")
    with unmigrated_engine.begin() as connection:
        for course_id, summary in summaries_by_course_id.items():
            course = {"id": course_id, "source_key": course_id, "updated_at": time}
            entry = {"course_id": course_id, "summary": summary, "created_at": time}
            connection.execute(insert(Course), course | required_texts)
            connection.execute(insert(AuditEntry), entry)

    migrate_database(url, "0002")

    with unmigrated_engine.connect() as connection:
        times = connection.scalars(select(Course.unpublished_at).order_by(Course.id)).all()
    assert times == [time, None]
