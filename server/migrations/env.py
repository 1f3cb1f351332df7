"""Migrates the database of DATABASE_URL, or the one that the caller passes as `database_url`."""

import os

from alembic import context

import tomoni.app  # noqa: F401  (Imports every model.)
from tomoni.database import Model, create_database_engine

engine = create_database_engine(
    context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
