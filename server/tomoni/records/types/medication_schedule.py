from datetime import date, datetime
from typing import Annotated, Self

from pydantic import Field, model_validator
from sqlalchemy import CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tomoni.database import check_range
from tomoni.records.base import RecordId, RecordModel, RecordWrite, ShortText, parent_column
from tomoni.schemas import Date, Instant, RequestSchema, Time, build_field_error

MAX_INTERVAL_DAYS = 90
TIME_ID_PATTERN = "[A-Za-z0-9_-]{1,21}"


class DoseTime(RequestSchema):
    """A time of day. Its id survives a move to another time."""

    id: Annotated[str, Field(pattern=f"^{TIME_ID_PATTERN}$")]
    time: Time


class MedicationScheduleWrite(RecordWrite):
    plan_id: RecordId
    effective_at: Instant
    dose: ShortText
    times: Annotated[list[DoseTime], Field(max_length=12)]
    start_date: Date
    end_date: Date | None
    interval_days: Annotated[int, Field(ge=1, le=MAX_INTERVAL_DAYS)]

    @model_validator(mode="after")
    def validate_time_ids(self) -> Self:
        if len({dose_time.id for dose_time in self.times}) < len(self.times):
            raise build_field_error("times", "the ids in times must be unique")
        return self

    @model_validator(mode="after")
    def validate_end_date(self) -> Self:
        if self.end_date is not None and self.end_date < self.start_date:
            raise build_field_error("endDate", "endDate must not be before startDate")
        return self


class MedicationSchedule(RecordModel):
    __tablename__ = "medication_schedules"
    __table_args__ = (
        check_range("interval_days", 1, MAX_INTERVAL_DAYS),
        CheckConstraint("end_date >= start_date", name="end_date"),
    )

    plan_id: Mapped[str] = parent_column("medication_plans")
    effective_at: Mapped[datetime]
    dose: Mapped[str]
    times: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    interval_days: Mapped[int]
