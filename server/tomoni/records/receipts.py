"""Makes a mutation with a `mutationId` apply at most once, however often it is sent."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import ARRAY, Connection, Text, any_, bindparam, func, insert, select

from tomoni.database import CoupleId
from tomoni.records.models import MutationReceipt

RECEIPT_LIFETIME = timedelta(days=90)

_COUPLE_ID = bindparam("couple", type_=MutationReceipt.couple_id.type)
_MUTATION_IDS = bindparam("mutation_ids", type_=ARRAY(Text))

_SELECT_RECEIPTS = select(MutationReceipt.mutation_id).where(
    MutationReceipt.couple_id == _COUPLE_ID, MutationReceipt.mutation_id == any_(_MUTATION_IDS)
)
_INSERT_RECEIPTS = insert(MutationReceipt).from_select(
    ["couple_id", "mutation_id", "expires_at"],
    select(_COUPLE_ID, func.unnest(_MUTATION_IDS), bindparam("expiry")),
)


def load_applied_ids(
    connection: Connection, couple_id: CoupleId, mutation_ids: Collection[str]
) -> set[str]:
    if not mutation_ids:
        return set()
    parameters = {"couple": couple_id, "mutation_ids": list(mutation_ids)}
    return set(connection.scalars(_SELECT_RECEIPTS, parameters))


def insert_receipts(
    connection: Connection, couple_id: CoupleId, mutation_ids: Collection[str], now: datetime
) -> None:
    if mutation_ids:
        connection.execute(
            _INSERT_RECEIPTS,
            {
                "couple": couple_id,
                "mutation_ids": list(mutation_ids),
                "expiry": now + RECEIPT_LIFETIME,
            },
        )
