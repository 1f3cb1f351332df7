import { useMemo, useSyncExternalStore } from 'react';
import { useServices } from '@context/ServicesContext';
import { getDateInZone } from '@domain/dates';

const MINUTE_MS = 60_000;

/** Polling also covers a return from the background and a change of the device's clock. */
function subscribeToSeconds(listener: () => void): () => void {
  const interval = setInterval(listener, 1000);
  return () => clearInterval(interval);
}

/** The start of the current minute, for display. Read `clock.getNow()` to timestamp an action. */
export function useNow(): Date {
  const { clock } = useServices();
  const minuteCount = useSyncExternalStore(subscribeToSeconds, () =>
    Math.floor(clock.getNow().getTime() / MINUTE_MS),
  );
  return useMemo(() => new Date(minuteCount * MINUTE_MS), [minuteCount]);
}

/** Today as `YYYY-MM-DD` in the device's time zone. */
export function useCurrentDate(): string {
  const { locale } = useServices();
  const now = useNow();
  return useMemo(() => getDateInZone(now, locale.getTimeZone()), [locale, now]);
}
