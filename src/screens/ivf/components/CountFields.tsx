import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@components/form/ChoiceField';
import { CountField } from '@components/form/CountField';
import { ErrorAnchor } from '@components/form/FieldError';
import { Notice } from '@components/ui/Notice';
import { RowGroup } from '@components/ui/RowGroup';
import {
  COUNT_RULES,
  EGG_COUNT_NAMES,
  FERTILISATION_METHODS,
  findEggSumError,
  type IvfRecordFormValues,
} from '../ivfRecordForm';

export function CountFields(): ReactNode {
  const { t } = useTranslation();
  const { control, getFieldState, trigger } = useFormContext<IvfRecordFormValues>();
  const [retrieved, mature, immature, degenerated] = useWatch({ control, name: EGG_COUNT_NAMES });
  const eggSumError = findEggSumError({ retrieved, mature, immature, degenerated });

  /** The rules relate several counts, so changing one can resolve the error of another. */
  function revalidateCounts(): void {
    const relatedNames = ['retrieved', 'fertilised', 'frozen'] as const;
    void trigger(relatedNames.filter((name) => getFieldState(name).invalid));
  }

  function renderCountField(
    name: (typeof EGG_COUNT_NAMES)[number] | 'fertilised' | 'frozen',
  ): ReactNode {
    return (
      <CountField
        key={name}
        control={control}
        name={name}
        label={t(`embryos.record.counts.${name}`)}
        rules={COUNT_RULES}
        isErrorHidden={name === 'retrieved' && eggSumError !== null}
        onChange={revalidateCounts}
      />
    );
  }

  return (
    <>
      <RowGroup>{EGG_COUNT_NAMES.map(renderCountField)}</RowGroup>
      {eggSumError && (
        <ErrorAnchor>
          <Notice tone="error" icon={CircleAlert} message={eggSumError} />
        </ErrorAnchor>
      )}
      <ChoiceField
        control={control}
        name="method"
        label={t('embryos.record.method')}
        layout="row"
        options={FERTILISATION_METHODS.map((value) => ({
          value,
          label: t(`embryos.record.methods.${value}`),
        }))}
        onChange={revalidateCounts}
      />
      <RowGroup>
        {renderCountField('fertilised')}
        {renderCountField('frozen')}
      </RowGroup>
    </>
  );
}
