import { z } from 'zod';
import {
  dateSchema,
  requiredNumberSchema,
  textSchema,
  timeSchema,
} from '@components/form/fieldSchemas';
import { sortBy } from '@domain/collections';
import { countDaysBetween } from '@domain/dates';
import type { ScheduleEdit } from '@domain/doses/reviseSchedules';
import { isOnce, type Regimen } from '@domain/doses/schedules';
import { i18n } from '@i18n/i18n';

export const REPEAT_OPTIONS = ['daily', 'interval', 'once'] as const;
export const MAX_TIME_COUNT = 12;

/** A new plan's past doses can all be logged at once, so their number needs a bound. */
const MAX_PAST_DAYS = 366;

export interface ScheduleFormValues {
  dose: string;
  repeat: (typeof REPEAT_OPTIONS)[number];
  intervalDays: string;
  times: { id: string; time: string | null }[];
  startDate: string;
  endDate: string | null;
  effective: 'now' | 'date';
  effectiveDate: string | null;
}

export interface ScheduleFormContext {
  /** In the plan's time zone. */
  currentDate: string;
  isNewPlan: boolean;
}

const timeCountError = {
  error: () => i18n.t('medicines.editor.timeCount', { max: MAX_TIME_COUNT }),
};

const fieldsSchema = z.object({
  dose: textSchema(60),
  intervalDays: requiredNumberSchema({ min: 1, max: 90, isInteger: true, units: ['日', 'days'] }),
  times: z
    .array(z.object({ time: z.string().nullable().pipe(timeSchema) }))
    .min(1, timeCountError)
    .max(MAX_TIME_COUNT, timeCountError),
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
  effectiveDate: dateSchema.nullable(),
});

export function createScheduleFormSchema({
  currentDate,
  isNewPlan,
}: ScheduleFormContext): z.ZodType<ScheduleEdit, ScheduleFormValues> {
  return z
    .custom<ScheduleFormValues>()
    .transform(replaceHiddenFields)
    .pipe(fieldsSchema)
    .superRefine(({ times, startDate, endDate, effectiveDate }, context) => {
      function addIssue(path: (string | number)[], message: string): void {
        context.addIssue({ code: 'custom', path, message });
      }

      times.forEach(({ time }, index) => {
        if (times.findIndex((row) => row.time === time) < index) {
          addIssue(['times', index, 'time'], i18n.t('medicines.editor.repeatedTime'));
        }
      });
      if (endDate !== null && endDate < startDate) {
        addIssue(['endDate'], i18n.t('medicines.editor.endBeforeStart'));
      }
      if (effectiveDate !== null && effectiveDate < currentDate) {
        addIssue(['effectiveDate'], i18n.t('medicines.editor.effectiveInPast'));
      }
      const lastPastDate = endDate !== null && endDate < currentDate ? endDate : currentDate;
      if (isNewPlan && countDaysBetween(startDate, lastPastDate) > MAX_PAST_DAYS) {
        addIssue(['startDate'], i18n.t('medicines.editor.tooOld'));
      }
    })
    .transform((fields) => ({ ...fields, times: fields.times.map(({ time }) => time) }));
}

/** A field that the form hides keeps its input, which must neither be saved nor block saving. */
function replaceHiddenFields(values: ScheduleFormValues): z.input<typeof fieldsSchema> {
  const isOneTime = values.repeat === 'once';
  return {
    ...values,
    intervalDays: values.repeat === 'interval' ? values.intervalDays : '1',
    times: isOneTime ? values.times.slice(0, 1) : values.times,
    endDate: isOneTime ? values.startDate : values.endDate,
    effectiveDate: values.effective === 'date' ? (values.effectiveDate ?? '') : null,
  };
}

export function createScheduleFormValues(
  startDate: string,
  time: string | null,
): ScheduleFormValues {
  return {
    dose: '',
    repeat: 'daily',
    intervalDays: '2',
    times: [{ id: 'first', time }],
    startDate,
    endDate: null,
    effective: 'now',
    effectiveDate: null,
  };
}

export function toScheduleFormValues(regimen: Regimen): ScheduleFormValues {
  const { dose, times, startDate, endDate, intervalDays } = regimen;
  const values = {
    ...createScheduleFormValues(startDate, null),
    dose,
    times: sortBy(times, ({ time }) => time),
  };
  if (isOnce(regimen)) {
    return { ...values, repeat: 'once' };
  }
  return intervalDays === 1
    ? { ...values, endDate }
    : { ...values, endDate, repeat: 'interval', intervalDays: String(intervalDays) };
}
