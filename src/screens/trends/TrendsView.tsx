import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Columns from 'lucide-react-native/icons/columns-3';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { EmptyState } from '@components/ui/EmptyState';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { screenStyles } from '@components/ui/Screen';
import { SectionTitle } from '@components/ui/SectionTitle';
import { HCG } from '@domain/labValues';
import type { Cycle } from '@domain/records';
import { useCycles } from '@hooks/queries/useCycles';
import { useRecords } from '@hooks/queries/useRecords';
import { useVisitDetails } from '@hooks/queries/useVisitDetails';
import { useNewRecordDate } from '@screens/records/useNewRecordDate';
import { FolliclesCard } from './components/FolliclesCard';
import { LabTrendsCard } from './components/LabTrendsCard';
import { OverlayPicker } from './components/OverlayPicker';
import { TrendChart } from './components/TrendChart';
import { buildCycleTrends, findDefaultOverlayCycle } from './trendSeries';

export function TrendsView({ cycle }: { cycle: Cycle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useNewRecordDate(cycle);
  const cycles = useCycles();
  const visits = useVisitDetails();
  const pregnancyTests = useRecords('pregnancyTest');
  // Undefined selects the default overlay, and null selects none.
  const [overlayCycleId, setOverlayCycleId] = useState<string | null>();
  const { overlayCycle, follicles, endometrium, labs } = useMemo(() => {
    const records = { visits, pregnancyTests };
    const overlay =
      overlayCycleId === undefined
        ? findDefaultOverlayCycle(cycle, cycles, records)
        : cycles.find(({ id }) => id === overlayCycleId);
    return { overlayCycle: overlay, ...buildCycleTrends(cycle, overlay, records) };
  }, [cycle, cycles, overlayCycleId, visits, pregnancyTests]);
  const otherCycles = cycles.filter(({ id }) => id !== cycle.id);
  const isEmpty = follicles.points.length + endometrium.points.length + labs.length === 0;

  return (
    <ScrollView contentContainerStyle={screenStyles.content}>
      {isEmpty && (
        <EmptyState
          icon={ChartLine}
          title={t('trends.emptyTitle')}
          message={t('trends.emptyMessage')}>
          <Button
            icon={Plus}
            label={t('trends.addVisit')}
            onPress={() => navigation.navigate('VisitEditor', { cycleId: cycle.id, date })}
          />
        </EmptyState>
      )}
      {follicles.points.length > 0 && <FolliclesCard trend={follicles} />}
      <LabTrendsCard
        title={t('trends.hormones')}
        trends={labs.filter(({ name }) => name !== HCG.name)}
      />
      {endometrium.points.length > 0 && (
        <Card>
          <SectionTitle
            isInCard
            title={t('trends.endometrium')}
            caption={t('visits.millimetres')}
          />
          <TrendChart
            measurement={{ name: t('trends.endometrium'), unit: t('visits.millimetres') }}
            trend={endometrium}
          />
        </Card>
      )}
      <LabTrendsCard title={HCG.name} trends={labs.filter(({ name }) => name === HCG.name)} />
      <RowGroup>
        {!isEmpty && otherCycles.length > 0 && (
          <OverlayPicker
            cycles={otherCycles}
            overlayCycle={overlayCycle}
            onChange={setOverlayCycleId}
          />
        )}
        <Row
          icon={Columns}
          title={t('trends.comparison.title')}
          detail={t('trends.comparison.detail')}
          onPress={() => navigation.navigate('CycleComparison')}
        />
      </RowGroup>
    </ScrollView>
  );
}
