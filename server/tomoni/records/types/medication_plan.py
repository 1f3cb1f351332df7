from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import Field, field_validator
from sqlalchemy.orm import Mapped

from tomoni.database import check_one_of
from tomoni.records.base import Name, RecordId, RecordModel, RecordWrite, parent_column
from tomoni.schemas import Role

MedicationType = Literal["injection_pen", "injection_syringe", "nasal", "vaginal", "patch", "oral"]

# The excluded names are files in the time zone database that no phone can resolve.
TIME_ZONE_NAMES = frozenset(available_timezones() - {"Factory", "localtime"})


class MedicationPlanWrite(RecordWrite):
    cycle_id: RecordId
    type: MedicationType
    name: Name
    reminder: bool
    owner_role: Role
    time_zone: Annotated[str, Field(max_length=64, examples=["Asia/Tokyo"])]
    is_time_critical: bool

    @field_validator("time_zone")
    @classmethod
    def validate_time_zone(cls, time_zone: str) -> str:
        if time_zone not in TIME_ZONE_NAMES:
            raise ValueError("timeZone must be an IANA time zone name, such as Asia/Tokyo")
        return time_zone


class MedicationPlan(RecordModel):
    __tablename__ = "medication_plans"
    __table_args__ = (check_one_of("type", MedicationType), check_one_of("owner_role", Role))

    cycle_id: Mapped[str] = parent_column("cycles")
    type: Mapped[str]
    name: Mapped[str]
    reminder: Mapped[bool]
    owner_role: Mapped[str]
    time_zone: Mapped[str]
    is_time_critical: Mapped[bool]
