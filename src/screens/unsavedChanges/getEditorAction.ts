import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { SyncRecord } from '@domain/records';
import type { MainStackParamList } from '@navigation/types';

/** The navigation to the screen where `record` is edited. */
export function getEditorAction(record: SyncRecord): NavigationAction {
  switch (record.recordType) {
    case 'cycle':
      return createAction('CycleEditor', { cycleId: record.id });
    case 'visit':
      return createAction('VisitEditor', { visitId: record.id });
    case 'follicle':
    case 'labValue':
    case 'semenAnalysis':
      return createAction('VisitEditor', { visitId: record.visitId });
    case 'ivfRecord':
      return createAction('IvfRecordEditor', { ivfRecordId: record.id });
    case 'embryo':
      return createAction('IvfRecordEditor', { ivfRecordId: record.ivfRecordId });
    case 'pregnancyTest':
      return createAction('PregnancyTestEditor', { pregnancyTestId: record.id });
    case 'calendarEvent':
      return createAction('CalendarEventEditor', { calendarEventId: record.id });
    case 'medicationPlan':
      return createAction('MedicationPlan', { planId: record.id });
    case 'medicationSchedule':
      return createAction('MedicationPlan', { planId: record.planId });
    case 'doseLog':
      return createAction('Dose', { doseId: record.id });
    case 'cost':
      return createAction('CostEditor', { costId: record.id });
    case 'claim':
      return createAction('ClaimEditor', { claimId: record.id });
  }
}

function createAction<Name extends keyof MainStackParamList>(
  name: Name,
  params: MainStackParamList[Name],
): NavigationAction {
  return CommonActions.navigate(name, params);
}
