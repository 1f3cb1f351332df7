import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@components/form/ChoiceField';
import { DateTimeField } from '@components/form/DateTimeField';
import { TextField } from '@components/form/TextField';
import { CYCLE_STEPS } from '@domain/cycles';
import type { Cycle } from '@domain/records';
import { getOutcomeOptions } from '@i18n/cycleText';
import type { CycleFormOutput, CycleFormValues } from '../cycleForm';
import { PredictionFields } from './PredictionFields';

interface CycleFieldsProps {
  control: Control<CycleFormValues, unknown, CycleFormOutput>;
  /** Undefined for a new cycle. */
  cycle: Cycle | undefined;
  /** The new cycle starts before the current one, so it is saved as closed. */
  isPast: boolean;
}

export function CycleFields({ control, cycle, isPast }: CycleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [step, outcome] = useWatch({ control, name: ['step', 'outcome'] });
  return (
    <>
      <ChoiceField
        control={control}
        name="step"
        label={t('cycles.editor.step')}
        options={CYCLE_STEPS.map((value) => ({
          value,
          label: t(`cycles.steps.${value}`),
          detail: t(`cycles.stepDetails.${value}`),
        }))}
      />
      <DateTimeField
        control={control}
        name="startDate"
        mode="date"
        label={t('cycles.editor.startDate')}
        hint={t(isPast ? 'cycles.editor.pastHint' : 'cycles.editor.startDateHint')}
      />
      <TextField
        control={control}
        name="label"
        label={t('cycles.editor.label')}
        placeholder={t('cycles.editor.labelPlaceholder')}
      />
      {cycle?.status === 'active' && <PredictionFields control={control} />}
      {(cycle?.status === 'closed' || isPast) && (
        <ChoiceField
          control={control}
          name="outcome"
          label={t('cycles.editor.outcome')}
          options={getOutcomeOptions(step, outcome)}
        />
      )}
    </>
  );
}
