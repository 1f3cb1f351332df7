"""Creates, drops and migrates development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config as AlembicConfig
from sqlalchemy import Connection, make_url, text

from dev.settings import SERVER_DIRECTORY
from tomoni.database import create_database_engine


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def connect_to_cluster(database_url: str) -> Iterator[Connection]:
    """Connect, in autocommit mode, to the `postgres` database beside that of `database_url`."""
    engine = create_database_engine(replace_database_name(database_url, "postgres"))
    try:
        with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            yield connection
    finally:
        engine.dispose()


def create_database(database_url: str, *, drop_existing: bool = False) -> None:
    name = make_url(database_url).database or ""
    with connect_to_cluster(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        if drop_existing:
            connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
        find_database = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(find_database, {"name": name}):
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )


def build_alembic_config(database_url: str) -> AlembicConfig:
    return AlembicConfig(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str, *, drop_existing: bool = False) -> None:
    """Create the database if it is absent, and migrate it."""
    create_database(database_url, drop_existing=drop_existing)
    command.upgrade(build_alembic_config(database_url), "head")
