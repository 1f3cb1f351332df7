from typing import Literal

from sqlalchemy.orm import Mapped

from tomoni.database import check_one_of, check_range
from tomoni.records.base import (
    MAX_MEASUREMENT,
    Measurement,
    RecordId,
    RecordModel,
    RecordWrite,
    parent_column,
)

Side = Literal["left", "right"]


class FollicleWrite(RecordWrite):
    visit_id: RecordId
    side: Side
    size_mm: Measurement


class Follicle(RecordModel):
    __tablename__ = "follicles"
    __table_args__ = (check_one_of("side", Side), check_range("size_mm", 0, MAX_MEASUREMENT))

    visit_id: Mapped[str] = parent_column("visits")
    side: Mapped[str]
    size_mm: Mapped[float]
