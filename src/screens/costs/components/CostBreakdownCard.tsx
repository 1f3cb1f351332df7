import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { Dot } from '@components/ui/Dot';
import { HStack, VStack } from '@components/ui/Stack';
import { groupCostsByCategory, sumCosts } from '@domain/costs';
import type { Cost } from '@domain/records';
import { formatYen, joinDetails } from '@i18n/format';
import { radius } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import { CATEGORY_STYLES } from '../categoryStyles';
import { AmountText } from './AmountText';

/** The total of `costs`, and each category's part of it. */
export function CostBreakdownCard({ costs }: { costs: readonly Cost[] }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const parts = groupCostsByCategory(costs).map((group) => ({
    category: group.category,
    tone: CATEGORY_STYLES[group.category].tone,
    amountYen: sumCosts(group.costs),
  }));
  return (
    <Card isProminent>
      <VStack>
        <AppText variant="caption" color="textTertiary">
          {joinDetails([t('costs.list.total'), t('costs.count', { count: costs.length })])}
        </AppText>
        <AppText variant="display" maxFontSizeMultiplier={1.1}>
          {formatYen(sumCosts(costs))}
        </AppText>
      </VStack>
      <View aria-hidden style={styles.bar}>
        {parts.map(({ category, tone, amountYen }) => (
          <View
            key={category}
            style={[styles.part, { flexGrow: amountYen, backgroundColor: tones[tone].accent }]}
          />
        ))}
      </View>
      <VStack gap="sm">
        {parts.map(({ category, tone, amountYen }) => (
          <HStack key={category} gap="sm" accessible>
            <Dot tone={tone} />
            <VStack grow>
              <AppText color="textSecondary">{t(`costs.categories.${category}`)}</AppText>
            </VStack>
            <AmountText amountYen={amountYen} />
          </HStack>
        ))}
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
  part: { minWidth: 3 },
});
