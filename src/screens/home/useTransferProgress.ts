import { useMemo } from 'react';
import { getTransferProgress, type TransferProgress } from '@domain/pregnancy';
import type { Cycle } from '@domain/records';
import { useRecords } from '@hooks/queries/useRecords';
import { useCurrentDate } from '@hooks/useNow';

export function useTransferProgress(cycle: Cycle | undefined): TransferProgress | null {
  const embryos = useRecords('embryo');
  const pregnancyTests = useRecords('pregnancyTest');
  const currentDate = useCurrentDate();
  return useMemo(
    () => (cycle ? getTransferProgress(cycle, { embryos, pregnancyTests }, currentDate) : null),
    [currentDate, cycle, embryos, pregnancyTests],
  );
}
