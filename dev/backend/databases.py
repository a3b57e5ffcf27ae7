"""Creates and drops the databases of development and tests."""

import os

from sqlalchemy import make_url

from pinward.storage import create_database_engine

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/pinward_dev"


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL, or the address of `database_name` on the same server."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=database_name).render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    _execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS {} CHARACTER SET utf8mb4")


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, "DROP DATABASE IF EXISTS {}")


def _execute_on_server(database_url: str, statement_template: str) -> None:
    url = make_url(database_url)
    engine = create_database_engine(url.set(database=""))
    name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    with engine.begin() as connection:
        connection.exec_driver_sql(statement_template.format(name))
    engine.dispose()
