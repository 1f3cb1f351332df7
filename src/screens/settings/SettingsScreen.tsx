import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackPage } from '@components/StackPage';
import { AppText } from '@components/ui/AppText';
import { useServices } from '@context/ServicesContext';
import { AccountSection } from './components/AccountSection';
import { DisplaySection } from './components/DisplaySection';
import { NotificationSection } from './components/NotificationSection';
import { PrivacySection } from './components/PrivacySection';
import { ProfileSection } from './components/ProfileSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  return (
    <StackPage title={t('settings.title')}>
      <ProfileSection />
      <NotificationSection />
      <DisplaySection />
      <PrivacySection />
      <AccountSection />
      <AppText variant="caption" color="textTertiary" align="center">
        {t('settings.version', { version: deviceInfo.getAppVersion() })}
      </AppText>
    </StackPage>
  );
}
