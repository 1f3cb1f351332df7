import { sortBy } from '@domain/collections';
import { NIGHT_END_TIME } from '@domain/doses/doseAgenda';
import { isLoggedLate } from '@domain/doses/doseLogs';
import type { Dose } from '@domain/doses/listDoses';
import { isOnce, isStop, type Regimen } from '@domain/doses/schedules';
import { toEpochDay, toWallClock } from '@domain/doses/zonedTime';
import { formatDate, formatTime, joinDetails } from './format';
import { i18n } from './i18n';

/** The phone's time and zone. */
export interface PhoneClock {
  now: Date;
  timeZone: string;
}

type TimedDose = Pick<Dose, 'scheduledAt'> & { plan: { timeZone: string } };

const RELATIVE_DAY_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** For example, "150 IU every day at 21:00". */
export function getScheduleSummary(regimen: Regimen): string {
  if (isStop(regimen)) {
    return i18n.t('medicines.schedule.stopped');
  }
  const summary = `${regimen.dose} ${getRepetitionText(regimen)}`.trim();
  return regimen.dose ? summary : summary.charAt(0).toUpperCase() + summary.slice(1);
}

function getRepetitionText(regimen: Regimen): string {
  const times = sortBy(regimen.times, ({ time }) => time)
    .map(({ time }) => formatTime(time))
    .join(i18n.t('medicines.schedule.timeSeparator'));
  if (isOnce(regimen)) {
    const date = formatDate(regimen.startDate, 'monthDay');
    return i18n.t('medicines.schedule.once', { date, times });
  }
  return regimen.intervalDays === 1
    ? i18n.t('medicines.schedule.daily', { times })
    : i18n.t('medicines.schedule.interval', { days: regimen.intervalDays, times });
}

export function getDoseTitle({ plan, dose }: Pick<Dose, 'plan' | 'dose'>): string {
  return `${plan.name} ${dose}`.trim();
}

/** The time in the plan's zone. If the phone's clock differs, it names the zone and adds that time. */
export function getDoseTimeText({ scheduledAt, plan }: TimedDose, timeZone: string): string {
  const time = formatTime(toWallClock(scheduledAt, plan.timeZone).time);
  if (!isInOtherZone({ scheduledAt, plan }, timeZone)) {
    return time;
  }
  return i18n.t('medicines.time.withLocal', {
    time: i18n.t('medicines.time.zoned', { time, zone: getZoneName(plan.timeZone) }),
    localTime: formatTime(toWallClock(scheduledAt, timeZone).time),
  });
}

/** The day and the time, such as "Yesterday 8:00". `omitsToday` suits a list of today's doses. */
export function getDoseDateTimeText(
  dose: TimedDose,
  clock: PhoneClock,
  { omitsToday = false } = {},
): string {
  const time = getDoseTimeText(dose, clock.timeZone);
  const { date } = toWallClock(dose.scheduledAt, dose.plan.timeZone);
  // "Today" would depend on the zone.
  if (isInOtherZone(dose, clock.timeZone)) {
    return i18n.t('medicines.time.onDate', { date: formatDate(date, 'monthDay'), time });
  }
  const dayKey = getRelativeDayKey(dose, clock);
  if (dayKey) {
    return omitsToday && dayKey === 'common.today' ? time : `${i18n.t(dayKey)} ${time}`;
  }
  const isCurrentYear = date.startsWith(toWallClock(clock.now, clock.timeZone).date.slice(0, 4));
  return i18n.t('medicines.time.onDate', {
    date: formatDate(date, isCurrentYear ? 'weekday' : 'full'),
    time,
  });
}

function getRelativeDayKey(
  { scheduledAt }: TimedDose,
  { now, timeZone }: PhoneClock,
): (typeof RELATIVE_DAY_KEYS)[number] | 'medicines.time.tonight' | undefined {
  const { date, time } = toWallClock(scheduledAt, timeZone);
  const current = toWallClock(now, timeZone);
  const dayOffset = toEpochDay(date) - toEpochDay(current.date);
  const isTonight = time < NIGHT_END_TIME && dayOffset === (current.time < NIGHT_END_TIME ? 0 : 1);
  return isTonight ? 'medicines.time.tonight' : RELATIVE_DAY_KEYS[dayOffset + 1];
}

/** For example, "Japan time" or "New York time". */
export function getZoneName(timeZone: string): string {
  const city = timeZone.replace(/.*\//, '').replace(/_/g, ' ');
  return timeZone === 'Asia/Tokyo'
    ? i18n.t('medicines.time.japanZone')
    : i18n.t('medicines.time.cityZone', { city });
}

function isInOtherZone({ scheduledAt, plan }: TimedDose, timeZone: string): boolean {
  const planClock = toWallClock(scheduledAt, plan.timeZone);
  const phoneClock = toWallClock(scheduledAt, timeZone);
  return planClock.time !== phoneClock.time || planClock.date !== phoneClock.date;
}

/** What changed since the dose before, or an empty string. */
export function getDoseChangeText({ previousDose, previousTime }: Dose): string {
  return joinDetails([
    previousDose && i18n.t('medicines.dose.newDose', { dose: previousDose }),
    previousTime && i18n.t('medicines.dose.newTime', { time: formatTime(previousTime) }),
  ]);
}

/** For example, "Done by Ren at 8:04". The date appears when it is not the dose's own. */
export function getDoseStateText(
  { state, scheduledAt, doneAt, doneBy, date, plan }: Dose,
  userId: string,
  members: readonly { id: string; displayName: string | null }[],
): string {
  const stateText = i18n.t(`medicines.dose.states.${state}`);
  if (doneAt === null || state === 'pending') {
    return stateText;
  }
  const logged = toWallClock(doneAt, plan.timeZone);
  const time = formatTime(logged.time);
  const timeOnDate =
    logged.date !== date &&
    i18n.t('medicines.dose.timeOnDate', { time, date: formatDate(logged.date, 'monthDay') });
  const values = { state: stateText, time: timeOnDate || time };
  const logKey = isLoggedLate({ scheduledAt, doneAt }) ? 'lateLog' : 'log';
  if (doneBy === userId) {
    return i18n.t(`medicines.dose.${logKey}.byYou`, values);
  }
  const name = members.find((member) => member.id === doneBy)?.displayName;
  return name
    ? i18n.t(`medicines.dose.${logKey}.byPartner`, { ...values, name })
    : i18n.t(`medicines.dose.${logKey}.byUnknown`, values);
}
