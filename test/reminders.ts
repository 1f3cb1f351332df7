import { AppState } from 'react-native';
import type { MedicationPlan, MedicationSchedule, SyncRecord } from '@domain/records';
import { buildCycle, buildMedicationPlan, buildMedicationSchedule } from './factories';
import { runAndFlush } from './userActions';

/** The dose of `buildPlanRecords` on the fake clock's date, at 21:00. */
export const FIRST_DOSE_ID = 'plan-1:2027-01-11:time-1';

/** A cycle with the patient's plan `plan-1`: by default, 21:00 on January 11 and 12. */
export function buildPlanRecords(
  plan: Partial<MedicationPlan> = {},
  schedule: Partial<MedicationSchedule> = {},
): SyncRecord[] {
  return [
    buildCycle({ id: 'cycle-1' }),
    buildMedicationPlan({ id: 'plan-1', ...plan }),
    buildMedicationSchedule({ id: 'schedule-1', endDate: '2027-01-12', ...schedule }),
  ];
}

/** Calls the listeners that were added since `AppState.addEventListener`'s mock was cleared. */
export function moveAppToForeground(): Promise<void> {
  const { calls } = jest.mocked(AppState).addEventListener.mock;
  return runAndFlush(() => [...calls].forEach(([, listener]) => listener('active')));
}
