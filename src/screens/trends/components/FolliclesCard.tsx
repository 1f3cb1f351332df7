import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { SectionTitle } from '@components/ui/SectionTitle';
import { getCycleTitle } from '@i18n/cycleText';
import { buildDayAxis, offsetFollicles } from '../chartLayout';
import { listDailyMaxima, type FolliclePoint, type Trend } from '../trendSeries';
import { getFollicleChartSummary } from '../trendText';
import { CycleDayChart } from './CycleDayChart';

/** Every measured follicle as a dot, over the largest follicles of an earlier cycle. */
export function FolliclesCard({ trend }: { trend: Trend<FolliclePoint> }): ReactNode {
  const { t } = useTranslation();
  const { points, overlay } = trend;
  const axis = buildDayAxis(points, overlay?.points ?? []);
  const dots = offsetFollicles(points, axis);
  return (
    <Card>
      <SectionTitle isInCard title={t('trends.follicles')} caption={t('trends.follicleLegend')} />
      <CycleDayChart
        axis={axis}
        series={{
          hollowDots: dots.filter(({ side }) => side === 'left'),
          filledDots: dots.filter(({ side }) => side === 'right'),
          dashedLine: overlay && listDailyMaxima(overlay.points),
        }}
        accessibilityLabel={getFollicleChartSummary(trend)}
      />
      {overlay && (
        <AppText variant="caption" color="textTertiary">
          {t('trends.follicleOverlay', { title: getCycleTitle(overlay.cycle) })}
        </AppText>
      )}
    </Card>
  );
}
