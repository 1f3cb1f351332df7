import { Button } from '@components/ui/Button';
import { Sheet } from '@components/ui/Sheet';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useTheme } from '@theme/useTheme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../AppServices';

export function IosDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selection, setSelection] = useState(value);

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(selection)} />}>
      <DateTimePicker
        style={styles.picker}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        locale={i18n.language}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
