from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tomoni.database import CoupleId, Model, UserId, check_one_of
from tomoni.schemas import Role


class Invite(Model):
    __tablename__ = "invites"
    __table_args__ = (
        check_one_of("inviter_role", Role),
        Index(
            "invites_one_open_idx",
            "couple_id",
            unique=True,
            postgresql_where=text("used_by IS NULL"),
        ),
    )

    code: Mapped[str] = mapped_column(primary_key=True)
    couple_id: Mapped[CoupleId] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), index=True
    )
    created_by: Mapped[UserId] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    inviter_role: Mapped[str]
    expires_at: Mapped[datetime]
    used_by: Mapped[UserId | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
