import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/form/TextField';
import { collectSuggestions } from '@domain/suggestions';
import { useRecords } from '@hooks/queries/useRecords';
import type { PlanForm } from '../planForm';

export function MedicineFields({ form }: { form: PlanForm }): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const [name, isActive] = useWatch({ control, name: ['name', 'isActive'] });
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
    </>
  );
}
