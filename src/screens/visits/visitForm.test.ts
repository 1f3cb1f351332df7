import type { Visit } from '@domain/records';
import { findInvalidField, getValidationCases } from '@test/validationCases';
import {
  follicleRowSchema,
  labValueRowSchema,
  semenAnalysisRowSchema,
  toFollicleRow,
  toLabValueRow,
  toSemenAnalysisRow,
} from './resultSchemas';
import { toVisitFormValues, visitFormSchema } from './visitForm';

function toFormValues(visit: Visit) {
  return toVisitFormValues({ visit, follicles: [], labValues: [], semenAnalyses: [], costs: [] });
}

describe('agrees with the server', () => {
  // The cycle is picked from a list, so the form cannot hold a malformed id.
  const visitCases = getValidationCases('visit').filter(
    ({ invalidField }) => invalidField !== 'cycleId',
  );
  // A follicle row with no size is valid, and is not saved.
  const follicleCases = getValidationCases('follicle').filter(
    ({ record }) => record.sizeMm !== null,
  );
  // The comparator is typed in the value's field, which therefore shows its error.
  const labValueCases = getValidationCases('labValue').map((vector) =>
    vector.invalidField === 'comparator' ? { ...vector, invalidField: 'value' } : vector,
  );

  it.each(visitCases)('visit $name', ({ record, invalidField }) => {
    expect(findInvalidField(visitFormSchema, toFormValues(record))).toBe(invalidField);
  });

  it.each(follicleCases)('follicle $name', ({ record, invalidField }) => {
    expect(findInvalidField(follicleRowSchema, toFollicleRow(record))).toBe(invalidField);
  });

  it.each(labValueCases)('lab value $name', ({ record, invalidField }) => {
    expect(findInvalidField(labValueRowSchema, toLabValueRow(record))).toBe(invalidField);
  });

  it.each(getValidationCases('semenAnalysis'))(
    'semen analysis $name',
    ({ record, invalidField }) => {
      expect(findInvalidField(semenAnalysisRowSchema, toSemenAnalysisRow(record))).toBe(
        invalidField,
      );
    },
  );
});

describe('a lab value row', () => {
  const row = { id: 'row-1', name: 'P4', unit: 'ng/mL', value: '1' };

  it.each([
    ['<0.5', { comparator: '<', value: 0.5 }],
    ['＜０．５', { comparator: '<', value: 0.5 }],
    [' < .5 ', { comparator: '<', value: 0.5 }],
    ['0.5未満', { comparator: '<', value: 0.5 }],
    ['>3,000', { comparator: '>', value: 3000 }],
    ['0', { comparator: null, value: 0 }],
    ['', null],
  ])('reads "%s"', (value, expectedResult) => {
    expect(labValueRowSchema.parse({ ...row, value }).value).toEqual(expectedResult);
  });

  it.each([
    ['<', 'Enter a number.'],
    ['<<1', 'Enter a number.'],
    ['<1,5', 'Use a period for decimals (1.5), and commas only for thousands (1,500).'],
  ])('names the cause of refusing "%s"', (value, expectedMessage) => {
    const { error } = labValueRowSchema.safeParse({ ...row, value });

    expect(error?.issues[0]?.message).toBe(expectedMessage);
  });

  it('gives a typed preset name its usual spelling', () => {
    expect(labValueRowSchema.parse({ ...row, name: 'ＨＣＧ' }).name).toBe('hCG');
  });

  it('requires a result for a name that the user typed', () => {
    expect(findInvalidField(labValueRowSchema, { ...row, name: 'TSH', value: '' })).toBe('value');
  });
});
