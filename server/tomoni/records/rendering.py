"""PostgreSQL renders a record's JSON, which is several times faster than building it in Python."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    Connection,
    DateTime,
    FromClause,
    Select,
    Text,
    Time,
    cast,
    func,
    literal,
    select,
)

from tomoni.database import CoupleId
from tomoni.records.registry import RecordKey, RecordType


def select_record_json(
    record_type: RecordType, source: FromClause, *criteria: ColumnElement[bool]
) -> Select[int, str]:
    """Select `(revision, json)` from `source`, which has the columns of the type's table."""
    fields = [
        _format_column(column).label(to_camel(name))
        for name, column in source.columns.items()
        if name != "couple_id"
    ]
    return select_row_json(
        select(literal(record_type.name).label("recordType"), *fields).where(*criteria)
    )


def select_row_json(rows: Select[*tuple[Any, ...]]) -> Select[int, str]:
    """Select each row's `revision`, and the whole row as a JSON object."""
    row = rows.subquery()
    return select(row.c.revision, cast(func.row_to_json(row.table_valued()), Text).label("json"))


def render_record(connection: Connection, couple_id: CoupleId, key: RecordKey) -> str:
    table = key.record_type.table
    statement = select_record_json(
        key.record_type, table, table.c.couple_id == couple_id, table.c.id == key.id
    )
    _, record_json = connection.execute(statement).one()
    return record_json


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    if isinstance(column.type, Time):
        return func.to_char(column, "HH24:MI")
    return column
