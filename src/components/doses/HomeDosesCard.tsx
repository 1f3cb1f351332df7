import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@components/ui/Card';
import { SectionTitle } from '@components/ui/SectionTitle';
import { VStack } from '@components/ui/Stack';
import { listRunningPlans } from '@domain/doses/runningPlans';
import { useRecords } from '@hooks/queries/useRecords';
import { useNow } from '@hooks/useNow';
import { spacing } from '@theme/tokens';
import { DoseRow } from './DoseRow';
import { OverdueDoses } from './OverdueDoses';
import { ScheduleConflictNotices } from './ScheduleConflictNotices';
import { useDoseAgenda } from './useDoseAgenda';

/** Overdue and today's doses of every plan. It renders nothing on a day without any. */
export function HomeDosesCard(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const schedules = useRecords('medicationSchedule');
  const { older, overdue, today, doneCount, totalCount } = useDoseAgenda();
  // A plan can end with a loss, so Home does not keep asking about it. The Medicines tab does.
  const runningOlder = useMemo(() => {
    const plans = [...new Set(older.map((dose) => dose.plan))];
    const runningPlans = listRunningPlans(plans, schedules, now);
    return older.filter((dose) => runningPlans.includes(dose.plan));
  }, [now, older, schedules]);
  return (
    <>
      <ScheduleConflictNotices />
      <OverdueDoses overdue={overdue} older={runningOlder} hasInnerTitle />
      {today.length > 0 && (
        <Card style={styles.card}>
          <SectionTitle
            isInCard
            title={t('medicines.agenda.homeTitle')}
            caption={t('medicines.agenda.progress', { doneCount, totalCount })}
          />
          <VStack>
            {today.map((dose) => (
              <DoseRow key={dose.id} dose={dose} list="agenda" />
            ))}
          </VStack>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
});
