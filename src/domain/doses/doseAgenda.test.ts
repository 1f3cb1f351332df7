import {
  buildDoseRecords,
  buildTimes,
  formatDoseTimes,
  listJanuaryDoses,
  toTokyoInstant,
} from '@test/doseFixtures';
import { buildDoseLog } from '@test/factories';
import type { DoseLog } from '../records';
import { buildDoseAgenda } from './doseAgenda';

function buildAgenda(times: string[], now: string, logs: DoseLog[] = [], timeZone = 'Asia/Tokyo') {
  const doses = listJanuaryDoses(
    { ...buildDoseRecords({ times: buildTimes(...times) }), logs },
    11,
    20,
  );
  const { older, overdue, today } = buildDoseAgenda(doses, new Date(toTokyoInstant(now)), timeZone);
  return {
    older: formatDoseTimes(older),
    overdue: formatDoseTimes(overdue),
    today: formatDoseTimes(today),
  };
}

it('separates older, overdue and remaining doses', () => {
  expect(buildAgenda(['08:00', '20:00'], '13 12:00')).toEqual({
    older: ['11 08:00', '11 20:00'],
    overdue: ['12 08:00', '12 20:00', '13 08:00'],
    today: ['13 20:00'],
  });
});

it.each([
  ['11 21:29', []],
  ['11 21:30', ['11 21:00']],
])('counts a dose as overdue after 30 minutes: day %s', (now, expectedOverdue) => {
  expect(buildAgenda(['21:00'], now).overdue).toEqual(expectedOverdue);
});

it("keeps yesterday's dose in sight just after midnight", () => {
  expect(buildAgenda(['23:55'], '12 00:05').overdue).toEqual(['11 23:55']);
});

it('includes doses before 04:00 in the previous day', () => {
  expect(buildAgenda(['03:59', '04:00'], '11 22:00').today).toEqual(['12 03:59']);
});

it("leaves out the next night's dose during the night", () => {
  expect(buildAgenda(['00:30'], '11 00:10').today).toEqual(['11 00:30']);
});

it.each([
  ['12 09:09', ['11 21:00']],
  ['12 09:10', []],
])('keeps an overdue dose listed for 10 minutes after its log: day %s', (now, expectedOverdue) => {
  const logs = [buildDoseLog({ doneAt: toTokyoInstant('12 09:00') })];

  expect(buildAgenda(['21:00'], now, logs).overdue).toEqual(expectedOverdue);
});

it("uses the phone's day for a plan in another zone", () => {
  expect(buildAgenda(['08:00'], '11 22:00', [], 'Pacific/Honolulu')).toMatchObject({
    overdue: ['11 08:00'],
    today: ['12 08:00'],
  });
});
