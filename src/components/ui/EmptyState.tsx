import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, spacing } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Logo } from './Logo';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Replaces the logo. */
  icon?: LucideIcon;
}

/** Says what belongs on a screen. `children` are the actions that it offers. */
export function EmptyState({ title, message, icon: Icon, children }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Card isProminent style={styles.card}>
      <View style={styles.ring}>
        {Icon ? <Icon size={40} strokeWidth={1.5} color={colors.primary} /> : <Logo width={56} />}
      </View>
      <AppText role="heading" variant="metric" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: spacing.xl, paddingTop: spacing.xxl },
  ring: {
    width: 128,
    height: 128,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 12,
    borderColor: colors.inset,
  },
  message: { marginBottom: spacing.sm },
}));
