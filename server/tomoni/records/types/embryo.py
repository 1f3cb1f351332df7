import re
from datetime import date
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator
from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from tomoni.database import check_one_of, check_range
from tomoni.records.base import RecordId, RecordModel, RecordWrite, link_column, parent_column
from tomoni.schemas import Date, Text, build_field_error

Stage = Literal["cleavage", "morula", "early_blastocyst", "blastocyst"]
Status = Literal["frozen", "fresh", "transferred", "discarded"]

MIN_DAY = 2
MAX_DAY = 7
BLASTOCYST_GRADE = re.compile("[1-6][ABC][ABC]")


class EmbryoWrite(RecordWrite):
    ivf_record_id: RecordId
    day: Annotated[int, Field(ge=MIN_DAY, le=MAX_DAY)]
    stage: Stage
    grade: Annotated[Text, Field(min_length=1, max_length=10)] | None
    status: Status
    transfer_date: Date | None
    transfer_cycle_id: RecordId | None

    @model_validator(mode="after")
    def validate_grade(self) -> Self:
        if self.stage == "blastocyst" and self.grade and not BLASTOCYST_GRADE.fullmatch(self.grade):
            raise build_field_error(
                "grade", f"grade must match {BLASTOCYST_GRADE.pattern} when stage is blastocyst"
            )
        return self

    @model_validator(mode="after")
    def validate_transfer_date(self) -> Self:
        if (self.status == "transferred") != (self.transfer_date is not None):
            raise build_field_error(
                "transferDate", "transferDate must be set exactly when status is transferred"
            )
        return self


class Embryo(RecordModel):
    __tablename__ = "embryos"
    __table_args__ = (
        check_range("day", MIN_DAY, MAX_DAY),
        check_one_of("stage", Stage),
        check_one_of("status", Status),
        CheckConstraint(
            "(status = 'transferred') = (transfer_date IS NOT NULL)", name="transferred_has_date"
        ),
    )

    ivf_record_id: Mapped[str] = parent_column("ivf_records")
    day: Mapped[int]
    stage: Mapped[str]
    grade: Mapped[str | None]
    status: Mapped[str]
    transfer_date: Mapped[date | None]
    transfer_cycle_id: Mapped[str | None] = link_column("cycles")
