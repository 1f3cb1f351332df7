import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { getCycleTitle } from '@i18n/cycleText';
import { formatDate } from '@i18n/format';
import { createStylesHook } from '@theme/createStylesHook';
import { spacing } from '@theme/tokens';
import { listComparisonRows } from '../comparisonRows';
import type { CycleSummary } from '../cycleSummaries';

// Each column is laid out alone, so rows align only with fixed sizes, which follow the text scale.
const MAX_FONT_SCALE = 1.5;
const HEADER_HEIGHT = 72;
const ROW_HEIGHT = 46;
const LABEL_WIDTH = 102;
const MIN_COLUMN_WIDTH = 92;
const TEXT_PROPS = {
  numberOfLines: 2,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
};

/** A fixed column of labels beside one column for each cycle, which scroll horizontally. */
export function ComparisonTable({ summaries }: { summaries: readonly CycleSummary[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const rows = listComparisonRows(summaries);
  const labelWidth = LABEL_WIDTH * scale;
  const viewportWidth = width - 2 * (spacing.lg + 1) - labelWidth;
  const columnWidth = Math.max(
    Math.min(MIN_COLUMN_WIDTH * scale, viewportWidth),
    viewportWidth / summaries.length,
  );
  const headerStyle = [styles.cell, styles.header, { height: HEADER_HEIGHT * scale }];
  const rowStyle = [styles.cell, styles.row, { height: ROW_HEIGHT * scale }];

  function renderColumn(summary: CycleSummary): ReactNode {
    const title = getCycleTitle(summary.cycle);
    return (
      <>
        <View accessible role="heading" style={headerStyle}>
          <AppText {...TEXT_PROPS} variant="captionStrong" color="primary">
            {title}
          </AppText>
          <AppText {...TEXT_PROPS} numberOfLines={1} variant="tab" color="textSecondary">
            {formatDate(summary.cycle.startDate, 'shortMonth')}
          </AppText>
        </View>
        {rows.map(({ metric, getText }) => {
          const text = getText(summary);
          const label = t('trends.comparison.cellLabel', {
            title,
            metric: t(`trends.comparison.metrics.${metric}`),
            value: text || t('trends.comparison.notRecorded'),
          });
          return (
            <View key={metric} accessible aria-label={label} style={rowStyle}>
              <AppText
                {...TEXT_PROPS}
                variant={text ? 'captionStrong' : 'caption'}
                color={text ? 'text' : 'textTertiary'}>
                {text || '–'}
              </AppText>
            </View>
          );
        })}
      </>
    );
  }

  return (
    <>
      {columnWidth * summaries.length > viewportWidth + 1 && (
        <AppText variant="caption" color="textTertiary">
          {t('trends.comparison.swipeHint')}
        </AppText>
      )}
      <Card style={styles.table}>
        <View aria-hidden style={[styles.labels, { width: labelWidth }]}>
          <View style={headerStyle} />
          {rows.map(({ metric }) => (
            <View key={metric} style={rowStyle}>
              <AppText {...TEXT_PROPS} variant="caption" color="textSecondary">
                {t(`trends.comparison.metrics.${metric}`)}
              </AppText>
            </View>
          ))}
        </View>
        <FlatList
          horizontal
          data={summaries}
          keyExtractor={({ cycle }) => cycle.id}
          getItemLayout={(_, index) => ({
            index,
            length: columnWidth,
            offset: columnWidth * index,
          })}
          initialNumToRender={5}
          windowSize={5}
          snapToInterval={columnWidth}
          decelerationRate="fast"
          renderItem={({ item }) => (
            <View style={{ width: columnWidth }}>{renderColumn(item)}</View>
          )}
        />
      </Card>
      {summaries.length === 1 && (
        <AppText variant="caption" color="textTertiary" align="center">
          {t('trends.comparison.singleHint')}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  table: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  labels: { borderRightWidth: 1, borderColor: colors.border },
  cell: { justifyContent: 'center', paddingLeft: spacing.sm, paddingRight: 2 },
  header: { gap: 2, backgroundColor: colors.inset },
  row: { borderTopWidth: 1, borderColor: colors.border },
}));
