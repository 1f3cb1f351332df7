import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { HStack, VStack } from '@components/ui/Stack';
import { Touchable } from '@components/ui/Touchable';
import { sumCosts } from '@domain/costs';
import { useRecords } from '@hooks/queries/useRecords';
import { formatYen } from '@i18n/format';
import { sizes } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';

export function CycleCostsRow({ cycleId }: { cycleId: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const costs = useRecords('cost').filter((cost) => cost.cycleId === cycleId);
  return (
    <Touchable onPress={() => navigation.navigate('CostList', { cycleId })}>
      <Card>
        <HStack gap="sm">
          <VStack grow>
            <AppText color="textSecondary">{t('home.cycleCosts')}</AppText>
          </VStack>
          <AppText variant="metric">{formatYen(sumCosts(costs))}</AppText>
          <ChevronRight size={sizes.icon} color={colors.textTertiary} />
        </HStack>
      </Card>
    </Touchable>
  );
}
