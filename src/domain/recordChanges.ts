import isEqual from 'fast-deep-equal';
import {
  createRecordId,
  type RecordChange,
  type RecordFields,
  type RecordOf,
  type RecordType,
} from './records';

/** An update of the `fields` that differ from `record`, or nothing when none does. */
export function buildUpdateChanges<Type extends RecordType>(
  recordType: Type,
  record: RecordOf<Type>,
  fields: Partial<RecordFields<Type>>,
): RecordChange[] {
  const storedValues = new Map(Object.entries(record));
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => !isEqual(value, storedValues.get(name)),
  );
  if (changedEntries.length === 0) {
    return [];
  }
  return [
    { operation: 'update', recordType, id: record.id, fields: Object.fromEntries(changedEntries) },
  ];
}

/** Creates a record with `id` when `record` is undefined, and otherwise updates what changed. */
export function buildSaveChanges<Type extends RecordType>(
  recordType: Type,
  record: RecordOf<Type> | undefined,
  fields: RecordFields<Type>,
  id = createRecordId(),
): RecordChange[] {
  if (record) {
    return buildUpdateChanges(recordType, record, fields);
  }
  // TypeScript cannot relate `recordType` to `fields` within the union for a generic `Type`.
  return [{ operation: 'create', recordType, id, fields } as RecordChange];
}

/** The creations, updates and deletions that turn the stored `records` into a form's `rows`. */
export function buildListChanges<Type extends RecordType>(
  recordType: Type,
  records: readonly RecordOf<Type>[],
  rows: readonly { id: string; fields: RecordFields<Type> }[],
): RecordChange[] {
  const deletions = records
    .filter((record) => !rows.some((row) => row.id === record.id))
    .map(({ id }): RecordChange => ({ operation: 'delete', recordType, id }));
  const saves = rows.flatMap(({ id, fields }) =>
    buildSaveChanges(
      recordType,
      records.find((record) => record.id === id),
      fields,
      id,
    ),
  );
  return [...deletions, ...saves];
}
