import CircleStop from 'lucide-react-native/icons/circle-stop';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { useConfirm } from '@context/ConfirmProvider';
import { useServices } from '@context/ServicesContext';
import { buildScheduleChanges, buildStopChanges } from '@domain/doses/scheduleChanges';
import { listPlannedSchedules } from '@domain/doses/schedules';
import { useRecordsGetter } from '@hooks/queries/useRecords';
import { useNow } from '@hooks/useNow';
import { useTrySaveChanges } from '@hooks/useTrySaveChanges';
import type { PlanEntry } from '../planEntries';
import { PartnerPlanNotice } from './PartnerPlanNotice';

/** The actions of a running plan. Each reads the clock after its confirmation, which takes time. */
export function PlanActions({ entry: { plan, planSchedules } }: { entry: PlanEntry }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const confirm = useConfirm();
  const getRecords = useRecordsGetter();
  const trySaveChanges = useTrySaveChanges();
  const hasPlannedChange = listPlannedSchedules(planSchedules, useNow()).length > 0;
  const details = <PartnerPlanNotice ownerRole={plan.ownerRole} />;

  async function cancelPlannedChange(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('medicines.plan.cancelChangeTitle'),
      message: t('medicines.plan.cancelChangeMessage'),
      details,
      confirmLabel: t('medicines.plan.cancelChangeConfirm'),
      cancelLabel: t('medicines.plan.keepChange'),
    });
    if (isConfirmed) {
      const plannedSchedules = listPlannedSchedules(planSchedules, clock.getNow());
      await trySaveChanges(buildScheduleChanges(plannedSchedules, []));
    }
  }

  async function stopPlan(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('medicines.plan.stopTitle', { name: plan.name }),
      message: t('medicines.plan.stopMessage'),
      details,
      confirmLabel: t('medicines.plan.stopConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await trySaveChanges(
        buildStopChanges(plan, getRecords('medicationSchedule'), clock.getNow()),
      );
    }
  }

  return (
    <RowGroup>
      {hasPlannedChange && (
        <Row
          icon={Undo}
          title={t('medicines.plan.cancelChange')}
          onPress={() => void cancelPlannedChange()}
        />
      )}
      <Row
        icon={CircleStop}
        tone="error"
        title={t('medicines.plan.stop')}
        detail={t('medicines.plan.stopDetail')}
        onPress={() => void stopPlan()}
      />
    </RowGroup>
  );
}
