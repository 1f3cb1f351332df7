import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '@components/ui/ChoiceGroup';
import { OptionSheet } from '@components/ui/OptionSheet';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';
import { PickerButton } from './PickerButton';

export interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  options: readonly Option<string>[];
  /** Offers a button that sets the value to null. */
  isOptional?: boolean;
  placeholder?: string;
  hint?: string;
}

/** A single choice among more options than fit in the form. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  isOptional,
  placeholder,
  hint,
}: SelectFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={options.find((option) => option.value === field.value)?.label ?? null}
        placeholder={placeholder}
        icon={ChevronDown}
        hasError={fieldState.invalid}
        onPress={() => setIsSheetVisible(true)}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
      <OptionSheet<string>
        isVisible={isSheetVisible}
        title={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </FieldFrame>
  );
}
