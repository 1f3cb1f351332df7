"""Deletion: the cascade to descendants, tombstones, and the clearing of links."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import ARRAY, Connection, Text, any_, delete, insert, literal, select, update

from tomoni.couples.membership import CoupleState
from tomoni.database import CoupleId, is_any_of
from tomoni.records.models import Tombstone
from tomoni.records.registry import RecordKey, RecordType, Reference
from tomoni.records.versions import Version


def load_descendants(
    connection: Connection, couple_id: CoupleId, parent_type: RecordType, parent_ids: list[str]
) -> dict[RecordKey, Version]:
    descendants: dict[RecordKey, Version] = {}
    for reference in parent_type.incoming_references:
        if not reference.is_parent:
            continue
        model = reference.source.model
        children = connection.execute(
            select(model.id, model.revision, model.updated_at, model.updated_by).where(
                model.couple_id == couple_id,
                is_any_of(reference.column, parent_ids),
            )
        ).all()
        for child in children:
            version = Version(child.revision, child.updated_at, child.updated_by)
            descendants[RecordKey(reference.source, child.id)] = version
        if children:
            child_ids = [child.id for child in children]
            descendants |= load_descendants(connection, couple_id, reference.source, child_ids)
    return descendants


def insert_tombstones(
    connection: Connection, couple: CoupleState, keys: Collection[RecordKey]
) -> None:
    tombstones = [
        {
            "couple_id": couple.id,
            "record_type": key.record_type.name,
            "id": key.id,
            "revision": couple.allocate_revision(),
        }
        for key in keys
    ]
    connection.execute(insert(Tombstone), tombstones)


def delete_records(
    connection: Connection, couple: CoupleState, root: RecordKey, keys: Collection[RecordKey]
) -> dict[RecordKey, int]:
    """Delete `root`, and return the new revision of each record that lost a link.

    `keys` names `root` and its descendants, to which the foreign keys cascade.
    """
    model = root.record_type.model
    connection.execute(delete(model).where(model.couple_id == couple.id, model.id == root.id))
    couple.record_count -= len(keys)
    insert_tombstones(connection, couple, keys)

    ids_by_type: dict[RecordType, set[str]] = defaultdict(set)
    for key in keys:
        ids_by_type[key.record_type].add(key.id)
    new_revisions: dict[RecordKey, int] = {}
    for record_type, deleted_ids in ids_by_type.items():
        for reference in record_type.incoming_references:
            if not reference.is_parent:
                new_revisions |= _clear_links(connection, couple, reference, deleted_ids)
    return new_revisions


def _clear_links(
    connection: Connection, couple: CoupleState, link: Reference, deleted_ids: set[str]
) -> dict[RecordKey, int]:
    model = link.source.model
    id_array = literal(list(deleted_ids), ARRAY(Text))
    is_affected = (
        link.column.bool_op("&&")(id_array) if link.is_list else link.column == any_(id_array)
    )
    rows = connection.execute(
        select(model.id, link.column).where(model.couple_id == couple.id, is_affected)
    ).all()
    new_revisions = {}
    for record_id, value in rows:
        revision = new_revisions[RecordKey(link.source, record_id)] = couple.allocate_revision()
        cleared_value = None
        if link.is_list:
            cleared_value = [target_id for target_id in value if target_id not in deleted_ids]
        connection.execute(
            update(model)
            .where(model.couple_id == couple.id, model.id == record_id)
            .values({link.column.name: cleared_value, "revision": revision})
        )
    return new_revisions
