import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Fills the free space of the parent. */
  grow?: boolean;
}

interface HStackProps extends StackProps {
  align?: keyof typeof rowStyles;
  wrap?: boolean;
}

export function VStack({ gap, grow, style, ...viewProps }: StackProps): ReactNode {
  return <View {...viewProps} style={[gap && gapStyles[gap], grow && styles.grow, style]} />;
}

export function HStack({
  align = 'center',
  wrap,
  gap,
  grow,
  style,
  ...viewProps
}: HStackProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        rowStyles[align],
        wrap && styles.wrap,
        gap && gapStyles[gap],
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

const rowStyles = StyleSheet.create({
  center: { flexDirection: 'row', alignItems: 'center' },
  'flex-start': { flexDirection: 'row', alignItems: 'flex-start' },
  'flex-end': { flexDirection: 'row', alignItems: 'flex-end' },
  stretch: { flexDirection: 'row', alignItems: 'stretch' },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
