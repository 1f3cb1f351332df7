import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '@components/ui/EmptyState';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { screenStyles } from '@components/ui/Screen';
import { getCycleDay } from '@domain/cycles';
import type { Cycle } from '@domain/records';
import { useRecords } from '@hooks/queries/useRecords';
import { useRetrievals } from '@hooks/queries/useRetrievals';
import { useVisitDetails } from '@hooks/queries/useVisitDetails';
import { useCurrentDate } from '@hooks/useNow';
import { listTimelineItems, type TimelineItem } from '../timelineItems';
import { TimelineRow } from './TimelineRow';

export function TimelineView({ cycle }: { cycle: Cycle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const items = useTimelineItems(cycle);
  const hasOnlyPeriodStart = items.length === 1;
  return (
    <FlatList
      data={items}
      keyExtractor={({ kind, id }) => `${kind}/${id}`}
      initialNumToRender={8}
      windowSize={5}
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={
        cycle.outcome && (
          <RowGroup>
            <Row
              icon={Flag}
              tone="neutral"
              title={t(`cycles.outcomes.${cycle.outcome}`)}
              detail={t('records.timeline.outcome')}
              onPress={() => navigation.navigate('CycleEditor', { cycleId: cycle.id })}
            />
          </RowGroup>
        )
      }
      ListFooterComponent={
        hasOnlyPeriodStart ? (
          <EmptyState
            title={t('records.timeline.emptyTitle')}
            message={t('records.timeline.emptyMessage')}
          />
        ) : null
      }
      renderItem={({ item, index }) => (
        <TimelineRow
          item={item}
          currentDate={currentDate}
          cycleDay={items[index - 1]?.date === item.date ? null : getCycleDay(cycle, item.date)}
        />
      )}
    />
  );
}

function useTimelineItems(cycle: Cycle): TimelineItem[] {
  const visits = useVisitDetails(cycle.id);
  const ivfRecords = useRetrievals();
  const embryos = useRecords('embryo');
  const pregnancyTests = useRecords('pregnancyTest');
  const plans = useRecords('medicationPlan');
  const schedules = useRecords('medicationSchedule');
  const events = useRecords('calendarEvent');
  const costs = useRecords('cost');
  return useMemo(
    () =>
      listTimelineItems(cycle, {
        visits,
        ivfRecords,
        embryos,
        pregnancyTests,
        plans,
        schedules,
        events,
        costs,
      }),
    [cycle, visits, ivfRecords, embryos, pregnancyTests, plans, schedules, events, costs],
  );
}
