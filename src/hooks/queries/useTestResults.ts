import { useMemo } from 'react';
import { listTestResults, type TestResult } from '@domain/testResults';
import { useRecords } from './useRecords';

export function useTestResults(cycleId: string | undefined): TestResult[] {
  const pregnancyTests = useRecords('pregnancyTest');
  const visits = useRecords('visit');
  const labValues = useRecords('labValue');
  return useMemo(
    () =>
      cycleId === undefined ? [] : listTestResults(cycleId, { pregnancyTests, visits, labValues }),
    [cycleId, pregnancyTests, visits, labValues],
  );
}
