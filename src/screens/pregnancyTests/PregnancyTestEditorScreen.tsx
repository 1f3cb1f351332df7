import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@components/form/ChoiceField';
import { CycleDateNotice } from '@components/form/CycleDateNotice';
import { CycleField } from '@components/form/CycleField';
import { DateTimeField } from '@components/form/DateTimeField';
import { DeleteRecordRow } from '@components/form/DeleteRecordRow';
import { EditorPage } from '@components/form/EditorPage';
import { useEditedRecord } from '@components/form/useEditedRecord';
import { useEditor } from '@components/form/useEditor';
import { MissingRecordPage } from '@components/MissingRecordPage';
import { getTransferProgress } from '@domain/pregnancy';
import { buildSaveChanges } from '@domain/recordChanges';
import { TEST_KINDS } from '@domain/testResults';
import { useActiveCycle } from '@hooks/queries/useCycles';
import { useRecord, useRecords } from '@hooks/queries/useRecords';
import { useTestResults } from '@hooks/queries/useTestResults';
import { useCurrentDate } from '@hooks/useNow';
import { getCycleDayText } from '@i18n/cycleText';
import { joinDetails } from '@i18n/format';
import type { MainScreenProps } from '@navigation/types';
import { ResultFields } from './components/ResultFields';
import {
  createPregnancyTestFormValues,
  pregnancyTestFormSchema,
  toPregnancyTestFormValues,
} from './pregnancyTestForm';

export function PregnancyTestEditorScreen({
  route: { params },
}: MainScreenProps<'PregnancyTestEditor'>): ReactNode {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const activeCycle = useActiveCycle();
  const embryos = useRecords('embryo');
  const {
    record: test,
    isDeleted,
    isMissing,
  } = useEditedRecord('pregnancyTest', params.pregnancyTestId);
  const defaultCycleId = params.cycleId ?? activeCycle?.id;
  const latestResult = useTestResults(defaultCycleId).at(-1);
  const [defaultKind] = useState(latestResult?.kind ?? 'urine');
  const editor = useEditor({
    schema: pregnancyTestFormSchema,
    values: test
      ? toPregnancyTestFormValues(test)
      : {
          ...createPregnancyTestFormValues(params.date ?? currentDate, defaultCycleId ?? null),
          kind: defaultKind,
        },
    records: test ? [test] : [],
    buildChanges: (fields) => buildSaveChanges('pregnancyTest', test, fields),
  });
  const { control, setValue } = editor.form;
  const [cycleId, date] = useWatch({ control, name: ['cycleId', 'date'] });
  const cycle = useRecord('cycle', cycleId ?? undefined);
  const progress = cycle && getTransferProgress(cycle, { embryos, testResults: [] }, date);
  const daysSinceTransfer = progress?.daysSinceTransfer ?? null;

  if (isMissing) {
    return <MissingRecordPage title={t('pregnancyTests.title')} />;
  }
  return (
    <EditorPage
      editor={editor}
      title={t('pregnancyTests.title')}
      subtitle={joinDetails([
        cycle && getCycleDayText(cycle, date),
        daysSinceTransfer !== null && t('embryos.transfer.daysSince', { count: daysSinceTransfer }),
      ])}
      saveLabel={t('pregnancyTests.save')}
      isDeleted={isDeleted}>
      <DateTimeField control={control} name="date" mode="date" label={t('common.date')} />
      <CycleDateNotice
        cycle={cycle}
        date={date}
        onChangeCycle={(id) => setValue('cycleId', id, { shouldDirty: true })}
      />
      <ChoiceField
        control={control}
        name="kind"
        label={t('pregnancyTests.kind')}
        layout="row"
        options={TEST_KINDS.map((value) => ({ value, label: t(`pregnancyTests.kinds.${value}`) }))}
      />
      <ResultFields control={control} pregnancyTestId={test?.id} />
      <CycleField control={control} name="cycleId" />
      {test && (
        <DeleteRecordRow
          editor={editor}
          record={test}
          label={t('pregnancyTests.delete')}
          confirmation={{ title: t('pregnancyTests.deleteTitle') }}
        />
      )}
    </EditorPage>
  );
}
