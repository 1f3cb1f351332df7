import { buildSaveChanges } from '@domain/recordChanges';
import { listTargetIds, PARENT_REFERENCES } from '@domain/recordReferences';
import { createRecordId, getRecordKey, type RecordChange, type SyncRecord } from '@domain/records';
import type { RejectedMutation } from '@hooks/queries/useRejectedMutations';

export interface Restoration {
  changes: RecordChange[];
  /** The rejected mutations that `changes` replace. */
  mutationIds: string[];
}

interface RejectedChild {
  child: SyncRecord;
  field: string;
}

/** Such a record can be restored after its cycle was deleted. */
export function isCycleOptional({ recordType }: SyncRecord): boolean {
  return recordType === 'cost' || recordType === 'calendarEvent';
}

/**
 * Deletion is final for an id, so this recreates the latest rejected version of `record` under a
 * new one, with its descendants among the `rejectedMutations`. `parentFields` replace its own.
 */
export function buildRestoration(
  record: SyncRecord,
  rejectedMutations: readonly RejectedMutation[],
  parentFields: Record<string, string | null> = {},
): Restoration {
  const newId = createRecordId();
  const ownMutations = rejectedMutations.filter(
    ({ change }) => getRecordKey(change) === getRecordKey(record),
  );
  const latestRecord = { ...(ownMutations.at(-1)?.record ?? record), ...parentFields };
  const { recordType, id, updatedAt, updatedBy, revision, ...fields } =
    deactivateCycle(latestRecord);
  const restorations = listRejectedChildren(record, rejectedMutations).map(({ child, field }) =>
    buildRestoration(child, rejectedMutations, { [field]: newId }),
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

/** Each rejected child of `parent`, once, with the `field` that holds the parent's id. */
function listRejectedChildren(
  parent: SyncRecord,
  rejectedMutations: readonly RejectedMutation[],
): RejectedChild[] {
  const children = new Map<string, RejectedChild>();
  for (const { change, record } of rejectedMutations) {
    const reference = PARENT_REFERENCES.find(
      ({ recordType, targetType }) =>
        recordType === record?.recordType && targetType === parent.recordType,
    );
    // A dose log's id is derived from its plan's id, so it cannot move.
    const isMovable = change.operation !== 'delete' && change.recordType !== 'doseLog';
    if (record && reference && isMovable && listTargetIds(record, reference).includes(parent.id)) {
      children.set(record.id, { child: record, field: reference.field });
    }
  }
  return [...children.values()];
}
