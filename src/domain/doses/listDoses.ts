import { groupBy, sortBy } from '../collections';
import type { DoseLog, MedicationPlan, MedicationSchedule } from '../records';
import { parseDoseId } from './doseIds';
import { expandSchedules, type DateRange, type ScheduledDose } from './expandSchedules';
import { mayHaveDosesAfter } from './schedules';
import { fromEpochDay, toEpochDay, toWallClock } from './zonedTime';

export type DoseState = DoseLog['state'];

export interface Dose extends ScheduledDose {
  plan: MedicationPlan;
  /** In the plan's time zone. */
  time: string;
  state: DoseState;
  doneBy: string | null;
  doneAt: string | null;
  /** The amount of the dose before this one, if it differs. */
  previousDose: string | null;
  /** The time of day that this dose had before, if it has just moved. */
  previousTime: string | null;
}

export interface DoseRecords {
  plans: readonly MedicationPlan[];
  schedules: readonly MedicationSchedule[];
  logs: readonly DoseLog[];
}

/** The doses of all plans in `range`, in time order. A logged dose shows as it was logged. */
export function listDoses({ plans, schedules, logs }: DoseRecords, range: DateRange): Dose[] {
  const schedulesByPlan = groupBy(schedules, (schedule) => schedule.planId);
  const logsByPlan = groupBy(
    logs.filter((log) => log.state !== 'pending' && isInRange(getLogDate(log), range)),
    (log) => log.planId,
  );
  const dateBeforeRange = fromEpochDay(toEpochDay(range.startDate) - 1);
  const doses = plans.flatMap((plan) => {
    const planSchedules = schedulesByPlan.get(plan.id) ?? [];
    const planLogs = logsByPlan.get(plan.id) ?? [];
    return planLogs.length > 0 || mayHaveDosesAfter(planSchedules, dateBeforeRange)
      ? listPlanDoses(plan, planSchedules, planLogs, range)
      : [];
  });
  return sortBy(doses, ({ scheduledAt, plan, id }) => `${scheduledAt} ${plan.name} ${id}`);
}

export function findDose(records: DoseRecords, doseId: string): Dose | undefined {
  const key = parseDoseId(doseId);
  const doses = key ? listDoses(records, { startDate: key.date, endDate: key.date }) : [];
  return doses.find((dose) => dose.id === doseId);
}

function listPlanDoses(
  plan: MedicationPlan,
  schedules: readonly MedicationSchedule[],
  logs: readonly DoseLog[],
  range: DateRange,
): Dose[] {
  // The dose before the range tells whether the first one in it has changed.
  const lookbackDays = Math.max(0, ...schedules.map((schedule) => schedule.intervalDays));
  const startDate = fromEpochDay(toEpochDay(range.startDate) - 2 * lookbackDays);
  const logsById = new Map(logs.map((log) => [log.id, log]));
  const unloggedDoses = expandSchedules(plan, schedules, { ...range, startDate }).filter(
    ({ id }) => !logsById.has(id),
  );
  const doses = sortBy(
    [...unloggedDoses, ...logs.flatMap(toLoggedDose)],
    (dose) => dose.scheduledAt,
  );

  const lastTimes = new Map<string, string>();
  return doses
    .map((dose, index): Dose => {
      const { state = 'pending', doneBy = null, doneAt = null } = logsById.get(dose.id) ?? {};
      const { time } = toWallClock(dose.scheduledAt, plan.timeZone);
      const previousDose = getIfDifferent(doses[index - 1]?.dose, dose.dose);
      const previousTime = getIfDifferent(lastTimes.get(dose.timeId), time);
      lastTimes.set(dose.timeId, time);
      return { ...dose, plan, time, state, doneBy, doneAt, previousDose, previousTime };
    })
    .filter(({ date }) => isInRange(date, range));
}

function toLoggedDose({ id, scheduledAt, dose }: DoseLog): ScheduledDose[] {
  const key = parseDoseId(id);
  return key ? [{ id, date: key.date, timeId: key.timeId, scheduledAt, dose }] : [];
}

/** Runs for every log, so it avoids `parseDoseId`'s regular expression. */
function getLogDate({ id, planId }: DoseLog): string {
  return id.slice(planId.length + 1, planId.length + 11);
}

function isInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

function getIfDifferent(previousValue: string | undefined, value: string): string | null {
  return previousValue && previousValue !== value ? previousValue : null;
}
