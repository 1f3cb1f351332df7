import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Touchable } from '@components/ui/Touchable';
import type { DoseState } from '@domain/doses/listDoses';
import { useAnimatedProgress } from '@hooks/useAnimatedProgress';
import { createStylesHook } from '@theme/createStylesHook';
import { durationsMs, radius, sizes } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';

const CIRCLE_SIZE = 28;

interface DoseCheckboxProps {
  state: DoseState;
  accessibilityLabel: string;
  onPress: () => void;
}

export function DoseCheckbox({ state, accessibilityLabel, onPress }: DoseCheckboxProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isDone = state === 'done';
  const scale = useAnimatedProgress({ target: isDone ? 1 : 0.6, durationMs: durationsMs.short });
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}>
      {isDone ? (
        <Animated.View style={[styles.circle, styles.done, { transform: [{ scale }] }]}>
          <Check size={16} strokeWidth={3} color={colors.onPrimary} />
        </Animated.View>
      ) : (
        <View style={styles.circle}>
          {state === 'skipped' && <Minus size={16} strokeWidth={3} color={colors.textTertiary} />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: (CIRCLE_SIZE - sizes.touchTarget) / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.textTertiary,
  },
  done: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
