import { findInvalidField, getValidationCases } from '@test/validationCases';
import { createEmbryoFormValues, embryoFormSchema, toEmbryoFormValues } from './embryoForm';

// The form corrects these grades before saving, and has no field for the transfer date.
const CORRECTED_GRADES = ['4ab', '4AB\n', ''];
const cases = getValidationCases('embryo').filter(
  ({ record, invalidField }) =>
    invalidField !== 'transferDate' && !CORRECTED_GRADES.some((grade) => grade === record.grade),
);

it.each(cases)('agrees with the server: $name', ({ record, invalidField }) => {
  expect(findInvalidField(embryoFormSchema, toEmbryoFormValues(record))).toBe(invalidField);
});

it.each([
  ['４ａｂ', '4AB'],
  [' 4ab\n', '4AB'],
  ['', null],
])('reads the blastocyst grade %j as %j', (grade, expectedGrade) => {
  expect(embryoFormSchema.parse({ ...createEmbryoFormValues(), grade }).grade).toBe(expectedGrade);
});

it('drops the transfer date of an embryo that is not transferred', () => {
  const values = { ...createEmbryoFormValues(), status: 'discarded', transferDate: '2027-01-11' };

  expect(embryoFormSchema.parse(values).transferDate).toBeNull();
});
