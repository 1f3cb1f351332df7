import { useNavigation } from '@react-navigation/native';
import Bug from 'lucide-react-native/icons/bug';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionTitle } from '@components/ui/SectionTitle';
import { SwitchRow } from '@components/ui/SwitchRow';
import { usePreference, useUpdatePreferences } from '@context/PreferencesProvider';
import { useServices } from '@context/ServicesContext';
import { useShowToast } from '@context/ToastProvider';
import { useCouple } from '@hooks/queries/useAccount';
import { useRecordsGetter } from '@hooks/queries/useRecords';
import { useCurrentDate } from '@hooks/useNow';
import { buildExportFile } from '../buildExportFile';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const getRecords = useRecordsGetter();
  const couple = useCouple();
  const currentDate = useCurrentDate();
  const isCrashReportingEnabled = usePreference('isCrashReportingEnabled');
  const updatePreferences = useUpdatePreferences();

  function exportRecords(): void {
    sharing
      .shareFile(buildExportFile(getRecords, couple, currentDate))
      .catch(() => showToast({ tone: 'error', message: t('common.shareFailed') }));
  }

  return (
    <>
      <SectionTitle title={t('settings.data.title')} />
      <RowGroup>
        <Row
          icon={Download}
          title={t('settings.data.export')}
          detail={t('settings.data.exportDetail')}
          onPress={exportRecords}
        />
        <SwitchRow
          icon={Bug}
          title={t('settings.data.crashReports')}
          detail={t('settings.data.crashReportsDetail')}
          value={isCrashReportingEnabled}
          onChange={(value) => updatePreferences({ isCrashReportingEnabled: value })}
        />
        <Row
          icon={ShieldCheck}
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
    </>
  );
}
