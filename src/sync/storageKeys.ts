import type { KeyValueStorage } from '@services/AppServices';

const ACCOUNT_KEY_PREFIX = 'account:';

export const ACCOUNT_STATE_KEY = `${ACCOUNT_KEY_PREFIX}state`;
export const SEEN_CONFLICTS_KEY = `${ACCOUNT_KEY_PREFIX}seenScheduleConflicts`;

// With the two keys above these add up to 982 keys, so one batch (under 999 keys) holds them all.
export const RECORD_GROUPS = { keyPrefix: `${ACCOUNT_KEY_PREFIX}records:`, maxGroupCount: 800 };
export const QUEUE_GROUPS = { keyPrefix: `${ACCOUNT_KEY_PREFIX}queue:`, maxGroupCount: 90 };
export const REJECTED_GROUPS = { keyPrefix: `${ACCOUNT_KEY_PREFIX}rejected:`, maxGroupCount: 90 };

export async function listAccountKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX));
}
