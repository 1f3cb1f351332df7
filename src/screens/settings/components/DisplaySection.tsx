import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionTitle } from '@components/ui/SectionTitle';
import { SelectRow } from '@components/ui/SelectRow';
import { usePreference, useUpdatePreferences } from '@context/PreferencesProvider';
import { LANGUAGES } from '@i18n/languages';

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const updatePreferences = useUpdatePreferences();
  return (
    <>
      <SectionTitle title={t('settings.display.title')} />
      <RowGroup>
        <SelectRow
          icon={Languages}
          title={t('settings.display.language')}
          options={(['system', ...LANGUAGES] as const).map((value) => ({
            value,
            label: t(`settings.display.options.${value}`),
          }))}
          value={usePreference('language')}
          onChange={(language) => updatePreferences({ language })}
        />
        <SelectRow
          icon={SunMoon}
          title={t('settings.display.appearance')}
          options={(['system', 'light', 'dark'] as const).map((value) => ({
            value,
            label: t(`settings.display.options.${value}`),
          }))}
          value={usePreference('appearance')}
          onChange={(appearance) => updatePreferences({ appearance })}
        />
      </RowGroup>
    </>
  );
}
