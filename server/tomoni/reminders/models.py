from datetime import datetime
from typing import Literal

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tomoni.database import Model, SessionId, UserId, check_one_of

DeliveryKind = Literal["due", "follow_up"]


class PushToken(Model):
    """The address of a signed-in phone. It ends with its session."""

    __tablename__ = "push_tokens"

    session_id: Mapped[SessionId] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(unique=True)


class SessionSocket(Model):
    """A session's latest socket, in any process. A process that crashes leaves its rows behind."""

    __tablename__ = "session_sockets"

    session_id: Mapped[SessionId] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    socket_id: Mapped[str] = mapped_column(unique=True)


class PushDelivery(Model):
    """One push to one user.

    It has no foreign key to its plan, so a delivery that is locked never blocks a save.
    """

    __tablename__ = "push_deliveries"
    __table_args__ = (
        # A one-time dose keeps its id when it is corrected to a later time, and is pushed again.
        UniqueConstraint("recipient_id", "dose_id", "kind", "scheduled_at"),
        check_one_of("kind", DeliveryKind),
        Index(None, "next_attempt_at", postgresql_where=text("sent_at IS NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    recipient_id: Mapped[UserId] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    dose_id: Mapped[str]
    kind: Mapped[str]
    scheduled_at: Mapped[datetime]
    failure_count: Mapped[int]
    next_attempt_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
