import {
  buildDoseRecords,
  buildTimes,
  editPlan,
  formatDoseTimes,
  listJanuaryDoses,
  toTokyoInstant,
} from '@test/doseFixtures';
import { buildDoseLog, buildMedicationSchedule } from '@test/factories';
import { findDose } from './listDoses';

const NOON = toTokyoInstant('11 12:00');
const stop = buildMedicationSchedule({ effectiveAt: NOON, times: [] });

it('shows a logged dose with the time and amount of its log', () => {
  const records = editPlan(buildDoseRecords(), { dose: '75 IU', times: ['22:00'] }, NOON);

  expect(listJanuaryDoses({ ...records, logs: [buildDoseLog()] }, 11, 11)).toMatchObject([
    { state: 'done', time: '21:00', dose: '150 IU' },
  ]);
});

it('lets an undone dose follow the schedule again', () => {
  const records = editPlan(buildDoseRecords(), { dose: '75 IU' }, NOON);
  const logs = [buildDoseLog({ state: 'pending' })];

  expect(listJanuaryDoses({ ...records, logs }, 11, 11)).toMatchObject([
    { state: 'pending', dose: '75 IU', doneAt: null },
  ]);
});

it('keeps a logged dose that a stop has removed from the schedule', () => {
  const { plans, schedules } = buildDoseRecords();
  const records = { plans, schedules: [...schedules, stop], logs: [buildDoseLog()] };

  expect(formatDoseTimes(listJanuaryDoses(records, 11, 12))).toEqual(['11 21:00']);
});

it('keeps a due dose of a plan that stopped on the previous UTC date', () => {
  const records = buildDoseRecords({ times: buildTimes('07:00') });
  const schedules = [...records.schedules, { ...stop, effectiveAt: toTokyoInstant('12 08:00') }];

  expect(formatDoseTimes(listJanuaryDoses({ ...records, schedules }, 12, 13))).toEqual([
    '12 07:00',
  ]);
});

it('marks only the first dose after a change with the previous amount', () => {
  const records = editPlan(buildDoseRecords(), { dose: '75 IU' }, toTokyoInstant('12 12:00'));

  expect(listJanuaryDoses(records, 12, 13).map((dose) => dose.previousDose)).toEqual([
    '150 IU',
    null,
  ]);
});

it('marks the first dose after a move with the previous time', () => {
  const records = editPlan(buildDoseRecords(), { times: ['08:00'] }, NOON);

  expect(listJanuaryDoses(records, 11, 13).map((dose) => dose.previousTime)).toEqual([
    null,
    '21:00',
    null,
  ]);
});

it.each(['plan-1:2027-01-10:time-1', 'plan-1:2027-99-99:time-1', 'plan-2:2027-01-11:time-1', ''])(
  'finds no dose with the id "%s"',
  (doseId) => {
    expect(findDose(buildDoseRecords(), doseId)).toBeUndefined();
  },
);
