import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { Pill } from '@components/ui/Pill';
import { HStack, VStack } from '@components/ui/Stack';
import { Touchable } from '@components/ui/Touchable';
import { UnsentLabel } from '@components/UnsentLabel';
import { getCycleDay, getExpectedPeriod } from '@domain/cycles';
import { countDaysBetween } from '@domain/dates';
import type { Cycle } from '@domain/records';
import { useCurrentDate } from '@hooks/useNow';
import { getCycleTitle } from '@i18n/cycleText';
import { useTransferProgress } from '../useTransferProgress';
import { CycleDayGauge } from './CycleDayGauge';
import { NextEventSummary } from './NextEventSummary';

export function ActiveCycleCard({ cycle }: { cycle: Cycle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const progress = useTransferProgress(cycle);
  const daysSinceTransfer = progress?.daysSinceTransfer ?? null;
  return (
    <Touchable
      accessibilityHint={t('cycles.editor.title')}
      onPress={() => navigation.navigate('CycleEditor', { cycleId: cycle.id })}>
      <Card isProminent>
        <HStack gap="lg">
          <CycleDayGauge
            day={getCycleDay(cycle, currentDate)}
            expectedDayCount={countDaysBetween(cycle.startDate, getExpectedPeriod(cycle))}
          />
          <VStack grow gap="sm">
            <HStack gap="xs" wrap>
              <Pill label={t(`cycles.steps.${cycle.step}`)} />
              {daysSinceTransfer !== null && (
                <Pill
                  tone="transfer"
                  label={t('embryos.transfer.daysSince', { count: daysSinceTransfer })}
                />
              )}
              {progress?.gestationalAge && (
                <Pill
                  tone="neutral"
                  label={t('pregnancyTests.gestationalAge', { ...progress.gestationalAge })}
                />
              )}
            </HStack>
            <AppText variant="heading" numberOfLines={2}>
              {getCycleTitle(cycle)}
            </AppText>
            <NextEventSummary />
            <UnsentLabel recordType="cycle" id={cycle.id} />
          </VStack>
        </HStack>
      </Card>
    </Touchable>
  );
}
