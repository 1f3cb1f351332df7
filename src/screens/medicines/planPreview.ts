import { expandSchedules, type ScheduledDose } from '@domain/doses/expandSchedules';
import { reviseSchedules, type PlanState, type ScheduleEdit } from '@domain/doses/reviseSchedules';
import { listNextDoses } from '@domain/doses/runningPlans';
import { isOnce } from '@domain/doses/schedules';
import { DAY_MS } from '@domain/doses/zonedTime';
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

/** The unlogged one-time dose that `edit` sets, if it lies within the day before `now`. */
export function findPassedOneTimeDose(
  state: PlanState,
  edit: ScheduleEdit,
  now: Date,
): ScheduledDose | undefined {
  const { plan, planSchedules, loggedDoseIds } = state;
  const schedules = reviseSchedules(state, edit, now);
  const schedule = schedules.find((candidate) => !planSchedules.includes(candidate));
  if (!schedule || !isOnce(schedule)) {
    return undefined;
  }
  const range = { startDate: schedule.startDate, endDate: schedule.startDate };
  return expandSchedules(plan, [schedule], range).find(({ id, scheduledAt }) => {
    const ageMs = now.getTime() - Date.parse(scheduledAt);
    return ageMs > 0 && ageMs < DAY_MS && !loggedDoseIds.has(id);
  });
}
