import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MEDICATION_ICONS } from '@components/doses/medicationIcons';
import { usePlanOwnerName } from '@components/doses/usePlanOwnerName';
import { GroupedList } from '@components/ui/GroupedList';
import { Row } from '@components/ui/Row';
import { UnsentLabel } from '@components/UnsentLabel';
import { useRecords } from '@hooks/queries/useRecords';
import { useNow } from '@hooks/useNow';
import { joinDetails } from '@i18n/format';
import { getScheduleSummary } from '@i18n/medicineText';
import { getPlanPeriodText, listPlanEntries, type PlanEntry } from '../planEntries';
import { useReminderStatus } from '../useReminderStatus';

export function PlansView({ header }: { header: ReactElement }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const plans = useRecords('medicationPlan');
  const schedules = useRecords('medicationSchedule');
  const entries = useMemo(() => listPlanEntries(plans, schedules, now), [plans, schedules, now]);
  const groups = (['running', 'ended'] as const).map((status) => ({
    key: status,
    title: t(`medicines.plan.${status}`),
    data: entries.filter((entry) => entry.status === status),
  }));
  return (
    <GroupedList
      header={header}
      groups={groups}
      renderRow={(entry) => <PlanRow entry={entry} now={now} />}
    />
  );
}

function PlanRow({ entry, now }: { entry: PlanEntry; now: Date }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan, regimen, status, planSchedules } = entry;
  const name = usePlanOwnerName(plan.ownerRole);
  const reminderStatus = useReminderStatus(plan);
  const isRunning = status === 'running';
  const details = joinDetails([
    getPlanPeriodText(entry, now),
    name && t('medicines.forOwner', { name }),
    isRunning && reminderStatus !== 'on' && t(`medicines.plan.reminders.${reminderStatus}`),
  ]);
  return (
    <Row
      icon={MEDICATION_ICONS[plan.type]}
      tone={isRunning ? 'primary' : 'neutral'}
      title={plan.name}
      detail={[regimen && getScheduleSummary(regimen), details].filter(Boolean).join('\n')}
      footnote={<UnsentLabel recordType="medicationSchedule" id={planSchedules.at(-1)?.id ?? ''} />}
      onPress={() => navigation.navigate('MedicationPlan', { planId: plan.id })}
    />
  );
}
