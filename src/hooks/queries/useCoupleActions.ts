import type { UseMutationResult } from '@tanstack/react-query';
import { coupleService } from '@api/services/coupleService';
import type { Couple, User } from '@api/types';
import { useAccountMutation } from './useAccountMutation';
import { useSyncNow } from './useSyncStatus';

/** Sends the queue first, so that the member who keeps the records gets the last edits. */
export function useUnlink(): UseMutationResult<User, Error, void> {
  const syncNow = useSyncNow();
  return useAccountMutation(
    async (apiClient) => {
      // A queue that cannot be sent must not keep anyone linked.
      await syncNow().catch(() => undefined);
      return coupleService.unlinkCouple(apiClient);
    },
    (user) => ({ user }),
  );
}

export function useHandOverPatientRole(): UseMutationResult<Couple, Error, void> {
  return useAccountMutation(
    (apiClient) => coupleService.handOverPatientRole(apiClient),
    (couple) => ({ couple }),
  );
}
