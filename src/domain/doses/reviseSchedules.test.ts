import {
  buildDoseRecords,
  buildTimes,
  editPlan,
  formatDoseTimes,
  listJanuaryDoses,
  plan,
  toTokyoInstant,
} from '@test/doseFixtures';
import { buildDoseLog, buildMedicationSchedule } from '@test/factories';
import { listDoses, type DoseRecords } from './listDoses';

const NOON = toTokyoInstant('11 12:00');

function listTimes(records: DoseRecords, lastDay = 12): string[] {
  return formatDoseTimes(listJanuaryDoses(records, 11, lastDay));
}

function moveTimes(previousTimes: string[], times: string[], now = NOON): DoseRecords {
  return editPlan(buildDoseRecords({ times: buildTimes(...previousTimes) }), { times }, now);
}

describe('moving a time at noon', () => {
  it('gives one dose, at 17:50, for 16:00 to 17:50', () => {
    expect(listTimes(moveTimes(['16:00'], ['17:50']), 11)).toEqual(['11 17:50']);
  });

  it('adds no second dose today for 08:00 to 20:00', () => {
    expect(listTimes(moveTimes(['08:00'], ['20:00']))).toEqual(['11 08:00', '12 20:00']);
  });

  it('adds no second dose today for 08:00 to 20:00 once the first is logged', () => {
    const logs = [buildDoseLog({ scheduledAt: toTokyoInstant('11 08:00') })];

    expect(listTimes({ ...moveTimes(['08:00'], ['20:00']), logs })).toEqual([
      '11 08:00',
      '12 20:00',
    ]);
  });

  it("keeps today's dose for 16:00 to 08:00", () => {
    expect(listTimes(moveTimes(['16:00'], ['08:00']))).toEqual(['11 16:00', '12 08:00']);
  });

  it("adds tonight's dose when the new time comes first in the form", () => {
    expect(listTimes(moveTimes(['08:00'], ['20:00', '08:00']), 11)).toEqual([
      '11 08:00',
      '11 20:00',
    ]);
  });

  it('keeps the number of doses when one of two times is replaced', () => {
    const records = moveTimes(['08:00', '20:00'], ['20:00', '14:00']);

    expect(listTimes(records, 11)).toEqual(['11 08:00', '11 20:00']);
  });
});

describe('moving a time across midnight', () => {
  it.each([
    ['23:00', '00:30', '11 12:00', ['12 00:30', '13 00:30']],
    ['23:00', '00:30', '11 23:30', ['11 23:00', '13 00:30']],
    ['23:00', '00:30', '12 00:10', ['11 23:00', '13 00:30']],
    ['00:30', '23:00', '11 12:00', ['11 00:30', '11 23:00', '12 23:00', '13 23:00']],
    ['00:30', '23:00', '11 23:30', ['11 00:30', '12 00:30', '12 23:00', '13 23:00']],
  ])('gives one dose a night for %s to %s on day %s', (previousTime, time, now, expectedTimes) => {
    expect(listTimes(moveTimes([previousTime], [time], toTokyoInstant(now)), 13)).toEqual(
      expectedTimes,
    );
  });

  it.each([
    ['23:00', '00:30', ['12 00:30', '13 00:30', '14 00:30']],
    ['00:30', '23:00', ['11 00:30', '11 23:00', '12 23:00']],
  ])('keeps the three doses of a course for %s to %s', (previousTime, time, expectedTimes) => {
    const records = buildDoseRecords({ times: buildTimes(previousTime), endDate: '2027-01-13' });

    expect(listTimes(editPlan(records, { times: [time] }, NOON), 20)).toEqual(expectedTimes);
  });

  it('adds no dose to a night whose dose was logged early', () => {
    const logs = [buildDoseLog({ scheduledAt: toTokyoInstant('11 23:00') })];
    const records = { ...buildDoseRecords({ times: buildTimes('23:00') }), logs };

    const revised = editPlan(records, { times: ['00:30'] }, toTokyoInstant('11 22:40'));

    expect(listTimes(revised, 13)).toEqual(['11 23:00', '13 00:30']);
  });
});

describe('changing the amount', () => {
  function listAmounts(records: DoseRecords): string[] {
    return listJanuaryDoses(records, 11, 14).map(({ dose }) => dose);
  }

  it('leaves past doses at 225 IU after a change to 150 IU', () => {
    const records = editPlan(
      buildDoseRecords({ dose: '225 IU' }),
      { dose: '150 IU' },
      toTokyoInstant('13 12:00'),
    );

    expect(listAmounts(records)).toEqual(['225 IU', '225 IU', '150 IU', '150 IU']);
  });

  it('waits for a chosen date', () => {
    const records = editPlan(
      buildDoseRecords(),
      { dose: '75 IU', effectiveDate: '2027-01-14' },
      NOON,
    );

    expect(listAmounts(records)).toEqual(['150 IU', '150 IU', '150 IU', '75 IU']);
  });

  it('leaves a due dose alone when the chosen date is today', () => {
    const edit = { dose: '75 IU', effectiveDate: '2027-01-11' };

    const records = editPlan(buildDoseRecords(), edit, toTokyoInstant('11 22:00'));

    expect(listAmounts(records)).toEqual(['150 IU', '75 IU', '75 IU', '75 IU']);
  });

  it('drops a change that was planned for later', () => {
    const planned = editPlan(
      buildDoseRecords(),
      { dose: '75 IU', effectiveDate: '2027-01-14' },
      NOON,
    );

    const records = editPlan(planned, { dose: '300 IU' }, NOON);

    expect(listAmounts(records)).toEqual(['300 IU', '300 IU', '300 IU', '300 IU']);
  });

  it('keeps the days and the 08:00 of a patch across a daylight-saving change', () => {
    const plans = [{ ...plan, timeZone: 'America/New_York' }];
    const schedule = { times: buildTimes('08:00'), startDate: '2027-03-11', intervalDays: 2 };
    const records = { plans, schedules: [buildMedicationSchedule(schedule)], logs: [] };

    const revised = editPlan(records, { dose: '3 patches' }, '2027-03-12T17:00:00.000Z');

    expect(listDoses(revised, { startDate: '2027-03-12', endDate: '2027-03-16' })).toMatchObject([
      { time: '08:00', scheduledAt: '2027-03-13T13:00:00.000Z', dose: '3 patches' },
      { time: '08:00', scheduledAt: '2027-03-15T12:00:00.000Z', dose: '3 patches' },
    ]);
  });
});

it('adds no schedule when nothing changes', () => {
  expect(editPlan(buildDoseRecords(), {}, NOON).schedules).toHaveLength(1);
});

it('corrects a one-time dose in place, even after its time', () => {
  const records = buildDoseRecords({ endDate: '2027-01-11' });
  const edit = { startDate: '2027-01-12', endDate: '2027-01-12', times: ['22:30'] };

  expect(listTimes(editPlan(records, edit, toTokyoInstant('11 22:00')))).toEqual(['12 22:30']);
});
