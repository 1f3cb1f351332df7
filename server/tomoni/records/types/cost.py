import datetime
from typing import Annotated, Literal

from pydantic import Field
from sqlalchemy.orm import Mapped

from tomoni.database import check_one_of, check_range
from tomoni.records.base import (
    MAX_YEN,
    Note,
    RecordId,
    RecordModel,
    RecordWrite,
    Yen,
    link_column,
    parent_column,
)
from tomoni.schemas import Date, Role, Text

Category = Literal["consultation", "medication", "transport", "other"]


class CostWrite(RecordWrite):
    cycle_id: RecordId | None
    visit_id: RecordId | None
    date: Date
    category: Category
    payee: Annotated[Text, Field(max_length=100)]
    amount_yen: Yen
    note: Note | None
    recipient_role: Role
    is_deductible: bool


class Cost(RecordModel):
    __tablename__ = "costs"
    __table_args__ = (
        check_one_of("category", Category),
        check_range("amount_yen", 0, MAX_YEN),
        check_one_of("recipient_role", Role),
    )

    cycle_id: Mapped[str | None] = parent_column("cycles")
    visit_id: Mapped[str | None] = link_column("visits")
    date: Mapped[datetime.date]
    category: Mapped[str]
    payee: Mapped[str]
    amount_yen: Mapped[int]
    note: Mapped[str | None]
    recipient_role: Mapped[str]
    is_deductible: Mapped[bool]
