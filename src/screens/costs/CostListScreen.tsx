import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordPage } from '@components/MissingRecordPage';
import { StackPage } from '@components/StackPage';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { GroupedList } from '@components/ui/GroupedList';
import { SegmentedControl } from '@components/ui/SegmentedControl';
import { groupCostsByCategory, groupCostsByCycle, sortCosts, sumCosts } from '@domain/costs';
import { useCycles } from '@hooks/queries/useCycles';
import { useRecords } from '@hooks/queries/useRecords';
import { useCurrentDate } from '@hooks/useNow';
import { getCostGroupTitle } from '@i18n/costText';
import { getCycleTitle } from '@i18n/cycleText';
import { formatYen } from '@i18n/format';
import type { MainScreenProps } from '@navigation/types';
import { CostBreakdownCard } from './components/CostBreakdownCard';
import { CostRow } from './components/CostRow';

const GROUPINGS = ['byCycle', 'byCategory'] as const;

/** All costs, or those of the cycle `params.cycleId`. */
export function CostListScreen({ navigation, route }: MainScreenProps<'CostList'>): ReactNode {
  const { t } = useTranslation();
  const cycleId = route.params?.cycleId;
  const currentDate = useCurrentDate();
  const cycles = useCycles();
  const allCosts = useRecords('cost');
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('byCycle');
  const cycle = cycles.find(({ id }) => id === cycleId);
  const costs = useMemo(
    () =>
      sortCosts(
        allCosts.filter((cost) => !cycleId || cost.cycleId === cycleId),
        'descending',
      ),
    [allCosts, cycleId],
  );

  if (cycleId && !cycle) {
    return <MissingRecordPage title={t('costs.list.cycleTitle')} />;
  }

  const groups =
    cycle || grouping === 'byCategory'
      ? groupCostsByCategory(costs).map((group) => ({
          key: group.category,
          title: t(`costs.categories.${group.category}`),
          data: group.costs,
        }))
      : groupCostsByCycle(costs, cycles).map((group) => ({
          key: group.cycle?.id ?? 'unassigned',
          title: getCostGroupTitle(group.cycle),
          data: group.costs,
        }));
  const header = (
    <>
      <CostBreakdownCard costs={costs} />
      {!cycle && (
        <SegmentedControl
          options={GROUPINGS.map((value) => ({ value, label: t(`costs.list.${value}`) }))}
          value={grouping}
          onChange={setGrouping}
        />
      )}
    </>
  );
  return (
    <StackPage
      title={t(cycle ? 'costs.list.cycleTitle' : 'costs.list.title')}
      subtitle={cycle && getCycleTitle(cycle)}
      isScrollable={false}
      footer={
        <Button
          icon={Plus}
          label={t('costs.add')}
          onPress={() => navigation.navigate('CostEditor', { cycleId })}
        />
      }>
      <GroupedList
        groups={groups.map((group) => ({ ...group, caption: formatYen(sumCosts(group.data)) }))}
        renderRow={(cost) => <CostRow cost={cost} currentDate={currentDate} remark={cost.note} />}
        header={costs.length > 0 ? header : undefined}
        emptyState={
          <EmptyState
            icon={Wallet}
            title={t('costs.list.emptyTitle')}
            message={t('costs.list.emptyMessage')}
          />
        }
      />
    </StackPage>
  );
}
