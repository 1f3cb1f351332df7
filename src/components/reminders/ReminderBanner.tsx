import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { useHasReminderFailure } from '@hooks/reminders/useReminderFailure';
import { useReminderSources } from '@hooks/reminders/useReminderSources';
import { useNotificationPermissions } from '@hooks/useNotificationPermissions';
import { useShowError } from '@hooks/useShowError';
import { Notice } from '../ui/Notice';

/** Renders nothing unless something keeps this user's reminders from arriving on time. */
export function ReminderBanner(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const showError = useShowError();
  const { permissions, requestPermission } = useNotificationPermissions();
  const { expectsOwnReminders, expectsPushes } = useReminderSources();
  const hasFailed = useHasReminderFailure();

  if (!permissions || !(expectsOwnReminders || expectsPushes)) {
    return null;
  }
  if (permissions.status !== 'granted') {
    const openSettings = (): void => void notifications.openNotificationSettings().catch(showError);
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        message={t(`reminders.banner.${permissions.status}`)}
        onPress={permissions.status === 'denied' ? openSettings : () => requestPermission()}
      />
    );
  }
  if (!expectsOwnReminders) {
    return null;
  }
  if (hasFailed) {
    return <Notice tone="error" icon={AlarmClockOff} message={t('reminders.banner.failed')} />;
  }
  return (
    !permissions.canScheduleExactAlarms && (
      <Notice
        tone="warning"
        icon={AlarmClockOff}
        message={t('reminders.banner.inexact')}
        onPress={() => void notifications.openExactAlarmSettings().catch(showError)}
      />
    )
  );
}
