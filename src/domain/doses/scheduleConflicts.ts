import { groupBy, sortBy } from '../collections';
import type { MedicationPlan, MedicationSchedule } from '../records';
import { findScheduleAt, isSameRegimen, listPlanSchedules } from './schedules';
import { DAY_MS } from './zonedTime';

/** A schedule does not record which one its author saw, so closeness in time stands in for it. */
const MAX_EDIT_GAP_MS = DAY_MS;
const MAX_CONFLICT_AGE_MS = 7 * DAY_MS;

export interface ScheduleConflict {
  /** Changes with each further edit of the plan. */
  id: string;
  plan: MedicationPlan;
  currentSchedule: MedicationSchedule;
}

/**
 * The plans whose last edit followed a different edit by the other member within a day. Schedules
 * are not merged, so the later edit may have reverted the earlier one without either noticing.
 */
export function listScheduleConflicts(
  plans: readonly MedicationPlan[],
  schedules: readonly MedicationSchedule[],
  now: Date,
): ScheduleConflict[] {
  const cutoff = new Date(now.getTime() - MAX_CONFLICT_AGE_MS).toISOString();
  const schedulesByPlan = groupBy(schedules, (schedule) => schedule.planId);
  return plans.flatMap((plan) => {
    const planSchedules = schedulesByPlan.get(plan.id) ?? [];
    if (planSchedules.every(({ updatedAt }) => updatedAt < cutoff)) {
      return [];
    }
    // The first schedule creates the plan, and is not an edit.
    const edits = sortBy(planSchedules, ({ updatedAt }) => updatedAt).slice(1);
    const lastEdit = edits.at(-1);
    const otherEdit = edits.filter((edit) => edit.updatedBy !== lastEdit?.updatedBy).at(-1);
    const currentSchedule = findScheduleAt(listPlanSchedules(plan, planSchedules), now);
    return lastEdit && otherEdit && currentSchedule && isConflict(otherEdit, lastEdit)
      ? [{ id: `${otherEdit.id} ${lastEdit.id}`, plan, currentSchedule }]
      : [];
  });
}

function isConflict(earlierEdit: MedicationSchedule, laterEdit: MedicationSchedule): boolean {
  const gapMs = Date.parse(laterEdit.updatedAt) - Date.parse(earlierEdit.updatedAt);
  return gapMs < MAX_EDIT_GAP_MS && !isSameRegimen(earlierEdit, laterEdit);
}
