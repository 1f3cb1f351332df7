"""Dose expansion.

The app has the same function, and test/vectors/doseExpansion.json holds both to the same results.
"""

from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo


class Schedule(NamedTuple):
    id: str
    updated_at: datetime
    effective_at: datetime
    dose: str
    times: list[dict[str, str]]
    start_date: date
    end_date: date | None
    interval_days: int


class Dose(NamedTuple):
    id: str
    scheduled_at: datetime
    dose: str


def expand_schedules(
    plan_id: str,
    time_zone: ZoneInfo,
    schedules: Sequence[Schedule],
    start_date: date,
    end_date: date,
) -> list[Dose]:
    """Return the plan's doses from `start_date` to `end_date` in `time_zone`, in time order."""
    doses: dict[str, Dose] = {}
    for schedule in sorted(
        _omit_cancelled_schedules(schedules),
        key=lambda item: (item.effective_at, item.updated_at, item.id),
    ):
        occurrences = (
            Dose(
                id=f"{plan_id}:{dose_date}:{entry['id']}",
                scheduled_at=_to_instant(dose_date, entry["time"], time_zone),
                dose=schedule.dose,
            )
            for dose_date in _list_dose_dates(schedule, start_date, end_date)
            for entry in schedule.times
        )
        doses = _apply_schedule(doses, occurrences, schedule.effective_at)
    return sorted(doses.values(), key=lambda dose: (dose.scheduled_at, dose.id))


def _omit_cancelled_schedules(schedules: Sequence[Schedule]) -> list[Schedule]:
    """Drop each schedule that was saved before a stop and would take effect after it."""
    stops = [schedule for schedule in schedules if not schedule.times]
    return [
        schedule
        for schedule in schedules
        if not any(
            stop.effective_at < schedule.effective_at and stop.updated_at > schedule.updated_at
            for stop in stops
        )
    ]


def _apply_schedule(
    doses: dict[str, Dose], occurrences: Iterable[Dose], effective_at: datetime
) -> dict[str, Dose]:
    """Replace, add and remove only those `doses` that are not yet due at `effective_at`."""
    result = {dose.id: dose for dose in doses.values() if dose.scheduled_at < effective_at}
    for occurrence in occurrences:
        if occurrence.id in result:
            continue
        if occurrence.scheduled_at >= effective_at:
            result[occurrence.id] = occurrence
        elif replaced_dose := doses.get(occurrence.id):
            # The dose moved to a time that has passed. It keeps its old time on this date.
            result[occurrence.id] = occurrence._replace(scheduled_at=replaced_dose.scheduled_at)
    return result


def _list_dose_dates(schedule: Schedule, start_date: date, end_date: date) -> Iterator[date]:
    first_date = max(start_date, schedule.start_date)
    last_date = min(end_date, schedule.end_date or end_date)
    days_to_next_dose = (schedule.start_date - first_date).days % schedule.interval_days
    for offset in range(
        days_to_next_dose, (last_date - first_date).days + 1, schedule.interval_days
    ):
        yield first_date + timedelta(days=offset)


def _to_instant(dose_date: date, time_of_day: str, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(dose_date, time.fromisoformat(time_of_day), time_zone).astimezone(UTC)
