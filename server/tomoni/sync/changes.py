"""Reads a couple's records and tombstones in revision order.

Revisions are allocated under the couple's lock, so they commit in order: a snapshot that holds one
revision holds all earlier ones, and a cursor can skip nothing.
"""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Connection,
    Select,
    Text,
    and_,
    bindparam,
    cast,
    false,
    func,
    select,
    true,
    union_all,
)

from tomoni.prepared_statements import PreparedStatement
from tomoni.records.base import RecordModel
from tomoni.records.json_column import JSON_COLUMN
from tomoni.records.models import Tombstone
from tomoni.records.registry import RECORD_TYPES

PAGE_SIZE = 1000


@dataclass(frozen=True)
class Changes:
    """Each string holds one or more JSON objects, joined by commas."""

    record_jsons: list[str]
    tombstone_jsons: list[str]
    revision: int
    """The revision up to which the changes are complete."""


def _is_in_range(model: type[RecordModel | Tombstone]) -> ColumnElement[bool]:
    return and_(
        model.couple_id == bindparam("couple_id"),
        model.revision > bindparam("after"),
        model.revision <= bindparam("until"),
    )


def _build_query() -> Select[*tuple[Any, ...]]:
    """Select the count and the joined JSON of the records, and of the tombstones, in a range."""
    records = [
        select(JSON_COLUMN, false().label("is_tombstone")).where(_is_in_range(record_type.model))
        for record_type in RECORD_TYPES
    ]
    tombstones = (
        select(Tombstone.record_type.label("recordType"), Tombstone.id, Tombstone.revision)
        .where(_is_in_range(Tombstone))
        .subquery()
    )
    tombstone_json = cast(func.row_to_json(tombstones.table_valued()), Text)
    changes = union_all(*records, select(tombstone_json, true())).subquery()
    joined_json = func.string_agg(changes.c.json, ",")
    return select(
        func.count().label("change_count"),
        joined_json.filter(~changes.c.is_tombstone).label("records_json"),
        joined_json.filter(changes.c.is_tombstone).label("tombstones_json"),
    )


_SELECT_CHANGES = PreparedStatement(_build_query())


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
        until = min(revision + PAGE_SIZE - row_count, head_revision)
        parameters = {"couple_id": couple_id, "after": revision, "until": until}
        result = _SELECT_CHANGES.execute(connection, parameters).one()
        if result.records_json:
            record_jsons.append(result.records_json)
        if result.tombstones_json:
            tombstone_jsons.append(result.tombstones_json)
        row_count += result.change_count
        revision = until
    return Changes(record_jsons, tombstone_jsons, revision)
