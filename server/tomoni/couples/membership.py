"""Operations on a couple's row, inside the caller's transaction."""

from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

from sqlalchemy import Connection, delete, insert, select, update

from tomoni.accounts.models import User
from tomoni.couples.models import Couple
from tomoni.couples.schemas import Origin
from tomoni.database import CoupleId, UserId


@dataclass
class CoupleState:
    """A couple's row. A writer that holds its lock advances the counters, then saves them."""

    id: CoupleId
    patient_id: UserId
    partner_id: UserId | None
    pro_until: datetime | None
    revision: int
    record_count: int

    @property
    def member_ids(self) -> list[UserId]:
        return [self.patient_id] if self.partner_id is None else [self.patient_id, self.partner_id]

    @property
    def is_linked(self) -> bool:
        return self.partner_id is not None

    def allocate_revision(self) -> int:
        self.revision += 1
        return self.revision


COUPLE_STATE_COLUMNS = (
    Couple.id,
    Couple.patient_id,
    Couple.partner_id,
    Couple.pro_until,
    Couple.revision,
    Couple.record_count,
)


def lock_couples(connection: Connection, *couple_ids: CoupleId) -> dict[CoupleId, CoupleState]:
    """Lock the couples that exist, in id order so that two transactions cannot deadlock."""
    rows = connection.execute(
        select(*COUPLE_STATE_COLUMNS)
        .where(Couple.id.in_(couple_ids))
        .order_by(Couple.id)
        .with_for_update(key_share=True)
    )
    return {row.id: CoupleState(*row) for row in rows}


def create_solo_couple(
    connection: Connection, user_id: UserId, origin: Origin, now: datetime
) -> CoupleId:
    couple_id = CoupleId(str(uuid4()))
    connection.execute(
        insert(Couple).values(id=couple_id, patient_id=user_id, origin=origin, created_at=now)
    )
    return couple_id


def update_couple(connection: Connection, couple_id: CoupleId, **values: object) -> None:
    connection.execute(update(Couple).where(Couple.id == couple_id).values(values))


def delete_couple(connection: Connection, couple_id: CoupleId) -> None:
    """Delete the couple with its records, tombstones and invites."""
    connection.execute(delete(Couple).where(Couple.id == couple_id))


def move_user(connection: Connection, user_id: UserId, couple_id: CoupleId) -> None:
    connection.execute(update(User).where(User.id == user_id).values(couple_id=couple_id))
