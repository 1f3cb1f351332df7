import { buildCalendarRecords } from '@test/buildCalendarRecords';
import {
  buildCalendarEvent,
  buildCycle,
  buildFollicle,
  buildIvfRecord,
  buildVisit,
} from '@test/factories';
import { listCalendarItems, type CalendarRecords } from './calendar';
import { isUpcoming, listPendingItems } from './pendingItems';

const now = { date: '2027-01-11', time: '09:41' };
const cycle = buildCycle({ id: 'cycle-1', startDate: '2027-01-04' });
const scheduledTransfer = buildCalendarEvent({ kind: 'transfer', cycleId: 'cycle-1' });

function listItems(records: Partial<CalendarRecords>) {
  const items = listCalendarItems(buildCalendarRecords(records));
  const context = {
    currentDate: now.date,
    activeCycleId: 'cycle-1',
    visitResults: [buildFollicle()],
  };
  return listPendingItems(items, context);
}

it.each([
  ['tomorrow', { date: '2027-01-12' }, true],
  ['later today', { time: '14:00' }, true],
  ['today with no time', {}, true],
  ['earlier today', { time: '08:30' }, false],
  ['today with results', { id: 'visit-1' }, false],
  ['yesterday', { date: '2027-01-10' }, false],
])('at 9:41, a visit %s with %j is upcoming: %s', (_name, overrides, expected) => {
  const items = listItems({ visits: [buildVisit({ date: '2027-01-11', ...overrides })] });

  expect(items.some((item) => isUpcoming(item, now))).toBe(expected);
});

it('keeps a visit of today that has no results after its time', () => {
  expect(listItems({ visits: [buildVisit({ date: '2027-01-11', time: '08:30' })] })).toHaveLength(
    1,
  );
});

it.each([
  ['cycle-1', 1],
  ['cycle-0', 0],
])('with a past scheduled transfer of %s, lists %d items', (cycleId, expectedCount) => {
  const calendarEvents = [{ ...scheduledTransfer, date: '2027-01-09', cycleId }];

  expect(listItems({ calendarEvents })).toHaveLength(expectedCount);
});

it.each<[string, Partial<CalendarRecords>, string[]]>([
  ['no procedure', {}, ['ovulation', 'period']],
  ['a retrieval', { ivfRecords: [buildIvfRecord()] }, ['period']],
  [
    'a retrieval of an earlier cycle',
    { ivfRecords: [buildIvfRecord({ retrievalDate: '2026-10-18' })] },
    ['ovulation', 'period'],
  ],
  ['a scheduled transfer', { calendarEvents: [scheduledTransfer] }, []],
  ['AIH', { visits: [buildVisit({ purpose: 'aih' })] }, []],
  [
    'AIH and an overridden period',
    {
      cycles: [{ ...cycle, expectedPeriod: '2027-02-05' }],
      visits: [buildVisit({ purpose: 'aih' })],
    },
    ['period'],
  ],
])('lists the predictions that apply to a cycle with %s', (_name, records, expectedKinds) => {
  const predictions = listItems({ cycles: [cycle], ...records }).filter((item) => item.isExpected);

  expect(predictions.map(({ kind }) => kind)).toEqual(expectedKinds);
});
