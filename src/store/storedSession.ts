import type { KeyValueStorage } from '@services/AppServices';

/** Names the owner of the stored account data. The token is in the keychain. */
interface StoredSession {
  userId: string;
  email: string;
}

const SESSION_KEY = 'session';
const SCHEMA_VERSION = 1;

export async function readStoredSession(storage: KeyValueStorage): Promise<StoredSession | null> {
  const json = (await storage.getMany([SESSION_KEY]))[SESSION_KEY];
  if (!json) {
    return null;
  }
  const { version, ...session } = JSON.parse(json) as StoredSession & { version: number };
  if (version !== SCHEMA_VERSION) {
    throw new Error(`The stored session has version ${version}; expected ${SCHEMA_VERSION}.`);
  }
  return session;
}

export function writeStoredSession(
  storage: KeyValueStorage,
  session: StoredSession,
): Promise<void> {
  return storage.setMany({
    [SESSION_KEY]: JSON.stringify({ version: SCHEMA_VERSION, ...session }),
  });
}

export function removeStoredSession(storage: KeyValueStorage): Promise<void> {
  return storage.removeMany([SESSION_KEY]);
}
