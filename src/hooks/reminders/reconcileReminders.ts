import { findDose, type DoseRecords } from '@domain/doses/listDoses';
import type { MedicationPlan } from '@domain/records';
import { listReminders, type Reminder } from '@domain/reminders/listReminders';
import { selectWindow } from '@domain/reminders/selectWindow';
import { i18n } from '@i18n/i18n';
import { getReminderBody, getReminderTitle } from '@i18n/reminderText';
import type { AppServices } from '@services/AppServices';
import type { LocalNotification, ScheduledNotification } from '@services/Notifications';
import { Mutex } from '@sync/Mutex';

export const PUSH_ID_PREFIX = 'push:';

export interface ReconcileInput {
  /** Of both partners. */
  records: DoseRecords;
  ownPlans: readonly MedicationPlan[];
  showsMedicineNames: boolean;
  /** True once a sign-out or a change of couple has cancelled this account's notifications. */
  isAccountErased: () => boolean;
}

type ReconcileServices = Pick<AppServices, 'clock' | 'locale' | 'notifications'>;

// The device has one list of notifications, so the lock also spans a change of account.
const mutex = new Mutex();

/** Makes the device's notifications match `input`, writing only the differences. */
export function reconcileReminders(
  services: ReconcileServices,
  input: ReconcileInput,
): Promise<void> {
  return mutex.runExclusive(async () => {
    if (input.isAccountErased()) {
      return;
    }
    try {
      await writeDifferences(services, input);
    } finally {
      // An erasure during the writes has missed those that followed it.
      if (input.isAccountErased()) {
        await services.notifications.cancelAll();
      }
    }
  });
}

async function writeDifferences(
  { clock, locale, notifications }: ReconcileServices,
  { records, ownPlans, showsMedicineNames }: ReconcileInput,
): Promise<void> {
  await notifications.configureChannel(i18n.t('reminders.channelName'));
  const displayed = await notifications.getDisplayed();
  const scheduled = await notifications.getScheduled();
  // Read after the lists: with an earlier time, a reminder that has just fired would look missing.
  const now = clock.getNow();
  const timeZone = locale.getTimeZone();

  const scheduledById = new Map(scheduled.map((notification) => [notification.id, notification]));
  const reminders = listReminders({ ...records, plans: ownPlans }, now);
  const reminderWindow = selectWindow(reminders, new Set(scheduledById.keys()), now);
  const expected = [
    ...reminderWindow.reminders.map((reminder) =>
      buildNotification(reminder, timeZone, showsMedicineNames),
    ),
    ...(reminderWindow.refillAt === null ? [] : [buildRefillNotification(reminderWindow.refillAt)]),
  ];

  const expectedIds = new Set(expected.map(({ id }) => id));
  const obsoleteIds = [
    ...scheduled.filter(({ id }) => !expectedIds.has(id)),
    ...displayed.filter((notification) => !isStillRelevant(notification, reminders, records)),
  ].map(({ id }) => id);
  if (obsoleteIds.length > 0) {
    await notifications.cancel(obsoleteIds);
  }

  // One failed write must not keep the other reminders from being scheduled.
  const results = await Promise.allSettled(
    expected
      .filter((notification) => !hasSameContent(notification, scheduledById.get(notification.id)))
      .map((notification) => notifications.schedule(notification)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

function isStillRelevant(
  { id, doseId }: LocalNotification,
  reminders: readonly Reminder[],
  records: DoseRecords,
): boolean {
  return id.startsWith(PUSH_ID_PREFIX) && doseId !== null
    ? findDose(records, doseId)?.state === 'pending'
    : reminders.some((reminder) => reminder.id === id);
}

/** The id covers the dose and the time. */
function hasSameContent(
  expected: LocalNotification,
  actual: LocalNotification | undefined,
): boolean {
  return (
    expected.title === actual?.title &&
    expected.body === actual.body &&
    expected.isTimeSensitive === actual.isTimeSensitive
  );
}

function buildNotification(
  reminder: Reminder,
  timeZone: string,
  showsMedicineNames: boolean,
): ScheduledNotification {
  return {
    id: reminder.id,
    title: getReminderTitle(reminder, timeZone),
    body: getReminderBody(reminder, showsMedicineNames),
    doseId: reminder.dose.id,
    isTimeSensitive: reminder.dose.plan.isTimeCritical,
    triggerAt: reminder.triggerAt,
  };
}

function buildRefillNotification(triggerAt: number): ScheduledNotification {
  return {
    id: `refill@${triggerAt}`,
    title: i18n.t('reminders.refill.title'),
    body: i18n.t('reminders.refill.body'),
    doseId: null,
    isTimeSensitive: true,
    triggerAt,
  };
}
