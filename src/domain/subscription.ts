import type { Couple } from '@api/types';

/** `proActive` is as old as the last sync, so `proUntil` can have passed since. */
export function isPaidTierActive(
  { proActive, proUntil }: Pick<Couple, 'proActive' | 'proUntil'>,
  now: Date,
): boolean {
  return proActive && (proUntil === null || Date.parse(proUntil) > now.getTime());
}
