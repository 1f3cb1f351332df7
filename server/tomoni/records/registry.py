"""The record types. Routes, OpenAPI, sync, cascades and joins are all derived from this list."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any, NamedTuple

from sqlalchemy import ARRAY, Column, Table

from tomoni.records.base import RecordModel, RecordWrite
from tomoni.records.types.calendar_event import CalendarEvent, CalendarEventWrite
from tomoni.records.types.claim import Claim, ClaimWrite
from tomoni.records.types.cost import Cost, CostWrite
from tomoni.records.types.cycle import Cycle, CycleWrite
from tomoni.records.types.dose_log import DoseLog, DoseLogWrite
from tomoni.records.types.embryo import Embryo, EmbryoWrite
from tomoni.records.types.follicle import Follicle, FollicleWrite
from tomoni.records.types.ivf_record import IvfRecord, IvfRecordWrite
from tomoni.records.types.lab_value import LabValue, LabValueWrite
from tomoni.records.types.medication_plan import MedicationPlan, MedicationPlanWrite
from tomoni.records.types.medication_schedule import MedicationSchedule, MedicationScheduleWrite
from tomoni.records.types.pregnancy_test import PregnancyTest, PregnancyTestWrite
from tomoni.records.types.semen_analysis import SemenAnalysis, SemenAnalysisWrite
from tomoni.records.types.visit import Visit, VisitWrite


@dataclass(frozen=True, eq=False)
class RecordType:
    name: str
    model: type[RecordModel]
    write_schema: type[RecordWrite]

    @property
    def table(self) -> Table:
        return self.model.__table__

    @cached_property
    def references(self) -> list["Reference"]:
        """The columns of this type that hold ids of other records."""
        types_by_table_name = {record_type.table.name: record_type for record_type in RECORD_TYPES}
        return [
            Reference(
                source=self,
                column=column,
                target=types_by_table_name[column.info["target_table"]],
                is_parent=column.info["is_parent"],
            )
            for column in self.table.columns
            if "target_table" in column.info
        ]

    @cached_property
    def incoming_references(self) -> list["Reference"]:
        """The columns of other types that hold ids of this type."""
        return [
            reference
            for record_type in RECORD_TYPES
            for reference in record_type.references
            if reference.target is self
        ]


@dataclass(frozen=True, eq=False)
class Reference:
    source: RecordType
    column: Column[Any]
    target: RecordType
    is_parent: bool

    @property
    def is_list(self) -> bool:
        return isinstance(self.column.type, ARRAY)


class RecordKey(NamedTuple):
    """Identifies a record within a couple."""

    record_type: RecordType
    id: str


RECORD_TYPES = (
    RecordType("cycle", Cycle, CycleWrite),
    RecordType("visit", Visit, VisitWrite),
    RecordType("follicle", Follicle, FollicleWrite),
    RecordType("labValue", LabValue, LabValueWrite),
    RecordType("semenAnalysis", SemenAnalysis, SemenAnalysisWrite),
    RecordType("ivfRecord", IvfRecord, IvfRecordWrite),
    RecordType("embryo", Embryo, EmbryoWrite),
    RecordType("pregnancyTest", PregnancyTest, PregnancyTestWrite),
    RecordType("calendarEvent", CalendarEvent, CalendarEventWrite),
    RecordType("medicationPlan", MedicationPlan, MedicationPlanWrite),
    RecordType("medicationSchedule", MedicationSchedule, MedicationScheduleWrite),
    RecordType("doseLog", DoseLog, DoseLogWrite),
    RecordType("cost", Cost, CostWrite),
    RecordType("claim", Claim, ClaimWrite),
)

RECORD_TYPES_BY_NAME = {record_type.name: record_type for record_type in RECORD_TYPES}
