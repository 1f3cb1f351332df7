"""Writes any number of records of one type in one statement."""

import json
from functools import cache
from typing import Any

from sqlalchemy import Connection, bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import insert

from tomoni.prepared_statements import PreparedStatement
from tomoni.records.json_column import JSON_COLUMN
from tomoni.records.registry import RecordType

Row = dict[str, Any]
"""JSON values by column name."""


def upsert_rows(connection: Connection, record_type: RecordType, rows: list[Row]) -> dict[int, str]:
    """Write `rows`, whose ids must be distinct, and return each record's JSON by its revision."""
    result = _build_statement(record_type).execute(connection, {"rows": json.dumps(rows)})
    return {row.revision: row.json for row in result}


@cache
def _build_statement(record_type: RecordType) -> PreparedStatement:
    table = record_type.table
    column_names = table.columns.keys()
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), bindparam("rows")
    ).table_valued(*column_names)
    insertion = insert(table).from_select(column_names, select(rows))
    upsert = insertion.on_conflict_do_update(
        constraint=table.primary_key,
        set_={
            column.name: insertion.excluded[column.name]
            for column in table.columns
            if not column.primary_key
        },
    )
    return PreparedStatement(upsert.returning(table.c.revision, JSON_COLUMN))
