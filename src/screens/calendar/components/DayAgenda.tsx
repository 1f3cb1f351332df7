import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DoseRow } from '@components/doses/DoseRow';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionTitle } from '@components/ui/SectionTitle';
import type { CalendarItem } from '@domain/calendar';
import { getCycleDay } from '@domain/cycles';
import type { Dose } from '@domain/doses/listDoses';
import type { Cycle } from '@domain/records';
import { useRecords } from '@hooks/queries/useRecords';
import { getCalendarItemSummary } from '@i18n/calendarText';
import { formatDate, formatTime, joinDetails } from '@i18n/format';
import { getVisitSummary } from '@i18n/visitText';
import { CalendarItemRow } from './CalendarItemRow';

/** A cycle stores no end date, so its day count is shown for at most this long after its start. */
const MAX_CYCLE_DAY = 90;

interface DayAgendaProps {
  date: string;
  cycle: Cycle | undefined;
  items: readonly CalendarItem[];
  doses: readonly Dose[];
  onAdd: () => void;
}

export const DayAgenda = memo(function DayAgenda({
  date,
  cycle,
  items,
  doses,
  onAdd,
}: DayAgendaProps): ReactNode {
  const { t } = useTranslation();
  const follicles = useRecords('follicle');
  const labValues = useRecords('labValue');
  const day = cycle ? getCycleDay(cycle, date) : Infinity;

  function getItemDetail(item: CalendarItem): string {
    const { recordType, id } = item.source;
    const visitSummary =
      recordType === 'visit' &&
      getVisitSummary(
        follicles.filter(({ visitId }) => visitId === id),
        labValues.filter(({ visitId }) => visitId === id),
      );
    return joinDetails([
      item.time && formatTime(item.time),
      visitSummary || getCalendarItemSummary(item),
    ]);
  }

  return (
    <>
      <SectionTitle
        title={formatDate(date, 'long')}
        caption={day <= MAX_CYCLE_DAY ? t('calendar.cycleDay', { day }) : undefined}
      />
      <RowGroup>
        {items.map((item) => (
          <CalendarItemRow key={item.id} item={item} detail={getItemDetail(item)} />
        ))}
        {doses.map((dose) => (
          <DoseRow key={dose.id} dose={dose} />
        ))}
        {items.length + doses.length === 0 && (
          <Row
            icon={Plus}
            title={t('calendar.emptyDay.title')}
            detail={t('calendar.emptyDay.detail')}
            onPress={onAdd}
          />
        )}
      </RowGroup>
    </>
  );
});
