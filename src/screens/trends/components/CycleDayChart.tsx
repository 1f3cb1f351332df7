import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';
import { sortBy } from '@domain/collections';
import { formatNumber } from '@i18n/format';
import type { Theme } from '@theme/themes';
import { spacing, typography } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import type { DayAxis } from '../chartLayout';
import type { TrendPoint } from '../trendSeries';

const CHART_HEIGHT = 184;
/** The screen's gutter and the card's border. The chart's own padding replaces most of the card's. */
const HORIZONTAL_INSET = spacing.lg + 1 + spacing.xs;

/** In drawing order. */
const SERIES_STYLES = ['dashedLine', 'line', 'hollowDots', 'filledDots'] as const;

type SeriesStyle = (typeof SERIES_STYLES)[number];
type ChartRow = { day: number } & Partial<Record<SeriesStyle, number>>;

interface CycleDayChartProps {
  axis: DayAxis;
  /** Every series has the same unit. */
  series: Partial<Record<SeriesStyle, readonly TrendPoint[]>>;
  accessibilityLabel: string;
}

/** A chart by cycle day, as wide as a card of a screen. */
export function CycleDayChart({ axis, series, accessibilityLabel }: CycleDayChartProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const { colors } = theme;
  const seriesOptions = getSeriesOptions(theme);
  // The library takes the axis range and the label positions from rows, so each gets an empty row.
  const axisRows = [axis.minDay, ...axis.labelledDays, axis.maxDay].map((day) => ({ day }));
  const valueRows = SERIES_STYLES.flatMap((style) =>
    (series[style] ?? []).map(({ day, value }) => ({ day, [style]: value })),
  );
  const rows: ChartRow[] = sortBy([...axisRows, ...valueRows], ({ day }) => day);

  function formatDayLabel(_day: unknown, index: number): string {
    const day = rows[index]?.day ?? 0;
    const isLabelled = day > 0 && day !== rows[index - 1]?.day && axis.labelledDays.includes(day);
    return isLabelled ? t('trends.axisDay', { day }) : '';
  }

  return (
    <View style={styles.chart}>
      <LineChart
        data={rows}
        xKey="day"
        series={SERIES_STYLES.filter((style) => series[style]).map((style) => ({
          yKey: style,
          ...seriesOptions[style],
        }))}
        width={width - 2 * HORIZONTAL_INSET}
        height={CHART_HEIGHT}
        theme={{
          background: colors.card,
          plotBackground: colors.card,
          grid: colors.border,
          axis: colors.border,
          text: colors.textTertiary,
          mutedText: colors.textTertiary,
          typography: { axisLabelSize: typography.tab.fontSize, fontFamily: 'System' },
        }}
        connectNulls
        decimation={false}
        legend={false}
        showHorizontalGridLines
        labelStrategy="show"
        formatXLabel={formatDayLabel}
        formatYLabel={formatNumber}
        accessibilityLabel={accessibilityLabel}
      />
    </View>
  );
}

function getSeriesOptions({
  colors,
}: Theme): Record<SeriesStyle, Omit<LineChartSeries<ChartRow>, 'yKey'>> {
  const filledDot = { radius: 4, fill: colors.primary, stroke: colors.card, strokeWidth: 0.5 };
  return {
    dashedLine: {
      color: colors.textTertiary,
      strokeWidth: 1.5,
      strokeDasharray: [4, 4],
      dot: { radius: 2, fill: colors.textTertiary, strokeWidth: 0 },
    },
    line: { color: colors.primary, strokeWidth: 2.5, dot: { ...filledDot, radius: 4.5 } },
    hollowDots: {
      strokeOpacity: 0,
      dot: { radius: 3.25, fill: colors.card, stroke: colors.primary, strokeWidth: 1.5 },
    },
    filledDots: { strokeOpacity: 0, dot: filledDot },
  };
}

const styles = StyleSheet.create({ chart: { alignSelf: 'center', marginVertical: -spacing.xs } });
