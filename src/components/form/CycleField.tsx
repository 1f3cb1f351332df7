import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCycles } from '@hooks/queries/useCycles';
import { getCycleOption } from '@i18n/cycleText';
import { SelectField, type SelectFieldProps } from './SelectField';

type CycleFieldProps<Values extends FieldValues, Output> = Pick<
  SelectFieldProps<Values, Output>,
  'control' | 'name' | 'isOptional' | 'hint'
>;

export function CycleField<Values extends FieldValues, Output>(
  props: CycleFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const cycles = useCycles();
  return (
    cycles.length > 0 && (
      <SelectField
        {...props}
        label={t('cycles.cycle')}
        placeholder={t('cycles.noCycle')}
        options={cycles.map(getCycleOption)}
      />
    )
  );
}
