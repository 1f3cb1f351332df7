from datetime import date
from typing import Literal, Self

from pydantic import model_validator
from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped

from tomoni.database import check_one_of
from tomoni.records.base import RecordModel, RecordWrite, ShortText
from tomoni.schemas import Date, build_field_error

Step = Literal["timing", "aih", "ivf"]
Status = Literal["active", "closed"]
Outcome = Literal[
    "pregnant", "not_pregnant", "cancelled", "unknown", "freeze_all", "pregnancy_loss"
]


class CycleWrite(RecordWrite):
    step: Step
    start_date: Date
    label: ShortText | None
    status: Status
    outcome: Outcome | None
    expected_ovulation: Date | None
    expected_period: Date | None

    @model_validator(mode="after")
    def validate_outcome(self) -> Self:
        if (self.status == "closed") != (self.outcome is not None):
            raise build_field_error("outcome", "outcome must be set exactly when status is closed")
        return self


class Cycle(RecordModel):
    __tablename__ = "cycles"
    __table_args__ = (
        check_one_of("step", Step),
        check_one_of("status", Status),
        check_one_of("outcome", Outcome),
        CheckConstraint("(status = 'closed') = (outcome IS NOT NULL)", name="closed_has_outcome"),
        Index(
            "cycles_one_active_idx",
            "couple_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
    )

    step: Mapped[str]
    start_date: Mapped[date]
    label: Mapped[str | None]
    status: Mapped[str]
    outcome: Mapped[str | None]
    expected_ovulation: Mapped[date | None]
    expected_period: Mapped[date | None]
