"""Reads a couple's records and tombstones in revision order.

Revisions are allocated under the couple's lock, so they commit in order: a snapshot that holds one
revision holds all earlier ones, and a cursor can skip nothing.
"""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Connection,
    and_,
    literal,
    literal_column,
    select,
    text,
    union_all,
)

from tomoni.records.base import RecordModel
from tomoni.records.models import Tombstone
from tomoni.records.registry import RECORD_TYPES
from tomoni.records.rendering import select_record_json, select_row_json

PAGE_SIZE = 1000
STATEMENT_NAME = "select_changes"


@dataclass(frozen=True)
class Changes:
    record_jsons: list[str]
    tombstone_jsons: list[str]
    revision: int
    """The revision up to which the changes are complete."""


def _is_in_range(model: type[RecordModel | Tombstone]) -> ColumnElement[bool]:
    return and_(
        model.couple_id == literal_column("$1"),
        model.revision > literal_column("$2"),
        model.revision <= literal_column("$3"),
    )


def _build_query() -> CompoundSelect[*tuple[Any, ...]]:
    """Select `(revision, json, is_tombstone)` of couple $1, after revision $2 and until $3."""
    records = [
        select_record_json(
            record_type, record_type.table, _is_in_range(record_type.model)
        ).add_columns(literal(False))
        for record_type in RECORD_TYPES
    ]
    tombstones = select_row_json(
        select(Tombstone.record_type.label("recordType"), Tombstone.id, Tombstone.revision).where(
            _is_in_range(Tombstone)
        )
    ).add_columns(literal(True))
    return union_all(*records, tombstones)


_EXECUTE_QUERY = text(f"EXECUTE {STATEMENT_NAME}(:couple_id, :after, :until)")


def _prepare_query(connection: Connection) -> None:
    """Planning a query of every table takes longer than running it, so it is planned once."""
    if STATEMENT_NAME not in connection.info:
        sql = _build_query().compile(connection, compile_kwargs={"literal_binds": True})
        connection.exec_driver_sql(f"PREPARE {STATEMENT_NAME}(uuid, bigint, bigint) AS {sql}")
        connection.info[STATEMENT_NAME] = True


def load_changes(
    connection: Connection, couple_id: str, since_revision: int, head_revision: int
) -> Changes:
    """Return at most `PAGE_SIZE` changes after `since_revision`.

    A range of n revisions holds at most n rows, so each query is bounded without a sort or a limit.
    Overwritten revisions leave gaps, so ranges are read until the page is at least half full.
    """
    record_jsons: list[str] = []
    tombstone_jsons: list[str] = []
    revision = since_revision
    row_count = 0
    while revision < head_revision and row_count < PAGE_SIZE // 2:
        _prepare_query(connection)
        until = min(revision + PAGE_SIZE - row_count, head_revision)
        rows = connection.execute(
            _EXECUTE_QUERY, {"couple_id": couple_id, "after": revision, "until": until}
        ).all()
        for _, row_json, is_tombstone in rows:
            (tombstone_jsons if is_tombstone else record_jsons).append(row_json)
        row_count += len(rows)
        revision = until
    return Changes(record_jsons, tombstone_jsons, revision)
