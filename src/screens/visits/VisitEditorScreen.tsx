import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CycleDateNotice } from '@components/form/CycleDateNotice';
import { CycleField } from '@components/form/CycleField';
import { DeleteRecordRow } from '@components/form/DeleteRecordRow';
import { EditorPage } from '@components/form/EditorPage';
import { TextField } from '@components/form/TextField';
import { useEditedRecord } from '@components/form/useEditedRecord';
import { useEditor } from '@components/form/useEditor';
import { MissingRecordPage } from '@components/MissingRecordPage';
import { StackPage } from '@components/StackPage';
import { Notice } from '@components/ui/Notice';
import { sumCosts } from '@domain/costs';
import { listVisitRecords, type VisitDetails } from '@domain/visits';
import { useActiveCycle, useCycles } from '@hooks/queries/useCycles';
import { useVisitDetails } from '@hooks/queries/useVisitDetails';
import { useCurrentDate } from '@hooks/useNow';
import { getCycleDayText } from '@i18n/cycleText';
import { formatYen } from '@i18n/format';
import { getVisitTitle } from '@i18n/visitText';
import type { MainScreenProps } from '@navigation/types';
import { NoCycleState } from '@screens/records/components/NoCycleState';
import { LabValuesCard } from './components/LabValuesCard';
import { OptionalSections } from './components/OptionalSections';
import { UltrasoundCard } from './components/UltrasoundCard';
import { VisitFields } from './components/VisitFields';
import { buildVisitChanges } from './visitChanges';
import {
  createVisitFormValues,
  hasResults,
  toVisitFormValues,
  visitFormSchema,
  type VisitFormValues,
} from './visitForm';
import { getVisitHistory } from './visitHistory';

const NO_CHILDREN = { follicles: [], labValues: [], semenAnalyses: [], costs: [] };

export function VisitEditorScreen({
  route: { params },
}: MainScreenProps<'VisitEditor'>): ReactNode {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const cycles = useCycles();
  const activeCycle = useActiveCycle();
  const allVisits = useVisitDetails();
  const { record: visit, isDeleted, isMissing } = useEditedRecord('visit', params.visitId);
  const date = params.date ?? currentDate;
  const cycleId = params.cycleId ?? (activeCycle ?? cycles[0])?.id;

  if (isMissing) {
    return <MissingRecordPage title={t('visits.title')} />;
  }
  if (visit) {
    const stored = allVisits.find((details) => details.visit.id === visit.id) ?? {
      visit,
      ...NO_CHILDREN,
    };
    return (
      <VisitEditor
        allVisits={allVisits}
        stored={stored}
        values={toVisitFormValues(stored)}
        isDeleted={isDeleted}
      />
    );
  }
  if (cycleId === undefined) {
    return (
      <StackPage title={t('visits.title')}>
        <NoCycleState />
      </StackPage>
    );
  }
  const clinic = allVisits.flatMap((details) => details.visit.clinic ?? []).at(-1) ?? '';
  return (
    <VisitEditor allVisits={allVisits} values={createVisitFormValues({ cycleId, date, clinic })} />
  );
}

interface VisitEditorProps {
  allVisits: readonly VisitDetails[];
  /** Undefined for a new visit. */
  stored?: VisitDetails;
  values: VisitFormValues;
  isDeleted?: boolean;
}

function VisitEditor({ allVisits, stored, values, isDeleted }: VisitEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const cycles = useCycles();
  const editor = useEditor({
    schema: visitFormSchema,
    values,
    records: stored ? listVisitRecords(stored) : [],
    buildChanges: (output) => buildVisitChanges(stored, output),
  });
  const { control, setValue } = editor.form;
  const [cycleId, date, time] = useWatch({ control, name: ['cycleId', 'date', 'time'] });
  const hasEnteredResults = useWatch({ control, compute: hasResults });
  const visitId = stored?.visit.id;
  const history = useMemo(
    () => getVisitHistory(allVisits, visitId, { cycleId, date, time }),
    [allVisits, visitId, cycleId, date, time],
  );
  const cycle = cycles.find(({ id }) => id === cycleId);
  const sameDayVisit =
    stored || editor.isSaving
      ? undefined
      : allVisits.find(({ visit }) => visit.date === date)?.visit;
  const isAppointment = date > currentDate;
  const showsResults = !isAppointment || hasEnteredResults;

  return (
    <EditorPage
      editor={editor}
      title={t(isAppointment ? 'visits.appointment' : 'visits.title')}
      subtitle={cycle && getCycleDayText(cycle, date)}
      saveLabel={t(isAppointment ? 'visits.saveAppointment' : 'visits.save')}
      isDeleted={isDeleted}>
      <VisitFields control={control}>
        <CycleDateNotice
          cycle={cycle}
          date={date}
          onChangeCycle={(id) => setValue('cycleId', id, { shouldDirty: true })}
        />
        {sameDayVisit && (
          <Notice
            message={t('visits.sameDayVisit', { title: getVisitTitle(sameDayVisit) })}
            onPress={() =>
              navigation.dispatch(StackActions.replace('VisitEditor', { visitId: sameDayVisit.id }))
            }
          />
        )}
      </VisitFields>
      {showsResults ? (
        <>
          <UltrasoundCard control={control} history={history} />
          <LabValuesCard control={control} history={history} />
        </>
      ) : (
        <Notice tone="visit" icon={CalendarClock} message={t('visits.appointmentHint')} />
      )}
      <OptionalSections
        control={control}
        history={history}
        stored={stored}
        canAddSemenAnalysis={showsResults}
      />
      <TextField control={control} name="note" label={t('common.note')} multiline />
      {cycles.length > 1 && <CycleField control={control} name="cycleId" />}
      {stored && (
        <DeleteRecordRow
          editor={editor}
          record={stored.visit}
          label={t('visits.delete')}
          confirmation={{
            title: t('visits.deleteTitle'),
            message:
              stored.costs.length > 0
                ? t('visits.deleteMessageWithCosts', { amount: formatYen(sumCosts(stored.costs)) })
                : t('visits.deleteMessage'),
          }}
        />
      )}
    </EditorPage>
  );
}
