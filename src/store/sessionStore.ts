import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '@api/client';
import type { SignInResponse } from '@api/types';
import type { AppServices } from '@services/AppServices';
import { AccountStore } from '@sync/AccountStore';
import { Mutex } from '@sync/Mutex';
import { listAccountKeys } from '@sync/storageKeys';
import { readStoredSession, removeStoredSession, writeStoredSession } from './storedSession';

export type Session =
  | { status: 'loading' }
  | { status: 'error'; retry: () => void }
  | { status: 'signedOut'; isExpired: boolean; lastEmail: string | null }
  | { status: 'signedIn' };

export interface SignedInUser {
  token: string;
  /** Expires the session on a 401. */
  apiClient: ApiClient;
  store: AccountStore;
}

export interface SessionState {
  session: Session;
  signedInUser: SignedInUser | null;
  /** Reads the session from storage, without the network. */
  restoreSession: () => Promise<void>;
  /** Erases the stored data first, unless it belongs to the same user. */
  startSession: (response: SignInResponse) => Promise<void>;
  /** Erases the token, the stored data and the notifications. */
  endSession: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: AppServices): SessionStore {
  const { crashReporter, network, notifications, storage, tokenStorage } = services;
  const mutex = new Mutex();

  return createStore<SessionState>((set, get) => {
    function setSignedIn(token: string, email: string): void {
      const apiClient = createApiClient(
        network,
        () => token,
        ({ code }) =>
          void mutex
            .runExclusive(() =>
              code === 'account_deleted' ? endDeletedSession(token) : expireSession(token, email),
            )
            .catch(reportError),
      );
      const store = new AccountStore(services);
      set({ session: { status: 'signedIn' }, signedInUser: { token, apiClient, store } });
    }

    async function setSignedOut(lastEmail: string | null): Promise<void> {
      await get().signedInUser?.store.close();
      set({
        session: { status: 'signedOut', isExpired: lastEmail !== null, lastEmail },
        signedInUser: null,
      });
    }

    /** Keeps the data, including the queue, for the same user's next sign-in. */
    async function expireSession(token: string, email: string): Promise<void> {
      if (get().signedInUser?.token === token) {
        await setSignedOut(email);
        await tokenStorage.removeToken();
      }
    }

    /** Another request's plain 401 may already have expired the session. */
    async function endDeletedSession(token: string): Promise<void> {
      const { signedInUser } = get();
      if (signedInUser === null || signedInUser.token === token) {
        await endSession();
      }
    }

    async function eraseAccount(): Promise<void> {
      await Promise.all([
        tokenStorage.removeToken(),
        notifications.cancelAll(),
        listAccountKeys(storage).then((keys) => storage.removeMany(keys)),
      ]);
    }

    async function restoreSession(): Promise<void> {
      const storedSession = await readStoredSession(storage);
      if (!storedSession) {
        // The iOS keychain outlives a reinstall, and a sign-out can have been interrupted.
        await eraseAccount().catch(reportError);
        await setSignedOut(null);
        return;
      }
      // A corrupt keychain entry fails on every retry. A sign-in replaces it and keeps the data.
      const token = await tokenStorage.getToken().catch((error: unknown) => {
        reportError(error);
        return null;
      });
      if (token === null) {
        await setSignedOut(storedSession.email);
      } else {
        setSignedIn(token, storedSession.email);
      }
    }

    async function startSession({ token, user }: SignInResponse): Promise<void> {
      if ((await readStoredSession(storage))?.userId !== user.id) {
        await removeStoredSession(storage);
        await eraseAccount();
      }
      await tokenStorage.setToken(token);
      await writeStoredSession(storage, { userId: user.id, email: user.email });
      setSignedIn(token, user.email);
    }

    async function endSession(): Promise<void> {
      await removeStoredSession(storage);
      await setSignedOut(null);
      await eraseAccount();
    }

    function reportError(error: unknown): void {
      crashReporter.recordError(error instanceof Error ? error : new Error(String(error)));
    }

    return {
      session: { status: 'loading' },
      signedInUser: null,
      restoreSession: () =>
        mutex.runExclusive(async () => {
          const { status } = get().session;
          if (status === 'loading' || status === 'error') {
            await restoreSession().catch((error: unknown) => {
              reportError(error);
              set({ session: { status: 'error', retry: () => void get().restoreSession() } });
            });
          }
        }),
      startSession: (response) => mutex.runExclusive(() => startSession(response)),
      endSession: () => mutex.runExclusive(endSession),
    };
  });
}
