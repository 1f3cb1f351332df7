import { useMemo } from 'react';
import { sortBy } from '@domain/collections';
import type { Cycle } from '@domain/records';
import { useRecords } from './useRecords';

/** All cycles, the latest first. */
export function useCycles(): readonly Cycle[] {
  const cycles = useRecords('cycle');
  return useMemo(() => sortBy(cycles, (cycle) => cycle.startDate, 'descending'), [cycles]);
}

export function useActiveCycle(): Cycle | undefined {
  return useRecords('cycle').find((cycle) => cycle.status === 'active');
}
