import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRecordRow } from '@components/form/DeleteRecordRow';
import { EditorPage } from '@components/form/EditorPage';
import { useEditedRecord } from '@components/form/useEditedRecord';
import { useEditor } from '@components/form/useEditor';
import { MissingRecordPage } from '@components/MissingRecordPage';
import { useServices } from '@context/ServicesContext';
import { getLoggedDoseIds } from '@domain/doses/doseLogs';
import type { PlanState } from '@domain/doses/reviseSchedules';
import { toWallClock } from '@domain/doses/zonedTime';
import { createRecordId } from '@domain/records';
import { useUser } from '@hooks/queries/useAccount';
import { useActiveCycle, useCycles } from '@hooks/queries/useCycles';
import { useNow } from '@hooks/useNow';
import type { MainScreenProps } from '@navigation/types';
import { AssignmentFields } from './components/AssignmentFields';
import { MedicineFields } from './components/MedicineFields';
import { NoCyclePage } from './components/NoCyclePage';
import { PartnerPlanNotice } from './components/PartnerPlanNotice';
import { ScheduleSection } from './components/ScheduleSection';
import { TimeCriticalField } from './components/TimeCriticalField';
import { TypeField } from './components/TypeField';
import { buildPlanChanges } from './planChanges';
import { createPlanFormSchema, createPlanFormValues, toPlanFormValues } from './planForm';
import { useConfirmPassedDose } from './useConfirmPassedDose';
import { usePlanRecords } from './usePlanRecords';

export function PlanEditorScreen({
  route: { params },
}: MainScreenProps<'MedicationPlanEditor'>): ReactNode {
  const { t } = useTranslation();
  const { clock, locale } = useServices();
  const now = useNow();
  const user = useUser();
  const cycles = useCycles();
  const activeCycle = useActiveCycle();
  const [planId] = useState(() => params?.planId ?? createRecordId());
  const { record: plan, isDeleted, isMissing } = useEditedRecord('medicationPlan', params?.planId);
  const { planSchedules, planLogs } = usePlanRecords(planId);

  const timeZone = plan?.timeZone ?? locale.getTimeZone();
  const currentDate = toWallClock(now, timeZone).date;
  const isNewPlan = plan === undefined;
  const state = useMemo((): PlanState => {
    const loggedDoseIds = getLoggedDoseIds(planLogs);
    return { plan: { id: planId, timeZone }, planSchedules, loggedDoseIds };
  }, [planId, planLogs, planSchedules, timeZone]);
  const schema = useMemo(
    () => createPlanFormSchema({ currentDate, isNewPlan }, cycles),
    [currentDate, cycles, isNewPlan],
  );
  const confirmPassedDose = useConfirmPassedDose(state);
  const defaultCycle = cycles.find(({ id }) => id === params?.cycleId) ?? activeCycle;
  const editor = useEditor({
    schema,
    values: plan
      ? toPlanFormValues(plan, planSchedules, now)
      : createPlanFormValues(currentDate, defaultCycle),
    records: plan ? [plan, ...planSchedules] : [],
    buildChanges: async (output) =>
      (await confirmPassedDose(output))
        ? buildPlanChanges(output, {
            storedPlan: plan,
            state,
            userId: user.id,
            now: clock.getNow(),
          })
        : null,
  });
  const { form } = editor;

  if (isMissing) {
    return <MissingRecordPage title={t('medicines.editor.title')} />;
  }
  if (isNewPlan && cycles.length === 0) {
    return <NoCyclePage />;
  }
  const endDate = form.watch('schedule.endDate');
  const isHistory = isNewPlan && endDate !== null && endDate < currentDate;
  const typeFields = (
    <>
      <TypeField form={form} isNewPlan={isNewPlan} />
      <TimeCriticalField form={form} isNewPlan={isNewPlan} />
    </>
  );
  return (
    <EditorPage
      editor={editor}
      title={t(plan ? 'medicines.editor.title' : 'medicines.editor.newTitle')}
      subtitle={plan?.name}
      saveLabel={t('medicines.editor.save')}
      isDeleted={isDeleted}>
      {!isHistory && <PartnerPlanNotice ownerRole={form.watch('ownerRole')} />}
      <MedicineFields form={form} />
      {isNewPlan && typeFields}
      <ScheduleSection form={form} state={state} context={{ currentDate, isNewPlan }} />
      {/* An edit rarely changes these, so there the schedule comes first. */}
      {!isNewPlan && typeFields}
      <AssignmentFields form={form} />
      {plan && (
        <DeleteRecordRow
          editor={editor}
          record={plan}
          label={t('medicines.editor.delete')}
          confirmation={{
            title: t('medicines.editor.deleteTitle', { name: plan.name }),
            message: t('medicines.editor.deleteMessage'),
          }}
        />
      )}
    </EditorPage>
  );
}
