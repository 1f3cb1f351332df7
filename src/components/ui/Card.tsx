import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, spacing } from '@theme/tokens';

interface CardProps extends PropsWithChildren {
  /** The larger radius and the shadow of a screen's main card. */
  isProminent?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isProminent = false, style }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, isProminent && styles.prominent, style]}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  prominent: { borderRadius: radius.largeCard, boxShadow: `0 2px 6px ${colors.shadow}` },
}));
