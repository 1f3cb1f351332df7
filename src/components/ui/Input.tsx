import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, spacing, typography } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';
import { AppText } from './AppText';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  unit?: string;
  hasError?: boolean;
}

export function Input({
  unit,
  hasError,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      <TextInput
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.primarySoft}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...inputProps}
        style={[
          styles.text,
          inputProps.multiline && styles.multiline,
          unit ? styles.beforeUnit : null,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {unit ? (
        <AppText variant="caption" color="textTertiary" style={styles.unit}>
          {unit}
        </AppText>
      ) : null}
    </View>
  );
}

export const useInputStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  text: { ...typography.input, flex: 1, minWidth: 0, padding: spacing.md, color: colors.text },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  beforeUnit: { paddingRight: spacing.xs },
  unit: { marginRight: spacing.md },
}));

/** For a sign-in or invite code. */
export const codeInputStyle: TextStyle = {
  fontSize: typography.title.fontSize,
  fontWeight: '700',
  letterSpacing: 4,
  textAlign: 'center',
};
