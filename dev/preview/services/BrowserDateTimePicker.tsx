import { Button } from '@components/ui/Button';
import { Sheet } from '@components/ui/Sheet';
import type { DateTimePickerProps } from '@services/AppServices';
import { useTheme } from '@theme/useTheme';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [inputValue, setInputValue] = useState(format(value, INPUT_FORMATS[mode]));

  function confirmSelection(): void {
    const selection = parse(inputValue, INPUT_FORMATS[mode], value);
    onConfirm(isValid(selection) ? selection : value);
  }

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={confirmSelection} />}>
      <input
        className="picker"
        style={{ colorScheme: isDark ? 'dark' : 'light' }}
        type={mode}
        aria-label={`${title} picker`}
        value={inputValue}
        onChange={(event) => setInputValue(event.target.value)}
      />
    </Sheet>
  );
}
