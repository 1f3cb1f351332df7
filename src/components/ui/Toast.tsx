import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedProgress } from '@hooks/useAnimatedProgress';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { createStylesHook } from '@theme/createStylesHook';
import { durationsMs, radius, sizes, spacing } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import { AppText } from './AppText';

export interface ToastProps {
  message: string;
  tone?: 'success' | 'warning' | 'error';
}

export function Toast({ message, tone = 'success' }: ToastProps): ReactNode {
  const { tones } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedProgress({
    initialValue: 0,
    target: 1,
    durationMs: durationsMs.short,
  });
  useAnnouncement(message);
  const Icon = tone === 'success' ? CircleCheck : CircleAlert;
  return (
    <Animated.View role="alert" style={[styles.toast, { top: insets.top + spacing.sm, opacity }]}>
      <Icon size={sizes.icon} color={tones[tone].accent} />
      <AppText variant="bodyStrong" style={styles.message}>
        {message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
