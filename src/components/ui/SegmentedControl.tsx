import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, sizes, spacing } from '@theme/tokens';
import { AppText } from './AppText';
import type { Option } from './ChoiceGroup';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.inset },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.control - spacing.xs },
  selected: {
    backgroundColor: isDark ? colors.inputBorder : colors.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
