import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField } from '@components/form/ChoiceField';
import { requiredChoiceSchema } from '@components/form/fieldSchemas';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Sheet } from '@components/ui/Sheet';
import { useServices } from '@context/ServicesContext';
import { buildCloseChange, CYCLE_OUTCOMES } from '@domain/cycles';
import { buildStopChanges } from '@domain/doses/scheduleChanges';
import type { Cycle, RecordChange } from '@domain/records';
import { useRecords } from '@hooks/queries/useRecords';
import { getCycleTitle, getOutcomeOptions } from '@i18n/cycleText';
import { useRunningCyclePlans } from '../useRunningCyclePlans';
import { ContinuingPlans } from './ContinuingPlans';

const closingFormSchema = z.object({ outcome: requiredChoiceSchema(CYCLE_OUTCOMES) });

/**
 * `replacement`: another cycle is about to become the active one. `outcomeChange`: the cycle is
 * closed already, so only its medicines are asked about.
 */
export type ClosingReason = 'closing' | 'replacement' | 'outcomeChange';

export interface CycleClosingSheetProps {
  cycle: Cycle;
  reason: ClosingReason;
  /** Receives the changes that close the cycle, or null if the user cancels. */
  onAnswer: (changes: RecordChange[] | null) => void;
}

export function CycleClosingSheet({ cycle, reason, onAnswer }: CycleClosingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const schedules = useRecords('medicationSchedule');
  const runningPlans = useRunningCyclePlans(cycle.id);
  // Every plan continues until the user switches it off: a medicine never stops by default.
  const [stoppedIds, setStoppedIds] = useState<string[]>([]);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(closingFormSchema),
    defaultValues: { outcome: cycle.outcome },
  });
  const submit = handleSubmit(({ outcome }) => {
    const stopChanges = runningPlans
      .filter((plan) => stoppedIds.includes(plan.id))
      .flatMap((plan) => buildStopChanges(plan, schedules, clock.getNow()));
    onAnswer([buildCloseChange(cycle, outcome), ...stopChanges]);
  });
  const asksOutcome = reason !== 'outcomeChange';
  const footer = (
    <>
      <Button
        label={t(asksOutcome ? 'cycles.closing.confirm' : 'common.save')}
        onPress={() => void submit()}
      />
      <Button variant="neutral" label={t('common.cancel')} onPress={() => onAnswer(null)} />
    </>
  );

  return (
    <Sheet
      isVisible
      title={
        asksOutcome
          ? t('cycles.closing.title', { title: getCycleTitle(cycle) })
          : t('cycles.closing.runningTitle')
      }
      footer={footer}
      onClose={() => onAnswer(null)}>
      <AppText color="textSecondary">{t(`cycles.closing.messages.${reason}`)}</AppText>
      {asksOutcome && (
        <ChoiceField
          control={control}
          name="outcome"
          label={t('cycles.editor.outcome')}
          options={getOutcomeOptions(cycle.step)}
        />
      )}
      {runningPlans.length > 0 && (
        <ContinuingPlans plans={runningPlans} stoppedIds={stoppedIds} onChange={setStoppedIds} />
      )}
    </Sheet>
  );
}
