import { buildSaveChanges } from '../recordChanges';
import type { MedicationPlan, MedicationSchedule, RecordChange, RecordFields } from '../records';
import { findScheduleAt, listPlanSchedules } from './schedules';
import { toWallClock } from './zonedTime';

/** Ends `plan` at `now` and keeps its history. Schedules of other plans are ignored. */
export function buildStopChanges(
  plan: MedicationPlan,
  schedules: readonly MedicationSchedule[],
  now: Date,
): RecordChange[] {
  const planSchedules = listPlanSchedules(plan, schedules);
  return buildAddScheduleChanges(planSchedules, {
    planId: plan.id,
    effectiveAt: now.toISOString(),
    dose: findScheduleAt(planSchedules, now)?.dose ?? '',
    times: [],
    startDate: toWallClock(now, plan.timeZone).date,
    endDate: null,
    intervalDays: 1,
  });
}

/** Adds a schedule, and deletes those that would take effect at the same instant or later. */
function buildAddScheduleChanges(
  planSchedules: readonly MedicationSchedule[],
  fields: RecordFields<'medicationSchedule'>,
): RecordChange[] {
  const deletions = planSchedules
    .filter((schedule) => schedule.effectiveAt >= fields.effectiveAt)
    .map(({ recordType, id }): RecordChange => ({ operation: 'delete', recordType, id }));
  return [...buildSaveChanges('medicationSchedule', undefined, fields), ...deletions];
}
