import type { z } from 'zod';
import type { RecordOf, RecordType } from '@domain/records';
import vectorFile from './vectors/recordValidation.json';

type Fields = Record<string, unknown>;

interface ValidationVectors {
  validRecords: Record<RecordType, Fields>;
  cases: { name: string; recordType: string; overrides: Fields; invalidField: string | null }[];
}

interface ValidationCase<Type extends RecordType> {
  name: string;
  record: RecordOf<Type>;
  invalidField: string | null;
}

const vectors: ValidationVectors = vectorFile;

/** The server's cases for `recordType`, except for wrong JSON types, which no form can hold. */
export function getValidationCases<Type extends RecordType>(
  recordType: Type,
): ValidationCase<Type>[] {
  const validFields = vectors.validRecords[recordType];
  return vectors.cases
    .filter((vector) => vector.recordType === recordType)
    .filter((vector) => !changesJsonType(validFields, vector.overrides))
    .map(({ name, overrides, invalidField }) => {
      const record: Fields = { recordType, id: 'record-1', ...validFields, ...overrides };
      return { name, record: record as RecordOf<Type>, invalidField };
    });
}

function changesJsonType(validFields: Fields, overrides: Fields): boolean {
  return Object.entries(overrides).some(
    ([name, value]) =>
      value !== null && validFields[name] !== null && typeof value !== typeof validFields[name],
  );
}

/** The name of the first field that `schema` refuses, or null if it accepts `values`. */
export function findInvalidField(schema: z.ZodType, values: unknown): PropertyKey | null {
  return schema.safeParse(values).error?.issues[0]?.path.at(-1) ?? null;
}
