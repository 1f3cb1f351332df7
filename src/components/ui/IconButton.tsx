import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, sizes } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'tinted' | 'plain';
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'tinted',
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isTinted = variant === 'tinted';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, isTinted && styles.tinted]}>
      <Icon size={sizes.icon} color={isTinted ? colors.primary : colors.text} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  tinted: { backgroundColor: colors.primaryTint },
}));
