import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@components/form/ChoiceField';
import { CycleField } from '@components/form/CycleField';
import { DateTimeField } from '@components/form/DateTimeField';
import { DeleteRecordRow } from '@components/form/DeleteRecordRow';
import { EditorPage } from '@components/form/EditorPage';
import { TextField } from '@components/form/TextField';
import { useEditedRecord } from '@components/form/useEditedRecord';
import { useEditor } from '@components/form/useEditor';
import { MissingRecordPage } from '@components/MissingRecordPage';
import { CLAIM_KINDS, CLAIM_STATUSES, isClaimSettled } from '@domain/claims';
import { buildSaveChanges } from '@domain/recordChanges';
import { collectSuggestions } from '@domain/suggestions';
import { useActiveCycle } from '@hooks/queries/useCycles';
import { useRecords } from '@hooks/queries/useRecords';
import type { MainScreenProps } from '@navigation/types';
import { claimFormSchema, createClaimFormValues, toClaimFormValues } from './claimForm';
import { CoveredCostsField } from './components/CoveredCostsField';

export function ClaimEditorScreen({ route }: MainScreenProps<'ClaimEditor'>): ReactNode {
  const { t } = useTranslation();
  const activeCycle = useActiveCycle();
  const claims = useRecords('claim');
  const names = useMemo(() => collectSuggestions(claims, ({ name }) => name), [claims]);
  const { record: claim, isDeleted, isMissing } = useEditedRecord('claim', route.params?.claimId);
  const editor = useEditor({
    schema: claimFormSchema,
    values: claim ? toClaimFormValues(claim) : createClaimFormValues(activeCycle?.id ?? null),
    records: claim ? [claim] : [],
    buildChanges: (fields) => buildSaveChanges('claim', claim, fields),
  });
  const { control, watch, clearErrors, formState } = editor.form;
  const [kind, status, appliedOn, expectedText] = watch([
    'kind',
    'status',
    'appliedOn',
    'amountExpectedYen',
  ]);
  // An invalid amount stays visible after the status changes, because it still blocks saving.
  const showsReceivedAmount = status === 'paid' || formState.errors.amountReceivedYen !== undefined;
  const showsExpectedAmount =
    !isClaimSettled(status) || formState.errors.amountExpectedYen !== undefined;

  if (isMissing) {
    return <MissingRecordPage title={t('claims.title')} />;
  }
  return (
    <EditorPage
      editor={editor}
      title={t(claim ? 'claims.title' : 'claims.newTitle')}
      saveLabel={t('claims.save')}
      isDeleted={isDeleted}>
      <ChoiceField
        control={control}
        name="kind"
        label={t('claims.kind')}
        options={CLAIM_KINDS.map((value) => ({
          value,
          label: t(`claims.kinds.${value}`),
          detail: t(`claims.kindDetails.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="name"
        label={t('claims.name')}
        placeholder={t(`claims.namePlaceholders.${kind}`)}
        suggestions={names}
      />
      <ChoiceField
        control={control}
        name="status"
        label={t('claims.status')}
        options={CLAIM_STATUSES.map((value) => ({ value, label: t(`claims.statuses.${value}`) }))}
        onChange={() => clearErrors('amountReceivedYen')}
      />
      {showsReceivedAmount && (
        <TextField
          control={control}
          name="amountReceivedYen"
          label={t('claims.amountReceived')}
          unit={t('costs.yen')}
          inputMode="numeric"
          suggestions={expectedText ? [expectedText] : []}
        />
      )}
      {showsExpectedAmount && (
        <TextField
          control={control}
          name="amountExpectedYen"
          label={t('claims.amountExpected')}
          hint={t('claims.expectedHint')}
          placeholder={t('common.optional')}
          unit={t('costs.yen')}
          inputMode="numeric"
        />
      )}
      {(status !== 'planned' || appliedOn !== null) && (
        <DateTimeField
          control={control}
          name="appliedOn"
          mode="date"
          label={t('claims.appliedOn')}
          isOptional
        />
      )}
      <CycleField control={control} name="cycleId" isOptional />
      <CoveredCostsField control={control} />
      {claim && (
        <DeleteRecordRow
          editor={editor}
          record={claim}
          label={t('claims.delete')}
          confirmation={{ title: t('claims.deleteTitle') }}
        />
      )}
    </EditorPage>
  );
}
