import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Columns from 'lucide-react-native/icons/columns-3';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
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
import { useRecords } from '@hooks/queries/useRecords';
import { useVisitDetails } from '@hooks/queries/useVisitDetails';
import { useNewRecordDate } from '@screens/records/useNewRecordDate';
import { FolliclesCard } from './components/FolliclesCard';
import { LabTrendsCard } from './components/LabTrendsCard';
import { TrendChart } from './components/TrendChart';
import { buildCycleTrends } from './trendSeries';

export function TrendsView({ cycle }: { cycle: Cycle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useNewRecordDate(cycle);
  const cycles = useRecords('cycle');
  const visits = useVisitDetails();
  const pregnancyTests = useRecords('pregnancyTest');
  const { follicles, lining, labs } = useMemo(
    () => buildCycleTrends(cycle, { cycles, visits, pregnancyTests }),
    [cycle, cycles, visits, pregnancyTests],
  );
  const isEmpty = follicles.points.length + lining.points.length + labs.length === 0;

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
      {lining.points.length > 0 && (
        <Card>
          <SectionTitle isInCard title={t('trends.lining')} caption={t('visits.millimetres')} />
          <TrendChart
            measurement={{ name: t('trends.lining'), unit: t('visits.millimetres') }}
            trend={lining}
          />
        </Card>
      )}
      <LabTrendsCard title={HCG.name} trends={labs.filter(({ name }) => name === HCG.name)} />
      <RowGroup>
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
