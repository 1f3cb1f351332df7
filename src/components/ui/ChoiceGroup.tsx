import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RadioButton } from 'react-native-radio-buttons-group';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, sizes, spacing } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import { AppText } from './AppText';
import { VStack } from './Stack';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChoiceGroupProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `row` suits short labels, and makes two columns of more than three. */
  layout?: 'row' | 'column';
}

export function ChoiceGroup<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  layout = 'column',
}: ChoiceGroupProps<Value>): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isGrid = layout === 'row' && options.length > 3;
  const radioButtons = options.map((option) => ({
    id: option.value,
    accessibilityLabel: option.label,
    // The library reads `description` as the accessibility hint. `label` already shows the text.
    description: option.detail,
    descriptionStyle: styles.hidden,
    color: colors.primary,
    borderColor: option.value === value ? colors.primary : colors.textTertiary,
    size: 22,
    containerStyle: [styles.option, isGrid && styles.gridOption],
    selected: option.value === value,
    onPress: () => onChange(option.value),
    label: (
      <VStack style={styles.label}>
        <AppText>{option.label}</AppText>
        {option.detail ? (
          <AppText variant="caption" color="textTertiary">
            {option.detail}
          </AppText>
        ) : null}
      </VStack>
    ),
  }));
  // The library's RadioGroup ignores a press on the selected option, which must close a sheet.
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.group, layout === 'row' && styles.wrappingGroup]}>
      {radioButtons.map((radioButton) => (
        <RadioButton key={radioButton.id} {...radioButton} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wrappingGroup: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  option: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexGrow: 1,
    gap: spacing.sm,
    marginHorizontal: 0,
    marginVertical: 0,
    paddingVertical: spacing.sm,
  },
  gridOption: { width: '45%' },
  hidden: { display: 'none' },
  label: { flexShrink: 1 },
}));
