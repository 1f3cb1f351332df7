import { buildSaveChanges } from '@domain/recordChanges';
import { listTargetIds, PARENT_REFERENCES } from '@domain/recordReferences';
import { createRecordId, type RecordChange, type SyncRecord } from '@domain/records';
import type { RejectedMutation } from '@hooks/queries/useRejectedMutations';

export interface Restoration {
  changes: RecordChange[];
  /** The rejected mutations that `changes` replace. */
  mutationIds: string[];
}

/**
 * Deletion is final for an id, so this recreates `record` under a new one, together with its
 * descendants among the `rejectedMutations`.
 */
export function buildRestoration(
  record: SyncRecord,
  rejectedMutations: readonly RejectedMutation[],
): Restoration {
  const newId = createRecordId();
  const { recordType, id, updatedAt, updatedBy, revision, ...fields } = deactivateCycle(record);
  const ownMutations = rejectedMutations.filter(
    ({ change }) => change.recordType === recordType && change.id === id,
  );
  const restorations = listRejectedChildren(record, newId, rejectedMutations).map((child) =>
    buildRestoration(child, rejectedMutations),
  );
  return {
    changes: [
      ...buildSaveChanges(recordType, undefined, fields, newId),
      ...restorations.flatMap(({ changes }) => changes),
    ],
    mutationIds: [
      ...ownMutations.map((mutation) => mutation.id),
      ...restorations.flatMap(({ mutationIds }) => mutationIds),
    ],
  };
}

/** Restoring an active cycle would close the one that is active now. */
function deactivateCycle(record: SyncRecord): SyncRecord {
  return record.recordType === 'cycle'
    ? { ...record, status: 'closed', outcome: record.outcome ?? 'unknown' }
    : record;
}

/** The latest version of each child of `parent`, moved to `newParentId`. */
function listRejectedChildren(
  parent: SyncRecord,
  newParentId: string,
  rejectedMutations: readonly RejectedMutation[],
): SyncRecord[] {
  const children = new Map<string, SyncRecord>();
  for (const { change, record } of rejectedMutations) {
    const reference = PARENT_REFERENCES.find(
      ({ recordType, targetType }) =>
        recordType === record?.recordType && targetType === parent.recordType,
    );
    // A dose log's id is derived from its plan's id, so it cannot move.
    const isMovable = change.operation !== 'delete' && change.recordType !== 'doseLog';
    if (record && reference && isMovable && listTargetIds(record, reference).includes(parent.id)) {
      children.set(record.id, { ...record, [reference.field]: newParentId });
    }
  }
  return [...children.values()];
}
