import { useCurrentMinute } from '@hooks/useNow';
import type { PhoneClock } from '@i18n/medicineText';

export function usePhoneClock(): PhoneClock {
  return useCurrentMinute();
}
