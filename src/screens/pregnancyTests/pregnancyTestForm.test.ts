import { findInvalidField, getValidationCases } from '@test/validationCases';
import {
  createPregnancyTestFormValues,
  pregnancyTestFormSchema,
  toPregnancyTestFormValues,
} from './pregnancyTestForm';

const bloodValues = { ...createPregnancyTestFormValues('2027-01-11', 'cycle-1'), kind: 'blood' };

it.each(getValidationCases('pregnancyTest'))(
  'agrees with the server: $name',
  ({ record, invalidField }) => {
    // The form validates a field only for the kind that shows it.
    const isUltrasound = record.sacMm !== null || record.heartbeat !== 'unchecked';
    const values = {
      ...toPregnancyTestFormValues(record),
      ...(record.urineResult !== null && { kind: 'urine' }),
      ...(isUltrasound && { kind: 'ultrasound' }),
    };

    expect(findInvalidField(pregnancyTestFormSchema, values)).toBe(invalidField);
  },
);

it('reads a full-width hCG value with its unit', () => {
  expect(pregnancyTestFormSchema.parse({ ...bloodValues, hcg: '１，２０５．５ mIU/ml' }).hcg).toBe(
    1205.5,
  );
});

it.each([
  ['＜0.5', 0],
  ['0.5未満', 0],
  ['>10,000', 10_000],
])('reads the hCG value %s as %d', (hcg, expectedValue) => {
  expect(pregnancyTestFormSchema.parse({ ...bloodValues, hcg }).hcg).toBe(expectedValue);
});

it('ignores the fields of the other kinds', () => {
  const values = { ...bloodValues, urineResult: 'positive', sacMm: 'abc', heartbeat: 'yes' };

  expect(pregnancyTestFormSchema.parse(values)).toMatchObject({
    urineResult: null,
    sacMm: null,
    heartbeat: 'unchecked',
  });
});
