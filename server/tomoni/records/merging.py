"""Copies a solo couple's records into the couple that its member joins."""

from hashlib import sha256

from sqlalchemy import Connection, insert, select

from tomoni.couples.membership import CoupleState
from tomoni.records.active_cycle import close_active_cycle, find_active_cycle_id
from tomoni.records.counters import ensure_capacity, save_counters
from tomoni.records.registry import RECORD_TYPES, RecordKey, RecordType
from tomoni.records.upserting import Row
from tomoni.records.versions import load_known_records

REPLACEMENT_ID_LENGTH = 21


def copy_records(connection: Connection, source: CoupleState, target: CoupleState) -> None:
    """Copy every record under a new revision. Both couples must be locked.

    If any id is taken in `target`, by a record or a tombstone, every copy gets a new id.
    """
    ensure_capacity(target, source.record_count)
    if find_active_cycle_id(connection, target.id) is not None:
        close_active_cycle(connection, source)

    rows_by_type = {
        record_type: _load_rows(connection, source, record_type) for record_type in RECORD_TYPES
    }
    must_replace_ids = _is_any_id_taken(connection, target, rows_by_type)
    for record_type, rows in rows_by_type.items():
        for row in rows:
            row.update(couple_id=target.id, revision=target.allocate_revision())
            if must_replace_ids:
                _replace_ids(row, record_type, salt=source.id)
        if rows:
            connection.execute(insert(record_type.table), rows)
    target.record_count += source.record_count
    save_counters(connection, target)


def _load_rows(connection: Connection, couple: CoupleState, record_type: RecordType) -> list[Row]:
    table = record_type.table
    result = connection.execute(select(table).where(table.c.couple_id == couple.id))
    return [dict(row) for row in result.mappings()]


def _is_any_id_taken(
    connection: Connection, couple: CoupleState, rows_by_type: dict[RecordType, list[Row]]
) -> bool:
    keys = {
        RecordKey(record_type, row["id"])
        for record_type, rows in rows_by_type.items()
        for row in rows
    }
    known = load_known_records(connection, couple.id, keys)
    return bool(known.versions or known.deleted_keys)


def _replace_ids(row: Row, record_type: RecordType, salt: str) -> None:
    """Replace the row's id and references by one function of the old id, so that links survive."""

    def derive_id(old_id: str) -> str:
        return sha256(f"{salt}:{old_id}".encode()).hexdigest()[:REPLACEMENT_ID_LENGTH]

    new_id = derive_id(row["id"])
    for reference in record_type.references:
        value = row[reference.column.name]
        if reference.is_list:
            row[reference.column.name] = [derive_id(target_id) for target_id in value]
        elif value is not None:
            row[reference.column.name] = derive_id(value)
        if reference.is_parent and record_type.model.has_parent_id_prefix:
            new_id = derive_id(value) + row["id"].removeprefix(value)
    row["id"] = new_id
