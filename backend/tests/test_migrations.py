from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from pinward.database import Base


def test_migrations_match_the_models(storage):
    with storage.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
