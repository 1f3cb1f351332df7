import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { Pill } from '@components/ui/Pill';
import { HStack, VStack } from '@components/ui/Stack';
import { SEMEN_FIELDS, type VisitDetails } from '@domain/visits';
import { formatNumber } from '@i18n/format';
import { formatLabValue, formatSemenValue } from '@i18n/visitText';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, spacing } from '@theme/tokens';

/** The measurements and the note of a visit's timeline card. */
export function VisitResults({ details }: { details: VisitDetails }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { visit, follicles, labValues, semenAnalyses } = details;
  const metrics = [
    { label: t('records.timeline.follicles'), value: follicles.length || null },
    { label: t('records.timeline.largest'), value: follicles[0]?.sizeMm ?? null },
    { label: t('records.timeline.endometrium'), value: visit.endometriumMm },
  ].flatMap(({ label, value }) => (value === null ? [] : { label, text: formatNumber(value) }));
  const pillLabels = [
    ...labValues.map((labValue) => `${labValue.name} ${formatLabValue(labValue)}`),
    ...(visit.smallFollicleCount === null
      ? []
      : [`${t('visits.ultrasound.smallFollicles')} ${visit.smallFollicleCount}`]),
  ];
  return (
    <>
      {metrics.length > 0 && (
        <HStack gap="xs" align="flex-start" style={[styles.inset, styles.metrics]}>
          {metrics.map(({ label, text }) => (
            <VStack key={label} style={styles.metric}>
              <AppText variant="metric" align="center" numberOfLines={1} adjustsFontSizeToFit>
                {text}
              </AppText>
              <AppText variant="caption" color="textSecondary" align="center">
                {label}
              </AppText>
            </VStack>
          ))}
        </HStack>
      )}
      {pillLabels.length > 0 && (
        <HStack gap="xs" wrap>
          {pillLabels.map((label, index) => (
            <Pill key={index} tone="neutral" label={label} />
          ))}
        </HStack>
      )}
      {semenAnalyses.map((analysis) => (
        <VStack key={analysis.id} gap="xs" style={styles.inset}>
          <AppText variant="captionStrong">{t('visits.semen.title')}</AppText>
          {SEMEN_FIELDS.map((field) => {
            const value = analysis[field];
            return (
              value !== null && (
                <HStack key={field} wrap style={styles.semenValue}>
                  <AppText variant="caption" color="textSecondary">
                    {t(`visits.semen.fields.${field}`)}
                  </AppText>
                  <AppText variant="captionStrong">{formatSemenValue(field, value)}</AppText>
                </HStack>
              )
            );
          })}
        </VStack>
      ))}
      {visit.note !== null && (
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {visit.note}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  inset: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.inset },
  metrics: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  metric: { flexGrow: 1, flexShrink: 1 },
  semenValue: { justifyContent: 'space-between' },
}));
