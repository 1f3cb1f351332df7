import type { CalendarItem } from '@domain/calendar';
import {
  getIvfSummary,
  getPregnancyTestSummary,
  getPregnancyTestTitle,
  getTransferSummary,
} from './embryoText';
import { i18n } from './i18n';
import { getVisitTitle } from './visitText';

export function getCalendarItemTitle({ source, kind, isExpected }: CalendarItem): string {
  switch (source.recordType) {
    case 'visit':
      return getVisitTitle(source);
    case 'ivfRecord':
      return i18n.t('calendar.eggRetrieval');
    case 'embryo':
      return i18n.t('embryos.transfer.title');
    case 'pregnancyTest':
      return getPregnancyTestTitle(source);
    case 'calendarEvent':
      return source.title;
    case 'cycle':
      return i18n.t(isExpected ? `calendar.kinds.${kind}` : 'calendar.periodStart');
  }
}

/** What the item's own record adds to its title, or null. */
export function getCalendarItemSummary({ source, isExpected }: CalendarItem): string | null {
  if (isExpected) {
    return i18n.t('calendar.expected');
  }
  switch (source.recordType) {
    case 'visit':
      return source.clinic === getVisitTitle(source) ? null : source.clinic;
    case 'ivfRecord':
      return source.retrieved === null ? null : getIvfSummary(source);
    case 'embryo':
      return getTransferSummary(source.transfer.embryos);
    case 'pregnancyTest':
      return getPregnancyTestSummary(source);
    case 'calendarEvent':
      return source.kind === 'transfer' ? i18n.t('calendar.embryosNotPicked') : null;
    case 'cycle':
      return source.label;
  }
}
