import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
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
}

export function CycleFields({ control, cycle }: CycleFieldsProps): ReactNode {
  const { t } = useTranslation();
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
        hint={t('cycles.editor.startDateHint')}
      />
      <TextField
        control={control}
        name="label"
        label={t('cycles.editor.label')}
        placeholder={t('cycles.editor.labelPlaceholder')}
      />
      {cycle?.status === 'active' && <PredictionFields control={control} />}
      {cycle?.status === 'closed' && (
        <ChoiceField
          control={control}
          name="outcome"
          label={t('cycles.editor.outcome')}
          options={getOutcomeOptions(cycle.step)}
        />
      )}
    </>
  );
}
