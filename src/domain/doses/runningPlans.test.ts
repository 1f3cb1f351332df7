import {
  buildDoseRecords,
  buildFirstSchedule,
  editPlan,
  formatDoseTimes,
  plan,
  toTokyoInstant,
} from '@test/doseFixtures';
import { buildMedicationSchedule } from '@test/factories';
import { listNextDoses, listRunningPlans } from './runningPlans';
import { listUpcomingDoses } from './upcomingDoses';

const now = new Date(toTokyoInstant('13 12:00'));

function buildStop(dayAndTime: string) {
  return buildMedicationSchedule({ effectiveAt: toTokyoInstant(dayAndTime), times: [] });
}

it.each([
  ['is open-ended', [buildFirstSchedule()], true],
  ['ends with a dose tonight', [buildFirstSchedule({ endDate: '2027-01-13' })], true],
  ['starts next year', [buildFirstSchedule({ startDate: '2028-02-01' })], true],
  ['ended yesterday', [buildFirstSchedule({ endDate: '2027-01-12' })], false],
  ['has no dose day left', [buildFirstSchedule({ endDate: '2027-01-14', intervalDays: 5 })], false],
  ['was stopped', [buildFirstSchedule(), buildStop('13 11:00')], false],
  ['has no schedule', [], false],
  [
    'was stopped and restarted',
    [
      buildFirstSchedule(),
      buildStop('11 11:00'),
      buildMedicationSchedule({ effectiveAt: now.toISOString() }),
    ],
    true,
  ],
])('tells whether a plan that %s is running', (_description, schedules, isRunning) => {
  expect(listRunningPlans([plan], schedules, now)).toEqual(isRunning ? [plan] : []);
});

it('finds the next doses of a long interval', () => {
  const doses = listNextDoses(plan, [buildFirstSchedule({ intervalDays: 90 })], now, 2);

  expect(doses.map(({ date }) => date)).toEqual(['2027-04-11', '2027-07-10']);
});

it('lists the next dose and the first changed one as upcoming', () => {
  const edit = { dose: '75 IU', effectiveDate: '2027-01-16' };
  const records = editPlan(buildDoseRecords(), edit, now.toISOString());

  expect(formatDoseTimes(listUpcomingDoses(records, now))).toEqual(['13 21:00', '16 21:00']);
});
