import json
from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest

from dev.settings import SERVER_DIRECTORY
from tomoni.clock import format_instant
from tomoni.reminders.doses import Schedule, expand_schedules

CASES = json.loads(
    (SERVER_DIRECTORY.parent / "test/vectors/doseExpansion.json").read_text(encoding="utf-8")
)["cases"]


def parse_schedule(fields):
    return Schedule(
        id=fields["id"],
        updated_at=datetime.fromisoformat(fields["updatedAt"]),
        effective_at=datetime.fromisoformat(fields["effectiveAt"]),
        dose=fields["dose"],
        times=fields["times"],
        start_date=date.fromisoformat(fields["startDate"]),
        end_date=fields["endDate"] and date.fromisoformat(fields["endDate"]),
        interval_days=fields["intervalDays"],
    )


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_expansion_matches_the_shared_vector(case):
    plan = case["plan"]

    doses = expand_schedules(
        plan["id"],
        ZoneInfo(plan["timeZone"]),
        [parse_schedule(fields) for fields in case["schedules"] if fields["planId"] == plan["id"]],
        date.fromisoformat(case["range"]["startDate"]),
        date.fromisoformat(case["range"]["endDate"]),
    )

    assert [
        {"id": dose.id, "scheduledAt": format_instant(dose.scheduled_at), "dose": dose.dose}
        for dose in doses
    ] == case["expectedDoses"]
