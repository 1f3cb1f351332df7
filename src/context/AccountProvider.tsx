import { notifyManager, QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { createQueryClient } from '@api/createQueryClient';
import { queryKeys } from '@api/queryKeys';
import { RECORD_TYPES } from '@domain/records';
import type { AppServices } from '@services/AppServices';
import type { SignedInUser } from '@store/sessionStore';
import type { AccountStore } from '@sync/AccountStore';
import { SyncEngine } from '@sync/SyncEngine';
import { SyncScheduler } from '@sync/SyncScheduler';
import {
  AccountContext,
  CoupleContext,
  UserContext,
  type AccountConnection,
} from './AccountContext';
import { useServices } from './ServicesContext';
import { useSessionState } from './SessionContext';

type UserConnection = Omit<AccountConnection, 'coupleId'>;

interface AccountProviderProps extends PropsWithChildren {
  /** Rendered until the local data has loaded and the couple's first sync has completed. */
  renderPending: (state: { hasFailed: boolean; retry: () => void }) => ReactNode;
}

export function AccountProvider(props: AccountProviderProps): ReactNode {
  const signedInUser = useSessionState((state) => state.signedInUser);
  return (
    signedInUser && <UserScope key={signedInUser.token} signedInUser={signedInUser} {...props} />
  );
}

function UserScope({
  signedInUser,
  renderPending,
  children,
}: AccountProviderProps & { signedInUser: SignedInUser }): ReactNode {
  const services = useServices();
  const [connection] = useState(() => createConnection(signedInUser, services));
  const { store, scheduler } = connection;
  const user = useSyncExternalStore(store.subscribe, () => store.getState()?.user);
  const couple = useSyncExternalStore(store.subscribe, () => store.getState()?.couple);

  useEffect(() => scheduler.start(), [scheduler]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        scheduler.requestSync();
      }
    });
    return () => subscription.remove();
  }, [scheduler]);

  if (!user || !couple) {
    return <PendingAccount scheduler={scheduler} renderPending={renderPending} />;
  }
  return (
    <UserContext value={user}>
      <CoupleContext value={couple}>
        <CoupleScope key={couple.id} connection={connection} coupleId={couple.id}>
          {children}
        </CoupleScope>
      </CoupleContext>
    </UserContext>
  );
}

function PendingAccount({
  scheduler,
  renderPending,
}: AccountProviderProps & { scheduler: SyncScheduler }): ReactNode {
  const hasFailed = useStore(scheduler.status, (status) => status.lastFailure !== null);
  return renderPending({ hasFailed, retry: () => scheduler.retrySync() });
}

function CoupleScope({
  connection,
  coupleId,
  children,
}: PropsWithChildren<{ connection: UserConnection; coupleId: string }>): ReactNode {
  const { store } = connection;
  const [queryClient] = useState(createQueryClient);
  const value = useMemo(() => ({ ...connection, coupleId }), [connection, coupleId]);

  useEffect(() => {
    updateRecordQueries(queryClient, store);
    return store.subscribe(() => updateRecordQueries(queryClient, store));
  }, [queryClient, store]);

  return (
    <AccountContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

function createConnection(
  { token, apiClient, store }: SignedInUser,
  services: AppServices,
): UserConnection {
  const socket = services.network.createSocket(token);
  const engine = new SyncEngine(store, apiClient);
  const scheduler = new SyncScheduler(engine, socket, services);
  return { apiClient, socket, store, engine, scheduler };
}

function updateRecordQueries(queryClient: QueryClient, store: AccountStore): void {
  notifyManager.batch(() => {
    for (const recordType of RECORD_TYPES) {
      const queryKey = queryKeys.records(recordType);
      const cachedRecords = queryClient.getQueryData(queryKey);
      if (cachedRecords && cachedRecords !== store.getRecords(recordType)) {
        queryClient.setQueryData(queryKey, store.getRecords(recordType));
      }
    }
  });
}
