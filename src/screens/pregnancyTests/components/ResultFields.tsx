import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@components/form/ChoiceField';
import { TextField } from '@components/form/TextField';
import { sortBy } from '@domain/collections';
import { useRecords } from '@hooks/queries/useRecords';
import { formatDate, formatNumber } from '@i18n/format';
import {
  HCG_UNIT,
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
  const [kind, cycleId, date] = useWatch({ control, name: ['kind', 'cycleId', 'date'] });
  const earlierTests = useRecords('pregnancyTest').filter(
    (test) => test.id !== pregnancyTestId && test.cycleId === cycleId && test.date < date,
  );

  function getPreviousValueText(name: 'hcg' | 'sacMm'): string | undefined {
    const [text] = sortBy(earlierTests, (test) => test.date, 'descending').flatMap((test) => {
      const value = test[name];
      return value === null
        ? []
        : t('pregnancyTests.previous', {
            value: formatNumber(value),
            date: formatDate(test.date, 'monthDay'),
          });
    });
    return text;
  }

  return (
    <>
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
          hint={getPreviousValueText('hcg')}
          unit={HCG_UNIT}
          inputMode="decimal"
        />
      )}
      {kind === 'ultrasound' && (
        <>
          <TextField
            control={control}
            name="sacMm"
            label={t('pregnancyTests.sac')}
            hint={getPreviousValueText('sacMm')}
            unit="mm"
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
