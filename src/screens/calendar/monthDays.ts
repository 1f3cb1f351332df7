import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import type { TFunction } from 'i18next';
import type { CalendarItem, EventKind } from '@domain/calendar';
import { groupBy } from '@domain/collections';
import { parseDate, toDateString } from '@domain/dates';
import type { DateRange } from '@domain/doses/expandSchedules';
import { formatDate } from '@i18n/format';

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

interface DayMarker {
  kind: MarkerKind;
  /** True when every item of this kind on the day is expected. */
  isExpected: boolean;
}

export interface MonthDay {
  date: string;
  isToday: boolean;
  /** One marker for each kind that the day has. */
  markers: DayMarker[];
  /** Names the date and the markers, for screen readers. */
  label: string;
}

interface MonthContents {
  range: DateRange;
  currentDate: string;
  items: readonly CalendarItem[];
  doses: readonly { date: string }[];
}

/** Maps each date of `range` to what its cell shows. */
export function buildMonthDays(
  { range, currentDate, items, doses }: MonthContents,
  t: TFunction,
): Map<string, MonthDay> {
  const doseEntries = doses.map(
    ({ date }) => ({ date, kind: 'medication', isExpected: false }) as const,
  );
  const entriesByDate = groupBy([...items, ...doseEntries], (entry) => entry.date);
  const interval = { start: parseDate(range.startDate), end: parseDate(range.endDate) };

  const days = eachDayOfInterval(interval)
    .map(toDateString)
    .map((date): MonthDay => {
      const isToday = date === currentDate;
      const markers = listMarkers(entriesByDate.get(date) ?? []);
      const markerLabels = markers.map((marker) => getMarkerLabel(marker, t));
      const labels = [formatDate(date, 'long'), isToday && t('common.today'), ...markerLabels];
      return { date, isToday, markers, label: labels.filter(Boolean).join(', ') };
    });
  return new Map(days.map((day) => [day.date, day]));
}

function listMarkers(entries: readonly DayMarker[]): DayMarker[] {
  const entriesByKind = groupBy(entries, (entry) => entry.kind);
  return MARKER_KINDS.flatMap((kind) => {
    const kindEntries = entriesByKind.get(kind);
    return kindEntries ? { kind, isExpected: kindEntries.every((entry) => entry.isExpected) } : [];
  });
}

function getMarkerLabel({ kind, isExpected }: DayMarker, t: TFunction): string {
  const label = t(`calendar.kinds.${kind}`);
  return isExpected ? t('calendar.expectedKind', { kind: label }) : label;
}
