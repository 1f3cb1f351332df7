import { SEMEN_FIELDS } from '@domain/visits';
import type { trends } from '@i18n/en/trends';
import { formatNumber, formatYen } from '@i18n/format';
import { i18n } from '@i18n/i18n';
import { formatLabValueWithUnit, formatSemenValue } from '@i18n/visitText';
import { COUNT_FIELDS, type CycleSummary } from './cycleSummaries';

export interface ComparisonRow {
  metric: keyof typeof trends.comparison.metrics;
  /** Returns empty text when the cycle has no such record. */
  getText: (summary: CycleSummary) => string;
}

const ROWS: readonly ComparisonRow[] = [
  { metric: 'step', getText: ({ cycle }) => i18n.t(`cycles.steps.${cycle.step}`) },
  {
    metric: 'outcome',
    getText: ({ cycle }) =>
      i18n.t(cycle.outcome ? `cycles.outcomes.${cycle.outcome}` : 'cycles.active'),
  },
  {
    metric: 'peakE2',
    getText: ({ peakE2Values }) => peakE2Values.map(formatLabValueWithUnit).join('\n'),
  },
  {
    metric: 'endometrium',
    getText: ({ maxEndometriumMm }) =>
      formatIfKnown(
        maxEndometriumMm,
        (value) => `${formatNumber(value)} ${i18n.t('visits.millimetres')}`,
      ),
  },
  ...[...COUNT_FIELDS, 'transferred' as const].map((metric): ComparisonRow => ({
    metric,
    getText: (summary) => formatIfKnown(summary[metric], formatNumber),
  })),
  ...SEMEN_FIELDS.map((metric): ComparisonRow => ({
    metric,
    getText: ({ latestSemenAnalysis }) =>
      formatIfKnown(latestSemenAnalysis?.[metric] ?? null, (value) =>
        formatSemenValue(metric, value),
      ),
  })),
  { metric: 'cost', getText: ({ costYen }) => formatIfKnown(costYen, formatYen) },
];

/** The rows for which at least one of `summaries` has a value. */
export function listComparisonRows(summaries: readonly CycleSummary[]): ComparisonRow[] {
  return ROWS.filter(({ getText }) => summaries.some(getText));
}

function formatIfKnown(value: number | null, format: (value: number) => string): string {
  return value === null ? '' : format(value);
}
