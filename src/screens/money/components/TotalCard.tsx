import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from '@components/ui/AppText';
import { VStack } from '@components/ui/Stack';
import { formatYen } from '@i18n/format';
import { radius, spacing } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';

interface TotalCardProps extends PropsWithChildren {
  label: string;
  amountYen: number;
}

/** A screen's main amount on the brand gradient, with `children` under it. */
export function TotalCard({ label, amountYen, children }: TotalCardProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={[styles.card, { backgroundColor: colors.gradientStart }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="1" stopColor={colors.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <VStack accessible>
        <AppText variant="caption" color="onGradientSecondary">
          {label}
        </AppText>
        <AppText variant="display" color="onGradient" maxFontSizeMultiplier={1.1}>
          {formatYen(amountYen)}
        </AppText>
      </VStack>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.largeCard,
    overflow: 'hidden',
  },
});
