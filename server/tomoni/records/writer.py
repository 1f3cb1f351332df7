"""The rules of a write. docs/sync-protocol.md states them for clients."""

import json
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic.alias_generators import to_camel
from sqlalchemy import Connection

from tomoni.auth.caller import Caller
from tomoni.errors import ApiError, ErrorCode
from tomoni.records.active_cycle import close_active_cycle, is_cycle_activation
from tomoni.records.counters import ensure_capacity, save_counters
from tomoni.records.deleting import delete_records, insert_tombstones, load_descendants
from tomoni.records.json_column import load_record_json
from tomoni.records.mutations import Deletion, Mutation, Upsert
from tomoni.records.receipts import delete_receipts, insert_receipts
from tomoni.records.registry import RecordKey, RecordType
from tomoni.records.upserting import Row, upsert_rows
from tomoni.records.versions import Version, load_known_records

MAX_CLOCK_SKEW = timedelta(seconds=60)


@dataclass(frozen=True)
class MutationResult:
    record_json: str = "null"
    error: ApiError | None = None


def write_mutations(
    connection: Connection, caller: Caller, now: datetime, mutations: Sequence[Mutation]
) -> list[MutationResult]:
    """Apply `mutations` in order. The transaction must hold the lock of the caller's couple."""
    if not mutations:
        return []
    initial_revision = caller.couple.revision
    results = _Writer(connection, caller, now, mutations).apply_all()
    if caller.couple.revision != initial_revision:
        save_counters(connection, caller.couple)
    return results


def _iterate_involved_keys(mutations: Sequence[Mutation]) -> Iterator[RecordKey]:
    for mutation in mutations:
        yield mutation.key
        if isinstance(mutation, Upsert):
            for reference in mutation.key.record_type.references:
                yield from mutation.get_target_keys(reference)


