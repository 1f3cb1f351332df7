import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRecordRow } from '@components/form/DeleteRecordRow';
import { EditorPage } from '@components/form/EditorPage';
import { useEditedRecord } from '@components/form/useEditedRecord';
import { useEditor } from '@components/form/useEditor';
import { MissingRecordPage } from '@components/MissingRecordPage';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { useActiveCycle, useCycles } from '@hooks/queries/useCycles';
import { useCurrentDate } from '@hooks/useNow';
import { getCycleTitle } from '@i18n/cycleText';
import type { MainScreenProps } from '@navigation/types';
import { CycleContents } from './components/CycleContents';
import { CycleFields } from './components/CycleFields';
import { createCycleFormValues, isPastCycle, toCycleFormValues } from './cycleForm';
import { useCycleChanges } from './useCycleChanges';
import { useCycleSchema } from './useCycleSchema';

export function CycleEditorScreen({
  route: { params },
}: MainScreenProps<'CycleEditor'>): ReactNode {
  const { t } = useTranslation();
  const [defaultStartDate] = useState(useCurrentDate());
  const [latestCycle] = useCycles();
  const activeCycle = useActiveCycle();
  const currentCycle = activeCycle ?? latestCycle;
  const { record: cycle, isDeleted, isMissing } = useEditedRecord('cycle', params?.cycleId);
  const cycleChanges = useCycleChanges(cycle?.id);
  const editor = useEditor({
    schema: useCycleSchema(cycle, currentCycle),
    values: cycle
      ? toCycleFormValues(cycle)
      : createCycleFormValues(defaultStartDate, latestCycle?.step ?? null),
    records: cycle ? [cycle] : [],
    buildChanges: (fields) =>
      cycle ? cycleChanges.buildEdit(cycle, fields) : cycleChanges.buildCreation(fields),
  });
  const isPast = !cycle && isPastCycle(editor.form.watch('startDate'), currentCycle);
  const creationLabel = t(isPast ? 'cycles.editor.addPast' : 'cycles.editor.start');

  if (isMissing) {
    return <MissingRecordPage title={t('cycles.editor.title')} />;
  }
  return (
    <EditorPage
      editor={editor}
      title={t(cycle ? 'cycles.editor.title' : 'cycles.editor.newTitle')}
      subtitle={cycle && getCycleTitle(cycle)}
      saveLabel={cycle ? t('cycles.editor.save') : creationLabel}
      isDeleted={isDeleted}>
      <CycleFields control={editor.form.control} cycle={cycle} isPast={isPast} />
      {cycle && (
        <>
          <RowGroup>
            {cycle.status === 'active' ? (
              <Row
                icon={CircleCheck}
                title={t('cycles.editor.close')}
                detail={t('cycles.editor.closeDetail')}
                onPress={() =>
                  editor.submitWith((fields) => cycleChanges.buildClosing(cycle, fields))
                }
              />
            ) : (
              <Row
                icon={CirclePlay}
                title={t('cycles.editor.activate')}
                detail={t('cycles.editor.activateDetail')}
                onPress={() =>
                  editor.submitWith((fields) => cycleChanges.buildActivation(cycle, fields))
                }
              />
            )}
          </RowGroup>
          <DeleteRecordRow
            editor={editor}
            record={cycle}
            label={t('cycles.deletion.label')}
            confirmation={{
              title: t('cycles.deletion.title', { title: getCycleTitle(cycle) }),
              details: <CycleContents cycle={cycle} />,
            }}
          />
        </>
      )}
      {cycleChanges.closingSheet}
    </EditorPage>
  );
}
