import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radius, sizes, spacing } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tinted: { background: 'primaryTint', content: 'primary' },
  destructive: { background: 'error', content: 'onError' },
  neutral: { background: 'inset', content: 'text' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}>
      {isBusy && <ActivityIndicator size={sizes.icon} color={colors[content]} />}
      {Icon && !isBusy && <Icon size={sizes.icon} color={colors[content]} />}
      <AppText variant="bodyStrong" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
