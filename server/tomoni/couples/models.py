from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tomoni.couples.schemas import Origin
from tomoni.database import CoupleId, Model, UserId, check_one_of


def _require_member(column_name: str) -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["id", column_name],
        ["users.couple_id", "users.id"],
        deferrable=True,
        initially="DEFERRED",
        use_alter=True,
    )


class Couple(Model):
    """One or two users and their records. Its row lock serialises every change to them."""

    __tablename__ = "couples"
    __table_args__ = (
        _require_member("patient_id"),
        _require_member("partner_id"),
        CheckConstraint("patient_id <> partner_id", name="distinct_members"),
        check_one_of("origin", Origin),
    )

    id: Mapped[CoupleId] = mapped_column(primary_key=True)
    # A solo user is the patient.
    patient_id: Mapped[UserId]
    partner_id: Mapped[UserId | None]
    origin: Mapped[str]
    pro_until: Mapped[datetime | None]
    epoch: Mapped[UUID] = mapped_column(default=uuid4)
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    record_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
