import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackPage } from '@components/StackPage';
import { Chip } from '@components/ui/Chip';
import { ChipRow } from '@components/ui/ChipRow';
import { CYCLE_STEPS, type CycleStep } from '@domain/cycles';
import { useCycles } from '@hooks/queries/useCycles';
import { useRecords } from '@hooks/queries/useRecords';
import { useRetrievals } from '@hooks/queries/useRetrievals';
import { useVisitDetails } from '@hooks/queries/useVisitDetails';
import { NoCycleState } from '@screens/records/components/NoCycleState';
import { ComparisonTable } from './components/ComparisonTable';
import { summarizeCycles } from './cycleSummaries';

export function CycleComparisonScreen(): ReactNode {
  const { t } = useTranslation();
  const cycles = useCycles();
  const visits = useVisitDetails();
  const ivfRecords = useRetrievals();
  const embryos = useRecords('embryo');
  const costs = useRecords('cost');
  const [selectedStep, setSelectedStep] = useState<CycleStep | 'all'>('all');
  const steps = CYCLE_STEPS.filter((step) => cycles.some((cycle) => cycle.step === step));
  const filter = steps.find((step) => step === selectedStep) ?? 'all';
  const summaries = useMemo(() => {
    const shownCycles = cycles.filter(({ step }) => filter === 'all' || step === filter);
    return summarizeCycles(shownCycles, { visits, ivfRecords, embryos, costs });
  }, [cycles, filter, visits, ivfRecords, embryos, costs]);

  return (
    <StackPage
      title={t('trends.comparison.title')}
      subtitle={t('cycles.list.count', { count: summaries.length })}>
      {steps.length > 1 && (
        <ChipRow>
          {['all' as const, ...steps].map((value) => (
            <Chip
              key={value}
              label={t(value === 'all' ? 'trends.comparison.all' : `cycles.steps.${value}`)}
              variant={value === filter ? 'selected' : 'tinted'}
              onPress={() => setSelectedStep(value)}
            />
          ))}
        </ChipRow>
      )}
      {summaries.length > 0 ? (
        <ComparisonTable key={filter} summaries={summaries} />
      ) : (
        <NoCycleState />
      )}
    </StackPage>
  );
}
