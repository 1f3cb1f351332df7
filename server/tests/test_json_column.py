"""The stored JSON of a record follows its row and its table."""

import pytest
from alembic import command
from sqlalchemy import text

from dev.databases import build_alembic_config


@pytest.fixture
def execute_sql(services):
    def execute(sql):
        with services.engine.begin() as connection:
            result = connection.execute(text(sql))
            return result.scalar() if result.returns_rows else None

    return execute


@pytest.fixture
def migrate(config, execute_sql):
    """Return a function that runs SQL as a migration would. The schema is rebuilt afterwards."""
    alembic_config = build_alembic_config(config.database_url)

    def run_migration(sql):
        execute_sql(sql)
        command.upgrade(alembic_config, "head")

    yield run_migration
    command.downgrade(alembic_config, "base")
    command.upgrade(alembic_config, "head")


def test_json_follows_an_update_in_sql(patient, execute_sql):
    patient.put_record("cycle")

    execute_sql("UPDATE cycles SET label = 'Corrected'")

    assert patient.get_records()["cycle-1"]["label"] == "Corrected"


def test_json_ignores_the_settings_of_the_connection(patient, execute_sql):
    patient.save_one_of_each_type()
    records_before = patient.get_records()

    execute_sql(
        "SET LOCAL TimeZone = 'Asia/Tokyo'; SET LOCAL DateStyle = 'German';"
        "UPDATE visits SET revision = revision"
    )

    assert patient.get_records() == records_before


def test_json_of_an_existing_record_gains_an_added_column(patient, migrate):
    patient.put_record("cycle")

    migrate("ALTER TABLE cycles ADD COLUMN attempt_count integer DEFAULT 1")

    assert patient.get_records()["cycle-1"]["attemptCount"] == 1


def test_json_of_an_existing_record_follows_a_renamed_column(patient, migrate):
    patient.put_record("cycle", label="First")

    migrate("ALTER TABLE cycles RENAME COLUMN label TO title")

    assert patient.get_records()["cycle-1"]["title"] == "First"


def test_json_of_an_existing_record_loses_a_dropped_column(patient, migrate):
    patient.put_record("cycle")

    migrate("ALTER TABLE cycles DROP COLUMN label CASCADE")

    assert "label" not in patient.get_records()["cycle-1"]


def test_migration_of_another_table_rewrites_no_records(execute_sql, migrate):
    file_before = execute_sql("SELECT pg_relation_filenode('dose_logs')")

    migrate("ALTER TABLE cycles ADD COLUMN attempt_count integer")

    assert execute_sql("SELECT pg_relation_filenode('dose_logs')") == file_before
