import { sortBy } from '../collections';
import { listDoses, type Dose, type DoseRecords } from '../doses/listDoses';
import { listRunningPlans } from '../doses/runningPlans';
import { DAY_MS, fromEpochDay, MINUTE_MS, toEpochDay } from '../doses/zonedTime';

/** Android holds at most 50 scheduled notifications of an app, and iOS 64. */
export const WINDOW_SIZE = 50;

const TIME_CRITICAL_OFFSETS_MINUTES = [-60, -10, 0, 10, 20];
const LOOKBACK_DAYS = 2;
const FIRST_HORIZON_DAYS = 20;

export interface Reminder {
  /** Includes `triggerAt`, so a dose that moves gets a new reminder. */
  id: string;
  kind: 'ahead' | 'due' | 'late';
  /** Milliseconds since the epoch. */
  triggerAt: number;
  dose: Dose;
}

/**
 * The reminders of the pending doses of `records.plans`, in time order. It lists those of the last
 * days, and then either all that follow or more than `WINDOW_SIZE` of them.
 */
export function listReminders(records: DoseRecords, now: Date): Reminder[] {
  const startDate = fromEpochDay(toEpochDay(now.toISOString()) - LOOKBACK_DAYS);
  for (let horizonDays = FIRST_HORIZON_DAYS; ; horizonDays *= 3) {
    const horizon = new Date(now.getTime() + horizonDays * DAY_MS);
    // Two more dates cover the horizon in every time zone.
    const endDate = fromEpochDay(toEpochDay(horizon.toISOString()) + 2);
    const reminders = listDoses(records, { startDate, endDate })
      .filter((dose) => dose.state === 'pending')
      .flatMap(listDoseReminders);
    const upcomingCount = reminders.filter(
      ({ triggerAt }) => triggerAt > now.getTime() && triggerAt < horizon.getTime(),
    ).length;
    if (
      upcomingCount > WINDOW_SIZE ||
      listRunningPlans(records.plans, records.schedules, horizon).length === 0
    ) {
      return sortBy(reminders, (reminder) => reminder.triggerAt);
    }
  }
}

function listDoseReminders(dose: Dose): Reminder[] {
  const offsetsMinutes = dose.plan.isTimeCritical ? TIME_CRITICAL_OFFSETS_MINUTES : [0];
  return offsetsMinutes.map((offsetMinutes) => {
    const triggerAt = Date.parse(dose.scheduledAt) + offsetMinutes * MINUTE_MS;
    return { id: `${dose.id}@${triggerAt}`, kind: getKind(offsetMinutes), triggerAt, dose };
  });
}

function getKind(offsetMinutes: number): Reminder['kind'] {
  if (offsetMinutes === 0) {
    return 'due';
  }
  return offsetMinutes < 0 ? 'ahead' : 'late';
}
