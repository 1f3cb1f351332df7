import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useAccountConnection } from '@context/AccountContext';
import type { RecordType } from '@domain/records';
import { useRejectedMutations } from './useRejectedMutations';

export interface SyncStatus {
  isOnline: boolean;
  /** The last attempt failed while the device was online. */
  hasFailed: boolean;
  rejectedCount: number;
}

export function useSyncStatus(): SyncStatus {
  const { scheduler } = useAccountConnection();
  const isOnline = useStore(scheduler.status, (status) => status.isOnline);
  const hasFailed = useStore(
    scheduler.status,
    (status) => status.isOnline && status.lastFailure === 'online',
  );
  const rejectedCount = useRejectedMutations().length;
  return { isOnline, hasFailed, rejectedCount };
}

/** Changes twice on every save, so it is no part of the status that every screen reads. */
export function usePendingCount(): number {
  const { store } = useAccountConnection();
  return useSyncExternalStore(store.subscribe, () => store.queue.getPending().length);
}

export function useIsUnsent(recordType: RecordType, id: string): boolean {
  const { store } = useAccountConnection();
  return useSyncExternalStore(store.subscribe, () => store.queue.isUnsent({ recordType, id }));
}

/** The returned function resolves once a pull has completed and the queue is empty. */
export function useSyncNow(): () => Promise<void> {
  const { scheduler } = useAccountConnection();
  return useCallback(() => scheduler.syncNow(), [scheduler]);
}
