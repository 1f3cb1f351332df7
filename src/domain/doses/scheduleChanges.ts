import { buildListChanges } from '../recordChanges';
import {
  createRecordId,
  type MedicationPlan,
  type MedicationSchedule,
  type RecordChange,
  type RecordFields,
} from '../records';
import { findScheduleAt, listPlanSchedules } from './schedules';
import { toWallClock } from './zonedTime';

/** Ends `plan` at `now` and keeps its history. Schedules of other plans are ignored. */
export function buildStopChanges(
  plan: MedicationPlan,
  schedules: readonly MedicationSchedule[],
  now: Date,
): RecordChange[] {
  const planSchedules = listPlanSchedules(plan, schedules);
  const stoppedSchedules = appendSchedule(planSchedules, {
    planId: plan.id,
    effectiveAt: now.toISOString(),
    dose: findScheduleAt(planSchedules, now)?.dose ?? '',
    times: [],
    startDate: toWallClock(now, plan.timeZone).date,
    endDate: null,
    intervalDays: 1,
  });
  return buildScheduleChanges(planSchedules, stoppedSchedules);
}

/** Adds an unsaved schedule, and drops those that would take effect at that instant or later. */
export function appendSchedule(
  planSchedules: readonly MedicationSchedule[],
  fields: RecordFields<'medicationSchedule'>,
): MedicationSchedule[] {
  const metadata = { updatedAt: fields.effectiveAt, updatedBy: null, revision: 0 };
  return [
    ...planSchedules.filter((schedule) => schedule.effectiveAt < fields.effectiveAt),
    { recordType: 'medicationSchedule', id: createRecordId(), ...metadata, ...fields },
  ];
}

/** The changes that turn a plan's `storedSchedules` into `schedules`. */
export function buildScheduleChanges(
  storedSchedules: readonly MedicationSchedule[],
  schedules: readonly MedicationSchedule[],
): RecordChange[] {
  const rows = schedules.map(({ recordType, id, updatedAt, updatedBy, revision, ...fields }) => ({
    id,
    fields,
  }));
  return buildListChanges('medicationSchedule', storedSchedules, rows);
}
