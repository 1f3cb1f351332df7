import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { SectionTitle } from '@components/ui/SectionTitle';
import { TextButton } from '@components/ui/TextButton';
import { Touchable } from '@components/ui/Touchable';
import { groupCostsByCycle, sumCosts } from '@domain/costs';
import { getYear } from '@domain/deduction';
import type { Cost, Cycle } from '@domain/records';
import { useCycles } from '@hooks/queries/useCycles';
import { getCostGroupTitle } from '@i18n/costText';
import { formatNumber, formatYen, joinDetails } from '@i18n/format';
import { i18n } from '@i18n/i18n';
import { spacing, typography } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import { getBarHeight, getColumnWidth, MAX_BAR_HEIGHT } from '../chartLayout';
import { EdgeFade } from './EdgeFade';

/** One bar for each cycle, the latest on the right. It scrolls when the bars do not fit. */
export function CycleCostChart({ costs }: { costs: readonly Cost[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const cycles = useCycles();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [isAtEarliestColumn, setIsAtEarliestColumn] = useState(false);

  const columns = useMemo(
    () =>
      groupCostsByCycle(costs, cycles).map((group) => ({
        cycle: group.cycle,
        amountYen: sumCosts(group.costs),
      })),
    [costs, cycles],
  );
  const maxAmountYen = Math.max(...columns.map((column) => column.amountYen));
  const width = getColumnWidth({ viewportWidth, columnCount: columns.length, fontScale });
  const maxScrollOffset = width * columns.length - viewportWidth;

  return (
    <Card>
      <SectionTitle
        isInCard
        title={t('money.chart.title')}
        action={
          <TextButton
            label={t('costs.list.title')}
            onPress={() => navigation.navigate('CostList')}
          />
        }
      />
      <View>
        <FlatList
          horizontal
          inverted
          data={columns}
          initialNumToRender={6}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          keyExtractor={({ cycle }) => cycle?.id ?? 'unassigned'}
          getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
          onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
          onScroll={(event) =>
            setIsAtEarliestColumn(event.nativeEvent.contentOffset.x >= maxScrollOffset - 1)
          }
          renderItem={({ item: { cycle, amountYen } }) => (
            <ChartColumn
              cycle={cycle}
              amountYen={amountYen}
              width={width}
              barHeight={getBarHeight(amountYen, maxAmountYen)}
              onPress={() => navigation.navigate('CostList', { cycleId: cycle?.id })}
            />
          )}
        />
        {maxScrollOffset > 1 && !isAtEarliestColumn && <EdgeFade />}
      </View>
    </Card>
  );
}

interface ChartColumnProps {
  cycle: Cycle | null;
  amountYen: number;
  width: number;
  barHeight: number;
  onPress: () => void;
}

function ChartColumn({ cycle, amountYen, width, barHeight, onPress }: ChartColumnProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const title = getCostGroupTitle(cycle);
  const isActive = cycle?.status === 'active';
  const inactiveColor = cycle ? colors.primarySoft : colors.inputBorder;
  const textColor = isActive ? 'text' : 'textTertiary';
  const plotHeight = MAX_BAR_HEIGHT + spacing.xs + typography.tab.lineHeight * fontScale;
  return (
    <Touchable
      aria-label={joinDetails([title, formatYen(amountYen)])}
      onPress={onPress}
      style={[styles.column, { width }]}>
      <View style={[styles.plot, { height: plotHeight }]}>
        <AppText variant="tab" color={textColor}>
          {formatNumber(amountYen)}
        </AppText>
        <View
          style={[
            styles.bar,
            { height: barHeight, backgroundColor: isActive ? colors.primary : inactiveColor },
          ]}
        />
      </View>
      <AppText variant="tab" color={textColor} align="center" numberOfLines={2}>
        {cycle && cycle.label === null ? getMonthLabel(cycle.startDate) : title}
      </AppText>
    </Touchable>
  );
}

/** Numeric, because a month's name and year do not fit one line of a column. */
function getMonthLabel(date: string): string {
  return i18n.t('money.chart.month', { year: getYear(date), month: Number(date.slice(5, 7)) });
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs, paddingHorizontal: 2, paddingBottom: spacing.xs },
  bar: { width: 44, borderRadius: 6 },
  plot: { alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
});
