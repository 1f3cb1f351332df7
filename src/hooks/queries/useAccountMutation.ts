import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '@api/client';
import { useAccountConnection } from '@context/AccountContext';
import type { Account } from '@sync/accountState';

/** Sends a request that changes the user or the couple, and stores the result before resolving. */
export function useAccountMutation<Result, Variables = void>(
  sendRequest: (apiClient: ApiClient, variables: Variables) => Promise<Result>,
  getUpdate: (result: Result, account: Account) => Partial<Account>,
): UseMutationResult<Result, Error, Variables> {
  const { apiClient, engine, scheduler } = useAccountConnection();
  return useMutation({
    mutationFn: async (variables) => {
      try {
        const result = await sendRequest(apiClient, variables);
        await engine.updateAccount((account) => getUpdate(result, account));
        return result;
      } finally {
        // A request that failed can still have been applied.
        scheduler.requestSync();
      }
    },
  });
}
