"""The version of a record, which is all that conflict resolution reads."""

from collections.abc import Set
from datetime import datetime
from functools import cache
from typing import NamedTuple

from sqlalchemy import (
    ARRAY,
    Connection,
    Text,
    any_,
    bindparam,
    literal,
    null,
    select,
    union_all,
)

from tomoni.database import CoupleId, UserId
from tomoni.prepared_statements import PreparedStatement
from tomoni.records.models import Tombstone
from tomoni.records.registry import RECORD_TYPES, RECORD_TYPES_BY_NAME, RecordKey, RecordType

# Most writes involve one type and its parent's. Larger sets share one query of every table, which
# bounds the number of statements that a connection keeps prepared.
MAX_SELECTED_TYPE_COUNT = 2


class Version(NamedTuple):
    revision: int
    updated_at: datetime
    updated_by: UserId | None

    def supersedes(self, updated_at: datetime, updated_by: UserId) -> bool:
        """Last write wins. In a tie only the same user may write again, so a replay succeeds."""
        if self.updated_at == updated_at:
            return self.updated_by != updated_by
        return self.updated_at > updated_at


class KnownRecords(NamedTuple):
    """The state of some keys. A key that is in neither collection has never been written."""

    versions: dict[RecordKey, Version]
    deleted_keys: set[RecordKey]


@cache
def _prepare_query(record_types: frozenset[RecordType]) -> PreparedStatement:
    couple_id = bindparam("couple_id", type_=Tombstone.couple_id.type)
    any_id = any_(bindparam("ids", type_=ARRAY(Text)))
    records = [
        select(
            literal(record_type.name).label("record_type"),
            model.id,
            model.revision,
            model.updated_at,
            model.updated_by,
        ).where(model.couple_id == couple_id, model.id == any_id)
        for record_type in record_types
        for model in [record_type.model]
    ]
    tombstones = select(
        Tombstone.record_type, Tombstone.id, Tombstone.revision, null(), null()
    ).where(Tombstone.couple_id == couple_id, Tombstone.id == any_id)
    return PreparedStatement(union_all(*records, tombstones))


def load_known_records(
    connection: Connection, couple_id: CoupleId, keys: Set[RecordKey]
) -> KnownRecords:
    """Load the state of `keys`, of any types, in one query."""
    known = KnownRecords({}, set())
    if not keys:
        return known
    record_types = frozenset(key.record_type for key in keys)
    if len(record_types) > MAX_SELECTED_TYPE_COUNT:
        record_types = frozenset(RECORD_TYPES)
    parameters = {"couple_id": couple_id, "ids": [key.id for key in keys]}
    rows = _prepare_query(record_types).execute(connection, parameters)
    for type_name, record_id, revision, updated_at, updated_by in rows:
        key = RecordKey(RECORD_TYPES_BY_NAME[type_name], record_id)
        if key not in keys:  # Records of two types may have the same id.
            continue
        if updated_at is None:
            known.deleted_keys.add(key)
        else:
            known.versions[key] = Version(revision, updated_at, updated_by)
    return known
