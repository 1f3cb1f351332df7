import { findInvalidField, getValidationCases } from '@test/validationCases';
import { calendarEventFormSchema, toCalendarEventFormValues } from './calendarEventForm';

it.each(getValidationCases('calendarEvent'))(
  'agrees with the server: $name',
  ({ record, invalidField }) => {
    expect(findInvalidField(calendarEventFormSchema, toCalendarEventFormValues(record))).toBe(
      invalidField,
    );
  },
);
