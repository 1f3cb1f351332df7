import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@components/form/ChoiceField';
import { CycleField } from '@components/form/CycleField';
import { DateAndTimeFields } from '@components/form/DateAndTimeFields';
import { DeleteRecordRow } from '@components/form/DeleteRecordRow';
import { EditorPage } from '@components/form/EditorPage';
import { SwitchField } from '@components/form/SwitchField';
import { TextField } from '@components/form/TextField';
import { useEditedRecord } from '@components/form/useEditedRecord';
import { useEditor } from '@components/form/useEditor';
import { MissingRecordPage } from '@components/MissingRecordPage';
import { RowGroup } from '@components/ui/RowGroup';
import { EVENT_KINDS } from '@domain/calendar';
import { buildSaveChanges } from '@domain/recordChanges';
import { useCurrentDate } from '@hooks/useNow';
import type { MainScreenProps } from '@navigation/types';
import {
  calendarEventFormSchema,
  createCalendarEventFormValues,
  toCalendarEventFormValues,
} from './calendarEventForm';

export function CalendarEventEditorScreen({
  route: { params },
}: MainScreenProps<'CalendarEventEditor'>): ReactNode {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const {
    record: event,
    isDeleted,
    isMissing,
  } = useEditedRecord('calendarEvent', params.calendarEventId);
  const editor = useEditor({
    schema: calendarEventFormSchema,
    values: event
      ? toCalendarEventFormValues(event)
      : createCalendarEventFormValues(params.date ?? currentDate, params.cycleId ?? null),
    records: event ? [event] : [],
    buildChanges: (fields) => buildSaveChanges('calendarEvent', event, fields),
  });
  const { control } = editor.form;

  if (isMissing) {
    return <MissingRecordPage title={t('calendar.event.title')} />;
  }
  return (
    <EditorPage
      editor={editor}
      title={t(event ? 'calendar.event.title' : 'calendar.event.newTitle')}
      saveLabel={t('calendar.event.save')}
      isDeleted={isDeleted}>
      <TextField
        control={control}
        name="title"
        label={t('calendar.event.name')}
        placeholder={t('calendar.event.namePlaceholder')}
        autoFocus={!event}
      />
      <DateAndTimeFields control={control} name="date" timeName="time" label={t('common.date')} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('calendar.event.kind')}
        layout="row"
        options={EVENT_KINDS.map((value) => ({ value, label: t(`calendar.kinds.${value}`) }))}
      />
      <RowGroup>
        <SwitchField
          control={control}
          name="expected"
          label={t('calendar.expected')}
          hint={t('calendar.event.expectedHint')}
        />
      </RowGroup>
      <CycleField control={control} name="cycleId" isOptional />
      {event && (
        <DeleteRecordRow
          editor={editor}
          record={event}
          label={t('calendar.event.delete')}
          confirmation={{ title: t('calendar.event.deleteTitle') }}
        />
      )}
    </EditorPage>
  );
}
