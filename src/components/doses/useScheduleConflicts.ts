import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryKeys } from '@api/queryKeys';
import { useServices } from '@context/ServicesContext';
import { listScheduleConflicts, type ScheduleConflict } from '@domain/doses/scheduleConflicts';
import { useRecords } from '@hooks/queries/useRecords';
import { useNow } from '@hooks/useNow';
import { SEEN_CONFLICTS_KEY } from '@sync/storageKeys';

interface ScheduleConflictsResult {
  /** Those that have not been opened on this phone. */
  conflicts: ScheduleConflict[];
  markAsSeen: (conflictId: string) => void;
}

export function useScheduleConflicts(): ScheduleConflictsResult {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const plans = useRecords('medicationPlan');
  const schedules = useRecords('medicationSchedule');
  const now = useNow();
  const conflicts = useMemo(
    () => listScheduleConflicts(plans, schedules, now),
    [plans, schedules, now],
  );

  const { data: seenIds, isPending } = useQuery({
    queryKey: queryKeys.seenScheduleConflicts,
    queryFn: async () =>
      (await storage.getMany([SEEN_CONFLICTS_KEY]))[SEEN_CONFLICTS_KEY]?.split('\n') ?? [],
    enabled: conflicts.length > 0,
  });
  const { mutate: markAsSeen } = useMutation({
    mutationFn: (conflictId: string) => {
      const currentIds = conflicts.map(({ id }) => id).filter((id) => seenIds?.includes(id));
      return storage.setMany({ [SEEN_CONFLICTS_KEY]: [...currentIds, conflictId].join('\n') });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.seenScheduleConflicts }),
  });

  return {
    conflicts: isPending ? [] : conflicts.filter(({ id }) => !seenIds?.includes(id)),
    markAsSeen,
  };
}
