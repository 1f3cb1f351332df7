import { useSyncExternalStore } from 'react';
import { useServices } from '@context/ServicesContext';
import { MINUTE_MS, toWallClock } from '@domain/doses/zonedTime';
import type { AppServices, Unsubscribe } from '@services/AppServices';

export interface CurrentMinute {
  /** The start of the minute. */
  now: Date;
  /** The device's time zone, and the date and time of day in it. */
  timeZone: string;
  date: string;
  time: string;
}

// Every row of a list reads the time, so all callers share one timer and one value a minute.
const listeners = new Set<() => void>();
const minuteByServices = new WeakMap<AppServices, CurrentMinute>();
let interval: ReturnType<typeof setInterval> | undefined;

/** For display. Read `clock.getNow()` to timestamp an action. */
export function useCurrentMinute(): CurrentMinute {
  const services = useServices();
  return useSyncExternalStore(subscribeToSeconds, () => getCurrentMinute(services));
}

export function useNow(): Date {
  return useCurrentMinute().now;
}

/** Today as `YYYY-MM-DD` in the device's time zone. */
export function useCurrentDate(): string {
  const services = useServices();
  return useSyncExternalStore(subscribeToSeconds, () => getCurrentMinute(services).date);
}

function getCurrentMinute(services: AppServices): CurrentMinute {
  const startMs = Math.floor(services.clock.getNow().getTime() / MINUTE_MS) * MINUTE_MS;
  const cachedMinute = minuteByServices.get(services);
  if (cachedMinute?.now.getTime() === startMs) {
    return cachedMinute;
  }
  const now = new Date(startMs);
  const timeZone = services.locale.getTimeZone();
  const minute = { now, timeZone, ...toWallClock(now, timeZone) };
  minuteByServices.set(services, minute);
  return minute;
}

/** Polling also covers a return from the background and a change of the device's clock. */
function subscribeToSeconds(listener: () => void): Unsubscribe {
  if (listeners.size === 0) {
    interval = setInterval(() => listeners.forEach((notify) => notify()), 1000);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(interval);
    }
  };
}
