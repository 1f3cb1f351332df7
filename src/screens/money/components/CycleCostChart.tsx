import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { SectionTitle } from '@components/ui/SectionTitle';
import { TextButton } from '@components/ui/TextButton';
import { Touchable } from '@components/ui/Touchable';
import { groupCostsByCycle, sumCosts } from '@domain/costs';
import type { Cost, Cycle } from '@domain/records';
import { useCycles } from '@hooks/queries/useCycles';
import { getCostGroupTitle } from '@i18n/costText';
import { formatNumber, formatYen, joinDetails } from '@i18n/format';
import { spacing, typography } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import { getBarHeight, getColumnWidth, MAX_BAR_HEIGHT } from '../chartLayout';
import { EdgeFade } from './EdgeFade';

const BAR_WIDTH = 44;
const BAR_RADIUS = 6;

/** One bar for each cycle, the latest on the right. It scrolls when the bars do not fit. */
export function CycleCostChart({ costs }: { costs: readonly Cost[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [hasEarlierColumns, setHasEarlierColumns] = useState(false);
  const columns = groupCostsByCycle(costs, useCycles())
    .map((group) => ({ cycle: group.cycle, amountYen: sumCosts(group.costs) }))
    .reverse();
  const maxAmountYen = Math.max(...columns.map((column) => column.amountYen));
  const width = getColumnWidth({ viewportWidth, columnCount: columns.length, fontScale });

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
        <ScrollView
          ref={scrollViewRef}
          horizontal
          scrollEventThrottle={16}
          onScroll={(event) => setHasEarlierColumns(event.nativeEvent.contentOffset.x > 1)}
          onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
          onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}>
          {columns.map(({ cycle, amountYen }) => (
            <ChartColumn
              key={cycle?.id ?? 'unassigned'}
              cycle={cycle}
              amountYen={amountYen}
              width={width}
              barHeight={getBarHeight(amountYen, maxAmountYen)}
              onPress={() => navigation.navigate('CostList', { cycleId: cycle?.id })}
            />
          ))}
        </ScrollView>
        {hasEarlierColumns && <EdgeFade />}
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
        <Svg width={BAR_WIDTH} height={barHeight}>
          <Rect
            width={BAR_WIDTH}
            height={barHeight}
            rx={Math.min(BAR_RADIUS, barHeight / 2)}
            fill={isActive ? colors.primary : inactiveColor}
          />
        </Svg>
      </View>
      <AppText variant="tab" color={textColor} align="center" numberOfLines={2}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs, paddingBottom: spacing.xs },
  plot: { alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
});
