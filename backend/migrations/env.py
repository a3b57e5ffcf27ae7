"""Connects Alembic to DATABASE_URL and the models."""

from typing import Any, Literal

from alembic import context

import pinward.routes  # noqa: F401  (importing the routes registers every table)
from pinward.database import Base, PydanticJson, UtcDateTime
from pinward.settings import StorageSettings, load_settings
from pinward.storage import create_database_engine


def render_item(kind: str, item: Any, autogen_context: Any) -> str | Literal[False]:
    """Write plain column types, so that a migration does not depend on application code."""
    if kind == "type" and isinstance(item, UtcDateTime):
        return "mysql.DATETIME(fsp=6)"
    if kind == "type" and isinstance(item, PydanticJson):
        return "mysql.LONGTEXT()"
    return False


database_url = context.config.attributes.get("database_url")
engine = create_database_engine(database_url or str(load_settings(StorageSettings).database_url))
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
