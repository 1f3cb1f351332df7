from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tomoni.database import Model, SessionId, UserId


class SignInCode(Model):
    """The latest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    language: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class Session(Model):
    """A signed-in phone. Deleting the row revokes its token."""

    __tablename__ = "sessions"

    id: Mapped[SessionId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
