"""Migrates the database of DATABASE_URL, or the one that the caller passes as `database_url`."""

import os

from alembic import context

import tomoni.app  # noqa: F401  (Imports every model.)
from tomoni.database import Model, create_database_engine
from tomoni.records.json_column import JSON_COLUMN, update_json_columns


def is_declared_in_models(name: str | None, object_type: str, _parent_names: object) -> bool:
    return (object_type, name) != ("column", JSON_COLUMN.name)


engine = create_database_engine(
    context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
)
with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Model.metadata, include_name=is_declared_in_models
    )
    with context.begin_transaction():
        context.run_migrations()
        # Read-only commands, such as `check` and `revision`, have no destination.
        if "destination_rev" in context.get_context().opts:
            update_json_columns(connection)
engine.dispose()
