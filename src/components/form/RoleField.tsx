import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePartner, useRoleNames } from '@hooks/queries/useMembers';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './FieldProps';

export function RoleField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { hint?: string },
): ReactNode {
  const { t } = useTranslation();
  const roleNames = useRoleNames();
  const isLinked = usePartner() !== undefined;
  // A solo user may turn out to be the supporting partner, so names appear only after linking.
  const options = (['patient', 'partner'] as const).map((value) => ({
    value,
    label: isLinked ? roleNames[value] : t(`partner.roleDetails.${value}`),
  }));
  return <ChoiceField {...props} layout="row" options={options} />;
}
