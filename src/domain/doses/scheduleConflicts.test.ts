import { buildFirstSchedule, plan, toTokyoInstant } from '@test/doseFixtures';
import { buildMedicationSchedule } from '@test/factories';
import type { MedicationSchedule } from '../records';
import { listScheduleConflicts } from './scheduleConflicts';

function buildEdit(updatedBy: string, dayAndTime: string, fields: Partial<MedicationSchedule>) {
  const instant = toTokyoInstant(dayAndTime);
  return buildMedicationSchedule({
    updatedBy,
    updatedAt: instant,
    effectiveAt: instant,
    ...fields,
  });
}

/** Aoi created the plan on January 11 at 9:00. Returns the current dose of each conflict. */
function listConflictDoses(edits: MedicationSchedule[], now = '13 12:00'): string[] {
  const first = buildFirstSchedule({ updatedBy: 'aoi', updatedAt: toTokyoInstant('11 09:00') });
  return listScheduleConflicts([plan], [first, ...edits], new Date(toTokyoInstant(now))).map(
    ({ currentSchedule }) => currentSchedule.dose,
  );
}

const doseChange = buildEdit('aoi', '11 10:00', { dose: '75 IU' });
const partnerChange = buildEdit('ren', '11 11:00', { dose: '100 IU' });

it('reports the later of two different edits by both members', () => {
  expect(listConflictDoses([doseChange, partnerChange])).toEqual(['100 IU']);
});

it("reports an edit that restarts a plan after the other member's stop", () => {
  const stop = buildEdit('aoi', '11 10:00', { times: [] });

  expect(listConflictDoses([stop, partnerChange])).toEqual(['100 IU']);
});

it.each([
  ['a single edit', [partnerChange]],
  ['two edits by one member', [doseChange, { ...partnerChange, updatedBy: 'aoi' }]],
  ['equal edits', [doseChange, { ...partnerChange, dose: '75 IU' }]],
  ['edits a day apart', [doseChange, buildEdit('ren', '12 10:00', { dose: '100 IU' })]],
])('ignores %s', (_, edits) => {
  expect(listConflictDoses(edits)).toEqual([]);
});

it('drops a conflict after a week', () => {
  expect(listConflictDoses([doseChange, partnerChange], '18 11:01')).toEqual([]);
});
