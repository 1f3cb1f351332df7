import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { IconButton } from '@components/ui/IconButton';
import { HStack, VStack } from '@components/ui/Stack';
import { parseNumberInput } from '@domain/numberInput';
import { createStylesHook } from '@theme/createStylesHook';
import { sizes, spacing, typography } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import { FieldError } from './FieldError';
import type { FieldProps } from './FieldProps';
import type { NumberRules } from './fieldSchemas';

interface CountFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  rules: NumberRules;
  /** True while the form shows this field's error somewhere else. */
  isErrorHidden?: boolean;
  onChange?: (text: string) => void;
}

/** A stepper whose number can also be typed. The value is text; an empty one shows a dash. */
export function CountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  rules: { min = 0, max, units },
  isErrorHidden = false,
  onChange,
}: CountFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });

  function changeText(text: string): void {
    field.onChange(text);
    onChange?.(text);
  }

  function addToCount(increment: number): void {
    const input = parseNumberInput(field.value, units);
    const count = input.kind === 'number' ? Math.round(input.value) : 0;
    changeText(String(Math.min(max, Math.max(min, count + increment))));
  }

  return (
    <VStack gap="xs" style={styles.field}>
      <HStack>
        <VStack grow>
          <AppText variant="bodyStrong">{label}</AppText>
        </VStack>
        <IconButton
          icon={Minus}
          accessibilityLabel={t('common.decrease', { label })}
          onPress={() => addToCount(-1)}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          placeholder="–"
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.primarySoft}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.4}
          selectTextOnFocus
          value={field.value}
          onChangeText={changeText}
          style={[styles.input, fieldState.invalid && styles.invalid]}
        />
        <IconButton
          icon={Plus}
          accessibilityLabel={t('common.increase', { label })}
          onPress={() => addToCount(1)}
        />
      </HStack>
      {!isErrorHidden && <FieldError message={fieldState.error?.message} />}
    </VStack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { paddingVertical: spacing.xs },
  input: {
    ...typography.metric,
    width: 56,
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
  },
  invalid: { color: colors.error },
}));
