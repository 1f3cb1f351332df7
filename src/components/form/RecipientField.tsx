import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePartner } from '@hooks/queries/useMembers';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './FieldProps';
import { RoleField } from './RoleField';

/**
 * Who a cost was for. A solo user chooses between roles rather than names, because they may turn
 * out to be the supporting partner when the patient joins.
 */
export function RecipientField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  const isLinked = usePartner() !== undefined;
  const label = t('costs.recipient');

  if (isLinked) {
    return <RoleField {...props} label={label} />;
  }
  const options = (['patient', 'partner'] as const).map((value) => ({
    value,
    label: t(`costs.soloRecipients.${value}`),
  }));
  return <ChoiceField {...props} label={label} options={options} />;
}
