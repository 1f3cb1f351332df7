import { PARENT_REFERENCES, listTargetIds } from './recordReferences';
import type { RecordIdentity, RecordsGetter, RecordType, SyncRecord } from './records';

/** Lists the records that deleting `ancestor` also deletes, each parent before its children. */
export function listDescendants(ancestor: RecordIdentity, getRecords: RecordsGetter): SyncRecord[] {
  return listDescendantsOfAll(ancestor.recordType, new Set([ancestor.id]), getRecords);
}

function listDescendantsOfAll(
  parentType: RecordType,
  parentIds: ReadonlySet<string>,
  getRecords: RecordsGetter,
): SyncRecord[] {
  if (parentIds.size === 0) {
    return [];
  }
  return PARENT_REFERENCES.filter(({ targetType }) => targetType === parentType).flatMap(
    (reference) => {
      const children = getRecords(reference.recordType).filter((record) =>
        listTargetIds(record, reference).some((id) => parentIds.has(id)),
      );
      const childIds = new Set(children.map(({ id }) => id));
      return [...children, ...listDescendantsOfAll(reference.recordType, childIds, getRecords)];
    },
  );
}
