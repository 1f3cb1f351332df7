import datetime
from typing import Literal

from sqlalchemy.orm import Mapped

from tomoni.database import check_one_of
from tomoni.records.base import Name, RecordId, RecordModel, RecordWrite, parent_column
from tomoni.schemas import Date, Time

Kind = Literal["visit", "ovulation", "retrieval", "transfer", "period", "other"]


class CalendarEventWrite(RecordWrite):
    cycle_id: RecordId | None
    date: Date
    time: Time | None
    kind: Kind
    title: Name
    expected: bool


class CalendarEvent(RecordModel):
    __tablename__ = "calendar_events"
    __table_args__ = (check_one_of("kind", Kind),)

    cycle_id: Mapped[str | None] = parent_column("cycles")
    date: Mapped[datetime.date]
    time: Mapped[datetime.time | None]
    kind: Mapped[str]
    title: Mapped[str]
    expected: Mapped[bool]
