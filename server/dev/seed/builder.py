"""Builds demo records from day offsets, where 0 is today and -1 is yesterday."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from tomoni.records.mutations import Upsert
from tomoni.records.registry import RECORD_TYPES_BY_NAME, RecordKey

TIME_ZONE = ZoneInfo("Asia/Tokyo")
CLINIC = "Sakura Clinic"
LAB_UNITS = {"E2": "pg/mL", "LH": "mIU/mL", "FSH": "mIU/mL", "P4": "ng/mL", "AMH": "ng/mL"}


class HistoryBuilder:
    def __init__(self, now: datetime, patient_id: str) -> None:
        self.now = now
        self.patient_id = patient_id
        self.upserts: list[Upsert] = []

    def get_date(self, day: int) -> date:
        return self.now.astimezone(TIME_ZONE).date() + timedelta(days=day)

    def get_instant(self, day: int, time_of_day: str) -> datetime:
        local_time = time.fromisoformat(time_of_day)
        return datetime.combine(self.get_date(day), local_time, TIME_ZONE).astimezone(UTC)

    def add_record(self, type_name: str, record_id: str | None = None, **fields: object) -> str:
        """Validate `fields` as a client's write would be. An omitted field is null."""
        record_type = RECORD_TYPES_BY_NAME[type_name]
        schema = record_type.write_schema
        validated_fields = schema.model_validate(
            {**dict.fromkeys(schema.model_fields), **fields, "updated_at": self.now}, by_name=True
        )
        key = RecordKey(record_type, record_id or f"demo-{len(self.upserts)}")
        self.upserts.append(Upsert(key, validated_fields))
        return key.id

    def add_cycle(self, step: str, label: str, day: int, outcome: str | None) -> str:
        return self.add_record(
            "cycle",
            step=step,
            label=label,
            start_date=self.get_date(day),
            status="closed" if outcome else "active",
            outcome=outcome,
        )

    def add_cost(self, cycle_id: str | None, day: int, amount_yen: int, **fields: object) -> str:
        defaults = {
            "category": "consultation",
            "payee": CLINIC,
            "recipient_role": "patient",
            "is_deductible": True,
        }
        required_fields = {
            "cycle_id": cycle_id,
            "date": self.get_date(day),
            "amount_yen": amount_yen,
        }
        return self.add_record("cost", None, **{**defaults, **required_fields, **fields})

    def add_visit(self, cycle_id: str, day: int, fee_yen: int | None, **fields: object) -> str:
        defaults = {"clinic": CLINIC, "purpose": "scan", "time": "08:30"}
        visit_id = self.add_record(
            "visit", None, cycle_id=cycle_id, date=self.get_date(day), **{**defaults, **fields}
        )
        if fee_yen:
            self.add_cost(cycle_id, day, fee_yen, visit_id=visit_id)
        return visit_id

    def add_findings(
        self, visit_id: str, right: list[float], left: list[float], **lab_values: float
    ) -> None:
        for side, sizes in (("right", right), ("left", left)):
            for size in sizes:
                self.add_record("follicle", visit_id=visit_id, side=side, size_mm=size)
        for name, value in lab_values.items():
            self.add_record(
                "labValue", visit_id=visit_id, name=name, value=value, unit=LAB_UNITS[name]
            )

    def add_plan(
        self, cycle_id: str, plan_type: str, name: str, *, is_time_critical: bool = False
    ) -> str:
        return self.add_record(
            "medicationPlan",
            cycle_id=cycle_id,
            type=plan_type,
            name=name,
            reminder=True,
            owner_role="patient",
            time_zone=TIME_ZONE.key,
            is_time_critical=is_time_critical,
        )

    def add_schedule(self, plan_id: str, dose: str, times: list[str], days: range) -> None:
        """Add the schedule, and log each dose that is already due as done."""
        self.add_record(
            "medicationSchedule",
            plan_id=plan_id,
            effective_at=self.get_instant(days[0], "00:00"),
            dose=dose,
            times=[{"id": f"time-{index}", "time": value} for index, value in enumerate(times)],
            start_date=self.get_date(days[0]),
            end_date=self.get_date(days[-1]),
            interval_days=days.step,
        )
        for day in days:
            for index, time_of_day in enumerate(times):
                scheduled_at = self.get_instant(day, time_of_day)
                done_at = scheduled_at + timedelta(minutes=4)
                if done_at < self.now:
                    self.add_record(
                        "doseLog",
                        f"{plan_id}:{self.get_date(day)}:time-{index}",
                        plan_id=plan_id,
                        scheduled_at=scheduled_at,
                        dose=dose,
                        state="done",
                        done_by=self.patient_id,
                        done_at=done_at,
                    )
