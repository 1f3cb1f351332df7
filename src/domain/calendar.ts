import { sortBy } from './collections';
import { getExpectedOvulation, getExpectedPeriod } from './cycles';
import { listTransfers, type Transfer } from './embryos';
import {
  getRecordKey,
  type CalendarEvent,
  type Cycle,
  type Embryo,
  type IvfRecord,
  type PregnancyTest,
  type Visit,
} from './records';
import { hasPositiveResult, listTestResults, type TestRecords } from './testResults';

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

export interface CalendarRecords extends TestRecords {
  cycles: readonly Cycle[];
  ivfRecords: readonly IvfRecord[];
  embryos: readonly Embryo[];
  calendarEvents: readonly CalendarEvent[];
}

/** Derives every calendar item but the doses, in date order. Items without a time come last in a day. */
export function listCalendarItems(records: CalendarRecords): CalendarItem[] {
  const { cycles, visits, ivfRecords, embryos, pregnancyTests, calendarEvents } = records;
  const items = [
    ...cycles.map((cycle) => createItem(cycle, 'period', cycle.startDate)),
    ...cycles
      .filter((cycle) => cycle.status === 'active')
      .flatMap((cycle) => listPredictions(cycle, records)),
    ...visits.map((visit) => createItem(visit, 'visit', visit.date, visit.time)),
    ...ivfRecords.map((record) =>
      createItem(record, 'retrieval', record.retrievalDate, record.retrievalTime),
    ),
    ...listTransfers(embryos).flatMap((transfer) => {
      const [embryo] = transfer.embryos;
      return embryo ? createItem({ ...embryo, transfer }, 'transfer', transfer.date) : [];
    }),
    ...pregnancyTests.map((test) => createItem(test, getTestEventKind(test), test.date)),
    ...calendarEvents.map((event) => ({
      ...createItem(event, event.kind, event.date, event.time),
      isExpected: event.expected,
    })),
  ];
  return sortBy(items, ({ date, time, id }) => `${date} ${time ?? '24:00'} ${id}`);
}

/** A urine test is usually taken at home, and the others at the clinic. */
export function getTestEventKind({ kind }: PregnancyTest): EventKind {
  return kind === 'urine' ? 'other' : 'visit';
}

/** The latest cycle that has started by `date`. */
export function findCycleOnDate(cycles: readonly Cycle[], date: string): Cycle | undefined {
  const startedCycles = cycles.filter((cycle) => cycle.startDate <= date);
  return sortBy(startedCycles, (cycle) => cycle.startDate).at(-1);
}

function listPredictions(cycle: Cycle, records: TestRecords): CalendarItem[] {
  const showsPeriod =
    cycle.expectedPeriod !== null || !hasPositiveResult(listTestResults(cycle.id, records));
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
