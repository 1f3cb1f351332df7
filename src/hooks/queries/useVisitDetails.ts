import { useMemo } from 'react';
import { joinVisitDetails, type VisitDetails } from '@domain/visits';
import { useRecords } from './useRecords';

/** Every visit with its results and costs, the earliest first. */
export function useVisitDetails(): readonly VisitDetails[] {
  const visits = useRecords('visit');
  const follicles = useRecords('follicle');
  const labValues = useRecords('labValue');
  const semenAnalyses = useRecords('semenAnalysis');
  const costs = useRecords('cost');
  return useMemo(
    () => joinVisitDetails(visits, { follicles, labValues, semenAnalyses, costs }),
    [visits, follicles, labValues, semenAnalyses, costs],
  );
}
