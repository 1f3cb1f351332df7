import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@components/ui/Pill';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionTitle } from '@components/ui/SectionTitle';
import { UnsentLabel } from '@components/UnsentLabel';
import { listPlannedSchedules } from '@domain/doses/schedules';
import { toWallClock } from '@domain/doses/zonedTime';
import type { MedicationSchedule } from '@domain/records';
import { usePartner } from '@hooks/queries/useMembers';
import { useNow } from '@hooks/useNow';
import { formatShortDate, formatTime, joinDetails } from '@i18n/format';
import { getScheduleSummary } from '@i18n/medicineText';
import type { PlanEntry } from '../planEntries';

/** Each change of the plan, the latest first. It renders nothing for a plan that never changed. */
export function ScheduleHistory({
  entry: { plan, planSchedules },
}: {
  entry: PlanEntry;
}): ReactNode {
  const { t } = useTranslation();
  const partner = usePartner();
  const now = useNow();
  const plannedSchedules = listPlannedSchedules(planSchedules, now);

  function getEffectiveText({ effectiveAt }: MedicationSchedule): string {
    const { date, time } = toWallClock(effectiveAt, plan.timeZone);
    const dateText = formatShortDate(date, toWallClock(now, plan.timeZone).date);
    return t('medicines.schedule.from', {
      date:
        time === '00:00'
          ? dateText
          : t('medicines.time.onDate', { date: dateText, time: formatTime(time) }),
    });
  }

  function getAuthorText({ updatedBy }: MedicationSchedule): string {
    const name = updatedBy === partner?.id ? partner.displayName : null;
    return name ? t('medicines.plan.savedBy', { name }) : '';
  }

  if (planSchedules.length < 2) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('medicines.plan.changes')} />
      <RowGroup>
        {[...planSchedules].reverse().map((schedule) => (
          <Row
            key={schedule.id}
            title={getScheduleSummary(schedule)}
            detail={joinDetails([getEffectiveText(schedule), getAuthorText(schedule)])}
            footnote={<UnsentLabel recordType="medicationSchedule" id={schedule.id} />}
            trailing={
              plannedSchedules.includes(schedule) && (
                <Pill tone="warning" label={t('medicines.plan.planned')} />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
