import type { CalendarRecords } from '@domain/calendar';

export function buildCalendarRecords(overrides: Partial<CalendarRecords>): CalendarRecords {
  return {
    cycles: [],
    visits: [],
    labValues: [],
    ivfRecords: [],
    embryos: [],
    pregnancyTests: [],
    calendarEvents: [],
    ...overrides,
  };
}
