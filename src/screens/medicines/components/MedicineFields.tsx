import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/form/TextField';
import { RowGroup } from '@components/ui/RowGroup';
import { SwitchRow } from '@components/ui/SwitchRow';
import { collectSuggestions } from '@domain/suggestions';
import { useRecords } from '@hooks/queries/useRecords';
import type { PlanForm } from '../planForm';
import { TypeField } from './TypeField';

interface MedicineFieldsProps {
  form: PlanForm;
  isNewPlan: boolean;
}

export function MedicineFields({ form, isNewPlan }: MedicineFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const [name, isActive, isTimeCritical] = useWatch({
    control,
    name: ['name', 'isActive', 'isTimeCritical'],
  });
  const plans = useRecords('medicationPlan');
  const schedules = useRecords('medicationSchedule');
  const names = useMemo(() => collectSuggestions(plans, (plan) => plan.name), [plans]);
  // Only this medicine's own amounts are suggested: another's would be a wrong dose.
  const doses = useMemo(() => {
    const planIds = new Set(plans.filter((plan) => plan.name === name).map((plan) => plan.id));
    const ownSchedules = schedules.filter((schedule) => planIds.has(schedule.planId));
    return collectSuggestions(ownSchedules, (schedule) => schedule.dose);
  }, [name, plans, schedules]);

  function copyEarlierType(text: string): void {
    const earlierPlan = plans.find((plan) => plan.name === text);
    if (earlierPlan && getValues('type') === null) {
      setValue('type', earlierPlan.type, { shouldDirty: true, shouldValidate: true });
    }
  }

  function setTimeCritical(value: boolean): void {
    setValue('isTimeCritical', value, { shouldDirty: true });
    if (value && isNewPlan) {
      setValue('schedule.repeat', 'once', { shouldDirty: true });
    }
  }

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('medicines.editor.name')}
        placeholder={t('medicines.editor.namePlaceholder')}
        autoCorrect={false}
        suggestions={names}
        onChangeText={copyEarlierType}
      />
      {isActive && (
        <TextField
          control={control}
          name="schedule.dose"
          label={t('medicines.editor.dose')}
          placeholder={t('medicines.editor.dosePlaceholder')}
          autoCorrect={false}
          autoCapitalize="none"
          suggestions={doses}
        />
      )}
      <TypeField form={form} />
      <RowGroup>
        <SwitchRow
          title={t('medicines.editor.isTimeCritical')}
          detail={t('medicines.editor.isTimeCriticalHint')}
          value={isTimeCritical}
          onChange={setTimeCritical}
        />
      </RowGroup>
    </>
  );
}
