import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '@components/ui/SwitchRow';
import type { FieldProps } from './FieldProps';

/** A row for a `RowGroup`. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output> & { hint?: string }): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} detail={hint} value={field.value} onChange={field.onChange} />;
}
