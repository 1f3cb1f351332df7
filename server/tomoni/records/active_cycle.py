"""The rule that a couple has at most one active cycle."""

from sqlalchemy import Connection, select, update

from tomoni.couples.membership import CoupleState
from tomoni.database import CoupleId
from tomoni.records.mutations import Upsert
from tomoni.records.registry import RECORD_TYPES_BY_NAME, RecordKey
from tomoni.records.types.cycle import Cycle, CycleWrite


def is_cycle_activation(upsert: Upsert) -> bool:
    return isinstance(upsert.fields, CycleWrite) and upsert.fields.status == "active"


def find_active_cycle_id(connection: Connection, couple_id: CoupleId) -> str | None:
    return connection.scalar(
        select(Cycle.id).where(Cycle.couple_id == couple_id, Cycle.status == "active")
    )


def close_active_cycle(
    connection: Connection, couple: CoupleState, except_id: str | None = None
) -> dict[RecordKey, int]:
    """Return the new revision of the cycle that was closed, if any."""
    active_id = find_active_cycle_id(connection, couple.id)
    if active_id is None or active_id == except_id:
        return {}
    revision = couple.allocate_revision()
    connection.execute(
        update(Cycle)
        .where(Cycle.couple_id == couple.id, Cycle.id == active_id)
        .values(status="closed", outcome="unknown", revision=revision)
    )
    return {RecordKey(RECORD_TYPES_BY_NAME["cycle"], active_id): revision}
