from datetime import date
from typing import Annotated, Literal

from pydantic import Field
from sqlalchemy.orm import Mapped

from tomoni.database import check_one_of, check_range
from tomoni.records.base import (
    MAX_YEN,
    Name,
    RecordId,
    RecordModel,
    RecordWrite,
    Yen,
    link_column,
    link_list_column,
)
from tomoni.schemas import Date

Kind = Literal["public_subsidy", "private_insurance", "health_insurance"]
Status = Literal["planned", "applied", "approved", "paid", "rejected"]


class ClaimWrite(RecordWrite):
    cycle_id: RecordId | None
    kind: Kind
    name: Name
    status: Status
    applied_on: Date | None
    amount_expected_yen: Yen | None
    amount_received_yen: Yen
    # Without fail_fast, one batch could produce half a million error messages.
    cost_ids: Annotated[list[RecordId], Field(max_length=1000, fail_fast=True)]


class Claim(RecordModel):
    __tablename__ = "claims"
    __table_args__ = (
        check_one_of("kind", Kind),
        check_one_of("status", Status),
        check_range("amount_expected_yen", 0, MAX_YEN),
        check_range("amount_received_yen", 0, MAX_YEN),
    )

    cycle_id: Mapped[str | None] = link_column("cycles")
    kind: Mapped[str]
    name: Mapped[str]
    status: Mapped[str]
    applied_on: Mapped[date | None]
    amount_expected_yen: Mapped[int | None]
    amount_received_yen: Mapped[int]
    cost_ids: Mapped[list[str]] = link_list_column("costs")
