import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@components/form/ChoiceField';
import { toNumberText } from '@components/form/fieldSchemas';
import { TextField } from '@components/form/TextField';
import { Notice } from '@components/ui/Notice';
import { HCG } from '@domain/labValues';
import { toHcgValue } from '@domain/testResults';
import { useTestResults } from '@hooks/queries/useTestResults';
import { formatDate, formatNumber } from '@i18n/format';
import {
  hasHiddenResult,
  hcgResultSchema,
  HEARTBEAT_RESULTS,
  URINE_RESULTS,
  type PregnancyTestFormOutput,
  type PregnancyTestFormValues,
} from '../pregnancyTestForm';

interface ResultFieldsProps {
  control: Control<PregnancyTestFormValues, unknown, PregnancyTestFormOutput>;
  pregnancyTestId: string | undefined;
}

/** The fields of the chosen kind of test. */
export function ResultFields({ control, pregnancyTestId }: ResultFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [kind, cycleId, date, hcg] = useWatch({
    control,
    name: ['kind', 'cycleId', 'date', 'hcg'],
  });
  const discardsResult = useWatch({ control, compute: hasHiddenResult });
  const earlierResults = useTestResults(cycleId ?? undefined).filter(
    (result) => result.id !== pregnancyTestId && result.date < date,
  );

  function getPreviousValueHint(name: 'hcg' | 'sacMm'): string | undefined {
    const previousResult = earlierResults.filter((result) => result[name] !== null).at(-1);
    return (
      previousResult &&
      t('pregnancyTests.previous', {
        value: toNumberText(previousResult[name]),
        date: formatDate(previousResult.date, 'monthDay'),
      })
    );
  }

  function getHcgHint(): string | undefined {
    const { data: result } = hcgResultSchema.safeParse(hcg);
    return result?.comparator
      ? t('pregnancyTests.hcgSavedAs', { value: formatNumber(toHcgValue(result)) })
      : getPreviousValueHint('hcg');
  }

  return (
    <>
      {discardsResult && <Notice tone="warning" message={t('pregnancyTests.hiddenResult')} />}
      {kind === 'urine' && (
        <ChoiceField
          control={control}
          name="urineResult"
          label={t('pregnancyTests.result')}
          options={URINE_RESULTS.map((value) => ({
            value,
            label: t(`pregnancyTests.results.${value}`),
          }))}
        />
      )}
      {kind === 'blood' && (
        <TextField
          control={control}
          name="hcg"
          label={t('pregnancyTests.hcg')}
          hint={getHcgHint()}
          unit={HCG.unit}
          inputMode="decimal"
        />
      )}
      {kind === 'ultrasound' && (
        <>
          <TextField
            control={control}
            name="sacMm"
            label={t('pregnancyTests.sac')}
            hint={getPreviousValueHint('sacMm')}
            unit={t('visits.millimetres')}
            inputMode="decimal"
          />
          <ChoiceField
            control={control}
            name="heartbeat"
            label={t('pregnancyTests.heartbeat')}
            layout="row"
            options={HEARTBEAT_RESULTS.map((value) => ({
              value,
              label: t(`pregnancyTests.heartbeats.${value}`),
            }))}
          />
        </>
      )}
    </>
  );
}
