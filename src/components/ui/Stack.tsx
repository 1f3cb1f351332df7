import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Fills the free space of the parent. */
  grow?: boolean;
}

interface HStackProps extends StackProps {
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
  wrap?: boolean;
}

export function VStack({ gap, grow, style, ...viewProps }: StackProps): ReactNode {
  return <View {...viewProps} style={[gap && { gap: spacing[gap] }, grow && styles.grow, style]} />;
}

export function HStack({ align = 'center', wrap, style, ...stackProps }: HStackProps): ReactNode {
  return (
    <VStack
      {...stackProps}
      style={[styles.row, { alignItems: align }, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
