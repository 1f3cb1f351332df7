import type { CalendarItem, EventKind } from '@domain/calendar';
import { groupBy } from '@domain/collections';

export type MarkerKind = EventKind | 'medication';

/** In the order of the legend and of a day's dots. */
export const MARKER_KINDS = [
  'visit',
  'ovulation',
  'retrieval',
  'transfer',
  'period',
  'medication',
  'other',
] as const satisfies MarkerKind[];

export interface DayMarker {
  kind: MarkerKind;
  /** True when every item of this kind on the day is expected. */
  isExpected: boolean;
}

/** Maps each date to one marker for each kind that it has. */
export function buildDayMarkers(
  items: readonly Pick<CalendarItem, 'date' | 'kind' | 'isExpected'>[],
  doses: readonly { date: string }[],
): Map<string, DayMarker[]> {
  const doseEntries = doses.map(({ date }) => ({ date, kind: 'medication', isExpected: false }));
  const entriesByDate = groupBy([...items, ...doseEntries], (entry) => entry.date);
  const markersByDate = new Map<string, DayMarker[]>();
  for (const [date, entries] of entriesByDate) {
    const entriesByKind = groupBy(entries, (entry) => entry.kind);
    const markers = MARKER_KINDS.flatMap((kind) => {
      const kindEntries = entriesByKind.get(kind);
      return kindEntries
        ? { kind, isExpected: kindEntries.every((entry) => entry.isExpected) }
        : [];
    });
    markersByDate.set(date, markers);
  }
  return markersByDate;
}
