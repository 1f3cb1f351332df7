import { sortBy } from '../collections';
import { listDoses, type Dose, type DoseRecords } from './listDoses';
import { listNextDoses, listRunningPlans } from './runningPlans';
import { fromEpochDay, toEpochDay } from './zonedTime';

const CHANGE_HORIZON_DAYS = 14;

/** Each plan's first pending dose from `from` on, and any in the next two weeks that changes. */
export function listUpcomingDoses({ plans, schedules, logs }: DoseRecords, from: Date): Dose[] {
  const fromInstant = from.toISOString();
  const upcomingLogs = logs.filter((log) => log.scheduledAt >= fromInstant);
  const doses = listRunningPlans(plans, schedules, from).flatMap((plan) =>
    listNextDoses(plan, schedules, from, 1).flatMap(({ date }) => {
      const range = {
        startDate: date,
        endDate: fromEpochDay(toEpochDay(date) + CHANGE_HORIZON_DAYS),
      };
      return listDoses({ plans: [plan], schedules, logs: upcomingLogs }, range)
        .filter((dose) => dose.state === 'pending' && dose.scheduledAt >= fromInstant)
        .filter((dose, index) => index === 0 || dose.previousDose || dose.previousTime);
    }),
  );
  return sortBy(doses, (dose) => dose.scheduledAt);
}
