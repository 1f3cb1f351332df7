import { useMemo } from 'react';
import { getTransferProgress, type TransferProgress } from '@domain/pregnancy';
import type { Cycle } from '@domain/records';
import { useRecords } from '@hooks/queries/useRecords';
import { useTestResults } from '@hooks/queries/useTestResults';
import { useCurrentDate } from '@hooks/useNow';

export function useTransferProgress(cycle: Cycle | undefined): TransferProgress | null {
  const embryos = useRecords('embryo');
  const testResults = useTestResults(cycle?.id);
  const currentDate = useCurrentDate();
  return useMemo(
    () => (cycle ? getTransferProgress(cycle, { embryos, testResults }, currentDate) : null),
    [currentDate, cycle, embryos, testResults],
  );
}
