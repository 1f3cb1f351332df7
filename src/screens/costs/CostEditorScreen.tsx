import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CostCategoryFields } from '@components/form/CostCategoryFields';
import { CycleField } from '@components/form/CycleField';
import { DateTimeField } from '@components/form/DateTimeField';
import { DeleteRecordRow } from '@components/form/DeleteRecordRow';
import { EditorPage } from '@components/form/EditorPage';
import { RoleField } from '@components/form/RoleField';
import { TextField } from '@components/form/TextField';
import { useEditedRecord } from '@components/form/useEditedRecord';
import { useEditor } from '@components/form/useEditor';
import { MissingRecordPage } from '@components/MissingRecordPage';
import { buildSaveChanges } from '@domain/recordChanges';
import { collectSuggestions } from '@domain/suggestions';
import { useActiveCycle, useCycles } from '@hooks/queries/useCycles';
import { useRecords } from '@hooks/queries/useRecords';
import { useCurrentDate } from '@hooks/useNow';
import type { MainScreenProps } from '@navigation/types';
import { costFormSchema, createCostFormValues, toCostFormValues } from './costForm';

export function CostEditorScreen({ route: { params } }: MainScreenProps<'CostEditor'>): ReactNode {
  const { t } = useTranslation();
  // A default that followed the clock could move the cost into the next tax year at midnight.
  const [defaultDate] = useState(useCurrentDate());
  const activeCycle = useActiveCycle();
  const cycles = useCycles();
  const costs = useRecords('cost');
  const payees = useMemo(() => collectSuggestions(costs, (cost) => cost.payee), [costs]);
  const { record: cost, isDeleted, isMissing } = useEditedRecord('cost', params?.costId);
  const editor = useEditor({
    schema: costFormSchema,
    values: cost
      ? toCostFormValues(cost)
      : createCostFormValues(defaultDate, params?.cycleId ?? activeCycle?.id ?? null),
    records: cost ? [cost] : [],
    buildChanges: (fields) =>
      buildSaveChanges('cost', cost, {
        ...fields,
        // The field shows "No cycle" once the selected cycle is deleted.
        cycleId: cycles.some(({ id }) => id === fields.cycleId) ? fields.cycleId : null,
        visitId: cost?.visitId ?? null,
      }),
  });
  const { control } = editor.form;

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
      <CostCategoryFields control={control} name="category" deductibleName="isDeductible" />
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
