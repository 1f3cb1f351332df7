import { useMemo } from 'react';
import { listCalendarItems, type CalendarItem } from '@domain/calendar';
import { listPendingItems } from '@domain/pendingItems';
import { useCurrentDate } from '@hooks/useNow';
import { useActiveCycle } from './useCycles';
import { useRecords } from './useRecords';
import { useRetrievals } from './useRetrievals';

export function useCalendarItems(): CalendarItem[] {
  const cycles = useRecords('cycle');
  const visits = useRecords('visit');
  const labValues = useRecords('labValue');
  const ivfRecords = useRetrievals();
  const embryos = useRecords('embryo');
  const pregnancyTests = useRecords('pregnancyTest');
  const calendarEvents = useRecords('calendarEvent');
  return useMemo(
    () =>
      listCalendarItems({
        cycles,
        visits,
        labValues,
        ivfRecords,
        embryos,
        pregnancyTests,
        calendarEvents,
      }),
    [cycles, visits, labValues, ivfRecords, embryos, pregnancyTests, calendarEvents],
  );
}

/** The calendar items that Home lists, the earliest first. */
export function usePendingItems(): CalendarItem[] {
  const items = useCalendarItems();
  const follicles = useRecords('follicle');
  const labValues = useRecords('labValue');
  const semenAnalyses = useRecords('semenAnalysis');
  const currentDate = useCurrentDate();
  const activeCycleId = useActiveCycle()?.id;
  return useMemo(() => {
    const visitResults = [...follicles, ...labValues, ...semenAnalyses];
    return listPendingItems(items, { currentDate, activeCycleId, visitResults });
  }, [activeCycleId, currentDate, follicles, items, labValues, semenAnalyses]);
}
