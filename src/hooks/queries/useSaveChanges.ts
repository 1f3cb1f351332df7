import { useCallback } from 'react';
import { useAccountConnection } from '@context/AccountContext';
import type { RecordChange } from '@domain/records';

/** The returned function saves all changes or none, and resolves once they are on the phone. */
export function useSaveChanges(): (changes: readonly RecordChange[]) => Promise<void> {
  const { store, scheduler, coupleId } = useAccountConnection();
  return useCallback(
    async (changes) => {
      await store.saveChanges(coupleId, changes);
      scheduler.requestSync();
    },
    [store, scheduler, coupleId],
  );
}
