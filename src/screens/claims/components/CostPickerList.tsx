import Search from 'lucide-react-native/icons/search';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/ui/EmptyState';
import { GroupedList } from '@components/ui/GroupedList';
import { groupCostsByCycle, sortCosts } from '@domain/costs';
import type { Cost } from '@domain/records';
import { useCycles } from '@hooks/queries/useCycles';
import { useRecords } from '@hooks/queries/useRecords';
import { useCurrentDate } from '@hooks/useNow';
import { getCostDetail, getCostGroupTitle, getCostsSummary, getCostTitle } from '@i18n/costText';
import { joinDetails } from '@i18n/format';
import { AmountText } from '@screens/costs/components/AmountText';
import { getSelectionState, searchCosts, toggleCosts } from '../costSelection';
import { CheckRow } from './CheckRow';

/** The first row of a group, which selects all of its costs. */
interface GroupToggle {
  id: string;
  title: string;
  costs: readonly Cost[];
}

export interface CostSelectionProps {
  /** The claim's cycle, which is listed first. */
  cycleId: string | null;
  selectedIds: ReadonlySet<string>;
  onChange: (costIds: string[]) => void;
}

export function CostPickerList({
  query,
  cycleId,
  selectedIds,
  onChange,
}: CostSelectionProps & { query: string }): ReactNode {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const cycles = useCycles();
  const costs = useRecords('cost');
  const sortedCosts = useMemo(() => sortCosts(costs, 'descending'), [costs]);
  const groups = useMemo(() => {
    const orderedCycles = [
      ...cycles.filter(({ id }) => id === cycleId),
      ...cycles.filter(({ id }) => id !== cycleId),
    ];
    return groupCostsByCycle(searchCosts(sortedCosts, query), orderedCycles).map((group) => {
      const key = group.cycle?.id ?? 'unassigned';
      const title = getCostGroupTitle(group.cycle);
      const toggles = group.costs.length > 1 ? [{ id: key, title, costs: group.costs }] : [];
      const caption = getCostsSummary(group.costs);
      return { key, title, caption, data: [...toggles, ...group.costs] };
    });
  }, [cycleId, cycles, query, sortedCosts]);

  function renderRow(item: Cost | GroupToggle): ReactNode {
    const rowCosts = 'costs' in item ? item.costs : [item];
    const checkProps = {
      state: getSelectionState(selectedIds, rowCosts),
      onPress: () => onChange(toggleCosts(selectedIds, rowCosts)),
    };
    return 'costs' in item ? (
      <CheckRow
        {...checkProps}
        title={t('claims.coveredCosts.selectGroup')}
        accessibilityLabel={t('claims.coveredCosts.selectGroupLabel', { title: item.title })}
      />
    ) : (
      <CheckRow
        {...checkProps}
        title={getCostTitle(item)}
        detail={joinDetails([
          getCostDetail(item, currentDate),
          !item.isDeductible && t('costs.notDeductible'),
        ])}
        trailing={<AmountText amountYen={item.amountYen} />}
      />
    );
  }

  const emptyState =
    costs.length === 0 ? (
      <EmptyState
        icon={Wallet}
        title={t('costs.list.emptyTitle')}
        message={t('claims.coveredCosts.emptyMessage')}
      />
    ) : (
      <EmptyState
        icon={Search}
        title={t('claims.coveredCosts.noMatchTitle')}
        message={t('claims.coveredCosts.noMatchMessage')}
      />
    );
  return (
    <GroupedList<Cost | GroupToggle>
      groups={groups}
      renderRow={renderRow}
      emptyState={emptyState}
    />
  );
}
