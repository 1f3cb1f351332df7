import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CycleDateNotice } from '@components/form/CycleDateNotice';
import { DateAndTimeFields } from '@components/form/DateAndTimeFields';
import { DeleteRecordRow } from '@components/form/DeleteRecordRow';
import { EditorPage } from '@components/form/EditorPage';
import { useEditedRecord } from '@components/form/useEditedRecord';
import { useEditor } from '@components/form/useEditor';
import { MissingRecordPage } from '@components/MissingRecordPage';
import { Notice } from '@components/ui/Notice';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { isTransferable } from '@domain/embryos';
import { buildListChanges, buildSaveChanges } from '@domain/recordChanges';
import { createRecordId, type RecordChange } from '@domain/records';
import { useActiveCycle } from '@hooks/queries/useCycles';
import { useRecords } from '@hooks/queries/useRecords';
import { useCurrentDate } from '@hooks/useNow';
import { useTrySaveChanges } from '@hooks/useTrySaveChanges';
import { getCycleDayText } from '@i18n/cycleText';
import type { MainScreenProps } from '@navigation/types';
import { CountFields } from './components/CountFields';
import { EmbryoList } from './components/EmbryoList';
import { IvfCycleRequiredPage } from './components/IvfCycleRequiredPage';
import {
  createIvfRecordFormValues,
  ivfRecordFormSchema,
  toIvfRecordFormValues,
  type IvfRecordFormOutput,
} from './ivfRecordForm';

export function IvfRecordEditorScreen({
  navigation,
  route: { params },
}: MainScreenProps<'IvfRecordEditor'>): ReactNode {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const trySaveChanges = useTrySaveChanges();
  const activeCycle = useActiveCycle();
  const [ivfRecordId] = useState(() => params.ivfRecordId ?? createRecordId());
  const [defaultCycleId] = useState(params.cycleId ?? activeCycle?.id);
  const { record: ivfRecord, isDeleted } = useEditedRecord('ivfRecord', ivfRecordId);
  const { record: cycle } = useEditedRecord('cycle', ivfRecord?.cycleId ?? defaultCycleId);
  const embryos = useRecords('embryo').filter((embryo) => embryo.ivfRecordId === ivfRecordId);
  const editor = useEditor({
    schema: ivfRecordFormSchema,
    values: ivfRecord
      ? toIvfRecordFormValues({ ...ivfRecord, embryos })
      : createIvfRecordFormValues(params.date ?? currentDate),
    records: ivfRecord ? [ivfRecord, ...embryos] : [],
    buildChanges,
  });
  const { control } = editor.form;
  const retrievalDate = useWatch({ control, name: 'retrievalDate' });
  const hasTransferableEmbryo = useWatch({
    control,
    name: 'embryos',
    compute: (rows) => rows.some(isTransferable),
  });

  function buildChanges({ embryos: rows, ...fields }: IvfRecordFormOutput): RecordChange[] {
    if (!cycle) {
      return [];
    }
    return [
      ...buildSaveChanges('ivfRecord', ivfRecord, { ...fields, cycleId: cycle.id }, ivfRecordId),
      ...buildListChanges(
        'embryo',
        embryos,
        rows.map(({ id, ...row }) => ({ id, fields: { ...row, ivfRecordId } })),
      ),
    ];
  }

  /** The transfer editor offers stored embryos only. This editor stays open under it. */
  async function saveAndOpenTransfer(output: IvfRecordFormOutput): Promise<null> {
    if (await trySaveChanges(buildChanges(output))) {
      editor.form.reset(toIvfRecordFormValues(output));
      const transferCycle = activeCycle?.step === 'ivf' ? activeCycle : cycle;
      navigation.navigate('TransferEditor', { cycleId: transferCycle?.id });
    }
    return null;
  }

  const title = t('embryos.record.title');
  if (params.ivfRecordId !== undefined && !ivfRecord) {
    return <MissingRecordPage title={title} />;
  }
  if (!cycle || (!ivfRecord && cycle.step !== 'ivf')) {
    return <IvfCycleRequiredPage title={title} />;
  }
  return (
    <EditorPage
      editor={editor}
      title={title}
      subtitle={getCycleDayText(cycle, retrievalDate)}
      saveLabel={t('embryos.record.save')}
      isDeleted={isDeleted}>
      <DateAndTimeFields
        control={control}
        name="retrievalDate"
        timeName="retrievalTime"
        label={t('embryos.record.date')}
      />
      <CycleDateNotice cycle={cycle} date={retrievalDate} />
      {retrievalDate > currentDate && (
        <Notice icon={CalendarClock} message={t('embryos.record.scheduledHint')} />
      )}
      <FormProvider {...editor.form}>
        <CountFields />
        <EmbryoList />
      </FormProvider>
      {hasTransferableEmbryo && (
        <RowGroup>
          <Row
            icon={CircleDot}
            tone="transfer"
            title={t('embryos.transfer.start')}
            detail={t('embryos.record.transferDetail')}
            onPress={() => editor.submitWith(saveAndOpenTransfer)}
          />
        </RowGroup>
      )}
      {ivfRecord && (
        <DeleteRecordRow
          editor={editor}
          record={ivfRecord}
          label={t('embryos.record.delete')}
          confirmation={{
            title: t('embryos.record.deleteTitle'),
            ...(embryos.length > 0 && {
              message: t('embryos.record.deleteMessage', { count: embryos.length }),
            }),
          }}
        />
      )}
    </EditorPage>
  );
}
