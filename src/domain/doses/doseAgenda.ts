import type { DateRange } from './expandSchedules';
import type { Dose } from './listDoses';
import { fromEpochDay, MINUTE_MS, toEpochDay, toInstant, toWallClock } from './zonedTime';

/** A dose before this time of day belongs to the night of the previous date. */
export const NIGHT_END_TIME = '04:00';
export const OVERDUE_LOOKBACK_DAYS = 30;

const GRACE_PERIOD_MS = 30 * MINUTE_MS;
const UNDO_PERIOD_MS = 10 * MINUTE_MS;

export interface DoseAgenda {
  /** Pending doses from before yesterday. */
  older: Dose[];
  /** Pending doses of yesterday and today, and those just logged, so that Undo stays in reach. */
  overdue: Dose[];
  /** The rest of today's doses. */
  today: Dose[];
  /** Both counts include today's overdue doses. */
  doneCount: number;
  totalCount: number;
  /** The instant at which today's list ends. */
  endAt: string;
}

/** Covers the agenda of `currentDate`, with a margin for plans in other zones. */
export function getAgendaRange(currentDate: string): DateRange {
  const currentDay = toEpochDay(currentDate);
  return {
    startDate: fromEpochDay(currentDay - OVERDUE_LOOKBACK_DAYS),
    endDate: fromEpochDay(currentDay + 2),
  };
}

/** Sorts `doses` into the sections of the day that it is in `timeZone`, the phone's zone. */
export function buildDoseAgenda(doses: readonly Dose[], now: Date, timeZone: string): DoseAgenda {
  const { date, time } = toWallClock(now, timeZone);
  const currentDay = toEpochDay(date);
  const yesterdayAt = toInstant(fromEpochDay(currentDay - 1), '00:00', timeZone);
  const startAt = toInstant(date, '00:00', timeZone);
  // During the night, the next night's dose is left out: the two would look alike.
  const endTime = time < NIGHT_END_TIME ? '00:00' : NIGHT_END_TIME;
  const endAt = toInstant(fromEpochDay(currentDay + 1), endTime, timeZone);

  function isListedAsOverdue(dose: Dose): boolean {
    const wasOverdue = dose.scheduledAt < startAt || isLate(dose, new Date(dose.doneAt ?? now));
    return wasOverdue && (dose.state === 'pending' || isRecentlyLogged(dose, now));
  }

  const recentDoses = doses.filter(
    ({ scheduledAt }) => scheduledAt >= yesterdayAt && scheduledAt < endAt,
  );
  const todayDoses = recentDoses.filter(({ scheduledAt }) => scheduledAt >= startAt);
  return {
    older: doses.filter((dose) => dose.scheduledAt < yesterdayAt && dose.state === 'pending'),
    overdue: recentDoses.filter(isListedAsOverdue),
    today: todayDoses.filter((dose) => !isListedAsOverdue(dose)),
    doneCount: todayDoses.filter((dose) => dose.state === 'done').length,
    totalCount: todayDoses.length,
    endAt,
  };
}

export function isOverdue(dose: Dose, now: Date): boolean {
  return dose.state === 'pending' && isLate(dose, now);
}

function isLate({ scheduledAt }: Dose, instant: Date): boolean {
  return instant.getTime() - Date.parse(scheduledAt) >= GRACE_PERIOD_MS;
}

function isRecentlyLogged({ doneAt }: Dose, now: Date): boolean {
  return doneAt !== null && now.getTime() - Date.parse(doneAt) < UNDO_PERIOD_MS;
}
