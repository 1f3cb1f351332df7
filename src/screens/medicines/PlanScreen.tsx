import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DoseRow } from '@components/doses/DoseRow';
import { MissingRecordPage } from '@components/MissingRecordPage';
import { StackPage } from '@components/StackPage';
import { Button } from '@components/ui/Button';
import { GroupedList } from '@components/ui/GroupedList';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionTitle } from '@components/ui/SectionTitle';
import { MIN_DATE } from '@domain/dates';
import { listDoses } from '@domain/doses/listDoses';
import { listUpcomingDoses } from '@domain/doses/upcomingDoses';
import { fromEpochDay, toEpochDay } from '@domain/doses/zonedTime';
import { useRecord } from '@hooks/queries/useRecords';
import { useNow } from '@hooks/useNow';
import type { MainScreenProps } from '@navigation/types';
import { PlanActions } from './components/PlanActions';
import { PlanSummaryCard } from './components/PlanSummaryCard';
import { ScheduleHistory } from './components/ScheduleHistory';
import { UpcomingDoseRow } from './components/UpcomingDoseRow';
import { listPlanEntries } from './planEntries';
import { usePlanRecords } from './usePlanRecords';

export function PlanScreen({
  navigation,
  route: { params },
}: MainScreenProps<'MedicationPlan'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { planId } = params;
  const plan = useRecord('medicationPlan', planId);
  const { planSchedules, planLogs } = usePlanRecords(planId);
  const { entry, nextDose, history } = useMemo(() => {
    const records = { plans: plan ? [plan] : [], schedules: planSchedules, logs: planLogs };
    const instant = now.toISOString();
    const range = { startDate: MIN_DATE, endDate: fromEpochDay(toEpochDay(instant) + 2) };
    return {
      entry: listPlanEntries(records.plans, planSchedules, now)[0],
      nextDose: listUpcomingDoses(records, now)[0],
      history: listDoses(records, range)
        .filter((dose) => dose.scheduledAt < instant || dose.state !== 'pending')
        .reverse(),
    };
  }, [now, plan, planLogs, planSchedules]);

  if (!entry) {
    return <MissingRecordPage title={t('medicines.plan.title')} />;
  }

  const isRunning = entry.status === 'running';
  const header = (
    <>
      <PlanSummaryCard entry={entry} />
      {nextDose && (
        <>
          <SectionTitle title={t('medicines.plan.next')} />
          <RowGroup>
            <UpcomingDoseRow dose={nextDose} />
          </RowGroup>
        </>
      )}
      <ScheduleHistory entry={entry} />
      {isRunning && <PlanActions entry={entry} />}
    </>
  );
  const footer = (
    <Button
      icon={Pencil}
      label={t(isRunning ? 'medicines.plan.edit' : 'medicines.plan.editEnded')}
      onPress={() => navigation.navigate('MedicationPlanEditor', { planId })}
    />
  );
  const caption = t('medicines.agenda.progress', {
    doneCount: history.filter((dose) => dose.state === 'done').length,
    totalCount: history.length,
  });
  return (
    <StackPage title={entry.plan.name} footer={footer} isScrollable={false}>
      <GroupedList
        header={header}
        groups={[{ key: 'history', title: t('medicines.plan.history'), caption, data: history }]}
        renderRow={(dose) => <DoseRow dose={dose} list="history" />}
      />
    </StackPage>
  );
}
