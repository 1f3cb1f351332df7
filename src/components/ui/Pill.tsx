import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '@theme/tokens';
import type { Tone } from '@theme/tones';
import { useTheme } from '@theme/useTheme';
import { AppText } from './AppText';

interface PillProps {
  label: string;
  tone?: Tone;
}

/** A status label. For something that can be tapped, use `Chip`. */
export function Pill({ label, tone = 'primary' }: PillProps): ReactNode {
  const { fill } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <AppText variant="captionStrong" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
