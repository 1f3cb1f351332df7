from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tomoni.database import CoupleId, Model


class Tombstone(Model):
    """All that remains of a deleted record."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "couple_id", "revision"),)

    couple_id: Mapped[CoupleId] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(primary_key=True)
    record_type: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)


class MutationReceipt(Model):
    """Records that a mutation was applied, in case its response never reached the phone."""

    __tablename__ = "mutation_receipts"

    couple_id: Mapped[CoupleId] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), primary_key=True
    )
    mutation_id: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
