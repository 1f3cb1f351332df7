import { findInvalidField, getValidationCases } from '@test/validationCases';
import { costFormSchema, createCostFormValues, toCostFormValues } from './costForm';

const defaultValues = createCostFormValues('2027-01-11', null);

it.each(getValidationCases('cost'))('agrees with the server: $name', ({ record, invalidField }) => {
  expect(findInvalidField(costFormSchema, toCostFormValues(record))).toBe(invalidField);
});

it.each(['１２，０００', '¥12,000', '12000円'])('reads the amount "%s" as 12000', (amountYen) => {
  expect(costFormSchema.parse({ ...defaultValues, amountYen }).amountYen).toBe(12000);
});

it.each([
  ['-1', 'Enter a number from 0 to 10,000,000.'],
  ['10000001', 'Enter a number from 0 to 10,000,000.'],
  ['12.5', 'Enter a whole number.'],
  ['', 'Fill this in.'],
])('names the rule that the amount "%s" breaks', (amountYen, expectedMessage) => {
  const { error } = costFormSchema.safeParse({ ...defaultValues, amountYen });

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});

it('requires an answer about the deduction for the category "other"', () => {
  const values = { ...defaultValues, amountYen: '3000', category: 'other' };

  expect(findInvalidField(costFormSchema, values)).toBe('isDeductible');
});
