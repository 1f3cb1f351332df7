"""Makes a mutation with a `mutationId` apply at most once, however often it is sent."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import ARRAY, Connection, Text, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from tomoni.database import CoupleId
from tomoni.prepared_statements import PreparedStatement
from tomoni.records.models import MutationReceipt

RECEIPT_LIFETIME = timedelta(days=90)

_RECEIPT_ROWS = select(
    bindparam("couple", type_=MutationReceipt.couple_id.type),
    func.unnest(bindparam("mutation_ids", type_=ARRAY(Text))),
    bindparam("expiry", type_=MutationReceipt.expires_at.type),
)
_INSERT_RECEIPTS = PreparedStatement(
    insert(MutationReceipt)
    .from_select(["couple_id", "mutation_id", "expires_at"], _RECEIPT_ROWS)
    .on_conflict_do_nothing()
    .returning(MutationReceipt.mutation_id)
)


def insert_receipts(
    connection: Connection, couple_id: CoupleId, mutation_ids: list[str], now: datetime
) -> set[str]:
    """Return those `mutation_ids` that had no receipt. Delete a receipt if its mutation fails."""
    if not mutation_ids:
        return set()
    expiry = now + RECEIPT_LIFETIME
    parameters = {"couple": couple_id, "mutation_ids": mutation_ids, "expiry": expiry}
    return set(_INSERT_RECEIPTS.execute(connection, parameters).scalars())


def delete_receipts(
    connection: Connection, couple_id: CoupleId, mutation_ids: Collection[str]
) -> None:
    if mutation_ids:
        connection.execute(
            delete(MutationReceipt).where(
                MutationReceipt.couple_id == couple_id,
                MutationReceipt.mutation_id.in_(mutation_ids),
            )
        )
