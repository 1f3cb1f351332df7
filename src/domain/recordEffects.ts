import { listDescendants } from './listDescendants';
import { LINK_REFERENCES, PARENT_REFERENCES, listTargetIds } from './recordReferences';
import {
  getFieldValue,
  type RecordIdentity,
  type RecordSource,
  type RecordType,
  type SyncRecord,
} from './records';

/** A record set that `upsertRecord` and `deleteRecord` change the way the server would. */
export interface WritableRecords extends RecordSource {
  setRecord(record: SyncRecord): void;
  removeRecord(identity: RecordIdentity): void;
}

export function findMissingParent(
  source: RecordSource,
  record: SyncRecord,
): RecordIdentity | undefined {
  return PARENT_REFERENCES.filter(({ recordType }) => recordType === record.recordType)
    .flatMap((reference) =>
      listTargetIds(record, reference).map((id) => ({ recordType: reference.targetType, id })),
    )
    .find(({ recordType, id }) => !source.getRecord(recordType, id));
}

export function isReferenceTarget(recordType: RecordType): boolean {
  return [...PARENT_REFERENCES, ...LINK_REFERENCES].some(
    ({ targetType }) => targetType === recordType,
  );
}

export function isActiveCycle(record: SyncRecord): boolean {
  return record.recordType === 'cycle' && record.status === 'active';
}

/** Stores `record` without its dangling links. An active cycle closes every other one. */
export function upsertRecord(target: WritableRecords, record: SyncRecord): void {
  if (isActiveCycle(record)) {
    target
      .getRecords('cycle')
      .filter((cycle) => cycle.id !== record.id && isActiveCycle(cycle))
      .forEach((cycle) => target.setRecord({ ...cycle, status: 'closed', outcome: 'unknown' }));
  }
  target.setRecord(clearDanglingLinks(target, record));
}

/** Removes the record and its descendants, and clears the links to all of them. */
export function deleteRecord(target: WritableRecords, identity: RecordIdentity): void {
  const deletedRecords = [identity, ...listDescendants(identity, target.getRecords)];
  deletedRecords.forEach((record) => target.removeRecord(record));

  const deletedTypes = new Set(deletedRecords.map(({ recordType }) => recordType));
  const links = LINK_REFERENCES.filter(({ targetType }) => deletedTypes.has(targetType));
  for (const record of links.flatMap(({ recordType }) => target.getRecords(recordType))) {
    const unlinkedRecord = clearDanglingLinks(target, record);
    if (unlinkedRecord !== record) {
      target.setRecord(unlinkedRecord);
    }
  }
}

/** Returns `record` itself when every link has a target. */
function clearDanglingLinks(source: RecordSource, record: SyncRecord): SyncRecord {
  let result = record;
  for (const link of LINK_REFERENCES.filter(({ recordType }) => recordType === record.recordType)) {
    const ids = listTargetIds(record, link);
    const existingIds = ids.filter((id) => source.getRecord(link.targetType, id));
    if (existingIds.length < ids.length) {
      const isList = Array.isArray(getFieldValue(record, link.field));
      result = { ...result, [link.field]: isList ? existingIds : null };
    }
  }
  return result;
}
