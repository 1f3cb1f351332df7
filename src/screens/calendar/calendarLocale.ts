import { LocaleConfig } from 'react-native-calendars';
import type { Language } from '@i18n/languages';

// The library draws no text here, but announces each new month to screen readers in its own locale.
LocaleConfig.locales.ja = {
  ...LocaleConfig.locales[''],
  monthNames: Array.from({ length: 12 }, (_, index) => `${index + 1}月`),
};

export function setCalendarLanguage(language: Language): void {
  LocaleConfig.defaultLocale = language === 'ja' ? 'ja' : '';
}
