import { useCallback, useSyncExternalStore } from 'react';
import { useAccountConnection } from '@context/AccountContext';
import type { RejectedMutation } from '@sync/mutations';

export type { RejectedMutation };

/** Oldest first. */
export function useRejectedMutations(): readonly RejectedMutation[] {
  const { store } = useAccountConnection();
  return useSyncExternalStore(store.subscribe, () => store.queue.getRejected());
}

export function useDismissRejectedMutations(): (ids: readonly string[]) => Promise<void> {
  const { store } = useAccountConnection();
  return useCallback((ids) => store.dismissRejectedMutations(ids), [store]);
}

/** The returned function queues the changes again, in their order, with a new `updatedAt`. */
export function useRetryRejectedMutations(): (ids: readonly string[]) => Promise<void> {
  const { store, scheduler, coupleId } = useAccountConnection();
  return useCallback(
    async (ids) => {
      await store.retryRejectedMutations(coupleId, ids);
      scheduler.requestSync();
    },
    [store, scheduler, coupleId],
  );
}
