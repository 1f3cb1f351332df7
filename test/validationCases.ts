import type { z } from 'zod';
import type { RecordOf, RecordType } from '@domain/records';
import vectors from './vectors/recordValidation.json';

export interface ValidationCase<Type extends RecordType> {
  name: string;
  record: RecordOf<Type>;
  invalidField: string | null;
}

/** The cases of `recordType` that the server's tests also run. */
export function getValidationCases<Type extends RecordType>(recordType: Type): ValidationCase<Type>[] {
  return vectors.cases
    .filter((vector) => vector.recordType === recordType)
    .map(({ name, overrides, invalidField }) => {
      const record = { recordType, id: 'record-1', ...vectors.validRecords[recordType], ...overrides };
      return { name, record: record as RecordOf<Type>, invalidField };
    });
}

/** The name of the first field that `schema` refuses, or null if it accepts `values`. */
export function findInvalidField(schema: z.ZodType, values: unknown): PropertyKey | null {
  return schema.safeParse(values).error?.issues[0]?.path.at(-1) ?? null;
}
