import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { queryKeys } from '@api/queryKeys';

/** Whether the last attempt to schedule the reminders failed. */
export function useHasReminderFailure(): boolean {
  return (
    useQuery({ queryKey: queryKeys.reminderFailure, queryFn: skipToken, initialData: false })
      .data === true
  );
}

export function useSetReminderFailure(): (hasFailed: boolean) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (hasFailed) => void queryClient.setQueryData(queryKeys.reminderFailure, hasFailed),
    [queryClient],
  );
}
