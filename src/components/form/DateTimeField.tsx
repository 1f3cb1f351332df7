import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useServices } from '@context/ServicesContext';
import { parseDate, parseTime, toDateString, toTimeString } from '@domain/dates';
import { useCurrentDate } from '@hooks/useNow';
import { formatDate, formatTime } from '@i18n/format';
import { FieldFrame, type FieldLayoutProps } from './FieldFrame';
import type { FieldProps } from './FieldProps';
import { PickerButton } from './PickerButton';

const MODES = {
  date: {
    icon: Calendar,
    format: (date: string) => formatDate(date, 'full'),
    parse: parseDate,
    serialize: toDateString,
  },
  time: {
    icon: Clock,
    format: formatTime,
    parse: parseTime,
    serialize: toTimeString,
  },
};

interface DateTimeFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, FieldLayoutProps {
  /** The value is `YYYY-MM-DD` for `date`, and `HH:mm` for `time`. */
  mode: keyof typeof MODES;
  /** Offers a button that sets the value to null. */
  isOptional?: boolean;
  placeholder?: string;
  /** Where the picker starts while the value is null. */
  initialValue?: string;
}

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  mode,
  isOptional,
  placeholder,
  initialValue,
  ...layoutProps
}: DateTimeFieldProps<Values, Output>): ReactNode {
  const { DateTimePicker } = useServices();
  const currentDate = useCurrentDate();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { icon, format, parse, serialize } = MODES[mode];
  const value: string | null = field.value;

  function confirmValue(pickedValue: Date): void {
    setIsPickerOpen(false);
    field.onChange(serialize(pickedValue));
  }

  return (
    <FieldFrame {...layoutProps} label={label} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={value === null ? null : format(value)}
        placeholder={placeholder}
        icon={icon}
        hasError={fieldState.invalid}
        onPress={() => setIsPickerOpen(true)}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={parse(value ?? initialValue ?? (mode === 'date' ? currentDate : '09:00'))}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
