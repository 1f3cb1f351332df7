import type { TFunction } from 'i18next';
import type { CalendarItem, EventKind } from '@domain/calendar';
import { groupBy } from '@domain/collections';
import { addDaysToDate, countDaysBetween, parseDate } from '@domain/dates';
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

const WEEK_LENGTH = 7;
const DOSE_MARKER: DayMarker = { kind: 'medication', isExpected: false };

/** What the cell of each date of `range` shows. */
export function buildMonthDays(
  { range, currentDate, items, doses }: MonthContents,
  t: TFunction,
): MonthDay[] {
  const itemsByDate = groupBy(items, (item) => item.date);
  const doseDates = new Set(doses.map((dose) => dose.date));
  const kindLabels = new Map(MARKER_KINDS.map((kind) => [kind, t(`calendar.kinds.${kind}`)]));
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;

  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDaysToDate(range.startDate, index);
    const isToday = date === currentDate;
    const markers = listMarkers([
      ...(itemsByDate.get(date) ?? []),
      ...(doseDates.has(date) ? [DOSE_MARKER] : []),
    ]);
    const markerLabels = markers.map(({ kind, isExpected }) =>
      isExpected
        ? t('calendar.expectedKind', { kind: t(`calendar.kinds.${kind}`) })
        : kindLabels.get(kind),
    );
    const labels = [formatDate(date, 'long'), isToday && t('common.today'), ...markerLabels];
    return { date, isToday, markers, label: labels.filter(Boolean).join(', ') };
  });
}

/** Weeks from Sunday to Saturday. A weekday outside `days` is undefined. */
export function splitIntoWeeks<Day extends { date: string }>(
  days: readonly Day[],
): (Day | undefined)[][] {
  const firstWeekday = days[0] ? parseDate(days[0].date).getDay() : 0;
  const weekCount = Math.ceil((firstWeekday + days.length) / WEEK_LENGTH);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: WEEK_LENGTH },
      (_, weekday) => days[weekIndex * WEEK_LENGTH + weekday - firstWeekday],
    ),
  );
}

function listMarkers(entries: readonly DayMarker[]): DayMarker[] {
  const entriesByKind = groupBy(entries, (entry) => entry.kind);
  return MARKER_KINDS.flatMap((kind) => {
    const kindEntries = entriesByKind.get(kind);
    return kindEntries ? { kind, isExpected: kindEntries.every((entry) => entry.isExpected) } : [];
  });
}
