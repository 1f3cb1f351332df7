import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { Pill } from '@components/ui/Pill';
import { HStack } from '@components/ui/Stack';
import type { LabTest } from '@domain/labValues';
import { getCycleTitle } from '@i18n/cycleText';
import { buildDayAxis } from '../chartLayout';
import type { Trend } from '../trendSeries';
import { formatPoint, getChartSummary } from '../trendText';
import { CycleDayChart } from './CycleDayChart';

interface TrendChartProps {
  measurement: LabTest;
  trend: Trend;
}

/** A line chart with its exact values, which keep the `<` and `>` that a point cannot show. */
export function TrendChart({ measurement, trend }: TrendChartProps): ReactNode {
  const { t } = useTranslation();
  const { points, overlay } = trend;
  return (
    <>
      <CycleDayChart
        axis={buildDayAxis(points, overlay?.points ?? [])}
        series={{ line: points, dashedLine: overlay?.points }}
        accessibilityLabel={getChartSummary(measurement, trend)}
      />
      <HStack gap="xs" wrap aria-hidden>
        {points.map((point, index) => (
          <Pill key={index} tone="neutral" label={formatPoint(point)} />
        ))}
      </HStack>
      {overlay && (
        <AppText variant="caption" color="textTertiary">
          {t('trends.overlay', { title: getCycleTitle(overlay.cycle) })}
        </AppText>
      )}
    </>
  );
}
