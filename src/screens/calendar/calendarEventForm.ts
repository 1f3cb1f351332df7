import { z } from 'zod';
import { dateSchema, requiredTextSchema, timeSchema } from '@components/form/fieldSchemas';
import { EVENT_KINDS } from '@domain/calendar';
import type { CalendarEvent } from '@domain/records';

export const calendarEventFormSchema = z.object({
  title: requiredTextSchema(100),
  date: dateSchema,
  time: timeSchema.nullable(),
  kind: z.enum(EVENT_KINDS),
  expected: z.boolean(),
  cycleId: z.string().nullable(),
});

export type CalendarEventFormValues = z.input<typeof calendarEventFormSchema>;

export function createCalendarEventFormValues(
  date: string,
  cycleId: string | null,
): CalendarEventFormValues {
  return { title: '', date, time: null, kind: 'other', expected: false, cycleId };
}

export function toCalendarEventFormValues(event: CalendarEvent): CalendarEventFormValues {
  const { title, date, time, kind, expected, cycleId } = event;
  return { title, date, time, kind, expected, cycleId };
}
