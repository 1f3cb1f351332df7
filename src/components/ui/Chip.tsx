import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, sizes, spacing } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label?: string;
  /** Shown after the label. */
  icon?: LucideIcon;
  accessibilityLabel?: string;
  /** `dashed` offers something to add. */
  variant?: 'tinted' | 'selected' | 'dashed';
  onPress: () => void;
}

export function Chip({
  label,
  icon: Icon,
  accessibilityLabel = label,
  variant = 'tinted',
  onPress,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const contentColor = variant === 'selected' ? 'onPrimary' : 'primary';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={variant === 'selected'}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, styles[variant]]}>
        {label !== undefined && (
          <AppText variant="bodyStrong" color={contentColor} numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        )}
        {Icon && (
          <View>
            <Icon size={16} color={colors[contentColor]} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  tinted: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primarySoft },
}));
