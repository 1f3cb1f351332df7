import { useMemo } from 'react';
import { fillFrozenCounts } from '@domain/embryos';
import type { IvfRecord } from '@domain/records';
import { useRecords } from './useRecords';

/** The IVF records for display. An editor must use the stored ones, whose frozen count can be null. */
export function useRetrievals(): IvfRecord[] {
  const ivfRecords = useRecords('ivfRecord');
  const embryos = useRecords('embryo');
  return useMemo(() => fillFrozenCounts(ivfRecords, embryos), [ivfRecords, embryos]);
}
