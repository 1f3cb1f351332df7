import { useEffect, type ReactNode } from 'react';
import { useInAppReminders } from '@hooks/reminders/useInAppReminders';
import { useNotificationTaps } from '@hooks/reminders/useNotificationTaps';
import { usePushRegistration } from '@hooks/reminders/usePushRegistration';
import { useRelayedPushes } from '@hooks/reminders/useRelayedPushes';
import { useReminderSources } from '@hooks/reminders/useReminderSources';
import { useScheduledReminders } from '@hooks/reminders/useScheduledReminders';
import { useNotificationPermissions } from '@hooks/useNotificationPermissions';

/** Runs everything about notifications for the signed-in user. Mount it once. */
export function ReminderEffects(): ReactNode {
  const { ownPlans, expectsOwnReminders, expectsPushes } = useReminderSources();
  const { permissions, requestPermission } = useNotificationPermissions();
  const needsPermission =
    permissions?.status === 'undetermined' && (expectsOwnReminders || expectsPushes);

  useEffect(() => {
    if (needsPermission) {
      requestPermission();
    }
  }, [needsPermission, requestPermission]);

  useScheduledReminders(ownPlans);
  useInAppReminders(ownPlans);
  useNotificationTaps();
  usePushRegistration();
  useRelayedPushes();
  return null;
}
