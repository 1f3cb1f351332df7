import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanOwnerName } from '@components/doses/usePlanOwnerName';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionTitle } from '@components/ui/SectionTitle';
import type { Dose } from '@domain/doses/listDoses';
import { listUpcomingDoses } from '@domain/doses/upcomingDoses';
import { useDoseRecords } from '@hooks/queries/useDoses';
import { createStylesHook } from '@theme/createStylesHook';
import { spacing } from '@theme/tokens';
import { useReminderStatus } from '../useReminderStatus';
import { UpcomingDoseRow } from './UpcomingDoseRow';

export function UpcomingDoses({ fromInstant }: { fromInstant: string }): ReactNode {
  const { t } = useTranslation();
  const records = useDoseRecords();
  const doses = useMemo(
    () => listUpcomingDoses(records, new Date(fromInstant)),
    [records, fromInstant],
  );
  if (doses.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('medicines.agenda.upcoming')} />
      {doses
        .filter((dose) => dose.plan.isTimeCritical)
        .map((dose) => (
          <TimeCriticalCard key={dose.id} dose={dose} />
        ))}
      <RowGroup>
        {doses
          .filter((dose) => !dose.plan.isTimeCritical)
          .map((dose) => (
            <UpcomingDoseRow key={dose.id} dose={dose} />
          ))}
      </RowGroup>
    </>
  );
}

function TimeCriticalCard({ dose }: { dose: Dose }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const reminderStatus = useReminderStatus(dose.plan);
  const isOwnPlan = usePlanOwnerName(dose.plan.ownerRole) === undefined;
  return (
    <Card style={styles.card}>
      <UpcomingDoseRow dose={dose} />
      {isOwnPlan && (
        <AppText variant="caption" color="textTertiary" style={styles.note}>
          {reminderStatus === 'on'
            ? t('medicines.agenda.exactReminders')
            : t(`medicines.plan.reminders.${reminderStatus}`)}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  card: { gap: 0, paddingVertical: spacing.xs, borderColor: tones.retrieval.accent },
  note: { marginBottom: spacing.md },
}));
