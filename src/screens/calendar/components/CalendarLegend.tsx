import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Dot } from '@components/ui/Dot';
import { HStack } from '@components/ui/Stack';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, spacing } from '@theme/tokens';
import { MARKER_KINDS } from '../monthDays';
import { getKindTone } from '../eventAppearance';

export const CalendarLegend = memo(function CalendarLegend(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const entries = [
    ...MARKER_KINDS.map((kind) => ({
      label: t(`calendar.kinds.${kind}`),
      symbol: <Dot tone={getKindTone(kind)} />,
    })),
    { label: t('calendar.expected'), symbol: <View style={styles.ring} /> },
  ];
  return (
    <HStack wrap style={styles.legend}>
      {entries.map(({ label, symbol }) => (
        <HStack key={label} gap="xs">
          {symbol}
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </HStack>
      ))}
    </HStack>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  legend: {
    columnGap: spacing.md,
    rowGap: spacing.xs,
    padding: spacing.md,
    paddingTop: spacing.sm,
  },
  ring: {
    width: 12,
    height: 12,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.pill,
    borderColor: colors.textSecondary,
  },
}));
