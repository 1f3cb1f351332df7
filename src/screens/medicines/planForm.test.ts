import { buildFirstSchedule, plan } from '@test/doseFixtures';
import { getValidationCases } from '@test/validationCases';
import { createPlanFormSchema, toPlanFormValues } from './planForm';
import {
  createScheduleFormSchema,
  createScheduleFormValues,
  toScheduleFormValues,
  type ScheduleFormValues,
} from './scheduleForm';

const now = new Date('2027-01-11T00:41:00.000Z');
const context = { currentDate: '2027-01-11', isNewPlan: true };

function parseSchedule(fields: Partial<ScheduleFormValues>) {
  const values = { ...createScheduleFormValues('2027-01-11', '21:00'), ...fields };
  return createScheduleFormSchema(context).safeParse(values);
}

// The zone comes from the device.
const planCases = getValidationCases('medicationPlan').filter(
  ({ invalidField }) => invalidField !== 'timeZone',
);

it.each(planCases)('agrees with the server on a plan: $name', ({ record, invalidField }) => {
  const values = { ...toPlanFormValues(plan, [buildFirstSchedule()], now), ...record };

  const { error } = createPlanFormSchema(context).safeParse(values);

  expect(error?.issues[0]?.path[0] ?? null).toBe(invalidField);
});

// The app computes `effectiveAt` and the time ids, and a stop has no form.
const scheduleCases = getValidationCases('medicationSchedule').filter(
  ({ name }) => !/effectiveAt| id$|a stop/.test(name),
);

it.each(scheduleCases)(
  'agrees with the server on a schedule: $name',
  ({ record, invalidField }) => {
    const schema = createScheduleFormSchema({ ...context, isNewPlan: false });

    const { error } = schema.safeParse(toScheduleFormValues(record));

    expect(error?.issues[0]?.path[0] ?? null).toBe(invalidField);
  },
);

it.each<[Partial<ScheduleFormValues>, string]>([
  [{ times: [{ id: 'a', time: null }] }, 'Choose a time.'],
  [
    {
      times: [
        { id: 'a', time: '08:00' },
        { id: 'b', time: '08:00' },
      ],
    },
    'This time is already in the list.',
  ],
  [{ endDate: '2027-01-10' }, 'Choose the first day or a later one.'],
  [
    { effective: 'date', effectiveDate: '2027-01-10' },
    'Choose today or a later day. To record an earlier amount, add it as a separate medicine.',
  ],
  [{ effective: 'date', effectiveDate: null }, 'Choose a date from 1990 to 2100.'],
  [{ startDate: '2025-01-11' }, 'Choose a day within the past year.'],
])('names the rule that %j breaks', (fields, expectedMessage) => {
  expect(parseSchedule(fields).error?.issues[0]?.message).toBe(expectedMessage);
});

it('accepts a short course from years ago', () => {
  expect(parseSchedule({ startDate: '2024-03-01', endDate: '2024-03-10' }).success).toBe(true);
});

it('reads a full-width interval', () => {
  expect(parseSchedule({ repeat: 'interval', intervalDays: '３日' }).data?.intervalDays).toBe(3);
});

it('ignores the fields that a one-time dose hides', () => {
  const times = [
    { id: 'a', time: '22:30' },
    { id: 'b', time: null },
  ];

  const { data } = parseSchedule({
    repeat: 'once',
    intervalDays: 'x',
    endDate: '2020-01-01',
    times,
  });

  expect(data).toMatchObject({ times: ['22:30'], endDate: '2027-01-11', intervalDays: 1 });
});