class _Writer:
    """Decides each mutation in memory, and buffers the accepted upserts.

    The couple's lock keeps the state loaded at the start current. A mutation is refused before it
    changes anything, so one failure needs no savepoint. The buffer is flushed, with one statement
    for each record type, before any other query and at the end.
    """

    def __init__(
        self, connection: Connection, caller: Caller, now: datetime, mutations: Sequence[Mutation]
    ) -> None:
        self._connection = connection
        self._user_id, self._couple = caller
        self._now = now
        self._mutations = mutations
        self._versions, self._deleted_keys = load_known_records(
            connection, self._couple.id, set(_iterate_involved_keys(mutations))
        )
        self._buffered_rows: dict[RecordType, dict[str, Row]] = defaultdict(dict)
        self._json_by_revision: dict[int, str] = {}

    def apply_all(self) -> list[MutationResult]:
        mutation_ids = [
            mutation.mutation_id for mutation in self._mutations if mutation.mutation_id
        ]
        unapplied_ids = insert_receipts(self._connection, self._couple.id, mutation_ids, self._now)
        outcomes = []
        for mutation in self._mutations:
            is_replay = mutation.mutation_id and mutation.mutation_id not in unapplied_ids
            outcome = None if is_replay else self._apply(mutation)
            outcomes.append(outcome)
            if not isinstance(outcome, ApiError):
                unapplied_ids.discard(mutation.mutation_id)
        self._flush()
        delete_receipts(self._connection, self._couple.id, unapplied_ids)
        return [
            MutationResult(self._json_by_revision[outcome])
            if isinstance(outcome, int)
            else MutationResult(error=outcome)
            for outcome in outcomes
        ]

    def _apply(self, mutation: Mutation) -> int | ApiError | None:
        """Return an upsert's revision, `None` for a deletion, or the refusal."""
        if mutation.updated_at > self._now + MAX_CLOCK_SKEW:
            return ApiError.from_field(
                "updatedAt", f"updatedAt is over {MAX_CLOCK_SKEW.seconds} s ahead of the server"
            )
        try:
            if isinstance(mutation, Upsert):
                return self._upsert(mutation)
            self._delete(mutation)
        except ApiError as error:
            return error
        return None

    def _upsert(self, upsert: Upsert) -> int:
        key = upsert.key
        upsert.fields.validate_record_id(key.id)
        if key in self._deleted_keys:
            raise ApiError(ErrorCode.RECORD_DELETED)
        references = self._resolve_references(upsert)
        stored = self._versions.get(key)
        if upsert.base_revision not in (None, stored.revision if stored else 0):
            raise self._build_stale_error(key)
        if stored is None:
            ensure_capacity(self._couple, added_count=1)
            self._couple.record_count += 1
        elif stored.supersedes(upsert.updated_at, self._user_id):
            raise self._build_stale_error(key)

        if is_cycle_activation(upsert):
            self._flush()
            self._track_revisions(close_active_cycle(self._connection, self._couple, key.id))
        if key.id in self._buffered_rows[key.record_type]:
            self._flush()  # One statement cannot write a row twice.

        revision = self._couple.allocate_revision()
        self._versions[key] = Version(revision, upsert.updated_at, self._user_id)
        self._buffered_rows[key.record_type][key.id] = {
            **upsert.fields.model_dump(mode="json"),
            **references,
            "couple_id": self._couple.id,
            "id": key.id,
            "revision": revision,
            "updated_by": self._user_id,
        }
        return revision

    def _resolve_references(self, upsert: Upsert) -> Row:
        """Require the parent to exist, and return the links without their missing targets."""
        links: Row = {}
        for reference in upsert.key.record_type.references:
            target_keys = upsert.get_target_keys(reference)
            existing_ids = [key.id for key in target_keys if key in self._versions]
            column_name = reference.column.name
            if not reference.is_parent:
                links[column_name] = (
                    existing_ids if reference.is_list else next(iter(existing_ids), None)
                )
            elif self._deleted_keys.intersection(target_keys):
                raise ApiError(ErrorCode.RECORD_DELETED)
            elif target_keys and not existing_ids:
                message = f"No {reference.target.name} has this id"
                raise ApiError(
                    ErrorCode.PARENT_NOT_FOUND, details={"fields": {to_camel(column_name): message}}
                )
        return links

    def _delete(self, deletion: Deletion) -> None:
        root = deletion.key
        if root in self._deleted_keys:
            return
        if root not in self._versions:
            # The record's creation may still be in flight, and must not succeed after this.
            insert_tombstones(self._connection, self._couple, [root])
            self._deleted_keys.add(root)
            return

        self._flush()
        descendants = load_descendants(
            self._connection, self._couple.id, root.record_type, [root.id]
        )
        versions = {root: self._versions[root], **descendants}
        if any(
            version.supersedes(deletion.updated_at, self._user_id) for version in versions.values()
        ):
            raise self._build_stale_error(root)
        self._track_revisions(delete_records(self._connection, self._couple, root, versions.keys()))
        for key in versions:
            self._versions.pop(key, None)
            self._deleted_keys.add(key)

    def _track_revisions(self, new_revisions: dict[RecordKey, int]) -> None:
        """Note the server's own changes, which keep a record's `updatedAt` and `updatedBy`."""
        for key in new_revisions.keys() & self._versions.keys():
            self._versions[key] = self._versions[key]._replace(revision=new_revisions[key])

    def _build_stale_error(self, key: RecordKey) -> ApiError:
        if key not in self._versions:
            return ApiError(ErrorCode.STALE_WRITE)
        self._flush()
        record_json = load_record_json(self._connection, self._couple.id, key)
        return ApiError(ErrorCode.STALE_WRITE, details={"currentRecord": json.loads(record_json)})

    def _flush(self) -> None:
        for record_type, rows_by_id in self._buffered_rows.items():
            if rows_by_id:
                rows = list(rows_by_id.values())
                self._json_by_revision |= upsert_rows(self._connection, record_type, rows)
        self._buffered_rows.clear()
