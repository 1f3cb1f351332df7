import type { MedicationPlan, MedicationSchedule } from '../records';
import { buildDoseId } from './doseIds';
import { appendSchedule } from './scheduleChanges';
import { findScheduleAt, isOnce, isSameRegimen, isStop, type Regimen } from './schedules';
import { assignTimeIds, buildTimeId, crossesMidnight } from './timeIds';
import { fromEpochDay, toEpochDay, toInstant, toWallClock } from './zonedTime';

export interface ScheduleEdit extends Omit<Regimen, 'times'> {
  times: string[];
  /** Null applies the edit now. A plan's first schedule ignores it. */
  effectiveDate: string | null;
}

export interface PlanState {
  plan: Pick<MedicationPlan, 'id' | 'timeZone'>;
  /** From `listPlanSchedules`; empty for a new plan. */
  planSchedules: readonly MedicationSchedule[];
  loggedDoseIds: ReadonlySet<string>;
}

type Timing = Pick<MedicationSchedule, 'effectiveAt' | 'times'>;

/** The plan's schedules after `edit`. It returns `planSchedules` itself if nothing changes. */
export function reviseSchedules(
  state: PlanState,
  { effectiveDate, ...edit }: ScheduleEdit,
  now: Date,
): readonly MedicationSchedule[] {
  const { plan, planSchedules } = state;
  const requestedAt = new Date(
    Math.max(now.getTime(), effectiveDate ? Date.parse(getDayStart(effectiveDate, plan)) : 0),
  );
  const replacedSchedule = findScheduleAt(planSchedules, requestedAt);
  const previousTimes = findLastRegimen(planSchedules, requestedAt)?.times ?? [];
  const fields = {
    ...edit,
    planId: plan.id,
    effectiveAt: requestedAt.toISOString(),
    times: assignTimeIds(edit.times, previousTimes, planSchedules),
  };
  const startAt = getDayStart(edit.startDate, plan);

  if (!replacedSchedule) {
    return appendSchedule([], { ...fields, effectiveAt: startAt });
  }
  if (isSameRegimen(replacedSchedule, fields)) {
    return planSchedules;
  }
  if (isOnce(replacedSchedule) && isOnce(fields)) {
    const isFirst = replacedSchedule === planSchedules[0];
    const effectiveAt = isFirst ? startAt : replacedSchedule.effectiveAt;
    return planSchedules.map((schedule) =>
      schedule === replacedSchedule ? { ...schedule, ...fields, effectiveAt } : schedule,
    );
  }
  const isDaily = edit.intervalDays === 1 && !isOnce(fields);
  if (!isDaily) {
    return appendSchedule(planSchedules, fields);
  }
  return appendSchedule(planSchedules, {
    ...fields,
    ...resolveMidnightMoves(state, previousTimes, fields),
    endDate: getLastNightDate(replacedSchedule, fields),
  });
}

/** When a plan's only time moves across midnight, an unedited `endDate` follows it. */
function getLastNightDate(
  previous: Regimen,
  { times, startDate, endDate }: Regimen,
): string | null {
  const [previousTime, time, ...otherTimes] = [...previous.times, ...times].map(
    (entry) => entry.time,
  );
  const hasOneTime = times.length === 1 && otherTimes.length === 0;
  if (!hasOneTime || !previousTime || !time || !crossesMidnight(previousTime, time)) {
    return endDate;
  }
  if (endDate === null || endDate !== previous.endDate) {
    return endDate;
  }
  const shiftedDate = fromEpochDay(toEpochDay(endDate) + (time < previousTime ? 1 : -1));
  return shiftedDate < startDate ? endDate : shiftedDate;
}

/** The schedule at `instant`, or the last one before it if that is a stop. */
export function findLastRegimen(
  planSchedules: readonly MedicationSchedule[],
  instant: Date,
): MedicationSchedule | undefined {
  return findScheduleAt(
    planSchedules.filter((schedule) => !isStop(schedule)),
    instant,
  );
}

/**
 * A dose's id holds its date, so a move across midnight needs a new time id: with the old one,
 * 23:00 to 00:30 would give two doses in one night, and the reverse would give none. If one of the
 * night's two times has passed, or its dose is logged, the change waits until both have passed.
 */
function resolveMidnightMoves(
  { plan, planSchedules, loggedDoseIds }: PlanState,
  previousTimes: Regimen['times'],
  requested: Timing,
): Timing {
  const { date, time: requestedTime } = toWallClock(requested.effectiveAt, plan.timeZone);
  let { effectiveAt } = requested;

  const times = requested.times.map(({ id, time }) => {
    const previousTime = previousTimes.find((previous) => previous.id === id)?.time ?? time;
    if (!crossesMidnight(previousTime, time)) {
      return { id, time };
    }
    const [nightTime, eveningTime] =
      time < previousTime ? [time, previousTime] : [previousTime, time];
    const nightDay = toEpochDay(date) + (requestedTime > nightTime ? 1 : 0);
    const eveningAt = toInstant(fromEpochDay(nightDay - 1), eveningTime, plan.timeZone);
    const nightAt = toInstant(fromEpochDay(nightDay), nightTime, plan.timeZone);
    const previousDate = fromEpochDay(previousTime === nightTime ? nightDay : nightDay - 1);
    const previousDoseId = buildDoseId({ planId: plan.id, date: previousDate, timeId: id });
    const isSettled = eveningAt < requested.effectiveAt || loggedDoseIds.has(previousDoseId);
    if (isSettled && nightAt >= effectiveAt) {
      effectiveAt = new Date(Date.parse(nightAt) + 1).toISOString();
    }
    return { id: buildTimeId(time, planSchedules), time };
  });
  return { effectiveAt, times };
}

function getDayStart(date: string, { timeZone }: PlanState['plan']): string {
  return toInstant(date, '00:00', timeZone);
}
