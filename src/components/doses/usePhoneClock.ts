import { useMemo } from 'react';
import { useServices } from '@context/ServicesContext';
import { useNow } from '@hooks/useNow';
import type { PhoneClock } from '@i18n/medicineText';

export function usePhoneClock(): PhoneClock {
  const { locale } = useServices();
  const now = useNow();
  return useMemo(() => ({ now, timeZone: locale.getTimeZone() }), [locale, now]);
}
