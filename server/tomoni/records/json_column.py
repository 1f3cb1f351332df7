"""Each record table has a generated column that holds the row as the API's JSON.

Reading it is about six times faster than rendering the row. It cannot become stale: PostgreSQL
computes it on every write and refuses any other value, and every `alembic upgrade` or `downgrade`
ends with `update_json_columns`. Models and migrations therefore do not declare it.
"""

from hashlib import sha256

from pydantic.alias_generators import to_camel
from sqlalchemy import Connection, Text, column, inspect, select

from tomoni.database import CoupleId
from tomoni.records.registry import RECORD_TYPES, RecordKey, RecordType

JSON_COLUMN = column("json", Text)

# A generated column may call only immutable functions, which `to_json` and `to_char` are not
# declared to be. With these types and formats, their results depend on no locale or time zone.
_CREATE_FUNCTIONS = """
    CREATE OR REPLACE FUNCTION format_json(value anyelement) RETURNS text
    IMMUTABLE LANGUAGE plpgsql AS $$ BEGIN
        RETURN coalesce(to_json(value)::text, 'null');
    END $$;

    -- Without this overload, a date would be converted to timestamptz.
    CREATE OR REPLACE FUNCTION format_json(value date) RETURNS text
    IMMUTABLE LANGUAGE plpgsql AS $$ BEGIN
        RETURN coalesce(to_json(value)::text, 'null');
    END $$;

    CREATE OR REPLACE FUNCTION format_json(value time) RETURNS text
    IMMUTABLE LANGUAGE plpgsql AS $$ BEGIN
        RETURN coalesce(to_json(to_char(value, 'HH24:MI'))::text, 'null');
    END $$;

    CREATE OR REPLACE FUNCTION format_json(value timestamptz) RETURNS text
    IMMUTABLE LANGUAGE plpgsql AS $$ BEGIN
        RETURN coalesce(
            to_json(to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))::text,
            'null'
        );
    END $$;
"""


def load_record_json(connection: Connection, couple_id: CoupleId, key: RecordKey) -> str:
    table = key.record_type.table
    query = select(JSON_COLUMN).where(table.c.couple_id == couple_id, table.c.id == key.id)
    return connection.execute(query).scalar_one()


def update_json_columns(connection: Connection) -> None:
    """Rebuild the column of each table in which it is absent or has an outdated definition.

    The definition follows the table's actual columns, so it is right at any migration. Its digest
    is kept as the column's comment.
    """
    inspector = inspect(connection)
    connection.exec_driver_sql(_CREATE_FUNCTIONS)
    for record_type in RECORD_TYPES:
        table_name = record_type.table.name
        if not inspector.has_table(table_name):
            continue
        comments = {each["name"]: each["comment"] for each in inspector.get_columns(table_name)}
        stored_digest = comments.pop(JSON_COLUMN.name, None)
        expression = _build_expression(record_type, sorted(comments.keys() - {"couple_id"}))
        digest = sha256(f"{_CREATE_FUNCTIONS}{expression}".encode()).hexdigest()
        if digest != stored_digest:
            connection.exec_driver_sql(f"""
                ALTER TABLE {table_name}
                    DROP COLUMN IF EXISTS {JSON_COLUMN.name},
                    ADD COLUMN {JSON_COLUMN.name} text GENERATED ALWAYS AS ({expression}) STORED;
                COMMENT ON COLUMN {table_name}.{JSON_COLUMN.name} IS '{digest}'
            """)


def _build_expression(record_type: RecordType, column_names: list[str]) -> str:
    members = [f"""',"{to_camel(name)}":' || format_json("{name}")""" for name in column_names]
    return " || ".join([f"""'{{"recordType":"{record_type.name}"'""", *members, "'}'"])
