import { buildLogChange } from '@domain/doses/doseLogs';
import { expandSchedules, type ScheduledDose } from '@domain/doses/expandSchedules';
import { reviseSchedules, type PlanState } from '@domain/doses/reviseSchedules';
import { buildScheduleChanges } from '@domain/doses/scheduleChanges';
import { toWallClock } from '@domain/doses/zonedTime';
import { buildSaveChanges } from '@domain/recordChanges';
import type { MedicationPlan, MedicationSchedule, RecordChange } from '@domain/records';
import type { PlanFormOutput } from './planForm';

interface SaveContext {
  /** Undefined for a new plan. */
  storedPlan: MedicationPlan | undefined;
  state: PlanState;
  userId: string;
  now: Date;
}

export function buildPlanChanges(
  { isActive, pastDoses, schedule, ...planFields }: PlanFormOutput,
  { storedPlan, state, userId, now }: SaveContext,
): RecordChange[] {
  const { plan, planSchedules } = state;
  const fields = { ...planFields, timeZone: plan.timeZone };
  const planChanges = buildSaveChanges('medicationPlan', storedPlan, fields, plan.id);
  if (!isActive) {
    return planChanges;
  }

  const schedules = reviseSchedules(state, schedule, now);
  const dueDoses = storedPlan ? [] : listDueDoses(plan, schedules, now);
  const savedSchedules =
    pastDoses === 'exclude' && dueDoses.length > 0
      ? schedules.map((first) => ({ ...first, effectiveAt: now.toISOString() }))
      : schedules;
  const logChanges = (pastDoses === 'done' ? dueDoses : []).map((dose) =>
    buildLogChange({ ...dose, plan }, 'done', { doneBy: userId, doneAt: dose.scheduledAt }),
  );
  return [...planChanges, ...buildScheduleChanges(planSchedules, savedSchedules), ...logChanges];
}

/** The doses of a new plan's `schedules` that lie before `now`. */
export function listDueDoses(
  plan: PlanState['plan'],
  schedules: readonly MedicationSchedule[],
  now: Date,
): ScheduledDose[] {
  const endDate = toWallClock(now, plan.timeZone).date;
  const range = { startDate: schedules[0]?.startDate ?? endDate, endDate };
  return expandSchedules(plan, schedules, range).filter(
    (dose) => dose.scheduledAt < now.toISOString(),
  );
}
