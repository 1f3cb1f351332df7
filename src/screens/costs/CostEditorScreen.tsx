import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@components/form/ChoiceField';
import { CycleField } from '@components/form/CycleField';
import { DateTimeField } from '@components/form/DateTimeField';
import { DeleteRecordRow } from '@components/form/DeleteRecordRow';
import { EditorPage } from '@components/form/EditorPage';
import { RoleField } from '@components/form/RoleField';
import { TextField } from '@components/form/TextField';
import { useEditedRecord } from '@components/form/useEditedRecord';
import { useEditor } from '@components/form/useEditor';
import { MissingRecordPage } from '@components/MissingRecordPage';
import { COST_CATEGORIES } from '@domain/costs';
import { buildSaveChanges } from '@domain/recordChanges';
import { collectSuggestions } from '@domain/suggestions';
import { useActiveCycle } from '@hooks/queries/useCycles';
import { useRecords } from '@hooks/queries/useRecords';
import { useCurrentDate } from '@hooks/useNow';
import type { MainScreenProps } from '@navigation/types';
import { costFormSchema, createCostFormValues, toCostFormValues } from './costForm';

export function CostEditorScreen({ route: { params } }: MainScreenProps<'CostEditor'>): ReactNode {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const activeCycle = useActiveCycle();
  const costs = useRecords('cost');
  const payees = useMemo(() => collectSuggestions(costs, (cost) => cost.payee), [costs]);
  const { record: cost, isDeleted, isMissing } = useEditedRecord('cost', params?.costId);
  const editor = useEditor({
    schema: costFormSchema,
    values: cost
      ? toCostFormValues(cost)
      : createCostFormValues(currentDate, params?.cycleId ?? activeCycle?.id ?? null),
    records: cost ? [cost] : [],
    buildChanges: (fields) =>
      buildSaveChanges('cost', cost, { ...fields, visitId: cost?.visitId ?? null }),
  });
  const { control, watch } = editor.form;
  const category = watch('category');

  if (isMissing) {
    return <MissingRecordPage title={t('costs.title')} />;
  }
  return (
    <EditorPage
      editor={editor}
      title={t(cost ? 'costs.title' : 'costs.newTitle')}
      saveLabel={t('costs.save')}
      isDeleted={isDeleted}>
      <TextField
        control={control}
        name="amountYen"
        label={t('costs.amount')}
        unit={t('costs.yen')}
        inputMode="numeric"
        autoFocus={!cost}
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('costs.category')}
        hint={category === 'transport' ? t('costs.transportHint') : undefined}
        layout="row"
        options={COST_CATEGORIES.map((value) => ({ value, label: t(`costs.categories.${value}`) }))}
      />
      {category === 'other' && (
        <ChoiceField
          control={control}
          name="isDeductible"
          label={t('costs.deductible.label')}
          hint={t('costs.deductible.hint')}
          layout="row"
          options={[
            { value: 'yes', label: t('costs.deductible.yes') },
            { value: 'no', label: t('costs.deductible.no') },
          ]}
        />
      )}
      <TextField
        control={control}
        name="payee"
        label={t('costs.payee')}
        placeholder={t('costs.payeePlaceholder')}
        suggestions={payees}
      />
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('costs.date')}
        hint={t('costs.dateHint')}
      />
      <RoleField control={control} name="recipientRole" label={t('costs.recipient')} />
      <CycleField control={control} name="cycleId" hint={t('costs.cycleHint')} isOptional />
      <TextField control={control} name="note" label={t('common.note')} multiline />
      {cost && (
        <DeleteRecordRow
          editor={editor}
          record={cost}
          label={t('costs.delete')}
          confirmation={{ title: t('costs.deleteTitle') }}
        />
      )}
    </EditorPage>
  );
}
