import { useEffect, useMemo, useState, type ReactNode } from 'react';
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
  const [paymentDate, setPaymentDate] = useState(defaultDate);
  // `useEditor` applies a changed default only to a field that the user has not edited.
  const defaultCycle =
    paymentDate === defaultDate
      ? activeCycle
      : cycles.find(({ startDate }) => startDate <= paymentDate);
  const costs = useRecords('cost');
  const visits = useRecords('visit');
  const payees = useMemo(
    () =>
      collectSuggestions([...costs, ...visits], (record) =>
        record.recordType === 'cost' ? record.payee : record.clinic,
      ),
    [costs, visits],
  );
  const { record: cost, isDeleted, isMissing } = useEditedRecord('cost', params?.costId);
  const editor = useEditor({
    schema: costFormSchema,
    values: cost
      ? toCostFormValues(cost)
      : createCostFormValues(defaultDate, params?.cycleId ?? defaultCycle?.id ?? null),
    records: cost ? [cost] : [],
    buildChanges: (fields) =>
      buildSaveChanges('cost', cost, {
        ...fields,
        // The field shows "No cycle" once the selected cycle is deleted.
        cycleId: cycles.some(({ id }) => id === fields.cycleId) ? fields.cycleId : null,
        visitId: cost?.visitId ?? null,
      }),
  });
  const { control, subscribe } = editor.form;
  useEffect(
    () =>
      subscribe({
        name: 'date',
        formState: { values: true },
        callback: ({ values }) => setPaymentDate(values.date),
      }),
    [subscribe],
  );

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
