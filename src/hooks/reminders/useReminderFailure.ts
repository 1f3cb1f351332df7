import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

const QUERY_KEY = ['reminderFailure'];

/** Whether the last attempt to schedule the reminders failed. */
export function useHasReminderFailure(): boolean {
  return useQuery({ queryKey: QUERY_KEY, queryFn: skipToken, initialData: false }).data === true;
}

export function useSetReminderFailure(): (hasFailed: boolean) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (hasFailed) => void queryClient.setQueryData(QUERY_KEY, hasFailed),
    [queryClient],
  );
}
