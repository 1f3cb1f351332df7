import type { CalendarItem } from './calendar';
import type { Cycle } from './records';

/** The follicles, lab values and semen analyses of all visits. */
type VisitResults = readonly { visitId: string }[];

/**
 * The `items` that Home lists: later ones, those of `currentDate` that have no result yet, and any
 * scheduled transfer of the active cycle, which stays until its embryos are selected.
 */
export function listPendingItems(
  items: readonly CalendarItem[],
  context: { currentDate: string; activeCycleId: string | undefined; visitResults: VisitResults },
): CalendarItem[] {
  const { currentDate, activeCycleId, visitResults } = context;
  return items.filter((item) => {
    const { date, kind, source } = item;
    if (date < currentDate) {
      return (
        kind === 'transfer' &&
        source.recordType === 'calendarEvent' &&
        source.cycleId === activeCycleId
      );
    }
    if (source.recordType === 'cycle' && item.isExpected) {
      return !isPredictionSuperseded(item, source, items);
    }
    return date > currentDate || !isRecorded(item, visitResults);
  });
}

/** An item with no time is upcoming for its whole date. */
export function isUpcoming(item: CalendarItem, now: { date: string; time: string }): boolean {
  return `${item.date} ${item.time ?? '24:00'}` >= `${now.date} ${now.time}`;
}

/** A default prediction no longer applies once `cycle` has a procedure, planned or done. */
function isPredictionSuperseded(
  prediction: CalendarItem,
  cycle: Cycle,
  items: readonly CalendarItem[],
): boolean {
  const cycleItems = items.filter(({ date }) => date >= cycle.startDate);
  const hasTransferOrAih = cycleItems.some(
    ({ kind, source }) =>
      kind === 'transfer' || (source.recordType === 'visit' && source.purpose === 'aih'),
  );
  if (prediction.kind === 'period') {
    return cycle.expectedPeriod === null && hasTransferOrAih;
  }
  const hasRetrieval = cycleItems.some(({ kind }) => kind === 'retrieval');
  return cycle.expectedOvulation === null && (hasTransferOrAih || hasRetrieval);
}

function isRecorded({ source }: CalendarItem, visitResults: VisitResults): boolean {
  switch (source.recordType) {
    case 'visit':
      return (
        source.endometriumMm !== null ||
        source.smallFollicleCount !== null ||
        visitResults.some(({ visitId }) => visitId === source.id)
      );
    case 'ivfRecord':
      return source.retrieved !== null;
    case 'calendarEvent':
      return false;
    case 'cycle':
    case 'embryo':
    case 'pregnancyTest':
      return true;
  }
}
