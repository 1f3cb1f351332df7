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

it('explains how to enter a result below the detection limit', () => {
  const { error } = pregnancyTestFormSchema.safeParse({ ...bloodValues, hcg: '＜0.5' });

  expect(error?.issues[0]?.message).toBe('For a result written like “<0.5”, enter 0.');
});

it('ignores the fields of the other kinds', () => {
  const values = { ...bloodValues, urineResult: 'positive', sacMm: 'abc', heartbeat: 'yes' };

  expect(pregnancyTestFormSchema.parse(values)).toMatchObject({
    urineResult: null,
    sacMm: null,
    heartbeat: 'unchecked',
  });
});
