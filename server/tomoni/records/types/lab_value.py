from typing import Annotated, Literal

from pydantic import Field
from sqlalchemy.orm import Mapped

from tomoni.database import check_one_of, check_range
from tomoni.records.base import (
    MAX_LAB_VALUE,
    LabNumber,
    RecordId,
    RecordModel,
    RecordWrite,
    parent_column,
)
from tomoni.schemas import Text

Comparator = Literal["<", ">"]


class LabValueWrite(RecordWrite):
    visit_id: RecordId
    name: Annotated[Text, Field(min_length=1, max_length=40)]
    value: LabNumber
    unit: Annotated[Text, Field(max_length=20)]
    comparator: Comparator | None


class LabValue(RecordModel):
    __tablename__ = "lab_values"
    __table_args__ = (
        check_range("value", 0, MAX_LAB_VALUE),
        check_one_of("comparator", Comparator),
    )

    visit_id: Mapped[str] = parent_column("visits")
    name: Mapped[str]
    value: Mapped[float]
    unit: Mapped[str]
    comparator: Mapped[str | None]
