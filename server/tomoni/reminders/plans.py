"""Loads the running plans whose reminder is on, of linked couples that have the paid tier."""

from collections.abc import Collection
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import Connection, and_, bindparam, case, exists, func, or_, select
from sqlalchemy.orm import aliased

from tomoni.accounts.models import User
from tomoni.couples.models import Couple
from tomoni.database import CoupleId, UserId, is_any_of
from tomoni.records.types.medication_plan import MedicationPlan
from tomoni.records.types.medication_schedule import MedicationSchedule
from tomoni.reminders.doses import Schedule
from tomoni.schemas import Language

# A plan that ended or was stopped longer ago has no recent dose, in any time zone.
ENDED_PLAN_MARGIN = timedelta(days=2)

_Owner = aliased(User)
_Recipient = aliased(User)
_Schedule = aliased(MedicationSchedule)
_LaterSchedule = aliased(MedicationSchedule)

_OWNER_ID = case(
    (MedicationPlan.owner_role == "patient", Couple.patient_id), else_=Couple.partner_id
)
_IS_SUPERSEDED = exists().where(
    _LaterSchedule.couple_id == _Schedule.couple_id,
    _LaterSchedule.plan_id == _Schedule.plan_id,
    _LaterSchedule.effective_at > _Schedule.effective_at,
    _LaterSchedule.effective_at < bindparam("cutoff"),
    # One that was saved earlier may have been cancelled by a stop.
    _LaterSchedule.updated_at >= _Schedule.updated_at,
)
_IS_RUNNING = exists().where(
    _Schedule.couple_id == MedicationPlan.couple_id,
    _Schedule.plan_id == MedicationPlan.id,
    func.jsonb_array_length(_Schedule.times) > 0,
    or_(_Schedule.end_date.is_(None), _Schedule.end_date >= bindparam("cutoff_date")),
    ~_IS_SUPERSEDED,
)
# Each row holds the fields of `PlanContext`, then those of `Schedule`.
_SELECT_SCHEDULES = (
    select(
        MedicationPlan.couple_id,
        MedicationPlan.id,
        MedicationPlan.name,
        MedicationPlan.time_zone,
        _Owner.display_name,
        _Recipient.id,
        _Recipient.language,
        _Recipient.shows_medicine_names,
        *(getattr(MedicationSchedule, name) for name in Schedule._fields),
    )
    .join_from(Couple, MedicationPlan, MedicationPlan.couple_id == Couple.id)
    .join(_Owner, _Owner.id == _OWNER_ID)
    .join(_Recipient, and_(_Recipient.couple_id == Couple.id, _Recipient.id != _Owner.id))
    .join(
        MedicationSchedule,
        and_(
            MedicationSchedule.couple_id == Couple.id,
            MedicationSchedule.plan_id == MedicationPlan.id,
        ),
    )
    .where(
        Couple.pro_until > bindparam("now"),
        MedicationPlan.reminder,
        _Recipient.notify_enabled,
        _IS_RUNNING,
    )
)


class PlanContext(NamedTuple):
    """A plan, with the member who gets its pushes."""

    couple_id: CoupleId
    plan_id: str
    medicine_name: str
    time_zone: str
    owner_name: str | None
    recipient_id: UserId
    language: Language
    shows_medicine_names: bool


def load_plans(
    connection: Connection, now: datetime, couple_ids: Collection[CoupleId] | None
) -> dict[PlanContext, list[Schedule]]:
    query = _SELECT_SCHEDULES
    if couple_ids is not None:
        query = query.where(is_any_of(Couple.id, couple_ids))
    cutoff = now - ENDED_PLAN_MARGIN
    rows = connection.execute(query, {"now": now, "cutoff": cutoff, "cutoff_date": cutoff.date()})

    plan_field_count = len(PlanContext._fields)
    schedules_by_plan: dict[PlanContext, list[Schedule]] = {}
    for row in rows.all():
        plan = PlanContext._make(row[:plan_field_count])
        schedules_by_plan.setdefault(plan, []).append(Schedule._make(row[plan_field_count:]))
    return schedules_by_plan
