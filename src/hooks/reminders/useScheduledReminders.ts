import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountConnection } from '@context/AccountContext';
import { useServices } from '@context/ServicesContext';
import { SessionContext } from '@context/SessionContext';
import { useRequiredContext } from '@context/useRequiredContext';
import type { MedicationPlan } from '@domain/records';
import { useUser } from '../queries/useAccount';
import { useDoseRecords } from '../queries/useDoses';
import { useAppForeground } from '../useAppForeground';
import { useNotificationPermissions } from '../useNotificationPermissions';
import { useNow } from '../useNow';
import { reconcileReminders } from './reconcileReminders';
import { useSetReminderFailure } from './useReminderFailure';

/**
 * Reconciles on start, on foreground and when an input changes. It also does so every minute,
 * which refills the window of an app that stays open and retries after a failure.
 */
export function useScheduledReminders(ownPlans: readonly MedicationPlan[]): void {
  const { i18n } = useTranslation();
  const services = useServices();
  const sessionStore = useRequiredContext(SessionContext);
  const { store, coupleId } = useAccountConnection();
  const records = useDoseRecords();
  const { showsMedicineNames } = useUser();
  const { permissions } = useNotificationPermissions();
  const now = useNow();
  const setHasFailed = useSetReminderFailure();

  function isAccountErased(): boolean {
    const { session } = sessionStore.getState();
    // An expired session keeps its data, and so its reminders.
    const isSignedOut = session.status === 'signedOut' && !session.isExpired;
    return isSignedOut || store.getState()?.couple.id !== coupleId;
  }

  async function reconcile(): Promise<void> {
    try {
      await reconcileReminders(services, {
        records,
        ownPlans,
        showsMedicineNames,
        isAccountErased,
      });
      setHasFailed(false);
    } catch (error) {
      setHasFailed(true);
      // iOS can refuse to schedule without the permission, which the banner already reports.
      if (error instanceof Error && permissions?.status === 'granted') {
        services.crashReporter.recordError(error);
      }
    }
  }

  const handleInputChange = useEffectEvent(() => void reconcile());
  useEffect(() => {
    // The timeout lets the tap that caused the change finish rendering first.
    const timeout = setTimeout(handleInputChange, 0);
    return () => clearTimeout(timeout);
  }, [records, ownPlans, showsMedicineNames, i18n.language, permissions, now]);
  useAppForeground(() => void reconcile());
}
