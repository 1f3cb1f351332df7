import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@components/ui/RowGroup';
import { SwitchRow } from '@components/ui/SwitchRow';
import type { PlanForm } from '../planForm';

interface TimeCriticalFieldProps {
  form: PlanForm;
  isNewPlan: boolean;
}

export function TimeCriticalField({ form, isNewPlan }: TimeCriticalFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const isTimeCritical = useWatch({ control, name: 'isTimeCritical' });

  function setTimeCritical(value: boolean): void {
    setValue('isTimeCritical', value, { shouldDirty: true });
    if (value && isNewPlan) {
      setValue('schedule.repeat', 'once', { shouldDirty: true });
    }
  }

  return (
    <RowGroup>
      <SwitchRow
        title={t('medicines.editor.isTimeCritical')}
        detail={t('medicines.editor.isTimeCriticalHint')}
        value={isTimeCritical}
        onChange={setTimeCritical}
      />
    </RowGroup>
  );
}
