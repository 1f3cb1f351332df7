import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackPage } from '@components/StackPage';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { GroupedList } from '@components/ui/GroupedList';
import { Pill } from '@components/ui/Pill';
import { Row } from '@components/ui/Row';
import { UnsentLabel } from '@components/UnsentLabel';
import { groupBy } from '@domain/collections';
import type { Cycle } from '@domain/records';
import { useCycles } from '@hooks/queries/useCycles';
import { getCycleTitle } from '@i18n/cycleText';
import { formatDate, joinDetails } from '@i18n/format';
import type { MainScreenProps } from '@navigation/types';

export function CycleListScreen({ navigation }: MainScreenProps<'CycleList'>): ReactNode {
  const { t } = useTranslation();
  const groups = [...groupBy(useCycles(), (cycle) => cycle.step)].map(([step, cycles]) => ({
    key: step,
    title: t(`cycles.steps.${step}`),
    caption: t('cycles.list.count', { count: cycles.length }),
    data: cycles,
  }));

  function renderCycle(cycle: Cycle): ReactNode {
    const isActive = cycle.status === 'active';
    return (
      <Row
        icon={RefreshCw}
        tone={isActive ? 'primary' : 'neutral'}
        title={getCycleTitle(cycle)}
        detail={joinDetails([
          formatDate(cycle.startDate, 'full'),
          cycle.outcome && t(`cycles.outcomes.${cycle.outcome}`),
        ])}
        footnote={<UnsentLabel recordType="cycle" id={cycle.id} />}
        trailing={isActive ? <Pill label={t('cycles.active')} /> : undefined}
        onPress={() => navigation.navigate('CycleEditor', { cycleId: cycle.id })}
      />
    );
  }

  return (
    <StackPage
      title={t('cycles.list.title')}
      isScrollable={false}
      footer={
        <Button
          icon={Plus}
          label={t('cycles.startNew')}
          onPress={() => navigation.navigate('CycleEditor')}
        />
      }>
      <GroupedList
        groups={groups}
        renderRow={renderCycle}
        emptyState={
          <EmptyState title={t('cycles.list.emptyTitle')} message={t('cycles.list.emptyMessage')} />
        }
      />
    </StackPage>
  );
}
