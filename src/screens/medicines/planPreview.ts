import type { ScheduledDose } from '@domain/doses/expandSchedules';
import { reviseSchedules, type PlanState, type ScheduleEdit } from '@domain/doses/reviseSchedules';
import { listNextDoses } from '@domain/doses/runningPlans';
import type { MedicationSchedule } from '@domain/records';
import { listDueDoses } from './planChanges';

const PREVIEW_DOSE_COUNT = 4;
const MAX_SEARCH_COUNT = 60;

interface PlanPreview {
  schedules: readonly MedicationSchedule[];
  /** The next unlogged doses. For a change from a later date, they start with the last one before it. */
  nextDoses: ScheduledDose[];
  /** Zero unless the plan is new. */
  dueDoseCount: number;
}

export function previewPlan(state: PlanState, edit: ScheduleEdit, now: Date): PlanPreview {
  const { plan, planSchedules, loggedDoseIds } = state;
  const schedules = reviseSchedules(state, edit, now);

  const changeAt =
    schedules.find((schedule) => !planSchedules.includes(schedule))?.effectiveAt ?? '';
  const doses = listNextDoses(plan, schedules, now, MAX_SEARCH_COUNT).filter(
    ({ id }) => !loggedDoseIds.has(id),
  );
  const unchangedCount = doses.filter((dose) => dose.scheduledAt < changeAt).length;
  const nextDoses = doses.slice(Math.max(0, unchangedCount - 1));
  return {
    schedules,
    nextDoses: nextDoses.slice(0, PREVIEW_DOSE_COUNT),
    dueDoseCount: planSchedules.length === 0 ? listDueDoses(plan, schedules, now).length : 0,
  };
}
