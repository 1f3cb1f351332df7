import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MEDICATION_ICONS } from '@components/doses/medicationIcons';
import { usePlanOwnerName } from '@components/doses/usePlanOwnerName';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { Pill } from '@components/ui/Pill';
import { HStack, VStack } from '@components/ui/Stack';
import { UnsentLabel } from '@components/UnsentLabel';
import { useNow } from '@hooks/useNow';
import { joinDetails } from '@i18n/format';
import { getScheduleSummary } from '@i18n/medicineText';
import { getPlanPeriodText, type PlanEntry } from '../planEntries';
import { useReminderStatus } from '../useReminderStatus';

export function PlanSummaryCard({ entry }: { entry: PlanEntry }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { plan, status, regimen } = entry;
  const name = usePlanOwnerName(plan.ownerRole);
  const reminderStatus = useReminderStatus(plan);
  const isRunning = status === 'running';
  const tone = isRunning ? 'primary' : 'neutral';
  return (
    <Card isProminent>
      <HStack gap="md" align="flex-start">
        <IconTile icon={MEDICATION_ICONS[plan.type]} tone={tone} />
        <VStack grow>
          <AppText variant="heading">{regimen ? getScheduleSummary(regimen) : plan.name}</AppText>
          <AppText variant="caption" color="textTertiary">
            {joinDetails([
              t(`medicines.types.${plan.type}`),
              getPlanPeriodText(entry, now),
              name && t('medicines.forOwner', { name }),
            ])}
          </AppText>
          <UnsentLabel recordType="medicationPlan" id={plan.id} />
        </VStack>
      </HStack>
      <HStack gap="sm" wrap>
        <Pill tone={tone} label={t(`medicines.plan.${status}`)} />
        {isRunning && (
          <Pill
            tone={reminderStatus === 'on' ? 'neutral' : 'warning'}
            label={t(`medicines.plan.reminders.${reminderStatus}`)}
          />
        )}
        {plan.isTimeCritical && <Pill tone="retrieval" label={t('medicines.exactTime')} />}
      </HStack>
    </Card>
  );
}
