from datetime import date, time
from typing import Literal, Self

from pydantic import model_validator
from sqlalchemy.orm import Mapped

from tomoni.database import check_one_of, check_range
from tomoni.records.base import MAX_COUNT, Count, RecordId, RecordModel, RecordWrite, parent_column
from tomoni.schemas import Date, Time, build_field_error

Method = Literal["conventional", "icsi", "split"]

COUNT_COLUMN_NAMES = ("retrieved", "mature", "immature", "degenerated", "fertilised", "frozen")


def _is_over_limit(count: int | None, limit: int | None) -> bool:
    """Counts arrive over a week, so a rule applies only once both of its sides are known."""
    return count is not None and limit is not None and count > limit


class IvfRecordWrite(RecordWrite):
    cycle_id: RecordId
    retrieval_date: Date
    retrieval_time: Time | None
    retrieved: Count | None
    mature: Count | None
    immature: Count | None
    degenerated: Count | None
    method: Method | None
    fertilised: Count | None
    frozen: Count | None

    @model_validator(mode="after")
    def validate_counts(self) -> Self:
        classified_count = (self.mature or 0) + (self.immature or 0) + (self.degenerated or 0)
        if _is_over_limit(classified_count, self.retrieved):
            raise build_field_error(
                "retrieved", "mature + immature + degenerated must not exceed retrieved"
            )
        if _is_over_limit(self.fertilised, self.retrieved):
            raise build_field_error("fertilised", "fertilised must not exceed retrieved")
        if self.method == "icsi" and _is_over_limit(self.fertilised, self.mature):
            raise build_field_error(
                "fertilised", "fertilised must not exceed mature when method is icsi"
            )
        if _is_over_limit(self.frozen, self.fertilised):
            raise build_field_error("frozen", "frozen must not exceed fertilised")
        return self


class IvfRecord(RecordModel):
    __tablename__ = "ivf_records"
    __table_args__ = (
        check_one_of("method", Method),
        *(check_range(column_name, 0, MAX_COUNT) for column_name in COUNT_COLUMN_NAMES),
    )

    cycle_id: Mapped[str] = parent_column("cycles")
    retrieval_date: Mapped[date]
    retrieval_time: Mapped[time | None]
    retrieved: Mapped[int | None]
    mature: Mapped[int | None]
    immature: Mapped[int | None]
    degenerated: Mapped[int | None]
    method: Mapped[str | None]
    fertilised: Mapped[int | None]
    frozen: Mapped[int | None]
