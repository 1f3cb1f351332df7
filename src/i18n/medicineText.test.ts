import { buildFirstSchedule, buildTimes } from '@test/doseFixtures';
import { getDoseTimeText, getScheduleSummary } from './medicineText';

it.each([
  [{}, '150 IU every day at 21:00'],
  [{ dose: '', times: buildTimes('20:00', '08:00') }, 'Every day at 8:00, 20:00'],
  [{ intervalDays: 2 }, '150 IU every 2 days at 21:00'],
  [{ endDate: '2027-01-11' }, '150 IU once on Jan 11 at 21:00'],
  [{ times: [] }, 'Stopped'],
])('summarises the schedule %j', (fields, expectedSummary) => {
  expect(getScheduleSummary(buildFirstSchedule(fields))).toBe(expectedSummary);
});

it.each([
  ['Asia/Seoul', '21:00'],
  ['America/New_York', '7:00 New York time (21:00 here)'],
])('labels a time in %s only if a Tokyo clock differs', (timeZone, expectedText) => {
  const dose = { scheduledAt: '2027-01-11T12:00:00.000Z', plan: { timeZone } };

  expect(getDoseTimeText(dose, 'Asia/Tokyo')).toBe(expectedText);
});
