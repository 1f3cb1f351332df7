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
import { buildActivateChange } from '@domain/cycles';
import { buildSaveChanges, buildUpdateChanges } from '@domain/recordChanges';
import type { Cycle, RecordChange } from '@domain/records';
import { useActiveCycle, useCycles } from '@hooks/queries/useCycles';
import { useCurrentDate } from '@hooks/useNow';
import { getCycleTitle } from '@i18n/cycleText';
import type { MainScreenProps } from '@navigation/types';
import { CycleContents } from './components/CycleContents';
import { CycleFields } from './components/CycleFields';
import { createCycleFormValues, cycleFormSchema, toCycleFormValues } from './cycleForm';
import { useCycleClosing } from './useCycleClosing';

export function CycleEditorScreen({
  route: { params },
}: MainScreenProps<'CycleEditor'>): ReactNode {
  const { t } = useTranslation();
  const [defaultStartDate] = useState(useCurrentDate());
  const [latestCycle] = useCycles();
  const activeCycle = useActiveCycle();
  const { requestClosing, closingSheet } = useCycleClosing();
  const { record: cycle, isDeleted, isMissing } = useEditedRecord('cycle', params?.cycleId);
  const editor = useEditor({
    schema: cycleFormSchema,
    values: cycle
      ? toCycleFormValues(cycle)
      : createCycleFormValues(defaultStartDate, latestCycle?.step ?? null),
    records: cycle ? [cycle] : [],
    buildChanges: (fields) =>
      cycle
        ? buildUpdateChanges('cycle', cycle, fields)
        : replaceActiveCycle(buildSaveChanges('cycle', undefined, { ...fields, status: 'active' })),
  });

  /** Precedes `changes`, which activate a cycle, with those that close the active one. */
  async function replaceActiveCycle(changes: RecordChange[]): Promise<RecordChange[] | null> {
    const closingChanges = activeCycle
      ? await requestClosing(activeCycle, { isReplaced: true })
      : [];
    return closingChanges && [...closingChanges, ...changes];
  }

  function closeCycle(editedCycle: Cycle): void {
    editor.submitWith(async (fields) => {
      const closingChanges = await requestClosing(
        { ...editedCycle, ...fields },
        { isReplaced: false },
      );
      return (
        closingChanges && [...buildUpdateChanges('cycle', editedCycle, fields), ...closingChanges]
      );
    });
  }

  function activateCycle(editedCycle: Cycle): void {
    editor.submitWith((fields) =>
      replaceActiveCycle([
        ...buildUpdateChanges('cycle', editedCycle, fields),
        buildActivateChange(editedCycle),
      ]),
    );
  }

  if (isMissing) {
    return <MissingRecordPage title={t('cycles.editor.title')} />;
  }
  return (
    <EditorPage
      editor={editor}
      title={t(cycle ? 'cycles.editor.title' : 'cycles.editor.newTitle')}
      subtitle={cycle && getCycleTitle(cycle)}
      saveLabel={t(cycle ? 'cycles.editor.save' : 'cycles.editor.start')}
      isDeleted={isDeleted}>
      <CycleFields control={editor.form.control} cycle={cycle} />
      {cycle && (
        <>
          <RowGroup>
            {cycle.status === 'active' ? (
              <Row
                icon={CircleCheck}
                title={t('cycles.editor.close')}
                detail={t('cycles.editor.closeDetail')}
                onPress={() => closeCycle(cycle)}
              />
            ) : (
              <Row
                icon={CirclePlay}
                title={t('cycles.editor.activate')}
                detail={t('cycles.editor.activateDetail')}
                onPress={() => activateCycle(cycle)}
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
      {closingSheet}
    </EditorPage>
  );
}
