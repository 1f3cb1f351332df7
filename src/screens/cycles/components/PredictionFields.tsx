import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@components/form/DateTimeField';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { SectionTitle } from '@components/ui/SectionTitle';
import { getExpectedOvulation, getExpectedPeriod } from '@domain/cycles';
import { formatDate } from '@i18n/format';
import type { CycleFormOutput, CycleFormValues } from '../cycleForm';

interface PredictionFieldsProps {
  control: Control<CycleFormValues, unknown, CycleFormOutput>;
}

export function PredictionFields({ control }: PredictionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const startDate = useWatch({ control, name: 'startDate' });
  const defaultDates = {
    expectedOvulation: getExpectedOvulation({ startDate, expectedOvulation: null }),
    expectedPeriod: getExpectedPeriod({ startDate, expectedPeriod: null }),
  };
  return (
    <Card>
      <SectionTitle isInCard title={t('cycles.editor.predictions')} />
      {(['expectedOvulation', 'expectedPeriod'] as const).map((name) => (
        <DateTimeField
          key={name}
          control={control}
          name={name}
          mode="date"
          isOptional
          label={t(`cycles.editor.${name}`)}
          placeholder={formatDate(defaultDates[name], 'full')}
          initialValue={defaultDates[name]}
        />
      ))}
      <AppText variant="caption" color="textTertiary">
        {t('cycles.editor.predictionsHint')}
      </AppText>
    </Card>
  );
}
