import { findInvalidField, getValidationCases } from '@test/validationCases';
import {
  createIvfRecordFormValues,
  ivfRecordFormSchema,
  toIvfRecordFormValues,
} from './ivfRecordForm';

const emptyValues = createIvfRecordFormValues('2027-01-11');

it.each(getValidationCases('ivfRecord'))(
  'agrees with the server: $name',
  ({ record, invalidField }) => {
    const values = toIvfRecordFormValues({ ...record, embryos: [] });

    expect(findInvalidField(ivfRecordFormSchema, values)).toBe(invalidField);
  },
);

it('keeps an empty count apart from zero', () => {
  expect(ivfRecordFormSchema.parse({ ...emptyValues, frozen: '0' })).toMatchObject({
    retrieved: null,
    frozen: 0,
  });
});

it('reads a full-width count with its counter word', () => {
  expect(ivfRecordFormSchema.parse({ ...emptyValues, retrieved: '１２個' }).retrieved).toBe(12);
});

it.each([
  [{ retrieved: '8', fertilised: '9' }, 'This can’t be more than the 8 retrieved.'],
  [
    { mature: '6', fertilised: '7', method: 'icsi' },
    'With ICSI, this can’t be more than the 6 mature.',
  ],
  [{ fertilised: '5', frozen: '6' }, 'This can’t be more than the 5 fertilised.'],
])('names the limit that %j exceeds', (counts, expectedMessage) => {
  const { error } = ivfRecordFormSchema.safeParse({ ...emptyValues, ...counts });

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});
