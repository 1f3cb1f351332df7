import { sortBy } from './collections';
import { getExpectedOvulation, getExpectedPeriod } from './cycles';
import { listTransfers, type Transfer } from './embryos';
import { hasPositiveResult } from './pregnancy';
import {
  getRecordKey,
  type CalendarEvent,
  type Cycle,
  type Embryo,
  type IvfRecord,
  type PregnancyTest,
  type Visit,
} from './records';

export type EventKind = CalendarEvent['kind'];

export const EVENT_KINDS = [
  'visit',
  'ovulation',
  'retrieval',
  'transfer',
  'period',
  'other',
] as const satisfies EventKind[];

export type CalendarSource =
  | Visit
  | IvfRecord
  | PregnancyTest
  | CalendarEvent
  /** The start of the cycle, or one of its predictions. */
  | Cycle
  /** The first embryo of a transfer. */
  | (Embryo & { transfer: Transfer });

export interface CalendarItem {
  id: string;
  kind: EventKind;
  date: string;
  time: string | null;
  isExpected: boolean;
  source: CalendarSource;
}

export interface CalendarRecords {
  cycles: readonly Cycle[];
  visits: readonly Visit[];
  ivfRecords: readonly IvfRecord[];
  embryos: readonly Embryo[];
  pregnancyTests: readonly PregnancyTest[];
  calendarEvents: readonly CalendarEvent[];
}

/** Derives every calendar item but the doses, in date order. Items without a time come last in a day. */
export function listCalendarItems(records: CalendarRecords): CalendarItem[] {
  const { cycles, visits, ivfRecords, embryos, pregnancyTests, calendarEvents } = records;
  const items = [
    ...cycles.map((cycle) => createItem(cycle, 'period', cycle.startDate)),
    ...cycles
      .filter((cycle) => cycle.status === 'active')
      .flatMap((cycle) => listPredictions(cycle, pregnancyTests)),
    ...visits.map((visit) => createItem(visit, 'visit', visit.date, visit.time)),
    ...ivfRecords.map((record) =>
      createItem(record, 'retrieval', record.retrievalDate, record.retrievalTime),
    ),
    ...listTransfers(embryos).flatMap((transfer) => {
      const [embryo] = transfer.embryos;
      return embryo ? createItem({ ...embryo, transfer }, 'transfer', transfer.date) : [];
    }),
    // A urine test is usually taken at home.
    ...pregnancyTests.map((test) =>
      createItem(test, test.kind === 'urine' ? 'other' : 'visit', test.date),
    ),
    ...calendarEvents.map((event) => ({
      ...createItem(event, event.kind, event.date, event.time),
      isExpected: event.expected,
    })),
  ];
  return sortBy(items, ({ date, time, id }) => `${date} ${time ?? '24:00'} ${id}`);
}

function listPredictions(cycle: Cycle, pregnancyTests: readonly PregnancyTest[]): CalendarItem[] {
  const showsPeriod =
    cycle.expectedPeriod !== null ||
    !hasPositiveResult(pregnancyTests.filter((test) => test.cycleId === cycle.id));
  const items = [
    createItem(cycle, 'ovulation', getExpectedOvulation(cycle)),
    ...(showsPeriod ? [createItem(cycle, 'period', getExpectedPeriod(cycle))] : []),
  ];
  return items.map((item) => ({ ...item, id: `${item.id}/${item.kind}`, isExpected: true }));
}

function createItem(
  source: CalendarSource,
  kind: EventKind,
  date: string,
  time: string | null = null,
): CalendarItem {
  return { id: getRecordKey(source), kind, date, time, isExpected: false, source };
}

/**
 * Whether `item` is still ahead at `now`. An item of the current date is over once its time has
 * passed or its result is recorded. `visitResults` are the records that belong to visits.
 */
export function isUpcoming(
  item: CalendarItem,
  now: { date: string; time: string },
  visitResults: readonly { visitId: string }[],
): boolean {
  if (item.date !== now.date) {
    return item.date > now.date;
  }
  return (item.time === null || item.time >= now.time) && !isRecorded(item, visitResults);
}

function isRecorded(
  { source, isExpected }: CalendarItem,
  visitResults: readonly { visitId: string }[],
): boolean {
  switch (source.recordType) {
    case 'visit':
      return (
        source.endometriumMm !== null || visitResults.some(({ visitId }) => visitId === source.id)
      );
    case 'ivfRecord':
      return source.retrieved !== null;
    case 'cycle':
      return !isExpected;
    case 'calendarEvent':
      return false;
    case 'embryo':
    case 'pregnancyTest':
      return true;
  }
}
