import type { Cycle } from '@domain/records';
import { useCycles } from '@hooks/queries/useCycles';
import { useRecords } from '@hooks/queries/useRecords';
import { useCurrentDate } from '@hooks/useNow';

/** Today while `cycle` is active or the latest; otherwise the date of its last visit, or its start. */
export function useNewRecordDate(cycle: Cycle): string {
  const currentDate = useCurrentDate();
  const [latestCycle] = useCycles();
  const visits = useRecords('visit');
  if (cycle.status === 'active' || cycle.id === latestCycle?.id) {
    return currentDate;
  }
  const visitDates = visits.filter(({ cycleId }) => cycleId === cycle.id).map(({ date }) => date);
  return visitDates.sort().at(-1) ?? cycle.startDate;
}
