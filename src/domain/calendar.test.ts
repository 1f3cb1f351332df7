import { buildCalendarRecords } from '@test/buildCalendarRecords';
import { buildCycle, buildEmbryo, buildPregnancyTest, buildVisit } from '@test/factories';
import { listCalendarItems, type CalendarRecords } from './calendar';

const cycle = buildCycle({ id: 'cycle-1', startDate: '2027-01-04' });
const positiveTest = buildPregnancyTest({ date: '2027-01-30', urineResult: 'positive' });

function listItems(records: Partial<CalendarRecords>) {
  return listCalendarItems(buildCalendarRecords(records));
}

function listPredictions(records: Partial<CalendarRecords>) {
  return listItems(records)
    .filter((item) => item.isExpected)
    .map(({ kind, date }) => `${kind} ${date}`);
}

it('predicts 14 and 28 days from the start of the active cycle', () => {
  expect(listPredictions({ cycles: [cycle] })).toEqual([
    'ovulation 2027-01-18',
    'period 2027-02-01',
  ]);
});

it('shows only the first day of a closed cycle', () => {
  const items = listItems({ cycles: [{ ...cycle, status: 'closed', outcome: 'unknown' }] });

  expect(items).toMatchObject([{ kind: 'period', date: '2027-01-04', isExpected: false }]);
});

it('hides the default period prediction after a positive test', () => {
  expect(listPredictions({ cycles: [cycle], pregnancyTests: [positiveTest] })).toEqual([
    'ovulation 2027-01-18',
  ]);
});

it('keeps an overridden period prediction after a positive test', () => {
  const cycles = [{ ...cycle, expectedPeriod: '2027-02-05' }];

  expect(listPredictions({ cycles, pregnancyTests: [positiveTest] })).toContain(
    'period 2027-02-05',
  );
});

it('shows one item for a transfer of two embryos', () => {
  const transfer = { status: 'transferred', transferDate: '2027-01-14' } as const;

  const items = listItems({ embryos: [buildEmbryo(transfer), buildEmbryo(transfer)] });

  expect(items).toMatchObject([{ kind: 'transfer', date: '2027-01-14' }]);
});

it('orders the items of a day by time, with untimed ones last', () => {
  const visits = [null, '14:00', '08:30'].map((time) => buildVisit({ time }));

  expect(listItems({ visits }).map((item) => item.time)).toEqual(['08:30', '14:00', null]);
});
