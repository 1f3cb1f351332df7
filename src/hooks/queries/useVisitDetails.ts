import { useMemo } from 'react';
import { joinVisitDetails, type VisitDetails } from '@domain/visits';
import { useRecords } from './useRecords';

/** The visits of the cycle `cycleId`, or of all cycles, with their results; the earliest first. */
export function useVisitDetails(cycleId?: string): readonly VisitDetails[] {
  const visits = useRecords('visit');
  const follicles = useRecords('follicle');
  const labValues = useRecords('labValue');
  const semenAnalyses = useRecords('semenAnalysis');
  const costs = useRecords('cost');
  return useMemo(() => {
    const selectedVisits = visits.filter(
      (visit) => cycleId === undefined || visit.cycleId === cycleId,
    );
    return joinVisitDetails(selectedVisits, { follicles, labValues, semenAnalyses, costs });
  }, [cycleId, visits, follicles, labValues, semenAnalyses, costs]);
}
