import datetime
from typing import Literal

from sqlalchemy.orm import Mapped

from tomoni.database import check_one_of, check_range
from tomoni.records.base import (
    MAX_LAB_VALUE,
    MAX_MEASUREMENT,
    LabNumber,
    Measurement,
    RecordId,
    RecordModel,
    RecordWrite,
    parent_column,
)
from tomoni.schemas import Date

Kind = Literal["urine", "blood", "ultrasound"]
UrineResult = Literal["positive", "negative", "unclear"]
Heartbeat = Literal["yes", "no", "unchecked"]


class PregnancyTestWrite(RecordWrite):
    cycle_id: RecordId
    date: Date
    kind: Kind
    urine_result: UrineResult | None
    hcg: LabNumber | None
    sac_mm: Measurement | None
    heartbeat: Heartbeat


class PregnancyTest(RecordModel):
    __tablename__ = "pregnancy_tests"
    __table_args__ = (
        check_one_of("kind", Kind),
        check_one_of("urine_result", UrineResult),
        check_range("hcg", 0, MAX_LAB_VALUE),
        check_range("sac_mm", 0, MAX_MEASUREMENT),
        check_one_of("heartbeat", Heartbeat),
    )

    cycle_id: Mapped[str] = parent_column("cycles")
    date: Mapped[datetime.date]
    kind: Mapped[str]
    urine_result: Mapped[str | None]
    hcg: Mapped[float | None]
    sac_mm: Mapped[float | None]
    heartbeat: Mapped[str]
