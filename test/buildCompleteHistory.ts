import type { SyncRecord } from '@domain/records';
import * as factories from './factories';

/** One record of every type, parents first, with the factories' default parent ids. */
export function buildCompleteHistory(): SyncRecord[] {
  return [
    factories.buildCycle({ id: 'cycle-1' }),
    factories.buildVisit({ id: 'visit-1' }),
    factories.buildFollicle(),
    factories.buildLabValue(),
    factories.buildSemenAnalysis({ volumeMl: 3 }),
    factories.buildIvfRecord({ id: 'ivfRecord-1' }),
    factories.buildEmbryo(),
    factories.buildPregnancyTest(),
    factories.buildCalendarEvent(),
    factories.buildMedicationPlan({ id: 'plan-1' }),
    factories.buildMedicationSchedule(),
    factories.buildDoseLog(),
    factories.buildCost(),
    factories.buildClaim(),
  ];
}
