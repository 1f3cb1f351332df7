import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '@context/ServicesContext';
import { useShowToast } from '@context/ToastProvider';
import { MINUTE_MS } from '@domain/doses/zonedTime';
import type { MedicationPlan } from '@domain/records';
import { listReminders } from '@domain/reminders/listReminders';
import { getReminderTitle } from '@i18n/reminderText';
import { useDoseRecords } from '../queries/useDoses';
import { useNotificationPermissions } from '../useNotificationPermissions';
import { useNow } from '../useNow';

/** An older dose is listed as overdue. Announcing it would read as an order to take it now. */
const MAX_ANNOUNCEMENT_DELAY_MS = 5 * MINUTE_MS;

/** Shows each reminder in a toast while the system does not allow notifications. */
export function useInAppReminders(ownPlans: readonly MedicationPlan[]): void {
  const { haptics, locale } = useServices();
  const showToast = useShowToast();
  const records = useDoseRecords();
  const status = useNotificationPermissions().permissions?.status;
  const now = useNow();
  const announcedUntil = useRef(0);

  const announceDueReminder = useEffectEvent(() => {
    const since = Math.max(announcedUntil.current, now.getTime() - MAX_ANNOUNCEMENT_DELAY_MS);
    announcedUntil.current = now.getTime();
    const reminder = listReminders({ ...records, plans: ownPlans }, now)
      .filter(({ triggerAt }) => triggerAt > since && triggerAt <= now.getTime())
      .at(-1);
    if (reminder) {
      haptics.triggerSelection();
      showToast({ tone: 'warning', message: getReminderTitle(reminder, locale.getTimeZone()) });
    }
  });

  useEffect(() => {
    if (status && status !== 'granted') {
      announceDueReminder();
    }
  }, [status, now]);
}
