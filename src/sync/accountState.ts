import isEqual from 'fast-deep-equal';
import type { Couple, User } from '@api/types';

export interface Account {
  user: User;
  couple: Couple;
}

export interface AccountState extends Account {
  cursor: string;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

/** The version of everything under the account's storage keys. */
const SCHEMA_VERSION = 1;
/** Latency moves every measured offset a little, which is not worth a write. */
const CLOCK_OFFSET_TOLERANCE_MS = 1_000;

/** The state is null until the couple's first pull. */
export function serializeAccountState(state: AccountState | null): string {
  return JSON.stringify({ version: SCHEMA_VERSION, state });
}

export function parseAccountState(json: string | null | undefined): AccountState | null {
  if (!json) {
    return null;
  }
  const { version, state } = JSON.parse(json) as { version: number; state: AccountState | null };
  if (version !== SCHEMA_VERSION) {
    throw new Error(`The stored account has version ${version}; expected ${SCHEMA_VERSION}.`);
  }
  return state;
}

/** Returns `next`, reusing each unchanged part of `previous`, or `previous` itself. */
export function mergeAccountState(previous: AccountState | null, next: AccountState): AccountState {
  if (!previous) {
    return next;
  }
  const clockDriftMs = Math.abs(next.clockOffsetMs - previous.clockOffsetMs);
  const merged = {
    cursor: next.cursor,
    user: isEqual(previous.user, next.user) ? previous.user : next.user,
    couple: isEqual(previous.couple, next.couple) ? previous.couple : next.couple,
    clockOffsetMs:
      clockDriftMs < CLOCK_OFFSET_TOLERANCE_MS ? previous.clockOffsetMs : next.clockOffsetMs,
  };
  return isEqual(previous, merged) ? previous : merged;
}
