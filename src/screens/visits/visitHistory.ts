import type { Visit } from '@domain/records';
import { getVisitSortKey, type VisitDetails } from '@domain/visits';
import { formatShortDate } from '@i18n/format';
import { i18n } from '@i18n/i18n';

type VisitPosition = Pick<Visit, 'cycleId' | 'date' | 'time'>;

export interface VisitHistory {
  /** The visit in the form. */
  position: VisitPosition;
  /** The latest first. */
  earlierVisits: readonly VisitDetails[];
}

/** `allVisits` is in ascending order. An edited visit with no time follows the others of its date. */
export function getVisitHistory(
  allVisits: readonly VisitDetails[],
  visitId: string | undefined,
  position: VisitPosition,
): VisitHistory {
  const sortKey = getVisitSortKey({ date: position.date, time: position.time ?? '24:00' });
  const earlierVisits = allVisits
    .filter(({ visit }) => visit.id !== visitId && getVisitSortKey(visit) < sortKey)
    .reverse();
  return { position, earlierVisits };
}

/**
 * A hint such as `Last: 395`, from the latest earlier visit for which `getValueText` returns text.
 * A value from another cycle carries its date.
 */
export function getPreviousValueHint(
  { position, earlierVisits }: VisitHistory,
  getValueText: (details: VisitDetails) => string,
): string | undefined {
  const details = earlierVisits.find(getValueText);
  if (!details) {
    return undefined;
  }
  const { cycleId, date } = details.visit;
  const hint = i18n.t('visits.last', { value: getValueText(details) });
  return cycleId === position.cycleId ? hint : `${hint}\n${formatShortDate(date, position.date)}`;
}
