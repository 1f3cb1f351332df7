import type { LabTest } from '@domain/labValues';
import { getCycleTitle } from '@i18n/cycleText';
import { joinDetails } from '@i18n/format';
import { i18n } from '@i18n/i18n';
import { formatLabValue } from '@i18n/visitText';
import { listDailyMaxima, type Trend, type TrendPoint } from './trendSeries';

export function getNameWithUnit({ name, unit }: LabTest): string {
  return unit === '' ? name : i18n.t('trends.nameWithUnit', { name, unit });
}

export function formatPoint(point: TrendPoint): string {
  return addDayPrefix(point.day, formatLabValue(point));
}

/** What a screen reader says for a line chart: every value of the cycle, then of the overlay. */
export function getChartSummary(measurement: LabTest, trend: Trend): string {
  return summarizeTrend(getNameWithUnit(measurement), trend, (points) => points.map(formatPoint));
}

/** Gives each day's count and largest size. */
export function getFollicleChartSummary(trend: Trend): string {
  return summarizeTrend(i18n.t('trends.follicles'), trend, (points) =>
    listDailyMaxima(points).map((largest) => {
      const count = points.filter(({ day }) => day === largest.day).length;
      const follicles = i18n.t('visits.ultrasound.follicleCount', { count });
      return addDayPrefix(
        largest.day,
        i18n.t('trends.follicleDay', { follicles, size: formatLabValue(largest) }),
      );
    }),
  );
}

function summarizeTrend(
  name: string,
  { points, overlay }: Trend,
  describePoints: (points: TrendPoint[]) => string[],
): string {
  const summary = i18n.t('trends.chartLabel', {
    name,
    values: joinDetails(describePoints(points)),
  });
  if (!overlay) {
    return summary;
  }
  const values = joinDetails(describePoints(overlay.points));
  return i18n.t('trends.chartLabelWithOverlay', {
    summary,
    title: getCycleTitle(overlay.cycle),
    values,
  });
}

function addDayPrefix(day: number, value: string): string {
  return day > 0
    ? i18n.t('trends.point', { day, value })
    : i18n.t('trends.pointBeforeStart', { value });
}
