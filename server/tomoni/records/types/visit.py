import datetime
from typing import Annotated, Literal

from pydantic import Field
from sqlalchemy.orm import Mapped

from tomoni.database import check_one_of, check_range
from tomoni.records.base import (
    MAX_COUNT,
    MAX_MEASUREMENT,
    Count,
    Measurement,
    Note,
    RecordId,
    RecordModel,
    RecordWrite,
    ShortText,
    parent_column,
)
from tomoni.schemas import Date, Text, Time

Purpose = Literal["scan", "aih", "pregnancy_test", "other"]


class VisitWrite(RecordWrite):
    cycle_id: RecordId
    date: Date
    time: Time | None
    clinic: Annotated[Text, Field(max_length=100)] | None
    purpose: Purpose | None
    purpose_text: ShortText | None
    endometrium_mm: Measurement | None
    small_follicle_count: Count | None
    note: Note | None


class Visit(RecordModel):
    __tablename__ = "visits"
    __table_args__ = (
        check_one_of("purpose", Purpose),
        check_range("endometrium_mm", 0, MAX_MEASUREMENT),
        check_range("small_follicle_count", 0, MAX_COUNT),
    )

    cycle_id: Mapped[str] = parent_column("cycles")
    date: Mapped[datetime.date]
    time: Mapped[datetime.time | None]
    clinic: Mapped[str | None]
    purpose: Mapped[str | None]
    purpose_text: Mapped[str | None]
    endometrium_mm: Mapped[float | None]
    small_follicle_count: Mapped[int | None]
    note: Mapped[str | None]
