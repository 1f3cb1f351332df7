import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { VStack } from '@components/ui/Stack';
import { useCycles } from '@hooks/queries/useCycles';
import { getCycleTitle } from '@i18n/cycleText';
import { joinDetails } from '@i18n/format';
import { useTransferProgress } from '../useTransferProgress';

/** Keeps the gestational age on Home after the latest cycle is closed as pregnant. */
export function GestationalAgeCard(): ReactNode {
  const { t } = useTranslation();
  const [cycle] = useCycles();
  const gestationalAge = useTransferProgress(cycle)?.gestationalAge;
  if (cycle?.status !== 'closed' || !gestationalAge) {
    return null;
  }
  return (
    <Card isProminent>
      <VStack>
        <AppText variant="caption" color="textTertiary">
          {joinDetails([t('pregnancyTests.gestationalAgeTitle'), getCycleTitle(cycle)])}
        </AppText>
        <AppText variant="display">
          {t('pregnancyTests.gestationalAge', { ...gestationalAge })}
        </AppText>
      </VStack>
    </Card>
  );
}
