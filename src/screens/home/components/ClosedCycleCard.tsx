import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { Logo } from '@components/ui/Logo';
import { HStack, VStack } from '@components/ui/Stack';
import { useCycles } from '@hooks/queries/useCycles';

/** Shown while no cycle is active. It suggests no next step: the last cycle may have been a loss. */
export function ClosedCycleCard(): ReactNode {
  const { t } = useTranslation();
  const [latestCycle] = useCycles();
  if (latestCycle?.outcome === 'pregnant') {
    return null;
  }
  return (
    <Card isProminent>
      <HStack gap="lg">
        <Logo width={48} />
        <VStack grow>
          <AppText variant="heading">{t('home.closed.title')}</AppText>
          <AppText variant="caption" color="textTertiary">
            {t('home.closed.message')}
          </AppText>
        </VStack>
      </HStack>
    </Card>
  );
}
