import { useMemo } from 'react';
import { useServices } from '@context/ServicesContext';
import { isUpcoming, listCalendarItems, type CalendarItem } from '@domain/calendar';
import { getTimeInZone } from '@domain/dates';
import { useCurrentDate, useNow } from '@hooks/useNow';
import { useRecords } from './useRecords';

export function useCalendarItems(): CalendarItem[] {
  const cycles = useRecords('cycle');
  const visits = useRecords('visit');
  const labValues = useRecords('labValue');
  const ivfRecords = useRecords('ivfRecord');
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

/** The calendar items that are still ahead, the earliest first. */
export function useUpcomingItems(): CalendarItem[] {
  const { locale } = useServices();
  const items = useCalendarItems();
  const follicles = useRecords('follicle');
  const labValues = useRecords('labValue');
  const semenAnalyses = useRecords('semenAnalysis');
  const date = useCurrentDate();
  const now = useNow();
  return useMemo(() => {
    const time = getTimeInZone(now, locale.getTimeZone());
    const visitResults = [...follicles, ...labValues, ...semenAnalyses];
    return items.filter((item) => isUpcoming(item, { date, time }, visitResults));
  }, [date, follicles, items, labValues, locale, now, semenAnalyses]);
}
