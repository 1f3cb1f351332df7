import { useMemo } from 'react';
import { usePreference } from '@context/PreferencesProvider';
import { useServices } from '@context/ServicesContext';
import { selectLanguage, type Language } from '@i18n/languages';

export function useLanguage(): Language {
  const { locale } = useServices();
  const preference = usePreference('language');
  return useMemo(
    () => (preference === 'system' ? selectLanguage(locale.getLanguageTags()) : preference),
    [locale, preference],
  );
}
