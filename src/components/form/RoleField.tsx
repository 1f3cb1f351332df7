import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useRoleNames } from '@hooks/queries/useMembers';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './FieldProps';

export function RoleField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { hint?: string },
): ReactNode {
  const { patient, partner } = useRoleNames();
  const options = [
    { value: 'patient', label: patient },
    { value: 'partner', label: partner },
  ];
  return <ChoiceField {...props} layout="row" options={options} />;
}
