import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@components/ui/RowGroup';
import { usePendingItems } from '@hooks/queries/useCalendarItems';
import { useCurrentDate } from '@hooks/useNow';
import { formatDate, formatTime, joinDetails } from '@i18n/format';
import { CalendarItemRow } from '@screens/calendar/components/CalendarItemRow';

const MAX_ITEM_COUNT = 3;

export function UpcomingEvents(): ReactNode {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const items = usePendingItems().slice(0, MAX_ITEM_COUNT);
  return (
    items.length > 0 && (
      <RowGroup>
        {items.map((item) => (
          <CalendarItemRow
            key={item.id}
            item={item}
            detail={joinDetails([
              item.date === currentDate ? t('common.today') : formatDate(item.date, 'weekday'),
              item.time && formatTime(item.time),
              item.isExpected && t('calendar.expected'),
              item.kind === 'transfer' &&
                item.source.recordType === 'calendarEvent' &&
                item.date <= currentDate &&
                t('calendar.embryosNotPicked'),
            ])}
          />
        ))}
      </RowGroup>
    )
  );
}
