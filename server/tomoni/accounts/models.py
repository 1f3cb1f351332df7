from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tomoni.database import CoupleId, Model, UserId, check_one_of
from tomoni.schemas import Language


class User(Model):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("couple_id", "id"), check_one_of("language", Language))

    id: Mapped[UserId] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    couple_id: Mapped[CoupleId] = mapped_column(
        ForeignKey("couples.id", deferrable=True, initially="DEFERRED")
    )
    language: Mapped[str]
    notify_enabled: Mapped[bool] = mapped_column(default=True)
    shows_medicine_names: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class DeletedAccount(Model):
    """Proves a deletion to the account's other phones, which then erase their data.

    The absence of a user proves nothing: a restore from backup also removes users.
    """

    __tablename__ = "deleted_accounts"

    user_digest: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
