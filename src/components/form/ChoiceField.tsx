import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceGroup, type Option } from '@components/ui/ChoiceGroup';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';

interface ChoiceFieldProps<
  Values extends FieldValues,
  Output,
  Value extends string,
> extends FieldProps<Values, Output> {
  options: readonly Option<Value>[];
  layout?: 'row' | 'column';
  hint?: string;
  onChange?: (value: Value) => void;
}

export function ChoiceField<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  label,
  options,
  layout,
  hint,
  onChange,
}: ChoiceFieldProps<Values, Output, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function selectValue(value: Value): void {
    if (value !== field.value) {
      field.onChange(value);
      onChange?.(value);
    }
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChoiceGroup<Value>
        accessibilityLabel={label}
        options={options}
        layout={layout}
        value={field.value}
        onChange={selectValue}
      />
    </FieldFrame>
  );
}
