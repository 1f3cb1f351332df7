import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@components/form/ChoiceField';
import { DateTimeField } from '@components/form/DateTimeField';
import type { PlanForm } from '../planForm';

export function EffectiveFields({ form: { control } }: { form: PlanForm }): ReactNode {
  const { t } = useTranslation();
  const effective = useWatch({ control, name: 'schedule.effective' });
  return (
    <>
      <ChoiceField
        control={control}
        name="schedule.effective"
        label={t('medicines.editor.effective')}
        hint={t('medicines.editor.effectiveHint')}
        layout="row"
        options={[
          { value: 'now', label: t('medicines.editor.effectiveNow') },
          { value: 'date', label: t('medicines.editor.effectiveLater') },
        ]}
      />
      {effective === 'date' && (
        <DateTimeField
          control={control}
          name="schedule.effectiveDate"
          mode="date"
          label={t('medicines.editor.effectiveDate')}
        />
      )}
    </>
  );
}
