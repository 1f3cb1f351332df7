import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@components/form/ChoiceField';
import { DateTimeField } from '@components/form/DateTimeField';
import { TextField } from '@components/form/TextField';
import { Notice } from '@components/ui/Notice';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionTitle } from '@components/ui/SectionTitle';
import { SwitchRow } from '@components/ui/SwitchRow';
import type { PlanState } from '@domain/doses/reviseSchedules';
import { findScheduleAt, isOnce, isStop } from '@domain/doses/schedules';
import { useNow } from '@hooks/useNow';
import type { PlanForm } from '../planForm';
import { REPEAT_OPTIONS, type ScheduleFormContext } from '../scheduleForm';
import { DosePreview } from './DosePreview';
import { EffectiveFields } from './EffectiveFields';
import { TimeFields } from './TimeFields';

interface ScheduleSectionProps {
  form: PlanForm;
  state: PlanState;
  context: ScheduleFormContext;
}

export function ScheduleSection({ form, state, context }: ScheduleSectionProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [isActive, repeat, startDate] = useWatch({
    control,
    name: ['isActive', 'schedule.repeat', 'schedule.startDate'],
  });
  const currentSchedule = findScheduleAt(state.planSchedules, useNow());
  const isStopped = !context.isNewPlan && (!currentSchedule || isStop(currentSchedule));
  const isCorrection =
    repeat === 'once' && currentSchedule !== undefined && isOnce(currentSchedule);

  /** A one-time dose may hide the effective date, which must then not block saving. */
  function changeRepeat(value: string): void {
    if (value === 'once') {
      form.setValue('schedule.effective', 'now');
    }
  }

  function setActive(value: boolean): void {
    form.setValue('isActive', value, { shouldDirty: true });
    if (!value) {
      form.resetField('schedule');
    }
  }

  return (
    <>
      {isStopped && (
        <RowGroup>
          <SwitchRow title={t('medicines.editor.isActive')} value={isActive} onChange={setActive} />
        </RowGroup>
      )}
      {isActive && (
        <>
          <SectionTitle title={t('medicines.editor.when')} />
          <ChoiceField
            control={control}
            name="schedule.repeat"
            label={t('medicines.editor.repeat')}
            layout="row"
            options={REPEAT_OPTIONS.map((value) => ({
              value,
              label: t(`medicines.editor.repeats.${value}`),
            }))}
            onChange={changeRepeat}
          />
          {repeat === 'interval' && (
            <TextField
              control={control}
              name="schedule.intervalDays"
              label={t('medicines.editor.intervalDays')}
              hint={t('medicines.editor.intervalHint')}
              unit={t('medicines.editor.days')}
              inputMode="numeric"
            />
          )}
          {repeat === 'once' && (
            <DateTimeField
              control={control}
              name="schedule.startDate"
              mode="date"
              label={t('common.date')}
            />
          )}
          <TimeFields form={form} timeZone={state.plan.timeZone} />
          {repeat !== 'once' && (
            <>
              <DateTimeField
                control={control}
                name="schedule.startDate"
                mode="date"
                label={t('medicines.editor.startDate')}
              />
              <DateTimeField
                control={control}
                name="schedule.endDate"
                mode="date"
                isOptional
                label={t('medicines.editor.endDate')}
                placeholder={t('medicines.schedule.openEnded')}
                initialValue={
                  context.isNewPlan || startDate > context.currentDate ? startDate : undefined
                }
              />
            </>
          )}
          {isCorrection && state.loggedDoseIds.size > 0 && (
            <Notice tone="warning" message={t('medicines.editor.alreadyDone')} />
          )}
          {!context.isNewPlan && !isCorrection && <EffectiveFields form={form} />}
          <DosePreview form={form} state={state} context={context} />
        </>
      )}
    </>
  );
}
