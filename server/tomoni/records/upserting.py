"""Writes any number of records of one type in one statement."""

import json
from functools import cache
from typing import Any

from sqlalchemy import Connection, Select, Text, bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import insert

from tomoni.records.registry import RecordType
from tomoni.records.rendering import select_record_json

Row = dict[str, Any]
"""JSON values by column name."""


def upsert_rows(connection: Connection, record_type: RecordType, rows: list[Row]) -> dict[int, str]:
    """Write `rows`, whose ids must be distinct, and return each record's JSON by its revision."""
    result = connection.execute(_build_statement(record_type), {"rows": json.dumps(rows)})
    return dict(result.all())


@cache
def _build_statement(record_type: RecordType) -> Select[int, str]:
    table = record_type.table
    column_names = table.columns.keys()
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), bindparam("rows", type_=Text)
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
    return select_record_json(record_type, upsert.returning(table).cte("written"))
