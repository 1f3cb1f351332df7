import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { IconButton } from '@components/ui/IconButton';
import { useInputStyles } from '@components/ui/Input';
import { Touchable } from '@components/ui/Touchable';
import { spacing } from '@theme/tokens';
import { useTheme } from '@theme/useTheme';

interface PickerButtonProps {
  label: string;
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder?: string;
  icon: LucideIcon;
  hasError: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon: Icon,
  hasError,
  onPress,
  onClear,
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const text = valueText ?? placeholder ?? t('common.notSet');
  const isClearable = onClear !== undefined && valueText !== null;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={[inputStyles.box, hasError && inputStyles.invalid]}>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={openPicker}
        style={styles.button}>
        <AppText
          variant="input"
          color={valueText === null ? 'textTertiary' : 'text'}
          style={styles.text}>
          {text}
        </AppText>
        {!isClearable && <Icon size={18} color={colors.textTertiary} />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={t('common.clearField', { label })}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
