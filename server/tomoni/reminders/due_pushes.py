"""The one rule for which pushes are due. The worker applies it to enqueue, and again to send."""

from collections.abc import Collection, Iterator
from datetime import datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ARRAY,
    Connection,
    Text,
    Uuid,
    and_,
    cast,
    func,
    select,
)

from tomoni.database import CoupleId, UserId
from tomoni.records.types.dose_log import DoseLog
from tomoni.reminders.doses import Dose, Schedule, expand_schedules
from tomoni.reminders.models import DeliveryKind
from tomoni.reminders.plans import PlanContext, load_plans

FOLLOW_UP_DELAY = timedelta(minutes=30)
MAX_LATENESS = timedelta(hours=2)
MAX_DOSE_AGE = FOLLOW_UP_DELAY + MAX_LATENESS


class DeliveryKey(NamedTuple):
    recipient_id: UserId
    dose_id: str
    kind: DeliveryKind
    scheduled_at: datetime


class DuePush(NamedTuple):
    plan: PlanContext
    dose: Dose
    kind: DeliveryKind

    @property
    def key(self) -> DeliveryKey:
        return DeliveryKey(self.plan.recipient_id, self.dose.id, self.kind, self.dose.scheduled_at)


def list_due_pushes(
    connection: Connection, now: datetime, couple_ids: Collection[CoupleId] | None = None
) -> list[DuePush]:
    """Return a push for each recent pending dose, for `couple_ids` or for every couple."""
    pushes = [
        push
        for plan, schedules in load_plans(connection, now, couple_ids).items()
        for push in _list_plan_pushes(plan, schedules, now)
    ]
    logged_doses = _load_logged_doses(connection, pushes)
    return [push for push in pushes if (push.plan.couple_id, push.dose.id) not in logged_doses]


def _list_plan_pushes(
    plan: PlanContext, schedules: list[Schedule], now: datetime
) -> Iterator[DuePush]:
    time_zone = ZoneInfo(plan.time_zone)
    # A time that daylight saving skips can move a dose past midnight, so start an hour earlier.
    start_date = (now - MAX_DOSE_AGE - timedelta(hours=1)).astimezone(time_zone).date()
    end_date = now.astimezone(time_zone).date()
    for dose in expand_schedules(plan.plan_id, time_zone, schedules, start_date, end_date):
        age = now - dose.scheduled_at
        if timedelta(0) <= age <= MAX_DOSE_AGE:
            # The follow-up supersedes a first push that could not be delivered.
            yield DuePush(plan, dose, "due" if age < FOLLOW_UP_DELAY else "follow_up")


def _load_logged_doses(connection: Connection, pushes: list[DuePush]) -> set[tuple[CoupleId, str]]:
    candidates = (
        func.unnest(
            cast([push.plan.couple_id for push in pushes], ARRAY(Uuid(as_uuid=False))),
            cast([push.dose.id for push in pushes], ARRAY(Text)),
        )
        .table_valued("couple_id", "id")
        .render_derived()
    )
    rows = connection.execute(
        select(DoseLog.couple_id, DoseLog.id)
        .join(
            candidates,
            and_(DoseLog.couple_id == candidates.c.couple_id, DoseLog.id == candidates.c.id),
        )
        .where(DoseLog.state != "pending")
    )
    return {(row.couple_id, row.id) for row in rows}
