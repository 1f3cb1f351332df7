import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CycleDateNotice } from '@components/form/CycleDateNotice';
import { DateAndTimeFields } from '@components/form/DateAndTimeFields';
import { CycleField } from '@components/form/CycleField';
import { DateTimeField } from '@components/form/DateTimeField';
import { DeleteRecordRow } from '@components/form/DeleteRecordRow';
import { EditorPage } from '@components/form/EditorPage';
import { useEditor } from '@components/form/useEditor';
import { MissingRecordPage } from '@components/MissingRecordPage';
import { AppText } from '@components/ui/AppText';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { buildUndoTransferChanges, sortEmbryos } from '@domain/embryos';
import { useCycles } from '@hooks/queries/useCycles';
import { useCurrentDate } from '@hooks/useNow';
import { getCycleDayText } from '@i18n/cycleText';
import type { MainScreenProps } from '@navigation/types';
import { IvfCycleRequiredPage } from '@screens/ivf/components/IvfCycleRequiredPage';
import { EmbryoPicker } from './components/EmbryoPicker';
import { UndoTransferRow } from './components/UndoTransferRow';
import {
  buildTransferFormChanges,
  createTransferFormSchema,
  isSelectable,
  listSelectedEmbryos,
  type TransferFormValues,
} from './transferForm';
import { useEditedTransfer } from './useEditedTransfer';

export function TransferEditorScreen({
  navigation,
  route: { params },
}: MainScreenProps<'TransferEditor'>): ReactNode {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const { defaultCycleId, isDeleted, isMissing, ...records } = useEditedTransfer(params);
  const { transfer, event } = records;
  const stored = transfer ?? event;
  // A stored transfer stays editable after its cycle changes to another step.
  const cycles = useCycles().filter(({ id, step }) => step === 'ivf' || id === stored?.cycleId);
  const embryos = sortEmbryos(records.embryos.filter((embryo) => isSelectable(embryo, transfer)));
  const initialEmbryos = transfer?.embryos ?? embryos.filter(({ id }) => id === params.embryoId);
  const values: TransferFormValues = {
    cycleId: stored?.cycleId ?? cycles.find(({ id }) => id === defaultCycleId)?.id ?? null,
    date: stored?.date ?? params.date ?? currentDate,
    time: event?.time ?? null,
    embryoIds: initialEmbryos.map(({ id }) => id).sort(),
  };
  const editor = useEditor({
    schema: createTransferFormSchema(records),
    values,
    records: transfer?.embryos ?? (event ? [event] : []),
    buildChanges: (output) => buildTransferFormChanges(output, records),
  });
  const { control, setValue } = editor.form;
  const [cycleId, date, embryoIds] = useWatch({ control, name: ['cycleId', 'date', 'embryoIds'] });
  const cycle = cycles.find(({ id }) => id === cycleId);
  const isScheduling = !transfer && listSelectedEmbryos(records.embryos, embryoIds).length === 0;

  const title = t('embryos.transfer.title');
  const dateProps = { control, name: 'date', label: t('embryos.transfer.date') } as const;
  if (isMissing) {
    return <MissingRecordPage title={title} />;
  }
  if (cycles.length === 0 && !stored) {
    return <IvfCycleRequiredPage title={title} />;
  }
  return (
    <EditorPage
      editor={editor}
      title={title}
      subtitle={cycle && getCycleDayText(cycle, date)}
      saveLabel={t(isScheduling ? 'embryos.transfer.schedule' : 'embryos.transfer.save')}
      isDeleted={isDeleted}>
      {isScheduling ? (
        <DateAndTimeFields {...dateProps} timeName="time" />
      ) : (
        <DateTimeField {...dateProps} mode="date" />
      )}
      <CycleDateNotice
        cycle={cycle}
        date={date}
        requiredStep="ivf"
        onChangeCycle={(id) => setValue('cycleId', id, { shouldDirty: true })}
      />
      <CycleField control={control} name="cycleId" cycles={cycles} />
      <EmbryoPicker control={control} embryos={embryos} />
      {isScheduling && embryos.length > 0 && (
        <AppText variant="caption" color="textTertiary">
          {t('embryos.transfer.scheduleHint')}
        </AppText>
      )}
      {transfer && (
        <UndoTransferRow
          onUndo={() =>
            editor.saveAndClose(buildUndoTransferChanges(transfer.embryos, records.ivfRecords))
          }
        />
      )}
      {event && (
        <RowGroup>
          <Row
            icon={Pencil}
            title={t('embryos.transfer.editEvent')}
            detail={event.title}
            onPress={() => navigation.replace('CalendarEventEditor', { calendarEventId: event.id })}
          />
        </RowGroup>
      )}
      {event && (
        <DeleteRecordRow
          editor={editor}
          record={event}
          label={t('embryos.transfer.deleteScheduled')}
          confirmation={{ title: t('embryos.transfer.deleteScheduledTitle') }}
        />
      )}
    </EditorPage>
  );
}
