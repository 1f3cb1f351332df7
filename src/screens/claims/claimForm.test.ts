import { findInvalidField, getValidationCases } from '@test/validationCases';
import { claimFormSchema, createClaimFormValues, toClaimFormValues } from './claimForm';

const defaultValues = { ...createClaimFormValues(null), name: 'City subsidy' };

// Ids come from pickers and cannot be malformed, and an empty received amount is stored as 0.
const expressibleCases = getValidationCases('claim').filter(
  ({ record, invalidField }) =>
    invalidField !== 'cycleId' &&
    (invalidField !== 'costIds' || record.costIds?.length > 1000) &&
    record.amountReceivedYen !== null,
);

it.each(expressibleCases)('agrees with the server: $name', ({ record, invalidField }) => {
  expect(findInvalidField(claimFormSchema, toClaimFormValues(record))).toBe(invalidField);
});

it.each(['', '0'])('refuses a paid claim whose received amount is "%s"', (amountReceivedYen) => {
  const values = { ...defaultValues, status: 'paid', amountReceivedYen };

  expect(findInvalidField(claimFormSchema, values)).toBe('amountReceivedYen');
});

it('stores empty amounts as null and 0', () => {
  expect(claimFormSchema.parse(defaultValues)).toMatchObject({
    amountExpectedYen: null,
    amountReceivedYen: 0,
  });
});

it('names the limit on covered costs', () => {
  const costIds = Array.from({ length: 1001 }, (_, index) => `cost-${index}`);

  const { error } = claimFormSchema.safeParse({ ...defaultValues, costIds });

  expect(error?.issues[0]?.message).toBe('Choose 1,000 costs or fewer.');
});
