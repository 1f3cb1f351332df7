import type { ReactNode } from 'react';
import { useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { COST_CATEGORIES } from '@domain/costs';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './FieldProps';

interface CostCategoryFieldsProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'label'
> {
  deductibleName: FieldPath<Values>;
}

/** The category `name` of a cost, and the question `deductibleName` that `other` raises. */
export function CostCategoryFields<Values extends FieldValues, Output>({
  control,
  name,
  deductibleName,
}: CostCategoryFieldsProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const category = useWatch({ control, name });
  return (
    <>
      <ChoiceField
        control={control}
        name={name}
        label={t('costs.category')}
        hint={category === 'transport' ? t('costs.transportHint') : undefined}
        layout="row"
        options={COST_CATEGORIES.map((value) => ({ value, label: t(`costs.categories.${value}`) }))}
      />
      {category === 'other' && (
        <ChoiceField
          control={control}
          name={deductibleName}
          label={t('costs.deductible.label')}
          hint={t('costs.deductible.hint')}
          layout="row"
          options={[
            { value: 'yes', label: t('costs.deductible.yes') },
            { value: 'no', label: t('costs.deductible.no') },
          ]}
        />
      )}
    </>
  );
}
