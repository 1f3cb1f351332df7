import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@components/TabPage';
import { Chip } from '@components/ui/Chip';
import { IconButton } from '@components/ui/IconButton';
import { findCycleOnDate } from '@domain/calendar';
import { useCalendarItems } from '@hooks/queries/useCalendarItems';
import { useDoses } from '@hooks/queries/useDoses';
import { useRecords } from '@hooks/queries/useRecords';
import { useCurrentDate } from '@hooks/useNow';
import { getMonthRange } from './calendarDates';
import { AddToDaySheet } from './components/AddToDaySheet';
import { DayAgenda } from './components/DayAgenda';
import { MonthCard } from './components/MonthCard';
import { buildMonthDays } from './monthDays';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  // Null follows the current date across midnight.
  const [userSelectedDate, setUserSelectedDate] = useState<string | null>(null);
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  const selectedDate = userSelectedDate ?? currentDate;
  const cycle = findCycleOnDate(useRecords('cycle'), selectedDate);
  const { startDate, endDate } = getMonthRange(selectedDate);
  const doses = useDoses({ startDate, endDate });
  const allItems = useCalendarItems();
  const items = useMemo(
    () => allItems.filter(({ date }) => date >= startDate && date <= endDate),
    [allItems, startDate, endDate],
  );
  const days = useMemo(
    () => buildMonthDays({ range: { startDate, endDate }, currentDate, items, doses }, t),
    [currentDate, doses, endDate, items, startDate, t],
  );
  const agendaProps = useMemo(
    () => ({
      date: selectedDate,
      cycle,
      items: items.filter(({ date }) => date === selectedDate),
      doses: doses.filter(({ date }) => date === selectedDate),
      onAdd: () => setIsAddSheetVisible(true),
    }),
    [cycle, doses, items, selectedDate],
  );
  // The grid answers a tap first, and the day's rows follow in the next frame.
  const deferredAgendaProps = useDeferredValue(agendaProps);

  const headerActions = (
    <>
      <Chip label={t('common.today')} onPress={() => setUserSelectedDate(null)} />
      <IconButton
        icon={Plus}
        accessibilityLabel={t('calendar.add.label')}
        onPress={() => setIsAddSheetVisible(true)}
      />
    </>
  );
  return (
    <TabPage title={t('common.tabs.Calendar')} headerActions={headerActions}>
      <MonthCard
        selectedDate={selectedDate}
        currentDate={currentDate}
        days={days}
        onSelectDate={setUserSelectedDate}
      />
      <DayAgenda {...deferredAgendaProps} />
      {isAddSheetVisible && (
        <AddToDaySheet
          date={selectedDate}
          cycle={cycle}
          onClose={() => setIsAddSheetVisible(false)}
        />
      )}
    </TabPage>
  );
}
