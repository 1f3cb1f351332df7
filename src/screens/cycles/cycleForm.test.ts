import { buildCycle } from '@test/factories';
import { findInvalidField, getValidationCases } from '@test/validationCases';
import { cycleFormSchema, toCycleFormValues } from './cycleForm';

// The form has no status field: closing and activating set the status and the outcome together.
const formCases = getValidationCases('cycle').filter(
  ({ record }) => record.status === (record.outcome === null ? 'active' : 'closed'),
);

it.each(formCases)('agrees with the server: $name', ({ record, invalidField }) => {
  expect(findInvalidField(cycleFormSchema, toCycleFormValues(record))).toBe(invalidField);
});

it('refuses an expected period before the start date', () => {
  const cycle = buildCycle({ startDate: '2027-01-04', expectedPeriod: '2027-01-02' });

  expect(findInvalidField(cycleFormSchema, toCycleFormValues(cycle))).toBe('expectedPeriod');
});
