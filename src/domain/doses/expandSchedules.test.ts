import fc from 'fast-check';
import { buildMedicationPlan, buildMedicationSchedule } from '@test/factories';
import vectors from '@test/vectors/doseExpansion.json';
import { expandSchedules } from './expandSchedules';
import { toInstant } from './zonedTime';

it.each(vectors.cases)('$name', ({ plan, schedules, range, expectedDoses }) => {
  const records = schedules.map((schedule) => buildMedicationSchedule(schedule));

  const doses = expandSchedules(plan, records, range);

  expect(doses.map(({ id, scheduledAt, dose }) => ({ id, scheduledAt, dose }))).toEqual(
    expectedDoses,
  );
});

it('keeps exactly one dose a day through any sequence of moves', () => {
  const plan = buildMedicationPlan({ id: 'plan-1', timeZone: 'America/New_York' });
  const firstEffectiveAt = toInstant('2027-03-12', '00:00', plan.timeZone);
  const move = fc.record({ delayMinutes: fc.nat(4 * 1440), hour: fc.nat(23) });

  fc.assert(
    fc.property(fc.array(move, { maxLength: 6 }), (moves) => {
      const schedules = [{ delayMinutes: 0, hour: 21 }, ...moves].map(({ delayMinutes, hour }) =>
        buildMedicationSchedule({
          effectiveAt: new Date(Date.parse(firstEffectiveAt) + delayMinutes * 60_000).toISOString(),
          times: [{ id: 'time-1', time: `${String(hour).padStart(2, '0')}:00` }],
        }),
      );

      const range = { startDate: '2027-03-12', endDate: '2027-03-16' };
      const days = expandSchedules(plan, schedules, range).map(({ date }) => date.slice(8));

      expect(days).toEqual(['12', '13', '14', '15', '16']);
    }),
    { seed: 1, numRuns: 200 },
  );
});
