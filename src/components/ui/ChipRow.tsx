import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@theme/tokens';
import { HStack } from './Stack';

/** Wraps chips. Their touch targets already separate the lines. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <HStack wrap style={styles.row}>
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({ row: { columnGap: spacing.xs } });
