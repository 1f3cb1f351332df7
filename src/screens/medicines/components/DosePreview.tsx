import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePhoneClock } from '@components/doses/usePhoneClock';
import { ChoiceField } from '@components/form/ChoiceField';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { Notice } from '@components/ui/Notice';
import { HStack } from '@components/ui/Stack';
import { addDaysToDate } from '@domain/dates';
import { NIGHT_END_TIME } from '@domain/doses/doseAgenda';
import type { ScheduledDose } from '@domain/doses/expandSchedules';
import type { PlanState } from '@domain/doses/reviseSchedules';
import { listPlannedSchedules } from '@domain/doses/schedules';
import { toWallClock } from '@domain/doses/zonedTime';
import { formatDate, formatTime } from '@i18n/format';
import { getDoseDateTimeText, getScheduleSummary } from '@i18n/medicineText';
import { previewPlan } from '../planPreview';
import { PAST_DOSE_CHOICES, type PlanForm } from '../planForm';
import { createScheduleFormSchema, type ScheduleFormContext } from '../scheduleForm';

interface DosePreviewProps {
  form: PlanForm;
  state: PlanState;
  context: ScheduleFormContext;
}

/** Shows what saving would do. It renders nothing while the schedule's fields are incomplete. */
export function DosePreview({ form: { control }, state, context }: DosePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { now } = usePhoneClock();
  const { currentDate, isNewPlan } = context;
  const schema = useMemo(
    () => createScheduleFormSchema({ currentDate, isNewPlan }),
    [currentDate, isNewPlan],
  );
  const { data: edit } = schema.safeParse(useWatch({ control, name: 'schedule' }));
  if (!edit) {
    return null;
  }

  const { schedules, nextDoses, dueDoseCount } = previewPlan(state, edit, now);
  return (
    <>
      {listPlannedSchedules(state.planSchedules, now).map((planned) => {
        const isKept = schedules.includes(planned);
        const message = t(`medicines.editor.${isKept ? 'keepsPlanned' : 'replacesPlanned'}`, {
          date: formatDate(toWallClock(planned.effectiveAt, state.plan.timeZone).date, 'monthDay'),
          schedule: getScheduleSummary(planned),
        });
        return <Notice key={planned.id} tone={isKept ? 'primary' : 'warning'} message={message} />;
      })}
      {dueDoseCount > 0 && (
        <ChoiceField
          control={control}
          name="pastDoses"
          label={t('medicines.editor.pastDoses', { count: dueDoseCount })}
          options={PAST_DOSE_CHOICES.map((value) => ({
            value,
            label: t(`medicines.editor.pastChoices.${value}`),
          }))}
        />
      )}
      <NextDosesCard plan={state.plan} doses={nextDoses} />
    </>
  );
}

interface NextDosesCardProps {
  plan: PlanState['plan'];
  doses: readonly ScheduledDose[];
}

function NextDosesCard({ plan, doses }: NextDosesCardProps): ReactNode {
  const { t } = useTranslation();
  const clock = usePhoneClock();
  const nightDose = doses
    .map((dose) => toWallClock(dose.scheduledAt, plan.timeZone))
    .find(({ time }) => time < NIGHT_END_TIME);
  return (
    <Card>
      <AppText role="heading" variant="captionStrong" color="textSecondary">
        {t('medicines.editor.preview')}
      </AppText>
      {doses.length === 0 && <AppText tone="warning">{t('medicines.editor.previewEmpty')}</AppText>}
      {doses.map(({ scheduledAt, dose }, index) => (
        <HStack key={index} gap="sm" wrap>
          <AppText variant="bodyStrong">
            {getDoseDateTimeText({ scheduledAt, plan }, clock)}
          </AppText>
          <AppText color="textSecondary">{dose}</AppText>
        </HStack>
      ))}
      {nightDose && (
        <Notice
          tone="warning"
          message={t('medicines.editor.nightHint', {
            time: formatTime(nightDose.time),
            date: formatDate(nightDose.date, 'weekday'),
            previousDate: formatDate(addDaysToDate(nightDose.date, -1), 'weekday'),
          })}
        />
      )}
    </Card>
  );
}
