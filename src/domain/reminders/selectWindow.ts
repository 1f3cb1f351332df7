import { HOUR_MS } from '../doses/zonedTime';
import { WINDOW_SIZE, type Reminder } from './listReminders';

/** Android can hold an inexact alarm back for this long. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

interface ReminderWindow {
  reminders: Reminder[];
  /** The time of the first reminder that does not fit, or null if all do. It takes the last slot. */
  refillAt: number | null;
}

/**
 * Selects the reminders to have scheduled at `now`. One whose time has passed stays only while it
 * is in `scheduledIds`: the system has yet to deliver it, and cancelling would lose it.
 */
export function selectWindow(
  reminders: readonly Reminder[],
  scheduledIds: ReadonlySet<string>,
  now: Date,
): ReminderWindow {
  const undelivered = reminders.filter(
    ({ id, triggerAt }) =>
      triggerAt > now.getTime() - (scheduledIds.has(id) ? MAX_DELIVERY_DELAY_MS : 0),
  );
  const lastSlot = undelivered[WINDOW_SIZE - 1];
  return lastSlot && undelivered.length > WINDOW_SIZE
    ? { reminders: undelivered.slice(0, WINDOW_SIZE - 1), refillAt: lastSlot.triggerAt }
    : { reminders: undelivered, refillAt: null };
}
