import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@components/ui/Card';
import { SectionTitle } from '@components/ui/SectionTitle';
import { VStack } from '@components/ui/Stack';
import { spacing } from '@theme/tokens';
import { DoseRow } from './DoseRow';
import { OverdueDoses } from './OverdueDoses';
import { ScheduleConflictNotices } from './ScheduleConflictNotices';
import { useDoseAgenda } from './useDoseAgenda';

/** Overdue and today's doses of every plan. It renders nothing on a day without any. */
export function HomeDosesCard(): ReactNode {
  const { t } = useTranslation();
  const agenda = useDoseAgenda();
  const { today, doneCount, totalCount } = agenda;
  return (
    <>
      <ScheduleConflictNotices />
      <OverdueDoses agenda={agenda} hasInnerTitle />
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
