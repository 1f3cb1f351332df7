import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DoseRow } from '@components/doses/DoseRow';
import { useDoseAgenda } from '@components/doses/useDoseAgenda';
import { StackPage } from '@components/StackPage';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { GroupedList } from '@components/ui/GroupedList';
import { Notice } from '@components/ui/Notice';
import { useConfirm } from '@context/ConfirmProvider';
import { groupBy } from '@domain/collections';
import { getAgendaRange, OVERDUE_LOOKBACK_DAYS } from '@domain/doses/doseAgenda';
import { buildLogChange, getLoggedDoseIds } from '@domain/doses/doseLogs';
import { useUser } from '@hooks/queries/useAccount';
import { useDoses } from '@hooks/queries/useDoses';
import { useRecordsGetter } from '@hooks/queries/useRecords';
import { useCurrentDate } from '@hooks/useNow';
import { useTrySaveChanges } from '@hooks/useTrySaveChanges';
import { formatDate } from '@i18n/format';

export function OverdueDosesScreen(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const getRecords = useRecordsGetter();
  const trySaveChanges = useTrySaveChanges();
  const user = useUser();
  const { older } = useDoseAgenda();
  // A dose that is logged here stays listed, so that rows do not shift and Undo stays in reach.
  const [initialIds] = useState(() => older.map((dose) => dose.id));
  const listedIds = new Set([...initialIds, ...older.map((dose) => dose.id)]);
  const doses = useDoses(getAgendaRange(useCurrentDate())).filter(({ id }) => listedIds.has(id));
  const groups = [...groupBy(doses, (dose) => dose.date)]
    .reverse()
    .map(([date, data]) => ({ key: date, title: formatDate(date, 'long'), data }));

  async function markAllDone(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('medicines.older.confirmTitle', { count: older.length }),
      message: t('medicines.older.confirmMessage'),
      confirmLabel: t('medicines.dose.markDone'),
    });
    if (!isConfirmed) {
      return;
    }
    // The partner may have logged some of them while the confirmation was open.
    const loggedIds = getLoggedDoseIds(getRecords('doseLog'));
    await trySaveChanges(
      older
        .filter(({ id }) => !loggedIds.has(id))
        .map((dose) => buildLogChange(dose, 'done', { doneBy: user.id, doneAt: dose.scheduledAt })),
    );
  }

  const footer = older.length > 1 && (
    <Button
      variant="tinted"
      label={t('medicines.older.markAll')}
      onPress={() => void markAllDone()}
    />
  );
  return (
    <StackPage
      title={t('medicines.older.title')}
      subtitle={t('medicines.older.subtitle', { days: OVERDUE_LOOKBACK_DAYS })}
      footer={footer}
      isScrollable={false}>
      <GroupedList
        header={
          doses.length > 0 ? (
            <Notice tone="warning" message={t('medicines.older.intro')} />
          ) : undefined
        }
        groups={groups}
        renderRow={(dose) => <DoseRow dose={dose} />}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            title={t('medicines.older.emptyTitle')}
            message={t('medicines.older.emptyMessage')}
          />
        }
      />
    </StackPage>
  );
}
